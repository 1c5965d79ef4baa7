import { useRef, type RefObject } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormField } from '@/components/ui/FormField';

/** The keyboard's own key moves on, and the keyboard stays open between fields. */
export const movesOn = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface DevoteeFieldsProps {
  contactRef?: RefObject<TextInput | null>;
  onFinish: () => void;
}

/** Whom a pledge is for. It sits in the `FormProvider` of a form with these two fields. */
export function DevoteeFields({ contactRef, onFinish }: DevoteeFieldsProps) {
  const { t } = useTranslation('pledges');
  const { control } = useFormContext<{ contact: string; devoteeName: string }>();
  // The form's own `setFocus` waits for a timer, and a quick typist's next keys would be lost.
  const nameRef = useRef<TextInput>(null);
  return (
    <>
      <FormField
        control={control}
        name="contact"
        inputRef={contactRef}
        label={t('record.contact')}
        hint={t('record.contactHint')}
        inputMode="tel"
        autoFocus
        onSubmitEditing={() => nameRef.current?.focus()}
        testID="contact"
        {...movesOn}
      />
      <FormField
        control={control}
        name="devoteeName"
        inputRef={nameRef}
        label={t('record.name')}
        autoCapitalize="words"
        onSubmitEditing={() => onFinish()}
        testID="name"
        {...movesOn}
      />
    </>
  );
}
