import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { useLocating } from '@/hooks/calendar/useLocating';
import { useCalendarStore } from '@/state/calendarStore';
import { homePlaceSchema } from '@domain/panchang/place';

import { TownSearch } from './TownSearch';

export function HomePlaceChoice({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['calendar', 'common']);
  const locating = useLocating();
  return (
    <Stack>
      <Button
        icon="locate-outline"
        label={t('place.useLocation')}
        busy={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: () => onDone() })}
        testID="place-locate"
      />
      <ErrorNotice error={locating.error} />
      <TownSearch
        worldwide
        localities
        label={t('place.orTown')}
        onChoose={(town) => {
          const homePlace = homePlaceSchema.parse({ ...town, source: 'town' });
          useCalendarStore.setState({ homePlace });
          onDone();
        }}
      />
      <Button kind="ghost" label={t('common:notNow')} onPress={onDone} testID="place-skip" />
    </Stack>
  );
}
