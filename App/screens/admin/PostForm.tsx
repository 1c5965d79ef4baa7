import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { draftOf, postDraftSchema } from '@domain/admin/postDraft';
import { postKinds, type Post } from '@domain/places/post';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import { newId } from '@/services/ids';

import { EventTimes } from './EventTimes';
import { FormPage } from './FormPage';

export function PostForm({ placeId, post }: { placeId: string; post?: Post }) {
  const { t } = useTranslation(['admin', 'common', 'places']);
  const [id] = useState(() => post?.id ?? newId());
  const [isAskingToRemove, setIsAskingToRemove] = useState(false);
  const saving = useTrustChange('savePost');
  const removing = useTrustChange('removePost');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postDraftSchema),
    defaultValues: draftOf(post),
  });
  const kind = useController({ control, name: 'kind' }).field;

  return (
    <FormPage
      title={t(post ? 'posts.edit' : 'posts.write')}
      saveLabel={t(post ? 'common:save' : 'posts.publish')}
      onSave={handleSubmit((draft) => saving.mutate({ placeId, id, draft }))}
      saving={saving}
      isDirty={formState.isDirty}
      fault={formState.errors.startsAt ?? formState.errors.endsAt}
      done={(saving.isSuccess && t('common:saved')) || (removing.isSuccess && t('removed'))}
    >
      <ChipGroup
        label={t('posts.kind')}
        choices={postKinds.map((value) => ({ value, label: t(`places:post.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
        testID="kind"
      />
      {kind.value === 'event' && <EventTimes control={control} />}
      <FormField control={control} name="title" label={t('posts.heading')} testID="title" />
      <FormField
        control={control}
        name="body"
        label={t('posts.body')}
        multiline
        style={{ minHeight: 180 }}
        testID="body"
      />
      {post && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('common:remove')}
          onPress={() => setIsAskingToRemove(true)}
          testID="remove"
        />
      )}
      {isAskingToRemove && !removing.isSuccess && (
        <ConfirmSheet
          danger
          title={t('posts.removeTitle')}
          text={t('removeEffect')}
          confirmLabel={t('common:remove')}
          busy={removing.isPending}
          error={removing.error}
          onConfirm={() => removing.mutate({ placeId, id })}
          onClose={() => setIsAskingToRemove(false)}
        />
      )}
    </FormPage>
  );
}
