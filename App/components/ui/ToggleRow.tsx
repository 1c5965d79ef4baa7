import { StyleSheet, View } from 'react-native';

import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the system's own is too small for an unsteady thumb. */
export function ToggleRow({ value, onChange, ...rest }: ToggleRowProps) {
  const colors = useColors();
  const track = {
    backgroundColor: value ? colors.brand : colors.fieldLine,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: corners.pill },
  thumb: { width: 24, height: 24, borderRadius: corners.pill },
});
