import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';

/** The keyboard's own key moves on, and the keyboard stays open between fields. */
export const movesOn = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** Whom a pledge is for. It sits in the `FormProvider` of a form with these two fields. */
export function DevoteeFields({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation('pledges');
  const { control, setFocus } = useFormContext<{ contact: string; devoteeName: string }>();
  return (
    <>
      <FormField
        control={control}
        name="contact"
        label={t('record.contact')}
        hint={t('record.contactHint')}
        inputMode="tel"
        autoFocus
        onSubmitEditing={() => setFocus('devoteeName')}
        testID="contact"
        {...movesOn}
      />
      <FormField
        control={control}
        name="devoteeName"
        label={t('record.name')}
        autoCapitalize="words"
        onSubmitEditing={() => onFinish()}
        testID="name"
        {...movesOn}
      />
    </>
  );
}
