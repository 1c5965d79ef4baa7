import { getRandomValues } from 'expo-crypto';
import { openURL } from 'expo-linking';

import { device } from '@/services/outside';
import { toIcsFile } from '@domain/panchang/observances/icsFile';

/** This link opens WhatsApp where it is installed, and its web page where it is not. */
export async function shareToWhatsApp(text: string): Promise<void> {
  await openURL(`https://wa.me/?text=${encodeURIComponent(text)}`);
}

export async function shareIcsFile(...calendar: Parameters<typeof toIcsFile>): Promise<void> {
  // `ics` draws a random id for every event, from a global that Hermes does not have.
  if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues } });
  const content = { text: toIcsFile(...calendar) };
  await device().documents.share({ name: 'parvadeep.ics', mimeType: 'text/calendar', content });
}
