import { useIsFocused } from '@react-navigation/native';
import { VideoView } from 'expo-video';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '@domain/media/mediaItem';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useMediaItem } from '@/hooks/media/useMedia';
import { useVideo } from '@/hooks/media/useVideo';
import type { ScreenProps } from '@/navigation/routes';
import { schemes } from '@/theme/colors';
import { PAGE_PADDING } from '@/theme/metrics';

function Video({ item, onFailure }: { item: MediaItem; onFailure: () => void }) {
  return (
    <View style={styles.screen} testID="video">
      <VideoView
        player={useVideo(item, onFailure)}
        nativeControls
        playsInline
        style={styles.picture}
      />
    </View>
  );
}

export function VideoScreen({ route }: ScreenProps<'Video'>) {
  const { t } = useTranslation(['media', 'common']);
  const query = useMediaItem(route.params.mediaId);
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);

  return (
    <Page title={query.data?.title ?? t('kind.video')}>
      <Loaded query={query}>
        {(item) => {
          if (!item)
            return <EmptyState icon="videocam-off-outline" title={t('common:error.notFound')} />;
          if (!hasFailed) return isFocused && <Video item={item} onFailure={fail} />;
          return (
            <EmptyState
              icon="videocam-off-outline"
              tone="bad"
              title={t('failed')}
              text={t('failedHelp')}
              testID="video-failed"
            >
              <Button
                icon="refresh"
                label={t('common:retry')}
                onPress={() => setHasFailed(false)}
              />
            </EmptyState>
          );
        }}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: {
    aspectRatio: 16 / 9,
    marginHorizontal: -PAGE_PADDING,
    backgroundColor: schemes.dark.page,
  },
  picture: { width: '100%', height: '100%' },
});
