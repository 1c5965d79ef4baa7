import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REMARK_MAX, remarkLength } from '@domain/money/remark';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ToggleRow } from '@/components/ui/ToggleRow';
import {
  useCanRemember,
  useDonorFromProfile,
  useTaxDetailsOfName,
} from '@/hooks/giving/useDonorDetails';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';

import type { DonorForm } from './donorForm';
import { PanField } from './PanField';

/** What the receipt will say. It sits in the `FormProvider` of a form built on `donorFormSchema`. */
export function DonorFields({ is80G }: { is80G: boolean }) {
  const { t } = useTranslation('giving');
  const errorText = useErrorText();
  const { control, setValue } = useFormContext<DonorForm>();
  const { field, fieldState } = useController({ control, name: 'donor.name' });
  const { ref, value: name, onChange, onBlur } = field;
  const [pan, address, remark, remember] = useWatch({
    control,
    name: ['donor.pan', 'donor.address', 'remark', 'remember'],
  });
  const profile = useProfile().data;
  const canRemember = useCanRemember(profile, is80G);
  const taxDetails = useTaxDetailsOfName(is80G ? profile : null);
  useDonorFromProfile(profile, is80G);
  const length = remarkLength(remark ?? '');

  return (
    <Section title={t('donor.title')}>
      <Stack>
        <Field
          ref={ref}
          label={t('donor.name')}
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
        {is80G && taxDetails.lastSetAside && !pan && !address && (
          <Notice tone="caution" text={t('donor.setAside', { name: taxDetails.lastSetAside.name })}>
            <Button
              kind="outline"
              compact
              label={t('donor.samePerson')}
              onPress={taxDetails.bringBack}
            />
          </Notice>
        )}
        {is80G && (
          <>
            <PanField control={control} name="donor.pan" hint={t('donor.panHint')} />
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
        {canRemember && (
          <ToggleRow
            title={t('donor.remember')}
            value={remember}
            onChange={(isOn) => setValue('remember', isOn)}
            testID="donor-remember"
          />
        )}
        <FormField
          control={control}
          name="remark"
          label={t('donor.remark')}
          hint={t('donor.remarkHint')}
          counter={`${length} / ${REMARK_MAX}`}
          error={length > REMARK_MAX ? t('error.remarkTooLong') : undefined}
          multiline
          testID="remark"
        />
      </Stack>
    </Section>
  );
}
