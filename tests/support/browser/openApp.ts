import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Language } from '@domain/core/languages';
import type { Sect } from '@domain/core/sects';

import { logins, type LoginName } from '../../../dev/logins';
import { currentStack } from '../../../dev/stack';
import type { Context } from '../../../functions/src/core/context';
import { makeUser } from '../makers';

export const JAIPUR = { latitude: 26.9124, longitude: 75.7873 };

export interface Launch {
  language?: Language;
  sect?: Sect;
  dark?: boolean;
  textScale?: number;
  /** False is a fresh install. */
  onboarded?: boolean;
  /** A test login, an account made for this launch, or one that the test made. */
  as?: LoginName | 'fresh' | { id: string };
  /** Where the phone is. Without it, location is denied. */
  location?: { latitude: number; longitude: number };
  /** The state of the app's device stores, by name. */
  stores?: Record<string, object>;
}

async function uidOf(server: Context, { as, language = 'en', sect = 'digambar' }: Launch) {
  if (as === 'fresh') return (await makeUser(server, { language, sect })).id;
  return typeof as === 'string' ? logins[as].uid : as?.id;
}

async function storageFor(server: Context, launch: Launch): Promise<Record<string, string>> {
  const { language = 'en', sect = 'digambar', onboarded = true, textScale = 1 } = launch;
  const settings = { language, sect, onboarded, ...launch.stores?.settings };
  const isUntouched = !onboarded && !launch.language;
  const stores = Object.entries({ ...launch.stores, ...(!isUntouched && { settings }) }).map(
    ([name, state]) => [`parvadeep/device/${name}`, JSON.stringify({ state, version: 1 })],
  );
  const uid = await uidOf(server, launch);
  return {
    ...Object.fromEntries(stores),
    'dev/textScale': String(textScale),
    ...(uid && { 'dev/signInToken': await server.auth.createCustomToken(uid) }),
  };
}

// Playwright presses in the same frame in which it scrolls to a control. The scroll's event may then
// come between press and release, where react-native-web takes it for a swipe and drops the tap.
const HOLD_SCROLLS_DURING_A_CLICK = `{
  let held = null;
  addEventListener('mousedown', () => (held = new Set()), true);
  addEventListener('scroll', (event) => held?.add(event.target) && event.stopImmediatePropagation(), true);
  addEventListener('mouseup', () => {
    for (const target of held ?? []) setTimeout(() => target.dispatchEvent(new Event('scroll')));
    held = null;
  }, true);
}`;

/** Opens a deep-link path, such as `trust/ID`. A reload afterwards is a restart of the app. */
export async function openApp(page: Page, server: Context, path: string, launch: Launch = {}) {
  if (launch.location) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(launch.location);
  }
  await page.emulateMedia({ colorScheme: launch.dark ? 'dark' : 'light' });

  await page.addInitScript(HOLD_SCROLLS_DURING_A_CLICK);
  const { appUrl } = currentStack();
  const entries = await storageFor(server, launch);
  await page.addInitScript(
    (setup) => {
      if (location.origin !== setup.appUrl || sessionStorage.getItem(setup.once)) return;
      sessionStorage.setItem(setup.once, 'done');
      for (const [key, value] of Object.entries(setup.entries)) localStorage.setItem(key, value);
    },
    { appUrl, entries, once: randomUUID() },
  );
  await page.goto(new URL(path, appUrl).href);
}
