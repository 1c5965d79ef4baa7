import { randomInt } from 'node:crypto';

import { publishTexts } from '../../operator/jinvani/publish';
import { expect, test } from '../support/browser/fixtures';
import { shown } from '../support/browser/reader';
import { sampleText } from '../support/sampleTexts';

test('a text saved with one tap is read offline after a restart, and takes a correction', async ({
  page,
  app,
  server,
}) => {
  const id = `sample-${randomInt(1e9)}`;
  const publish = (verse) => publishTexts(server.db, [sampleText(id, [verse])]);
  await publish('परस्परोपग्रहो जिवानाम्');
  await app.open('jinvani/search', { stores: { reader: { script: 'devanagari' } } });
  await shown(page, 'search-field').fill(id);
  await expect(shown(page, `save-${id}`)).toBeVisible();

  await app.network('none');
  await shown(page, `save-${id}`).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await app.network('normal');
  await expect(shown(page, 'offline-banner')).toHaveCount(0);
  await shown(page, `save-${id}`).click();
  await expect(shown(page, `text-${id}`)).toContainText('Saved on this phone');

  await app.network('none');
  await publish('परस्परोपग्रहो जीवानाम्');
  await page.reload();
  await shown(page, 'search-field').fill('parasparopagraho');
  await shown(page, `excerpt-${id}-1`).click();
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(shown(page, 'verse-1')).toContainText('जिवानाम्');

  await app.network('normal');
  await expect(shown(page, 'verse-1')).toContainText('जीवानाम्');
  await app.network('silent');
  await page.reload();
  await expect(shown(page, 'verse-1')).toContainText('जीवानाम्');

  await app.open('jinvani/saved');
  await shown(page, `remove-${id}`).click();
  await expect(shown(page, 'nothing-saved')).toBeVisible();
});
