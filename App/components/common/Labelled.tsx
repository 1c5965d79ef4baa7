import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { useErrorText } from '@/hooks/useErrorText';

/** A field's label and error, around a control that is not typed into. */
export function Labelled(props: { label: string; error?: FieldError; children: ReactNode }) {
  const errorText = useErrorText();
  return (
    <Stack gap="xs">
      <AppText variant="strong" size={14}>
        {props.label}
      </AppText>
      {props.children}
      {props.error && (
        <AppText variant="caption" color="bad" role="alert">
          {errorText(props.error.message)}
        </AppText>
      )}
    </Stack>
  );
}
