import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/States';
import { useOrigin } from '@/hooks/places/useOrigin';

import { ExploreResults } from './ExploreResults';
import { OriginSearch } from './OriginSearch';

export function ExploreScreen() {
  const { t } = useTranslation(['places', 'common']);
  const controls = useOrigin();
  if (controls.origin) return <ExploreResults origin={controls.origin} controls={controls} />;
  return (
    <Page title={t('common:tab.Explore')}>
      <OriginSearch controls={controls} />
      <EmptyState
        icon="compass-outline"
        title={t('explore.promptTitle')}
        text={t('explore.promptText')}
        testID="explore-prompt"
      >
        <Button
          kind="outline"
          icon="locate"
          label={t('explore.useLocation')}
          busy={controls.isLocating}
          onPress={controls.locate}
          testID="use-location"
        />
      </EmptyState>
    </Page>
  );
}
