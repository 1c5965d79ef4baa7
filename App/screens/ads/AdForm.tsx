import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AD_DAYS,
  adCategories,
  adTextSchema,
  BODY_MAX,
  TITLE_MAX,
  type Ad,
  type AdText,
} from '@domain/ads/ad';

import { LeaveGuard } from '@/components/common/LeaveGuard';
import { PictureField } from '@/components/common/PictureField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useAdSubmission } from '@/hooks/useAds';
import { useSignInGate } from '@/hooks/useSignInGate';
import { flash } from '@/state/flashStore';

import { CityChoice } from './CityChoice';

const resolver = zodResolver(adTextSchema);

export function AdForm({
  heading,
  ad,
}: {
  heading: string;
  ad: AdText & Pick<Ad, 'id' | 'image'>;
}) {
  const { t } = useTranslation('ads');
  const navigation = useNavigation();
  const asSignedIn = useSignInGate();
  const submission = useAdSubmission();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: ad });
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  const category = useController({ control, name: 'category' }).field;
  const city = useController({ control, name: 'city' }).field;
  const [image, setImage] = useState(ad.image);
  const [isUploading, setIsUploading] = useState(false);
  const isSent = submission.isSuccess;

  // After the render in which the leave guard has stood down.
  useEffect(() => {
    if (isSent) navigation.dispatch(StackActions.popTo('MyAds'));
  }, [isSent, navigation]);

  const submit = handleSubmit((text) =>
    asSignedIn((userId) =>
      submission.mutate(
        { ...text, id: ad.id, userId, imageKey: image?.storageKey ?? null },
        { onSuccess: () => flash(t('form.sent')) },
      ),
    ),
  );

  return (
    <Page
      title={heading}
      subtitle={t('form.how', { days: AD_DAYS })}
      footer={
        <>
          <ErrorNotice error={formState.errors.city?.message ?? submission.error} />
          <Button
            label={t('form.submit')}
            disabled={isUploading}
            busy={submission.isPending}
            onPress={submit}
            testID="submit-ad"
          />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        label={t('form.title')}
        counter={`${title.trim().length} / ${TITLE_MAX}`}
      />
      <FormField
        control={control}
        name="body"
        label={t('form.body')}
        counter={`${body.trim().length} / ${BODY_MAX}`}
        multiline
      />
      <ChipGroup
        label={t('form.category')}
        choices={adCategories.map((value) => ({ value, label: t(`category.${value}`) }))}
        value={category.value}
        onChange={category.onChange}
      />
      <CityChoice city={city.value} onChange={city.onChange} />
      <FormField
        control={control}
        name="contact"
        label={t('form.contact')}
        hint={t('form.contactHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        testID="ad-contact"
      />
      <PictureField
        label={t('form.image')}
        target={{ of: 'ad' }}
        value={image}
        onChange={setImage}
        onBusyChange={setIsUploading}
      />
      <LeaveGuard hasUnsavedWork={(formState.isDirty || image !== ad.image) && !isSent} />
    </Page>
  );
}
