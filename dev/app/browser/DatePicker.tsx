import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/services/device/types';

export function DatePicker(props: DatePickerProps) {
  const { label, mode, value, earliest, latest, onPick, onClose } = props;
  const { t } = useTranslation();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [picked, setPicked] = useState<Date | null>(value);
  const bound = (limit?: Date) => (limit && mode === 'date' ? format(limit, pattern) : undefined);

  return (
    <Sheet title={label} onClose={onClose}>
      <input
        type={mode}
        aria-label={label}
        data-testid="date-picker"
        defaultValue={format(value, pattern)}
        min={bound(earliest)}
        max={bound(latest)}
        required
        onChange={({ target }) =>
          setPicked(target.validity.valid ? parse(target.value, pattern, value) : null)
        }
        style={{ fontSize: 20, padding: 14 }}
      />
      <Button
        label={t('done')}
        disabled={!picked}
        onPress={() => {
          onClose();
          if (picked) onPick(picked);
        }}
        testID="date-picker-done"
      />
    </Sheet>
  );
}
