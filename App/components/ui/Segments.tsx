import { StyleSheet, View } from 'react-native';

import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import type { Choosing } from './choices';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Switches between the views of one screen. Segments that do not fit move to a second line. */
export function Segments<Value>({ label, choices, value, onChange, testID }: Choosing<Value>) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {choices.map((choice) => {
        const selected = choice.value === value;
        const ink = selected ? 'page' : 'inkSoft';
        return (
          <Tappable
            key={String(choice.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, selected && { backgroundColor: colors.brand }]}
            testID={testID && `${testID}-${choice.value}`}
          >
            {choice.icon && <Icon name={choice.icon} size={18} color={ink} />}
            <AppText variant="strong" size={14} color={ink} align="center">
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: gaps.xs,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: gaps.sm,
    borderRadius: corners.card - 4,
  },
});
