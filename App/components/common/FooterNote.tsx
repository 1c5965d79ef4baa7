import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/theme/colors';

/** A line over a screen's main button, where the keyboard cannot hide it. */
export function FooterNote(props: { text?: string | null; color?: ColorName; testID?: string }) {
  const { text, color = 'bad', testID = 'footer-note' } = props;
  if (!text) return null;
  return (
    <AppText
      role={color === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      variant="label"
      color={color}
      align="center"
      maxScale={1.4}
      testID={testID}
    >
      {text}
    </AppText>
  );
}
