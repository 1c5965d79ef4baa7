import { openBrowserAsync } from 'expo-web-browser';

import { REGISTRATION_FUNCTION } from '@domain/admin/registration';
import type { Language } from '@domain/core/languages';

import { functionAddress } from './firebase/calls';

export async function openRegistration(language: Language): Promise<void> {
  await openBrowserAsync(`${functionAddress(REGISTRATION_FUNCTION)}?lang=${language}`);
}
