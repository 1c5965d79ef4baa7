import { Children, memo, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { splitByScript, type ScriptRun } from '@domain/core/scripts';

import { useFont } from '@/hooks/useFont';
import { useTextScale } from '@/hooks/useTextScale';
import type { ColorName } from '@/theme/colors';
import { leadingOf, textStyles, type TextVariant } from '@/theme/textStyles';
import { typefaces, type Face } from '@/theme/typefaces';
import { useColors } from '@/theme/useColors';

import { useAlertSpeech } from './useAlertSpeech';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** In place of the variant's size; the line height follows. */
  size?: number;
  /** In place of the variant's limit on the user's font scaling. */
  maxScale?: number;
  children: ReactNode;
}

// Tamil's words are half as wide again as the others', and would break in a heading.
const narrowedForTamil = (size: number) => Math.max(size * 0.82, Math.min(size, 16));

const isWords = (child: unknown) => typeof child === 'string' || typeof child === 'number';

function Run({ run, face }: { run: ScriptRun; face: Face }) {
  return <Text style={{ fontFamily: useFont(typefaces[run.script][face]) }}>{run.text}</Text>;
}

/** All text goes through this: it picks the font and line height from the script of its content. */
export const AppText = memo(function AppText(props: AppTextProps) {
  const {
    variant = 'body',
    color = 'ink',
    align,
    size,
    maxScale,
    style,
    children,
    ...rest
  } = props;
  const look = textStyles[variant];
  const parts = Children.toArray(children);
  const words = parts.filter(isWords).join('');
  const runs = splitByScript(words);
  const script = runs[0]?.script ?? 'latin';
  const leading = Math.max(
    leadingOf(script, look.face),
    ...runs.map((run) => leadingOf(run.script, look.face)),
  );
  const isTamilHeading = script === 'tamil' && look.face === 'heading';
  const fontSize = isTamilHeading ? narrowedForTamil(size ?? look.size) : (size ?? look.size);
  const scale = Math.min(useTextScale(), maxScale ?? look.maxScale);
  const own: TextStyle = {
    color: useColors()[color],
    fontFamily: useFont(typefaces[script][look.face]),
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(fontSize * scale * leading),
    textAlign: align,
    flexShrink: 1,
  };
  useAlertSpeech(rest.role === 'alert' && words);

  return (
    <Text
      // Android's own scaling sets no limit on the line height, and from Android 14 grows it less
      // than the letters, which clips their vowel marks.
      allowFontScaling={false}
      // A phone's Text does not read `aria-live`.
      accessibilityLiveRegion={rest['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[own, style]}
      {...rest}
    >
      {runs.length > 1 && parts.every(isWords)
        ? runs.map((run, index) => <Run key={index} run={run} face={look.face} />)
        : children}
    </Text>
  );
});
