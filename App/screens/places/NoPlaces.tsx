import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { useRegistration } from '@/hooks/useRegistration';

export function NoPlaces({ onClearFilter }: { onClearFilter?: () => void }) {
  const { t } = useTranslation(['places', 'common']);
  const registration = useRegistration();
  return (
    <EmptyState
      icon="search-outline"
      title={t('explore.emptyTitle')}
      text={t('explore.emptyText')}
      testID="no-places"
    >
      {onClearFilter && <Button label={t('explore.clearFilters')} onPress={onClearFilter} />}
      <Button
        kind={onClearFilter ? 'outline' : 'filled'}
        label={t('common:registerTrust')}
        onPress={() => registration.mutate()}
        testID="explore-register"
      />
      <ErrorNotice error={registration.error} />
    </EmptyState>
  );
}
