import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { shortNameSchema } from '@domain/admin/calls';

import { LeaveGuard } from '@/components/common/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { useErrorText } from '@/hooks/useErrorText';

interface NameFormProps {
  label: string;
  hint: string;
  saveLabel: string;
  name?: string;
  onSave: (name: string) => Promise<unknown>;
  /** Between the field and the button. */
  children?: ReactNode;
  testID: string;
}

/** A form of one short name. It empties after a save, and keeps its text after a failure. */
export function NameForm(props: NameFormProps) {
  const { label, hint, saveLabel, name = '', onSave, children, testID } = props;
  const errorText = useErrorText();
  const [failure, setFailure] = useState<unknown>();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(z.object({ name: shortNameSchema })),
    defaultValues: { name },
  });
  const save = handleSubmit((typed) => {
    setFailure(undefined);
    return onSave(typed.name).then(() => reset(), setFailure);
  });

  return (
    <Stack gap="sm">
      <FormField
        control={control}
        name="name"
        label={label}
        hint={hint}
        error={failure ? errorText(failure) : undefined}
        autoCapitalize="words"
        readOnly={formState.isSubmitting}
        onChangeText={() => setFailure(undefined)}
        onSubmitEditing={() => save()}
        testID={testID}
      />
      {children}
      <Button
        label={saveLabel}
        busy={formState.isSubmitting}
        onPress={save}
        testID={`${testID}-save`}
      />
      <LeaveGuard hasUnsavedWork={formState.isDirty} />
    </Stack>
  );
}
