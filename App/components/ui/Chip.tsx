import { ScrollView, StyleSheet } from 'react-native';

import { corners, gaps, PAGE_PADDING, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import type { Choosing } from './choices';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends Omit<TappableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, icon, role = 'checkbox', style, ...rest }: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'page' : 'ink';
  const look = selected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Tappable role={role} aria-checked={selected} style={[styles.chip, look, style]} {...rest}>
      {icon && <Icon name={icon} size={18} color={selected ? ink : 'brand'} />}
      <AppText variant="strong" size={14} color={ink} align="center">
        {label}
      </AppText>
    </Tappable>
  );
}

/** One choice among a few. The chips wrap, or with `scroll` run on past the page's edge. */
export function ChipGroup<Value>(props: Choosing<Value> & { scroll?: boolean }) {
  const { label, choices, value, onChange, scroll, testID } = props;
  const chips = (
    <Inline role="radiogroup" aria-label={label} gap="xs" wrap={!scroll} testID={testID}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          testID={testID && `${testID}-${choice.value}`}
        />
      ))}
    </Inline>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.xs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: gaps.md + 2,
    paddingVertical: gaps.xs,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  strip: { marginHorizontal: -PAGE_PADDING, flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: PAGE_PADDING },
});
