import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { formatFigure, typedAmountSchema } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import type { Place } from '@domain/places/place';

import { AmountField } from '@/components/common/AmountField';
import { DonorFields } from '@/components/common/DonorFields';
import { donorFormSchema, donorFormValues } from '@/components/common/donorForm';
import { PayFooter } from '@/components/common/PayFooter';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Stack } from '@/components/ui/Stack';
import { useCheckout } from '@/hooks/giving/useCheckout';
import type { EarlierGift } from '@/services/giving/payments';

import { CategoryChoice } from './CategoryChoice';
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

// Without commas, which one more digit would put out of place.
const asTyped = (paise: number) => formatFigure(paise).replace(/,/g, '');

interface DonateFormProps {
  place: Place;
  /** Those that are open. */
  categories: DonationCategory[];
  earlier: EarlierGift | null;
  retryOf: string | undefined;
  /** The server may know of a closed category before this screen does. */
  onRefused: () => unknown;
}

export function DonateForm({ place, categories, earlier, retryOf, onRefused }: DonateFormProps) {
  const { t } = useTranslation('giving');
  const scroller = useRef<ScrollView>(null);
  const checkout = useCheckout(retryOf);
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;
  const form = useForm({
    resolver: zodResolver(schemaFor(categories)),
    mode: 'onTouched',
    defaultValues: {
      categoryId: earlier?.payment.lines[0]?.categoryId ?? onlyCategory?.id ?? '',
      amount: earlier ? asTyped(earlier.payment.amountPaise) : '',
      ...donorFormValues(earlier),
      // A remark is about one occasion, so only another try at the same gift keeps it.
      ...(!retryOf && { remark: '' }),
    },
  });
  const { control, formState, handleSubmit, setValue } = form;
  const [typedAmount, donorName] = useWatch({ control, name: ['amount', 'donor.name'] });
  const amountPaise = typedAmountSchema.safeParse(typedAmount).data;

  useEffect(() => {
    if (checkout.error) onRefused();
  }, [checkout.error, onRefused]);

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
        <CategoryChoice
          categories={categories}
          bringIntoView={() => scroller.current?.scrollTo({ y: 0, animated: false })}
        />
        <Stack gap="sm">
          <AmountField control={control} name="amount" hint={t('donate.range')} />
          <CustomaryAmounts
            value={amountPaise}
            onChange={(paise) => setValue('amount', asTyped(paise), { shouldValidate: true })}
          />
        </Stack>
        <Notice tone="good" icon="shield-checkmark-outline" text={t('donate.direct')} />
        <DonorFields is80G={place.is80G} />
      </Page>
    </FormProvider>
  );
}
