import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Donor } from '@domain/money/donor';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useTaxDetailsOfName } from '@/hooks/giving/useDonorDetails';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';

import { PanField } from './PanField';

interface DonorIdentityProps {
  nameLabel: string;
  panHint: string;
  asksPan: boolean;
}

/** A name with its PAN and address. It sits in the `FormProvider` of a form that has a `donor`. */
export function DonorIdentityFields({ nameLabel, panHint, asksPan }: DonorIdentityProps) {
  const { t } = useTranslation('giving');
  const errorText = useErrorText();
  const { control } = useFormContext<{ donor: Donor }>();
  const { field, fieldState } = useController({ control, name: 'donor.name' });
  const { ref, value: name, onChange, onBlur } = field;
  const [pan, address] = useWatch({ control, name: ['donor.pan', 'donor.address'] });
  const profile = useProfile().data;
  const taxDetails = useTaxDetailsOfName(asksPan ? profile : null);

  return (
    <>
      <Field
        ref={ref}
        label={nameLabel}
        value={name}
        onChangeText={(typed) => {
          taxDetails.beforeRename(typed);
          onChange(typed);
        }}
        onBlur={() => {
          taxDetails.onNameFinished();
          onBlur();
        }}
        error={fieldState.error && errorText(fieldState.error.message)}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        testID="donor-name"
      />
      {asksPan && taxDetails.lastSetAside && !pan && !address && (
        <Notice tone="caution" text={t('donor.setAside', { name: taxDetails.lastSetAside.name })}>
          <Button
            kind="outline"
            compact
            label={t('donor.samePerson')}
            onPress={taxDetails.bringBack}
          />
        </Notice>
      )}
      {asksPan && (
        <>
          <PanField control={control} name="donor.pan" hint={panHint} />
          <FormField
            control={control}
            name="donor.address"
            label={t('donor.address')}
            autoComplete="street-address"
            multiline
            testID="donor-address"
          />
        </>
      )}
    </>
  );
}
