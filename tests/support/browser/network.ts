import type { BrowserContext, Route } from '@playwright/test';

import { currentStack } from '../../../dev/stack';

/**
 * `none` is airplane mode. `silent` is connected, but nothing ever answers. `dropping` breaks each
 * request half-way: a function does its work, and its answer is lost.
 */
export type NetworkState = 'normal' | 'none' | 'silent' | 'dropping';

/** Gives the switch for one browser's network. The app's own files always load, as on a phone. */
export function networkSwitch(browser: BrowserContext): (state: NetworkState) => Promise<void> {
  const { appUrl, functionsUrl } = currentStack();
  const unanswered: Route[] = [];
  let current: NetworkState = 'normal';
  let routing: Promise<void> | undefined;

  async function handle(route: Route) {
    const url = route.request().url();
    if (current === 'normal') return route.fallback();
    if (url.startsWith(appUrl)) return route.fulfill({ response: await route.fetch() });
    if (current === 'silent') return void unanswered.push(route);
    if (current === 'none') return route.abort('internetdisconnected');
    if (new URL(url).port === new URL(functionsUrl).port) await route.fetch();
    return route.abort('connectionreset');
  }

  // A page that has gone away no longer wants its answer.
  const ignoreClosed = () => undefined;

  async function startRouting() {
    // Chromium counts a page that a route supplied as remote, and asks before it calls the emulators.
    await browser.grantPermissions(['local-network-access']);
    await browser.route('**', (route) => handle(route).catch(ignoreClosed));
  }

  return async (state) => {
    current = state;
    await (routing ??= startRouting());
    await browser.setOffline(state === 'none');
    for (const route of unanswered.splice(0)) await route.abort('timedout').catch(ignoreClosed);
  };
}
