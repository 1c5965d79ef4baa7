import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoredPicture } from '@/components/common/StoredPicture';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageFrame } from '@/components/ui/PageFrame';
import { Inline } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { usePhotos } from '@/hooks/places/usePhotos';
import type { ScreenProps } from '@/navigation/routes';

import { Removed } from './Removed';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>) {
  const { t } = useTranslation('places');
  const album = usePhotos(route.params.placeId);
  const photos = album.data ?? [];
  const index = photos.findIndex(({ id }) => id === route.params.photoId);
  const photo = photos[index];

  // A link can name a photo that lies beyond the pages read so far.
  const { more } = album;
  useEffect(() => {
    if (!photo && more && !more.isLoading && !more.hasFailed) more.load();
  }, [photo, more]);

  if (!photo) {
    return (
      <Page>
        <Loaded query={more ? { ...album, data: undefined } : album}>{() => <Removed />}</Loaded>
      </Page>
    );
  }

  function turnTo(next: number) {
    navigation.setParams({ photoId: photos[next]?.id });
    if (next >= photos.length - 2) album.more?.load();
  }

  const label = t('photo.numbered', { number: index + 1 });
  const isLast = index === photos.length - 1;
  const footer = (
    <Inline justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('photo.previous')}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <AppText variant="strong" aria-live="polite">
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('photo.next')}
        disabled={isLast && !album.more}
        onPress={isLast ? album.more?.load : () => turnTo(index + 1)}
      />
    </Inline>
  );
  return (
    <PageFrame plain footer={footer}>
      <StoredPicture
        picture={photo}
        label={label}
        contentFit="contain"
        style={styles.picture}
        testID="photo"
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
