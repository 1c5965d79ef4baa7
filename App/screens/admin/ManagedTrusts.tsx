import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { useAdminLinks } from '@/hooks/admin/useAdminLinks';
import { usePlace } from '@/hooks/places/usePlace';

function ManagedTrust({ placeId }: { placeId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  return (
    <Row
      icon="key-outline"
      title={t('home.title')}
      detail={usePlace(placeId).data?.name}
      onPress={() => navigation.navigate('Admin', { placeId })}
      testID="managed-trust"
    />
  );
}

export function ManagedTrusts() {
  const links = useAdminLinks().data;
  if (!links?.length) return null;
  return (
    <RowGroup>
      {links.map(({ placeId }) => (
        <ManagedTrust key={placeId} placeId={placeId} />
      ))}
    </RowGroup>
  );
}
