import { test as base, expect, type WebError } from '@playwright/test';

import { connectToStack } from '../../../dev/connect';
import type { DevContext } from '../../../dev/context';
import { networkSwitch, type NetworkState } from './network';
import { openApp, type Launch } from './openApp';

export interface AppDriver {
  open(path: string, launch?: Launch): Promise<void>;
  network(state: NetworkState): Promise<void>;
}

export const test = base.extend<{ app: AppDriver; pageErrors: Error[] }, { server: DevContext }>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = connectToStack();
      await provide(server);
      await server.db.terminate();
    },
    { scope: 'worker' },
  ],

  app: ({ page, context, server }, provide) =>
    provide({
      open: (path, launch) => openApp(page, server, path, launch),
      network: networkSwitch(context),
    }),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      const note = (thrown: WebError) => errors.push(thrown.error());
      context.on('weberror', note);
      await provide(errors);
      context.off('weberror', note);
      // The players' web builds leave the promise of a play() that fails or is paused uncaught.
      const ours = errors.filter(
        ({ message }) => !/supported source|play\(\) request/.test(message),
      );
      expect(ours, 'errors that the page did not catch').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
