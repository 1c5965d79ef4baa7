import type { ReactNode } from 'react';

import { useErrorText } from '@/hooks/useErrorText';
import { useLargeText } from '@/hooks/useTextScale';
import { tones, type Tone } from '@/theme/colors';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { useAlertSpeech } from './useAlertSpeech';

const icons: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** What to do about it, usually a button. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ text, tone = 'info', icon = icons[tone], children, testID }: NoticeProps) {
  const { ink, ground } = tones[tone];
  const backgroundColor = useColors()[ground];
  const isLargeText = useLargeText();
  useAlertSpeech(tone === 'bad' && text);
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={{ padding: gaps.md, borderRadius: corners.field, backgroundColor }}
      testID={testID}
    >
      {!isLargeText && <Icon name={icon} color={ink} />}
      <Stack gap="sm" fill>
        <AppText size={14} color={ink}>
          {text}
        </AppText>
        {children}
      </Stack>
    </Inline>
  );
}

/** Shows why an action failed, and nothing while `error` is empty. */
export function ErrorNotice({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Notice tone="bad" text={errorText(error)} /> : null;
}
