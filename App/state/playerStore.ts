import { create } from 'zustand';

import type { MediaItem } from '@domain/media/mediaItem';

interface Player {
  current: MediaItem | null;
  /** The list from which the current bhajan was chosen. */
  queue: readonly MediaItem[];
  phase: 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
}

export const usePlayer = create<Player>(() => ({
  current: null,
  queue: [],
  phase: 'paused',
  positionSec: 0,
}));

export function neighbourOf({ current, queue }: Player, step: 1 | -1): MediaItem | undefined {
  return queue[queue.findIndex((item) => item.id === current?.id) + step];
}
