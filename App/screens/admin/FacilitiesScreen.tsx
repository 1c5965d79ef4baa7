import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facility } from '@domain/places/facility';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import { useFacilities } from '@/hooks/places/usePlace';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { flash } from '@/state/flashStore';

import { NameForm } from './NameForm';

function RemoveFacility({ facility, onClose }: { facility: Facility; onClose: () => void }) {
  const { t } = useTranslation(['admin', 'common']);
  const removing = useTrustChange('removeFacility');
  const { placeId, id, label } = facility;
  return (
    <ConfirmSheet
      danger
      title={t('facilities.removeTitle')}
      text={label}
      confirmLabel={t('common:remove')}
      busy={removing.isPending}
      error={removing.error}
      onConfirm={() => removing.mutate({ placeId, id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function Facilities({ placeId }: { placeId: string }) {
  const { t } = useTranslation(['admin', 'common', 'places']);
  const facilities = useFacilities(placeId);
  const adding = useTrustChange('addFacility');
  const [unwanted, setUnwanted] = useState<Facility>();

  async function add(label: string) {
    await adding.mutateAsync({ placeId, id: newId(), label });
    flash(t('common:saved'));
  }

  const row = (facility: Facility) => (
    <Row
      key={facility.id}
      title={facility.label}
      trailing={
        <IconButton
          bare
          icon="trash-outline"
          label={`${facility.label}: ${t('common:remove')}`}
          onPress={() => setUnwanted(facility)}
          testID="remove"
        />
      }
      testID="facility"
    />
  );
  const none = <EmptyState icon="bed-outline" title={t('facilities.empty')} testID="empty" />;

  return (
    <Page title={t('places:trust.facilities')} subtitle={t('facilities.about')}>
      <NameForm
        label={t('facilities.label')}
        hint={t('facilities.hint')}
        saveLabel={t('facilities.add')}
        onSave={add}
        testID="new-name"
      />
      <Loaded query={facilities}>
        {(all) => (all.length > 0 ? <RowGroup>{all.map(row)}</RowGroup> : none)}
      </Loaded>
      {unwanted && <RemoveFacility facility={unwanted} onClose={() => setUnwanted(undefined)} />}
    </Page>
  );
}

export function FacilitiesScreen({ route }: ScreenProps<'AdminFacilities'>) {
  const { t } = useTranslation('places');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('trust.facilities')}>
      {(place) => <Facilities placeId={place.id} />}
    </AdminsOnly>
  );
}
