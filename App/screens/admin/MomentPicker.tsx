import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INDIA_ZONE } from '@domain/core/time';
import { civilDay, dateParts } from '@domain/panchang/civilDay';
import { instantAt, wallClock } from '@domain/panchang/zone';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { device } from '@/services/outside';

type Part = 'date' | 'time';

// The system's picker keeps the phone's time, and an event keeps India's wherever its admin is.

function onPhoneClock(instant: number): Date {
  const { day, minutes } = wallClock(instant, INDIA_ZONE);
  const { year, month, date } = dateParts(day);
  return new Date(year, month - 1, date, 0, minutes);
}

function withPicked(instant: number, part: Part, picked: Date): number {
  const { day, minutes } = wallClock(instant, INDIA_ZONE);
  const pickedDay = civilDay(picked.getFullYear(), picked.getMonth() + 1, picked.getDate());
  return part === 'date'
    ? instantAt(pickedDay, minutes, INDIA_ZONE)
    : instantAt(day, picked.getHours() * 60 + picked.getMinutes(), INDIA_ZONE);
}

interface MomentPickerProps {
  label: string;
  value: number | null;
  /** Where the picker opens while there is no value. */
  suggested: number;
  onChange: (value: number) => void;
  testID: string;
}

export function MomentPicker(props: MomentPickerProps) {
  const { label, value, suggested, onChange, testID } = props;
  const { t } = useTranslation('admin');
  const dates = useDates();
  const [picking, setPicking] = useState<Part>();
  const { DatePicker } = device();

  const part = (mode: Part, text: string) => (
    <Button
      compact
      kind="outline"
      icon={mode === 'date' ? 'calendar-outline' : undefined}
      label={text}
      aria-label={`${label}: ${text}`}
      onPress={() => setPicking(mode)}
      style={{ flexGrow: 1 }}
      testID={`${testID}-${mode}`}
    />
  );

  return (
    <>
      <Inline wrap gap="xs">
        {part('date', value === null ? t('posts.chooseDate') : dates.date(value))}
        {value !== null && part('time', dates.time(value))}
      </Inline>
      {picking && (
        <DatePicker
          label={label}
          mode={picking}
          value={onPhoneClock(value ?? suggested)}
          onPick={(picked) => onChange(withPicked(value ?? suggested, picking, picked))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
