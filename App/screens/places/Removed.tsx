import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/States';

export function Removed() {
  const { t } = useTranslation('places');
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('removedTitle')}
      text={t('removedText')}
      testID="removed"
    />
  );
}
