import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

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
}

/** A field of a react-hook-form form whose schema's messages are translation keys. */
export function FormField<Typed extends FieldValues, Clean>(props: FormFieldProps<Typed, Clean>) {
  const { control, name, tidy, onChangeText, error, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorText = useErrorText();
  return (
    <Field
      ref={ref}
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
