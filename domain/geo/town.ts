import { z } from 'zod';

import type { Language } from '../core/languages';
import { pointSchema } from './distance';

/** A town, tirth or pincode area: somewhere to search around. */
export const townSchema = pointSchema.extend({
  /** In Latin letters, and the same in every language. */
  name: z.string(),
  /** The state, or the country outside India. */
  region: z.string(),
  zone: z.string(),
  /** In Devanagari, Gujarati, Kannada and Tamil. Only the larger cities and the tirths have them. */
  localNames: z.array(z.string()),
  pincode: z.string().nullable(),
  /** No source has this pincode's own position, so it is placed by its neighbours or its town. */
  approximate: z.boolean(),
});
export type Town = z.infer<typeof townSchema>;

const localNameIndex = { hi: 0, mr: 0, gu: 1, kn: 2, ta: 3 };

export const townName = (town: Pick<Town, 'name' | 'localNames'>, language: Language): string =>
  (language !== 'en' && town.localNames[localNameIndex[language]]) || town.name;
