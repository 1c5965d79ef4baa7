import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MediaItem } from '@domain/media/mediaItem';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useBhajan } from '@/hooks/media/useBhajan';
import { usePlayer } from '@/state/playerStore';
import { gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { PlayButton } from './PlayButton';
import { PlayerSheet } from './PlayerSheet';
import { PlayerStatus } from './PlayerStatus';

function PlayerBar({ item }: { item: MediaItem }) {
  const { t } = useTranslation('media');
  const { close } = useBhajan();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Inline style={[styles.bar, { backgroundColor: useColors().tint }]} testID="mini-player">
      <PlayButton />
      <Tappable onPress={() => setIsOpen(true)} style={styles.title} testID="open-player">
        <Stack gap="none" fill>
          <AppText variant="strong" maxScale={1.3} numberOfLines={1}>
            {item.title}
          </AppText>
          <PlayerStatus maxScale={1.3} />
        </Stack>
        <Icon name="chevron-up" />
      </Tappable>
      <IconButton bare icon="close" label={t('stop')} onPress={close} />
      {isOpen && <PlayerSheet item={item} onClose={() => setIsOpen(false)} />}
    </Inline>
  );
}

export function MiniPlayer() {
  const current = usePlayer((player) => player.current);
  return current && <PlayerBar item={current} />;
}

const styles = StyleSheet.create({
  bar: { paddingLeft: gaps.md, paddingRight: gaps.xs, paddingVertical: gaps.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
