import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { trustDetailsSchema, typedDetailsOf } from '@domain/admin/trustDetails';
import { sects } from '@domain/core/sects';
import { placeTypes, type Place } from '@domain/places/place';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { Labelled } from '@/components/common/Labelled';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { usePositionHere } from '@/hooks/admin/usePositionHere';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import type { ScreenProps } from '@/navigation/routes';

import { FormPage } from './FormPage';

function DetailsForm({ place, isOwner }: { place: Place; isOwner: boolean }) {
  const { t } = useTranslation(['admin', 'common', 'places', 'profile']);
  const saving = useTrustChange('editPage');
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(trustDetailsSchema, undefined, { raw: true }),
    values: typedDetailsOf(place),
    resetOptions: { keepDirtyValues: true },
  });
  const type = useController({ control, name: 'type' });
  const sect = useController({ control, name: 'sect' });
  const here = usePositionHere((position) =>
    setValue('position', position, { shouldDirty: true, shouldValidate: true }),
  );

  return (
    <FormPage
      title={t('details.title')}
      saveLabel={t('common:save')}
      onSave={handleSubmit((details) => saving.mutate({ placeId: place.id, details }))}
      saving={saving}
      isDirty={Object.keys(formState.dirtyFields).length > 0}
      fault={formState.errors.sect}
      done={saving.isSuccess && t('common:saved')}
    >
      <FormField
        control={control}
        name="name"
        label={t('field.name')}
        hint={t(isOwner ? 'field.nameHint' : 'error.ownerRenames')}
        readOnly={!isOwner}
        autoCapitalize="words"
        multiline
        testID="name"
      />
      <Labelled label={t('field.type')}>
        <ChipGroup
          label={t('field.type')}
          choices={placeTypes.map((value) => ({ value, label: t(`places:type.${value}`) }))}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Labelled>
      <Labelled label={t('profile:sect')} error={sect.fieldState.error}>
        <ChipGroup
          label={t('profile:sect')}
          choices={[...sects, null].map((value) => ({
            value,
            label: t(value ? `common:sect.${value}` : 'field.noSect'),
          }))}
          value={sect.field.value}
          onChange={sect.field.onChange}
        />
      </Labelled>
      <FormField
        control={control}
        name="description"
        label={t('field.description')}
        hint={t('field.descriptionHint')}
        multiline
        style={{ minHeight: 140 }}
        testID="description"
      />
      <FormField control={control} name="addressText" label={t('field.address')} multiline />
      <FormField control={control} name="city" label={t('field.city')} autoCapitalize="words" />
      <FormField
        control={control}
        name="pincode"
        label={t('field.pincode')}
        inputMode="numeric"
        testID="pincode"
      />
      <FormField
        control={control}
        name="position"
        label={t('field.position')}
        hint={t('field.positionHint')}
        autoCorrect={false}
        testID="position"
      />
      <ErrorNotice error={here.error} />
      <Button
        kind="outline"
        icon="locate-outline"
        label={t('details.here')}
        busy={here.isPending}
        onPress={here.mutate}
      />
    </FormPage>
  );
}

export function DetailsScreen({ route }: ScreenProps<'AdminDetails'>) {
  const { t } = useTranslation('admin');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('details.title')}>
      {(place, role) => <DetailsForm place={place} isOwner={role === 'owner'} />}
    </AdminsOnly>
  );
}
