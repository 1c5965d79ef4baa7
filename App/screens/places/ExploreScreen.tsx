import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';

export function ExploreScreen() {
  const { t } = useTranslation();
  return <Page title={t('tab.Explore')}>{null}</Page>;
}
