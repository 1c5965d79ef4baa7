import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '@domain/core/time';

/** The time, renewed as each minute turns and when the app wakes, since timers sleep with it. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setTimeout(renew, MINUTE - (now % MINUTE));
    const waking = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [now]);
  return now;
}
