import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/services/device/types';
import { SchemeContext } from '@/theme/useColors';

function finish({ onClose, onPick }: DatePickerProps, picked: Date): void {
  onClose();
  onPick(picked);
}

/** Opened once: the library's component would put the first date back whenever its parent renders. */
function AndroidDialog(props: DatePickerProps) {
  const [{ mode, value, earliest, latest }] = useState(props);
  const pick = useEffectEvent((picked: Date) => finish(props, picked));
  const close = useEffectEvent(props.onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: earliest,
      maximumDate: latest,
      onValueChange: (_, picked) => pick(picked),
      onDismiss: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, earliest, latest]);
  return null;
}

function IosWheels(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.label} onClose={props.onClose}>
      <DateTimePicker
        mode={props.mode}
        value={value}
        minimumDate={props.earliest}
        maximumDate={props.latest}
        display="spinner"
        locale={i18n.language}
        themeVariant={use(SchemeContext)}
        onValueChange={(_, picked) => setValue(picked)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('done')} onPress={() => finish(props, value)} />
    </Sheet>
  );
}

export const SystemDatePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;
