import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useLargeText } from '@/hooks/useTextScale';
import type { KeptDay } from '@domain/panchang/keptDay';
import { pakshaNames, tithiName } from '@domain/panchang/names';
import type { TraditionId } from '@domain/panchang/traditions';

import { Moon } from './Moon';

/** The top of a hero card: the tithi that a tradition keeps on a day, beside that day's moon. */
export function TithiHeading({ kept, tradition }: { kept: KeptDay; tradition: TraditionId }) {
  const { t, language, month, tithiNote } = useCalendarWords();
  const isLargeText = useLargeText();
  const note = tithiNote(kept);
  return (
    <>
      <Inline>
        <Stack gap="none" fill testID="tithi">
          <AppText variant="strong" size={16} maxScale={1.5} color="onHero">
            {month(kept)} {pakshaNames[kept.paksha][language]}{' '}
          </AppText>
          <AppText variant="display" size={31} maxScale={1.25} color="onHero">
            {tithiName(kept, language)}
          </AppText>
        </Stack>
        <Moon of={kept} size={isLargeText ? 52 : 80} />
      </Inline>
      <Inline wrap gap="xs" justify="space-between">
        <AppText variant="caption" color="onHero" testID="tithi-tradition">
          {t(`tradition.${tradition}`)} · {t('virSamvat', { year: kept.samvats.vir })}
        </AppText>
        {kept.isParva && <Badge label={t('kind.parva_tithi')} />}
      </Inline>
      {note && (
        <AppText variant="label" color="onHero" testID="tithi-note">
          {note}
        </AppText>
      )}
    </>
  );
}
