import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { RefusalDetails } from '@domain/core/refusal';

const ENGLISH = path.join(__dirname, '..', 'App', 'i18n', 'en');

/** A refusal in the English words that the app shows for it. */
export async function wordRefusal({ reason, values }: RefusalDetails): Promise<string> {
  const [namespace = ''] = reason.split(':');
  const words = await readFile(path.join(ENGLISH, `${namespace}.json`), 'utf8').catch(() => '{}');
  const { createInstance } = await import('i18next');
  const translate = await createInstance().init({
    lng: 'en',
    resources: { en: { [namespace]: JSON.parse(words) } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return translate(reason, { ...values, defaultValue: reason });
}
