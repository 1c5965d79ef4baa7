import type { Page } from '@playwright/test';

/** Goes through the open sign-in screen, with the code that the dev entry shows. */
export async function signInByCode(page: Page, mobile: string): Promise<void> {
  await page.getByLabel('Mobile number').fill(mobile);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill(await page.getByTestId('dev-sms-code').innerText());
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
