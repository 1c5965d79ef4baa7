import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useHomePlace } from '@/hooks/calendar/useToday';
import { useDates } from '@/hooks/useDates';
import { useTextScale } from '@/hooks/useTextScale';
import { TithiHeading } from '@/screens/calendar/TithiHeading';
import { useOpenDay } from '@/screens/calendar/useOpenDay';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import type { Almanac } from '@domain/panchang/almanac';
import type { CivilDay } from '@domain/panchang/civilDay';
import { dailyTimesOn } from '@domain/panchang/dailyTimes';
import type { Site } from '@domain/panchang/place';

function SunTimes({ today, site }: { today: CivilDay; site: Site }) {
  const { t } = useTranslation(['home', 'calendar']);
  const { shortTime } = useDates();
  const isLargeText = useTextScale() > 1.1;
  const { scrim } = useColors();
  const times = dailyTimesOn(today, site);
  return (
    <Inline wrap justify="space-between" gap="xs" style={styles.times}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim, opacity: 0.4 }]} />
      {times ? (
        (['sunrise', 'navkarsi', 'sunset'] as const).map((name) => (
          <Stack
            key={name}
            gap="none"
            align="center"
            style={isLargeText ? styles.line : styles.column}
          >
            <AppText variant="caption" color="onHero">
              {t(name)}
            </AppText>
            <AppText
              variant="strong"
              size={16}
              maxScale={1.75}
              color="onHero"
              testID={`home-${name}`}
            >
              {shortTime(times[name], site.zone)}
            </AppText>
          </Stack>
        ))
      ) : (
        <AppText variant="caption" color="onHero">
          {t('calendar:day.noSun')}
        </AppText>
      )}
    </Inline>
  );
}

export function TithiCard({ almanac, today }: { almanac: Almanac; today: CivilDay }) {
  const words = useCalendarWords();
  const home = useHomePlace();
  const openDay = useOpenDay();
  return (
    <Card hero gap="xs" onPress={() => openDay(today)} testID="today">
      <TithiHeading kept={almanac.day(today)} tradition={almanac.tradition} />
      {home && <SunTimes today={today} site={home} />}
      <Inline wrap justify="space-between" gap="xs">
        {home && (
          <Inline style={styles.foot}>
            <Icon name="location-outline" color="onHero" size={15} />
            <AppText variant="caption" color="onHero" testID="home-place">
              {words.place(home)}
            </AppText>
          </Inline>
        )}
        <Inline style={styles.foot}>
          <AppText variant="label" color="onHero">
            {words.t('day.panchang')}
          </AppText>
          <Icon name="chevron-forward" color="onHero" size={15} />
        </Inline>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: {
    marginVertical: gaps.xs,
    marginHorizontal: -gaps.xs,
    padding: gaps.sm,
    borderRadius: corners.field,
    overflow: 'hidden',
  },
  column: { flexGrow: 1 },
  line: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  foot: { gap: 3, maxWidth: '100%' },
});
