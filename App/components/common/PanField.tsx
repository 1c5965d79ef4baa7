import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { cleanPan } from '@domain/money/pan';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';

const letter = /[A-Za-z]/;
const digit = /[\d०-९૦-૯೦-೯௦-௯]/;
const panMask = [letter, letter, letter, letter, letter, digit, digit, digit, digit, letter];

/** A mask skips what does not fit, and so would make a wrong PAN out of a longer text. */
const maskFor = (typed = '') =>
  typed.length > panMask.length ? typed.split('').map(() => /./) : panMask;

export function PanField<Typed extends FieldValues, Clean>(
  props: Omit<FormFieldProps<Typed, Clean>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('panLabel')}
      placeholder="ABCDE1234F"
      mask={maskFor}
      maxLength={40}
      tidy={cleanPan}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      testID="pan"
      {...props}
    />
  );
}
