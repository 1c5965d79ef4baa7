import { useTranslation } from 'react-i18next';

import type { Point } from '@domain/geo/distance';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useDirections } from '@/hooks/places/useDirections';

export function DirectionsButton({ to, name }: { to: Point; name: string }) {
  const { t } = useTranslation('places');
  const directions = useDirections(to, name);
  return (
    <>
      <Button
        compact
        kind="outline"
        icon="navigate-outline"
        label={t('trust.directions')}
        onPress={directions.mutate}
        testID="directions"
      />
      <ErrorNotice error={directions.error} />
    </>
  );
}
