import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { typedPaiseSchema } from '@domain/money/amount';
import { amountInWords } from '@domain/money/amountInWords';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { useLanguage } from '@/state/settingsStore';

/** Says the amount back in words, where one zero too many is plain to see. */
export function AmountField<Typed extends FieldValues, Clean>(
  props: Omit<FormFieldProps<Typed, Clean>, 'label'> & { label?: string },
) {
  const { t } = useTranslation('giving');
  const language = useLanguage();
  const typed = useWatch({ control: props.control, name: props.name });
  const paise = typedPaiseSchema.safeParse(typed).data;
  return (
    <FormField
      prefix="₹"
      inputMode="numeric"
      autoComplete="off"
      large
      testID="amount"
      {...props}
      label={props.label ?? t('amount')}
      hint={paise && Number.isSafeInteger(paise) ? amountInWords(paise, language) : props.hint}
    />
  );
}
