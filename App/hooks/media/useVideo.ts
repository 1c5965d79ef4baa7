import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import type { MediaItem } from '@domain/media/mediaItem';

import { publicFileAddress } from '@/services/files';
import { closeBhajan } from '@/services/media/bhajanPlayer';
import { STALL_LIMIT } from '@/services/media/catalogue';

/** Plays for as long as it is mounted, in place of any bhajan. */
export function useVideo(item: MediaItem, onFailure: () => void) {
  const player = useVideoPlayer(publicFileAddress(item.storageKey));
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    closeBhajan();
    player.play();
  }, [player]);

  useEffect(() => {
    if (status !== 'loading' && status !== 'error') return;
    const timer = setTimeout(onFailure, status === 'error' ? 0 : STALL_LIMIT);
    return () => clearTimeout(timer);
  }, [status, onFailure]);

  return player;
}
