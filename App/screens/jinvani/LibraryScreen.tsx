import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';

export function LibraryScreen() {
  const { t } = useTranslation();
  return <Page title={t('tab.Jinvani')}>{null}</Page>;
}
