import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useAlmanac, yearAhead } from '@/hooks/calendar/useAlmanac';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useIcsSharing } from '@/hooks/calendar/useSharing';
import { useToday } from '@/hooks/calendar/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { civilMonthOf, daysIn, isServed, rangeOfMonth } from '@domain/panchang/civilDay';

import { DateJump } from './DateJump';
import { GridLegend } from './GridLegend';
import { MonthGrid } from './MonthGrid';
import { byFirstDay, ObservanceCard } from './ObservanceCard';
import { TraditionPrompt } from './Prompts';
import { Stepper } from './Stepper';
import { Swipeable } from './Swipeable';
import { useOpenDay } from './useOpenDay';

const exists = (month: number) => isServed(rangeOfMonth(month).from);

/** Apart from the screen, so that its own almanac and its sharing do not redraw the month. */
function WaysOn() {
  const { t } = useCalendarWords();
  const navigation = useNavigation();
  const today = useToday();
  const current = useAlmanac(today);
  const sharing = useIcsSharing(current);
  return (
    <>
      <RowGroup>
        <Row
          icon="list-outline"
          title={t('upcoming.title')}
          onPress={() => navigation.navigate('Upcoming')}
        />
        <Row
          icon="alarm-outline"
          title={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <Row
          icon="share-social-outline"
          title={t('month.shareYear')}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(current.observancesIn(yearAhead(today)))}
        />
      </RowGroup>
      <ErrorNotice error={sharing.error} />
    </>
  );
}

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const words = useCalendarWords();
  const { t } = words;
  const openDay = useOpenDay();
  const today = useToday();
  const [shown, setShown] = useState(civilMonthOf(today));
  const month = rangeOfMonth(shown);
  const almanac = useAlmanac(month.from, { staleTime: 0 });
  const observances = almanac.observancesIn(month);
  const lunarMonths = new Set(daysIn(month).map((day) => words.month(almanac.day(day))));

  const turn = useCallback((by: number) => setShown((at) => (exists(at + by) ? at + by : at)), []);

  return (
    <Page
      title={words.monthAndYear(month.from)}
      subtitle={`${[...lunarMonths].join(' – ')} · ${t(`tradition.${almanac.tradition}`)}`}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('upcoming.search')}
            onPress={() => navigation.navigate('Upcoming')}
            testID="open-upcoming"
          />
          <DateJump
            from={shown === civilMonthOf(today) ? today : month.from}
            onJump={(day) => {
              setShown(civilMonthOf(day));
              openDay(day);
            }}
          />
          <IconButton
            icon="options-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('CalendarSettings')}
            testID="open-calendar-settings"
          />
        </>
      }
    >
      <TraditionPrompt />
      <Stack gap="sm">
        <Stepper
          unit="month"
          canStep={(by) => exists(shown + by)}
          onStep={turn}
          onToday={() => setShown(civilMonthOf(today))}
        />
        <Swipeable onTurn={turn}>
          <MonthGrid month={month} almanac={almanac} observances={observances} today={today} />
        </Swipeable>
      </Stack>
      <GridLegend />
      <Section title={t('month.observances')}>
        {byFirstDay(observances, month.from).map((observed) => (
          <ObservanceCard key={observed.day} {...observed} almanac={almanac} today={today} />
        ))}
      </Section>
      <WaysOn />
    </Page>
  );
}
