import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/theme/colors';

/** A line over a screen's main button, where the keyboard cannot hide it. */
export function FooterNote({ text, color = 'bad' }: { text?: string | null; color?: ColorName }) {
  if (!text) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="label"
      color={color}
      align="center"
      maxScale={1.4}
      testID="footer-note"
    >
      {text}
    </AppText>
  );
}
