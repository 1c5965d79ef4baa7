import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/services/device/types';
import { SchemeContext } from '@/theme/useColors';

/** Android's picker is a dialog of its own; iOS's is a plain view, so it gets a sheet. */
export function SystemDatePicker(props: DatePickerProps) {
  const { label, mode, earliest, latest, onPick, onClose } = props;
  const { t, i18n } = useTranslation();
  const scheme = use(SchemeContext);
  const [value, setValue] = useState(props.value);
  const shared = { mode, value, minimumDate: earliest, maximumDate: latest };
  const finish = (picked: Date) => {
    onClose();
    onPick(picked);
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker {...shared} onValueChange={(_, date) => finish(date)} onDismiss={onClose} />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        {...shared}
        display="spinner"
        locale={i18n.language}
        themeVariant={scheme}
        onValueChange={(_, date) => setValue(date)}
      />
      <Button label={t('done')} onPress={() => finish(value)} />
    </Sheet>
  );
}
