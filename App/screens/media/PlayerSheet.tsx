import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '@domain/media/mediaItem';

import { Lamp } from '@/components/common/Lamp';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { useBhajan } from '@/hooks/media/useBhajan';
import { usePlayer } from '@/state/playerStore';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { PlayButton } from './PlayButton';
import { PlayerStatus } from './PlayerStatus';

const JUMP_SEC = 10;

export function PlayerSheet({ item, onClose }: { item: MediaItem; onClose: () => void }) {
  const { t } = useTranslation('media');
  const colors = useColors();
  const { hasNext, hasPrevious, seek, skip } = useBhajan();
  const positionSec = usePlayer((player) => player.positionSec);
  // While the thumb is held, playback must not pull it back.
  const [heldAtSec, setHeldAtSec] = useState<number>();
  const jump = (by: number) => seek(Math.min(Math.max(positionSec + by, 0), item.durationSec));

  return (
    <Sheet title={item.title} onClose={onClose}>
      <Card hero style={{ alignItems: 'center' }}>
        <Lamp size={104} />
      </Card>
      <Slider
        aria-label={t('position')}
        accessibilityLabel={t('position')}
        aria-valuemin={0}
        aria-valuemax={item.durationSec}
        aria-valuenow={Math.floor(positionSec)}
        value={heldAtSec ?? positionSec}
        maximumValue={item.durationSec}
        tapToSeek
        onSlidingStart={() => setHeldAtSec(positionSec)}
        onSlidingComplete={(chosen) => {
          seek(chosen);
          setHeldAtSec(undefined);
        }}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.fieldLine}
        thumbTintColor={colors.brand}
        style={{ height: TOUCH_TARGET }}
      />
      <PlayerStatus align="center" />
      <Inline gap="none" justify="space-between">
        <IconButton
          icon="play-skip-back"
          label={t('previous')}
          disabled={!hasPrevious}
          onPress={() => skip(-1)}
        />
        <IconButton
          icon="play-back"
          label={t('rewind', { seconds: JUMP_SEC })}
          onPress={() => jump(-JUMP_SEC)}
        />
        <PlayButton size={68} />
        <IconButton
          icon="play-forward"
          label={t('forward', { seconds: JUMP_SEC })}
          onPress={() => jump(JUMP_SEC)}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('next')}
          disabled={!hasNext}
          onPress={() => skip(1)}
        />
      </Inline>
    </Sheet>
  );
}
