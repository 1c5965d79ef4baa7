import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { postKinds, type PostKind } from '@domain/places/post';

import { StoredPicture } from '@/components/common/StoredPicture';
import { Segments } from '@/components/ui/Segments';
import { Inline, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { usePhotos } from '@/hooks/places/usePhotos';
import { usePostsOfPlace } from '@/hooks/places/usePosts';
import { corners } from '@/theme/metrics';

import { NothingPosted } from './NothingPosted';
import { PagedSection } from './PagedSection';
import { PostRows } from './PostRows';

const tabs = [...postKinds, 'photos'] as const;

function Posts({ placeId, kind }: { placeId: string; kind: PostKind }) {
  return (
    <PagedSection list={usePostsOfPlace(placeId, kind)} empty={<NothingPosted kind={kind} />}>
      {(posts) => <PostRows posts={posts} />}
    </PagedSection>
  );
}

function Photos({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <PagedSection list={usePhotos(placeId)} empty={<NothingPosted kind="photos" />}>
      {(photos) => (
        <Inline wrap gap="none" style={styles.grid}>
          {photos.map((photo, index) => (
            <Tappable
              key={photo.id}
              aria-label={t('photo.numbered', { number: index + 1 })}
              onPress={() => navigation.navigate('Photo', { placeId, photoId: photo.id })}
              style={styles.cell}
              testID={`photo-${photo.id}`}
            >
              <StoredPicture picture={photo} style={styles.thumbnail} />
            </Tappable>
          ))}
        </Inline>
      )}
    </PagedSection>
  );
}

export function TrustTabs({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const [tab, setTab] = useState<(typeof tabs)[number]>('notice');
  return (
    <Stack gap="sm" style={styles.tabs}>
      <Segments
        label={t('trust.updates')}
        choices={tabs.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={setTab}
        testID="trust-tab"
      />
      {tab === 'photos' ? <Photos placeId={placeId} /> : <Posts placeId={placeId} kind={tab} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps the page from jumping under the thumb while a shorter tab loads.
  tabs: { minHeight: 320 },
  grid: { margin: -4 },
  cell: { width: '50%', padding: 4 },
  thumbnail: { width: '100%', aspectRatio: 4 / 3, borderRadius: corners.field },
});
