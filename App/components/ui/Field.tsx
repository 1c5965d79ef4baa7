import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';

import { splitByScript } from '@domain/core/scripts';

import { useFont } from '@/hooks/useFont';
import { useTextScale } from '@/hooks/useTextScale';
import { corners, gaps } from '@/theme/metrics';
import { typefaces } from '@/theme/typefaces';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Already in the user's language; shown in place of the hint. */
  error?: string;
  /** Such as "12 / 120". */
  counter?: string;
  prefix?: string;
  icon?: IconName;
  mask?: Mask;
  /** For an amount or a code. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hint, error, counter, prefix, icon, mask, large, style, ...input } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const script = splitByScript(input.value || input.placeholder || '')[0]?.script ?? 'latin';
  const fontFamily = useFont(typefaces[script][large ? 'strong' : 'regular']);
  const [size, maxScale] = large ? [24, 1.4] : [16, 2];
  const fontSize = size * Math.min(useTextScale(), maxScale);
  const edge = error ? colors.bad : isFocused ? colors.brand : colors.fieldLine;
  const note = error || hint;

  const inputProps: TextInputProps = {
    'aria-label': label,
    placeholderTextColor: colors.inkSoft,
    allowFontScaling: false,
    // It grows with its text. iOS would leave one that scrolls by itself under the keyboard.
    scrollEnabled: input.multiline ? false : undefined,
    ...input,
    style: [
      styles.input,
      input.multiline && [styles.multiline, { minHeight: fontSize * 5.75 }],
      { color: colors.ink, fontFamily, fontSize },
      style,
    ],
    onFocus(event) {
      setIsFocused(true);
      input.onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      input.onBlur?.(event);
    },
  };

  return (
    <Stack gap="xs">
      <AppText variant="strong" size={14}>
        {label}
      </AppText>
      <Inline
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge },
          isFocused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {icon && <Icon name={icon} color="inkSoft" size={20} />}
        {prefix ? (
          <AppText color="inkSoft" size={size} maxScale={maxScale} style={styles.fixed}>
            {prefix}
          </AppText>
        ) : null}
        {mask ? <MaskInput mask={mask} {...inputProps} /> : <TextInput {...inputProps} />}
      </Inline>
      {note || counter ? (
        <Inline align="flex-start" justify="space-between">
          <AppText
            variant="caption"
            color={error ? 'bad' : 'inkSoft'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
          >
            {note}
          </AppText>
          <AppText variant="caption" color="inkSoft" maxScale={1.3} style={styles.fixed}>
            {counter}
          </AppText>
        </Inline>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corners.field, borderWidth: 1, paddingHorizontal: gaps.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: gaps.sm,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: gaps.md, textAlignVertical: 'top' },
  fixed: { flexShrink: 0 },
});
