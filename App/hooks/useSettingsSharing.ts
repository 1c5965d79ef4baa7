import { useEffect } from 'react';

import { changeProfile } from '@/services/profile';
import { useIsOnline } from '@/state/connectionStore';
import { useSession, useUserId } from '@/state/sessionStore';
import { useLanguage, useSect } from '@/state/settingsStore';

/** Copies the phone's language and sect to the profile, so that pushes come in that language. */
export function useSettingsSharing(): void {
  const userId = useUserId();
  const language = useLanguage();
  const sect = useSect();
  const isOnline = useIsOnline();

  useEffect(() => {
    const sharedSettings = `${language} ${sect}`;
    if (!userId || !isOnline || useSession.getState().sharedSettings === sharedSettings) return;
    changeProfile(userId, { language, sect }).then(
      () => useSession.getState().userId === userId && useSession.setState({ sharedSettings }),
      // Tried again at the next launch or reconnection.
      () => undefined,
    );
  }, [userId, language, sect, isOnline]);
}
