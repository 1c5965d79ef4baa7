import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useReminderPermission } from '@/hooks/calendar/useReminderPermission';
import { useHomePlace } from '@/hooks/calendar/useToday';
import { useDates } from '@/hooks/useDates';
import { useCalendarStore } from '@/state/calendarStore';
import { INDIA_ZONE } from '@domain/core/time';
import { eveningHours, sunsetLeads, type ReminderChoices } from '@domain/panchang/reminders';
import { instantAt } from '@domain/panchang/zone';

import { PlacePrompt, TraditionPrompt } from './Prompts';

/** From Android 14 a reminder can come an hour late, unless the user allows exact alarms. */
const needsAlarmPermission = Platform.OS === 'android' && Platform.Version >= 34;

const change = (changes: Partial<ReminderChoices>) =>
  useCalendarStore.setState(({ reminders }) => ({ reminders: { ...reminders, ...changes } }));

export function RemindersScreen() {
  const { t } = useTranslation('calendar');
  const { time } = useDates();
  const choices = useCalendarStore((store) => store.reminders);
  const home = useHomePlace();
  const permission = useReminderPermission();

  const toggle = (name: 'parvaTithis' | 'festivals' | 'sunset') => (
    <ToggleRow
      title={t(`reminders.${name}`)}
      detail={t(`reminders.${name}Detail`)}
      value={choices[name]}
      onChange={async (isOn) => {
        if (isOn) await permission.ask();
        change({ [name]: isOn });
      }}
      testID={`remind-${name}`}
    />
  );

  return (
    <Page title={t('reminders.title')} subtitle={t('reminders.subtitle')}>
      {permission.isWanted && permission.isAllowed === false && (
        <Notice tone="caution" text={t('reminders.blocked')} testID="reminders-blocked">
          <Button compact label={t('reminders.openSettings')} onPress={permission.openSettings} />
        </Notice>
      )}
      <TraditionPrompt />
      <Section title={t('reminders.eve')}>
        <RowGroup>
          {toggle('parvaTithis')}
          {toggle('festivals')}
        </RowGroup>
        {(choices.parvaTithis || choices.festivals) && (
          <ChipGroup
            label={t('reminders.eve')}
            choices={eveningHours.map((value) => ({
              value,
              label: time(instantAt(0, value * 60, INDIA_ZONE)),
            }))}
            value={choices.eveningHour}
            onChange={(eveningHour) => change({ eveningHour })}
            testID="evening-hour"
          />
        )}
      </Section>
      <Section title={t('reminders.daily')}>
        <RowGroup>{toggle('sunset')}</RowGroup>
        {choices.sunset && !home && <PlacePrompt />}
        {choices.sunset && (
          <ChipGroup
            label={t('reminders.sunset')}
            choices={sunsetLeads.map((value) => ({
              value,
              label: t('reminders.minutes', { minutes: value }),
            }))}
            value={choices.minutesBeforeSunset}
            onChange={(minutesBeforeSunset) => change({ minutesBeforeSunset })}
            testID="sunset-lead"
          />
        )}
        {choices.sunset && needsAlarmPermission && (
          <Notice text={t('reminders.onTime')}>
            <Button
              compact
              kind="outline"
              label={t('reminders.openSettings')}
              onPress={permission.openSettings}
            />
          </Notice>
        )}
      </Section>
      <AppText variant="caption" color="inkSoft">
        {t('reminders.note')}
      </AppText>
    </Page>
  );
}
