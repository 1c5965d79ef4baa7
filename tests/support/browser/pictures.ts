import type { Page } from '@playwright/test';

/** Presses the screen's picture button, and answers the picker with these files. */
export async function choosePictures(page: Page, ...files: Buffer[]): Promise<void> {
  const picker = page.waitForEvent('filechooser');
  await page.getByTestId('choose-picture').click();
  const named = files.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer }));
  await (await picker).setFiles(named);
}
