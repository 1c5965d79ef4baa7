import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REMARK_MAX, remarkLength } from '@domain/money/remark';

import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useCanRemember, useDonorFromProfile } from '@/hooks/giving/useDonorDetails';
import { useProfile } from '@/hooks/useProfile';

import type { DonorForm } from './donorForm';
import { DonorIdentityFields } from './DonorIdentityFields';

/** What the receipt will say. It sits in the `FormProvider` of a form built on `donorFormSchema`. */
export const DonorFields = memo(function DonorFields({ is80G }: { is80G: boolean }) {
  const { t } = useTranslation('giving');
  const { control, setValue } = useFormContext<DonorForm>();
  const [remark, remember] = useWatch({ control, name: ['remark', 'remember'] });
  const profile = useProfile().data;
  const canRemember = useCanRemember(profile, is80G);
  useDonorFromProfile(profile, is80G);
  const length = remarkLength(remark ?? '');

  return (
    <Section title={t('donor.title')}>
      <Stack>
        <DonorIdentityFields
          nameLabel={t('donor.name')}
          panHint={t('donor.panHint')}
          asksPan={is80G}
        />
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
});
