import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/States';

export function EmptyCategory() {
  const { t } = useTranslation('jinvani');
  return (
    <EmptyState
      icon="book-outline"
      title={t('library.empty')}
      text={t('library.emptyHelp')}
      testID="no-texts"
    />
  );
}
