import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { profileSchema, type User } from '@domain/account/user';

import { LeaveGuard } from '@/components/common/LeaveGuard';
import { PanField } from '@/components/common/PanField';
import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Loaded } from '@/components/ui/States';
import { useProfile, useProfileChange } from '@/hooks/useProfile';
import { flash } from '@/state/flashStore';
import { useUserId } from '@/state/sessionStore';

const blankAsNull = z.string().transform((typed) => typed.trim() || null);
const { displayName, pan, address } = profileSchema.shape;
const resolver = zodResolver(
  z.object({ displayName, pan: blankAsNull.pipe(pan), address: blankAsNull.pipe(address) }),
);

function DonorDetailsForm({ user }: { user: User }) {
  const { t } = useTranslation(['profile', 'common']);
  const change = useProfileChange();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    values: { displayName: user.displayName, pan: user.pan ?? '', address: user.address ?? '' },
  });
  const save = handleSubmit((details) =>
    change.mutate(details, { onSuccess: () => flash(t('common:saved')) }),
  );

  return (
    <Page
      title={t('details.title')}
      subtitle={t('details.why')}
      footer={
        <Button label={t('common:save')} busy={change.isPending} onPress={save} testID="save" />
      }
    >
      <ErrorNotice error={change.error} />
      <FormField
        control={control}
        name="displayName"
        label={t('details.name')}
        autoComplete="name"
        autoCapitalize="words"
        testID="name"
      />
      <PanField control={control} name="pan" hint={t('details.panHint')} />
      <FormField
        control={control}
        name="address"
        label={t('details.address')}
        autoComplete="street-address"
        multiline
        testID="address"
      />
      <LeaveGuard hasUnsavedWork={formState.isDirty} />
    </Page>
  );
}

export function DonorDetailsScreen() {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const isSignedIn = useUserId() !== null;

  if (profile.data) return <DonorDetailsForm user={profile.data} />;
  return (
    <Page title={t('details.title')}>
      {isSignedIn ? <Loaded query={profile}>{() => <SignInPrompt />}</Loaded> : <SignInPrompt />}
    </Page>
  );
}
