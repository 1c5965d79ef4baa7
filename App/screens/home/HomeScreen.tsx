import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useAlmanac } from '@/hooks/calendar/useAlmanac';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useHomePlace, useToday } from '@/hooks/calendar/useToday';
import { ObservanceCard } from '@/screens/calendar/ObservanceCard';
import { PlacePrompt, TraditionPrompt } from '@/screens/calendar/Prompts';
import { LatestNews } from '@/screens/places/LatestNews';
import { NearbyEvents } from '@/screens/places/NearbyEvents';
import type { Almanac } from '@domain/panchang/almanac';
import type { CivilDay } from '@domain/panchang/civilDay';

import { Shortcuts } from './Shortcuts';
import { ThoughtCard } from './ThoughtCard';
import { TithiCard } from './TithiCard';

function NextObservance({ almanac, today }: { almanac: Almanac; today: CivilDay }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const day = almanac.nextObserved(today);
  return (
    <Section
      title={t('next')}
      action={
        <Button
          compact
          kind="ghost"
          label={t('seeAll')}
          onPress={() => navigation.navigate('Upcoming')}
        />
      }
    >
      <ObservanceCard
        day={day}
        observances={almanac.observancesOn(day)}
        almanac={almanac}
        today={today}
        testID="next-observance"
      />
    </Section>
  );
}

export function HomeScreen() {
  const { t } = useTranslation(['profile', 'calendar']);
  const navigation = useNavigation();
  const queries = useQueryClient();
  const { fullDate } = useCalendarWords();
  const home = useHomePlace();
  const today = useToday();
  const almanac = useAlmanac(today);
  // The tithi is drawn first, and the rest of the page in a second pass.
  const isTithiShown = useDeferredValue(true, false);
  return (
    <Page
      title={t('greeting')}
      subtitle={fullDate(today)}
      actions={
        <IconButton
          icon="alarm-outline"
          label={t('calendar:reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
          testID="open-reminders"
        />
      }
      onRefresh={() => queries.refetchQueries({ type: 'active' })}
    >
      <TithiCard almanac={almanac} today={today} />
      {isTithiShown && (
        <>
          <TraditionPrompt />
          {!home && <PlacePrompt />}
          <Shortcuts />
          <NextObservance almanac={almanac} today={today} />
          <ThoughtCard today={today} />
          <NearbyEvents around={home} />
          <LatestNews />
        </>
      )}
    </Page>
  );
}
