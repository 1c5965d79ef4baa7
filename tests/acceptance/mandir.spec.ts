import { mandirLayouts } from '@domain/mandir/layout';

import { getRow, setRow } from '../../functions/src/core/documents';
import { expect, test } from '../support/browser/fixtures';
import { signInByCode } from '../support/browser/signIn';
import { freshMobile, makeUser } from '../support/makers';

test('check 12: a mandir that was arranged and saved is restored', async ({ page, app }) => {
  await app.open('mandir');
  await page.getByRole('tab', { name: 'Background' }).click();
  await page.getByRole('button', { name: 'Tirth hills' }).click();
  await page.getByRole('tab', { name: 'Tirthankaras' }).click();
  await page.getByRole('button', { name: 'Rishabhdev' }).click();
  await page.getByRole('button', { name: 'Ajitnath' }).click();

  const ajitnath = page.getByRole('img', { name: 'Ajitnath' });
  const place = () =>
    ajitnath.evaluate(({ style }) => [style.left, style.top, style.width].map(parseFloat));
  const [left, top, width] = await place();
  await ajitnath.hover();
  const box = await ajitnath.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + 220, box.y - 60, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Larger' }).click();
  const arranged = await place();
  expect(arranged[0]).toBeGreaterThan(left + 40);
  expect(arranged[1]).toBeLessThan(top - 20);
  expect(arranged[2]).toBeGreaterThan(width);

  await page.getByRole('button', { name: 'Save' }).click();
  await signInByCode(page, freshMobile());
  await expect(page.getByText('Your mandir is saved.')).toBeVisible();

  // Without its offline copy and on a wider phone, it can only come from the server.
  await page.evaluate(() => localStorage.removeItem('parvadeep/account/copy/mandir'));
  await page.setViewportSize({ width: 420, height: 860 });
  await page.reload();
  await expect(page.getByTestId('canvas-hills').getByRole('img')).toHaveCount(2);
  expect(await place()).toEqual(arranged);
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});

test('a mandir begun signed out replaces a saved one only after asking', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  await setRow(server.db, mandirLayouts, { id: user.id, backgroundId: 'lamps', idols: [] });
  await app.open('mandir');
  await page.getByRole('button', { name: 'Rishabhdev' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await signInByCode(page, user.authSubject);

  await expect(page.getByText('Replace your saved mandir?')).toBeVisible();
  expect((await getRow(server.db, mandirLayouts, user.id)).idols).toHaveLength(0);
  await page.getByRole('button', { name: 'Save this one' }).click();
  await expect(page.getByText('Your mandir is saved.')).toBeVisible();
  expect((await getRow(server.db, mandirLayouts, user.id)).idols).toHaveLength(1);
});
