import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectSheet } from '@/components/common/SectSheet';
import { TownSearch } from '@/components/common/TownSearch';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { IconName } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useCalendarPlace, useReckoning, useTradition } from '@/hooks/calendar/useCalendarChoices';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useHomePlace } from '@/hooks/calendar/useToday';
import { useCalendarStore } from '@/state/calendarStore';
import { useSect } from '@/state/settingsStore';
import { townName } from '@domain/geo/town';
import { reckonings } from '@domain/panchang/lunarMonth';
import { calendarPlaceSchema, MUMBAI, type CalendarPlace } from '@domain/panchang/place';

import { PlaceSheet } from './PlaceSheet';
import { TraditionSheet } from './TraditionSheet';

type Setting = 'tradition' | 'homePlace' | 'calendarPlace';

export function CalendarSettingsScreen() {
  const { t } = useTranslation('calendar');
  const words = useCalendarWords();
  const tradition = useTradition();
  const home = useHomePlace();
  const calendarPlace = useCalendarPlace();
  const [asking, setAsking] = useState<Setting>();
  const close = () => setAsking(undefined);
  // A Digambar has one tradition, so the choice that is left is the sect.
  const TraditionOrSect = useSect() === 'digambar' ? SectSheet : TraditionSheet;

  function reckonAt(place: CalendarPlace | null) {
    useCalendarStore.setState({ calendarPlace: place });
    close();
  }

  const setting = (name: Setting, icon: IconName, value: string) => (
    <Section title={t(`settings.${name}`)}>
      <RowGroup>
        <Row
          icon={icon}
          title={value}
          detail={t(`settings.${name}Why`)}
          onPress={() => setAsking(name)}
          testID={`change-${name}`}
        />
      </RowGroup>
    </Section>
  );

  return (
    <Page title={t('settings.title')}>
      {setting(
        'tradition',
        'flower-outline',
        t(tradition ? `tradition.${tradition}` : 'chooseTradition'),
      )}
      {setting('homePlace', 'location-outline', home ? words.place(home) : t('place.choose'))}
      {setting('calendarPlace', 'book-outline', townName(calendarPlace, words.language))}
      <Section title={t('settings.reckoning')}>
        <ChoiceList
          label={t('settings.reckoning')}
          choices={reckonings.map((value) => ({
            value,
            label: t(`settings.${value}`),
            detail: t(`settings.${value}Where`),
          }))}
          value={useReckoning()}
          onChange={(reckoning) => useCalendarStore.setState({ reckoning })}
          testID="reckoning"
        />
      </Section>

      {asking === 'tradition' && <TraditionOrSect onClose={close} />}
      {asking === 'homePlace' && <PlaceSheet onClose={close} />}
      {asking === 'calendarPlace' && (
        <Sheet title={t('settings.calendarPlace')} onClose={close}>
          <TownSearch
            worldwide
            label={t('settings.almanacCity')}
            onChoose={(town) => reckonAt(calendarPlaceSchema.parse(town))}
          />
          {calendarPlace !== MUMBAI && (
            <Button kind="outline" label={t('settings.useMumbai')} onPress={() => reckonAt(null)} />
          )}
        </Sheet>
      )}
    </Page>
  );
}
