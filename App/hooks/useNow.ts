import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '@domain/core/time';

// Timers sleep with the app, so waking it counts as a minute turning.
function onEachMinute(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    check();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  tick();
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** What `read` makes of the present minute. The component renders again only when that changes. */
export const useClockReading = (read: (now: number) => number): number =>
  useSyncExternalStore(onEachMinute, () => read(Math.floor(Date.now() / MINUTE) * MINUTE));

/** The start of the present minute. */
export const useNow = (): number => useClockReading((now) => now);
