import { useEffect } from 'react';
import { AppState } from 'react-native';

import { followLocation } from '@/services/calendar/whereabouts';

/** Keeps the user's place under them, at launch and on each return to the app. */
export function useLocationFollowing(): void {
  useEffect(() => {
    void followLocation();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void followLocation();
    });
    return () => subscription.remove();
  }, []);
}
