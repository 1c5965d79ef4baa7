import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';

export function DaanScreen() {
  const { t } = useTranslation();
  return <Page title={t('tab.Daan')}>{null}</Page>;
}
