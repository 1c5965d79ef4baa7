import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorText } from '@/hooks/useErrorText';
import { isUnreachable } from '@/services/failures';
import type { Tone } from '@/theme/colors';
import { gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';

const roomy = { paddingVertical: gaps.xxl };

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={useColors().brand}
      style={roomy}
      testID="loading"
    />
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, tone, title, text, children, testID }: EmptyStateProps) {
  return (
    <Stack align="center" style={roomy} testID={testID}>
      <IconDisc name={icon} tone={tone} size={76} />
      <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {text ? (
          <AppText color="inkSoft" align="center">
            {text}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [isRetrying, setIsRetrying] = useState(false);
  const isOffline = isUnreachable(error);

  async function retry() {
    setIsRetrying(true);
    await Promise.allSettled([onRetry()]);
    setIsRetrying(false);
  }

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'caution' : 'bad'}
      title={t(isOffline ? 'noConnection' : 'couldNotLoad')}
      text={errorText(error)}
      testID="error-state"
    >
      <Button kind="outline" icon="refresh" label={t('retry')} busy={isRetrying} onPress={retry} />
    </EmptyState>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Shows whatever data there is, even when refreshing it failed; else the error or a spinner. */
export function Loaded<Data>(props: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { data, error, refetch } = props.query;
  if (data !== undefined) return props.children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
