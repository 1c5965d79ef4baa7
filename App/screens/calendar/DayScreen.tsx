import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EmptyState } from '@/components/ui/States';
import { useAlmanac } from '@/hooks/calendar/useAlmanac';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useWhatsAppSharing } from '@/hooks/calendar/useSharing';
import { useHomePlace, useToday } from '@/hooks/calendar/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { fromIsoDate, isServed, toIsoDate, type CivilDay } from '@domain/panchang/civilDay';
import type { Observance } from '@domain/panchang/observances/schedule';

import { Choghadiyas } from './Choghadiyas';
import { FactsCard } from './FactsCard';
import { groupOf, kindLooks } from './kindLooks';
import { PlacePrompt, TraditionPrompt } from './Prompts';
import { Stepper } from './Stepper';
import { TithiHeading } from './TithiHeading';
import { useDayFacts, type DayFact } from './useDayFacts';

const joined = (separator: string, parts: readonly (string | null | undefined)[]) =>
  parts.filter(Boolean).join(separator);

const factLine = ({ label, value, detail }: DayFact) =>
  joined(', ', [`${label}: ${value}`, detail]);

function DayDetail({ day, onChange }: { day: CivilDay; onChange: (day: CivilDay) => void }) {
  const words = useCalendarWords();
  const { t } = words;
  const today = useToday();
  const home = useHomePlace();
  const almanac = useAlmanac(day, { staleTime: 0 });
  const kept = almanac.day(day);
  const observances = almanac.observancesOn(day);
  const { panchang, times, why, city, place } = useDayFacts(kept, almanac.tradition);
  const sharing = useWhatsAppSharing();

  const withSpan = (text: string, observance: Observance) =>
    joined(' · ', [text, words.span(observance, day)]);

  function share() {
    const paragraphs = [
      [words.fullDate(day), words.lunarDate(kept), words.tithiNote(kept)],
      observances.map((observance) => withSpan(words.title(observance), observance)),
      [place ?? city, ...(times ?? []).map(factLine)],
      panchang.map(factLine),
      [t('ofTradition', { tradition: t(`tradition.${almanac.tradition}`) })],
    ];
    sharing.mutate(
      joined(
        '\n\n',
        paragraphs.map((lines) => joined('\n', lines)),
      ),
    );
  }

  return (
    <Page
      title={words.date(day)}
      subtitle={joined(' · ', [words.weekday(day), day === today ? t('today') : null])}
      actions={
        <IconButton
          icon="logo-whatsapp"
          label={t('day.share')}
          onPress={share}
          testID="share-day"
        />
      }
      footer={
        <Stepper
          unit="day"
          canStep={(by) => isServed(day + by)}
          onStep={(by) => onChange(day + by)}
          onToday={() => onChange(today)}
        />
      }
      testID="day-detail"
    >
      <ErrorNotice error={sharing.error} />
      <Card hero gap="xs">
        <TithiHeading kept={kept} tradition={almanac.tradition} />
      </Card>
      <TraditionPrompt />
      {why && <Notice text={why} testID="why-tithi" />}
      {observances.length > 0 && (
        <RowGroup>
          {observances.map((observance) => (
            <Row
              key={observance.id}
              {...kindLooks[observance.kind]}
              title={words.title(observance)}
              detail={withSpan(t(`kind.${groupOf(observance.kind)}`), observance)}
              testID={`observance-${observance.id}`}
            />
          ))}
        </RowGroup>
      )}
      {observances.some(({ standing }) => standing === 'expected') && (
        <Notice tone="caution" text={t('day.awaitsAnnouncement')} />
      )}
      <Section title={t('day.times')}>
        {times && <FactsCard facts={times} />}
        {home && !times && <Notice text={t('day.noSun')} testID="no-sun" />}
        {place ? (
          <AppText variant="caption" color="inkSoft">
            {t('day.whichPlace', { place, city })}
          </AppText>
        ) : (
          <PlacePrompt />
        )}
      </Section>
      <Section title={`${t('day.panchang')} · ${place ?? city}`}>
        <FactsCard facts={panchang} />
      </Section>
      {home && <Choghadiyas day={day} site={home} />}
    </Page>
  );
}

export function DayScreen({ route, navigation }: ScreenProps<'CalendarDay'>) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const day = fromIsoDate(route.params.date);
  const show = (other: CivilDay) => navigation.setParams({ date: toIsoDate(other) });
  // The round trip catches 30 February, which some engines read as a day in March.
  if (isServed(day) && toIsoDate(day) === route.params.date) {
    return <DayDetail day={day} onChange={show} />;
  }
  return (
    <Page>
      <EmptyState icon="calendar-outline" title={t('day.unknown')} text={t('day.served')}>
        <Button label={t('goToToday')} onPress={() => show(today)} />
      </EmptyState>
    </Page>
  );
}
