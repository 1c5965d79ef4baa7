import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@domain/places/photo';
import type { Place } from '@domain/places/place';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { PicturePicker } from '@/components/common/PicturePicker';
import { StoredPicture } from '@/components/common/StoredPicture';
import { Badge } from '@/components/ui/Badge';
import { ListPage } from '@/components/ui/ListPage';
import { Inline } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { Tappable } from '@/components/ui/Tappable';
import { useOwnPhotos } from '@/hooks/admin/useOwnRows';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import type { ScreenProps } from '@/navigation/routes';
import { corners, gaps } from '@/theme/metrics';

import { PhotoSheet } from './PhotoSheet';

const CHOSEN_AT_ONCE = 10;
const COLUMNS = 2;

const inRows = (photos: Photo[]): Photo[][] =>
  photos.flatMap((_, index) => (index % COLUMNS ? [] : [photos.slice(index, index + COLUMNS)]));

function OwnPhotos({ place }: { place: Place }) {
  const { t } = useTranslation(['admin', 'places']);
  const placeId = place.id;
  const photos = useOwnPhotos(placeId);
  const adding = useTrustChange('addPhoto');
  const [isUploading, setIsUploading] = useState(false);
  const [opened, setOpened] = useState<Photo>();
  const isHeader = (photo: Photo) => photo.storageKey === place.headerPhoto?.storageKey;

  const tile = (photo: Photo, number: number) => (
    <Tappable
      key={number % COLUMNS}
      aria-label={isHeader(photo) ? t('photos.header') : t('places:photo.numbered', { number })}
      onPress={() => setOpened(photo)}
      style={styles.tile}
      testID="own-photo"
    >
      <StoredPicture picture={photo} style={styles.picture} />
      {isHeader(photo) && (
        <View style={styles.badge}>
          <Badge label={t('photos.header')} testID="header-badge" />
        </View>
      )}
    </Tappable>
  );

  return (
    <>
      <ListPage
        title={t('places:tab.photos')}
        subtitle={t('photos.about')}
        header={
          <PicturePicker
            label={t('photos.add')}
            limit={CHOSEN_AT_ONCE}
            target={{ of: 'trust', placeId }}
            onUploaded={({ storageKey }) => adding.mutateAsync({ placeId, storageKey })}
            onBusyChange={setIsUploading}
          />
        }
        list={{ ...photos, data: photos.data && inRows(photos.data) }}
        keyOf={(row) => row.map(({ id }) => id).join()}
        renderItem={(row, index) => (
          <Inline>
            {row.map((photo, column) => tile(photo, index * COLUMNS + column + 1))}
            {row.length < COLUMNS && <View style={styles.tile} />}
          </Inline>
        )}
        empty={
          !isUploading && (
            <EmptyState
              icon="images-outline"
              title={t('places:none.photos')}
              text={t('photos.emptyText')}
              testID="empty"
            />
          )
        }
      />
      {opened && (
        <PhotoSheet
          photo={opened}
          canHeadPage={place.status === 'approved' && !isHeader(opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
      <LeaveGuard hasUnsavedWork={isUploading} />
    </>
  );
}

export function PhotosScreen({ route }: ScreenProps<'AdminPhotos'>) {
  const { t } = useTranslation('places');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('tab.photos')}>
      {(place) => <OwnPhotos place={place} />}
    </AdminsOnly>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  picture: { width: '100%', aspectRatio: 1, borderRadius: corners.field },
  badge: { position: 'absolute', left: gaps.xs, right: gaps.xs, bottom: gaps.xs },
});
