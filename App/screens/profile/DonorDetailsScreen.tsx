import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { personNameSchema, type User } from '@domain/account/user';
import { donorSchema } from '@domain/money/donor';

import { DonorIdentityFields } from '@/components/common/DonorIdentityFields';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Loaded } from '@/components/ui/States';
import { useProfile, useProfileChange } from '@/hooks/useProfile';
import { flash } from '@/state/flashStore';
import { useUserId } from '@/state/sessionStore';

// All three may be cleared, but a PAN with no name would go to whoever gives next.
const donor = donorSchema
  .extend({ name: personNameSchema })
  .refine(({ name, pan, address }) => name || !(pan ?? address), {
    path: ['name'],
    error: 'giving:error.nameMissing',
  });
const resolver = zodResolver(z.object({ donor }));

function DonorDetailsForm({ user }: { user: User }) {
  const { t } = useTranslation(['profile', 'common']);
  const change = useProfileChange();
  const form = useForm({
    resolver,
    values: { donor: { name: user.displayName, pan: user.pan ?? '', address: user.address ?? '' } },
  });
  const save = form.handleSubmit(({ donor: { name: displayName, pan, address } }) =>
    change.mutate({ displayName, pan, address }, { onSuccess: () => flash(t('common:saved')) }),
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
      <FormProvider {...form}>
        <DonorIdentityFields nameLabel={t('details.name')} panHint={t('details.panHint')} asksPan />
      </FormProvider>
      <LeaveGuard hasUnsavedWork={form.formState.isDirty} />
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
