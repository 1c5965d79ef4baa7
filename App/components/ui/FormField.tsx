import type { RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { useErrorText } from '@/hooks/useErrorText';

import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Typed extends FieldValues, Clean> extends Omit<
  FieldProps,
  'value' | 'ref'
> {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
  /** Rewrites the text as it is typed. */
  tidy?: (text: string) => string;
  /** For moving the focus at once; the form's own `setFocus` waits, and loses a fast typist's keys. */
  inputRef?: RefObject<TextInput | null>;
}

/** A field of a react-hook-form form whose schema's messages are translation keys. */
export function FormField<Typed extends FieldValues, Clean>(props: FormFieldProps<Typed, Clean>) {
  const { control, name, tidy, inputRef, onChangeText, error, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorText = useErrorText();
  return (
    <Field
      ref={(input) => {
        ref(input);
        if (inputRef) inputRef.current = input;
      }}
      value={value ?? ''}
      onChangeText={(typed) => {
        const text = tidy ? tidy(typed) : typed;
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error ? errorText(fieldState.error.message) : error}
      {...rest}
    />
  );
}
