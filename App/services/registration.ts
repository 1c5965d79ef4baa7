import { openBrowserAsync } from 'expo-web-browser';

import type { Language } from '@domain/core/languages';

import { functionAddress } from './firebase/calls';

export async function openRegistration(language: Language): Promise<void> {
  await openBrowserAsync(`${functionAddress('register')}?lang=${language}`);
}
