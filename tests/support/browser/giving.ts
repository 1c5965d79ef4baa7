import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { makeDonor, type TestDonor } from '../donors';
import { breachesIn } from '../ledger';
import { textOfPdf } from '../pdf';
import { test as base, expect } from './fixtures';

export const test = base.extend<{ donor: TestDonor }, { auditedIds: string[] }>({
  // One audit for all of a worker's tests. Other workers are half-way through payments of their own.
  auditedIds: [
    async ({ server }, provide) => {
      const ids: string[] = [];
      await provide(ids);
      const breaches = await breachesIn(server);
      expect(breaches.filter((breach) => ids.some((id) => breach.includes(id)))).toEqual([]);
    },
    { scope: 'worker' },
  ],
  async donor({ server, auditedIds }, provide) {
    const donor = await makeDonor(server);
    await provide(donor);
    auditedIds.push(...[donor.user, donor.place, ...(await donor.payments())].map(({ id }) => id));
  },
});

export const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

export async function sharedPdfText(page: Page, within: Page | Locator = page): Promise<string> {
  const download = page.waitForEvent('download');
  await button(within, 'Share PDF').click();
  return textOfPdf(readFileSync(await (await download).path()));
}

export { expect };
