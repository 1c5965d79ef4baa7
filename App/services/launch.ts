import { scriptOfLanguage } from '@/i18n/languageNames';
import { startTranslating } from '@/i18n/translator';
import { useSettings } from '@/state/settingsStore';
import { typefaces } from '@/theme/typefaces';

import { loadFont } from './fonts';
import { watchNetwork } from './network';
import { provideOutside, type Outside } from './outside';
import { refreshQueriesOnReturn } from './queryClient';
import { loadStoredState } from './storage/storedState';

/** All that the first screen waits for. None of it touches the network. */
export async function prepareLaunch(outside: Outside): Promise<void> {
  provideOutside(outside);
  refreshQueriesOnReturn();
  watchNetwork();
  await loadStoredState();
  const { regular, strong, heading } = typefaces[scriptOfLanguage[useSettings.getState().language]];
  // A font that came later would move the first screen under the user's finger.
  const fonts = [regular, strong, heading, 'ionicons'] as const;
  await Promise.all([...fonts.map(loadFont), startTranslating()]);
}
