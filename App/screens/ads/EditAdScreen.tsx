import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useOwnAd } from '@/hooks/useAds';
import type { ScreenProps } from '@/navigation/routes';

import { AdForm } from './AdForm';

export function EditAdScreen({ route }: ScreenProps<'EditAd'>) {
  const { t } = useTranslation(['ads', 'common']);
  const query = useOwnAd(route.params.adId);
  if (query.data) return <AdForm heading={t('editTitle')} ad={query.data} />;
  return (
    <Page title={t('editTitle')}>
      <Loaded query={query}>
        {() => <EmptyState icon="megaphone-outline" title={t('common:error.notFound')} />}
      </Loaded>
    </Page>
  );
}
