import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { editableRupees, typedAmountSchema } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import type { Place } from '@domain/places/place';

import { AmountField } from '@/components/common/AmountField';
import { CategoryField, onlyCategoryId } from '@/components/common/CategoryField';
import { DonorFields } from '@/components/common/DonorFields';
import { donorFormSchema, donorFormValues } from '@/components/common/donorForm';
import { PayFooter } from '@/components/common/PayFooter';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Stack } from '@/components/ui/Stack';
import { useCheckout } from '@/hooks/giving/useCheckout';
import type { EarlierGift } from '@/services/giving/payments';

import { CustomaryAmounts } from './CustomaryAmounts';

const schemaFor = (categories: DonationCategory[]) =>
  donorFormSchema.extend({
    categoryId: z
      .string()
      .min(1, 'giving:error.categoryMissing')
      .refine(
        (chosen) => categories.some(({ id }) => id === chosen),
        'giving:error.categoryClosed',
      ),
    amount: typedAmountSchema,
  });

interface DonateFormProps {
  place: Place;
  /** Those that are open. */
  categories: DonationCategory[];
  earlier: EarlierGift | null;
  retryOf: string | undefined;
}

export function DonateForm({ place, categories, earlier, retryOf }: DonateFormProps) {
  const { t } = useTranslation('giving');
  const scroller = useRef<ScrollView>(null);
  const checkout = useCheckout(retryOf);
  const form = useForm({
    resolver: zodResolver(schemaFor(categories)),
    mode: 'onTouched',
    defaultValues: {
      categoryId: earlier?.payment.lines[0]?.categoryId ?? onlyCategoryId(categories),
      amount: earlier ? editableRupees(earlier.payment.amountPaise) : '',
      ...donorFormValues(earlier),
      // A remark is about one occasion, so only another try at the same gift keeps it.
      ...(!retryOf && { remark: '' }),
    },
  });
  const { control, formState, handleSubmit, setValue } = form;
  const [typedAmount, donorName] = useWatch({ control, name: ['amount', 'donor.name'] });
  const amountPaise = typedAmountSchema.safeParse(typedAmount).data;

  return (
    <FormProvider {...form}>
      <Page
        title={t('donate.title')}
        subtitle={place.name}
        scrollRef={scroller}
        testID="donate-form"
        footer={
          <PayFooter
            checkout={checkout}
            amountPaise={amountPaise}
            donorName={donorName}
            hasUnsavedWork={formState.isDirty}
            onPay={handleSubmit(({ amount, ...gift }) =>
              checkout.pay({ ...gift, placeId: place.id, amountPaise: amount }),
            )}
          />
        }
      >
        <CategoryField
          control={control}
          name="categoryId"
          label={t('donate.category')}
          categories={categories}
          scrollRef={scroller}
        />
        <Stack gap="sm">
          <AmountField control={control} name="amount" hint={t('donate.range')} />
          <CustomaryAmounts
            value={amountPaise}
            onChange={(paise) =>
              setValue('amount', editableRupees(paise), { shouldValidate: true })
            }
          />
        </Stack>
        <Notice tone="good" icon="shield-checkmark-outline" text={t('donate.direct')} />
        <DonorFields is80G={place.is80G} />
      </Page>
    </FormProvider>
  );
}
