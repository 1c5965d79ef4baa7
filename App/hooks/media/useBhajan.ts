import { useShallow } from 'zustand/react/shallow';

import {
  closeBhajan,
  pauseBhajan,
  playBhajan,
  resumeBhajan,
  seekBhajan,
  skipBhajan,
} from '@/services/media/bhajanPlayer';
import { neighbourOf, usePlayer } from '@/state/playerStore';

/** The bhajan player, without its position, which changes twice a second. */
export function useBhajan() {
  const state = usePlayer(
    useShallow((player) => ({
      current: player.current,
      phase: player.phase,
      hasNext: neighbourOf(player, 1) !== undefined,
      hasPrevious: neighbourOf(player, -1) !== undefined,
    })),
  );
  return {
    ...state,
    play: playBhajan,
    pause: pauseBhajan,
    resume: resumeBhajan,
    seek: seekBhajan,
    skip: skipBhajan,
    close: closeBhajan,
  };
}
