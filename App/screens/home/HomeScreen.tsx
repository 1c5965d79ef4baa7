import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Page title={t('tab.Home')}>{null}</Page>;
}
