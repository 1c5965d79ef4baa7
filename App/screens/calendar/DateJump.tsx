import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { device } from '@/services/outside';
import { civilDay, dateParts, SERVED, type CivilDay } from '@domain/panchang/civilDay';

/** The system's picker thinks in the phone's own zone. */
function localNoon(day: CivilDay): Date {
  const { year, month, date } = dateParts(day);
  return new Date(year, month - 1, date, 12);
}

export function DateJump({ from, onJump }: { from: CivilDay; onJump: (day: CivilDay) => void }) {
  const { t } = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = device();
  return (
    <>
      <IconButton
        icon="calendar-number-outline"
        label={t('goToDate')}
        onPress={() => setIsOpen(true)}
        testID="go-to-date"
      />
      {isOpen && (
        <DatePicker
          label={t('goToDate')}
          mode="date"
          value={localNoon(from)}
          earliest={localNoon(SERVED.from)}
          latest={localNoon(SERVED.to)}
          onPick={(date) =>
            onJump(civilDay(date.getFullYear(), date.getMonth() + 1, date.getDate()))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
