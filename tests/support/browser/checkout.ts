import type { Page } from '@playwright/test';

export const reachCheckout = (page: Page): Promise<void> => page.waitForURL(/[?&]order=/);

/** Presses a button of the fake gateway's page by the name of its play, and returns to the app. */
export async function playCheckout(page: Page, play: string): Promise<void> {
  await reachCheckout(page);
  const button = page.locator(`button[value=${play}]`);
  if (await button.isHidden()) await page.locator('summary').click();
  await button.click();
  await page.waitForURL(/\/payment\//);
}
