import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Place } from '@domain/places/place';
import type { AdminRole } from '@domain/places/trustAdmin';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';

import { Standing } from './Standing';

const books = [
  { route: 'RecordPledge', icon: 'add-circle-outline', title: 'pledges:record.title' },
  { route: 'TrustPledges', icon: 'list-outline', title: 'pledges:pledges' },
  { route: 'TrustPayments', icon: 'receipt-outline', title: 'pledges:payments' },
] as const;

/** These are hidden while the trust is suspended, so its admins can still mend them. */
const updates = [
  { route: 'AdminPosts', icon: 'newspaper-outline', title: 'posts.title' },
  { route: 'AdminPhotos', icon: 'images-outline', title: 'places:tab.photos' },
] as const;

const particulars = [
  { route: 'AdminCategories', icon: 'heart-outline', title: 'categories.title' },
  { route: 'AdminFacilities', icon: 'bed-outline', title: 'places:trust.facilities' },
  { route: 'AdminDetails', icon: 'create-outline', title: 'details.title' },
] as const;

type Task = (typeof books | typeof updates | typeof particulars)[number];

function AdminHome({ place, role }: { place: Place; role: AdminRole }) {
  const { t } = useTranslation(['admin', 'places', 'pledges']);
  const navigation = useNavigation();
  const placeId = place.id;
  const rowsOf = (tasks: readonly Task[]) => (
    <RowGroup>
      {tasks.map(({ route, icon, title }) => (
        <Row
          key={route}
          icon={icon}
          title={t(title)}
          onPress={() => navigation.navigate(route, { placeId })}
          testID={`open-${route}`}
        />
      ))}
    </RowGroup>
  );

  return (
    <Page title={t('home.title')}>
      <Card hero gap="xs">
        <AppText variant="heading" color="onHero">
          {place.name}
        </AppText>
        <AppText color="onHero">{t(`role.${role}`)}</AppText>
      </Card>
      <Standing place={place} />
      <Section title={t('home.books')}>{rowsOf(books)}</Section>
      <Section title={t('home.page')}>
        {rowsOf(place.status === 'approved' ? [...updates, ...particulars] : updates)}
      </Section>
      <Button
        kind="outline"
        icon="eye-outline"
        label={t('home.view')}
        onPress={() => navigation.navigate('Trust', { placeId })}
        testID="open-Trust"
      />
    </Page>
  );
}

export function AdminScreen({ route }: ScreenProps<'Admin'>) {
  const { t } = useTranslation('admin');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('home.title')}>
      {(place, role) => <AdminHome place={place} role={role} />}
    </AdminsOnly>
  );
}
