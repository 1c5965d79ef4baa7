import { layoutSchema, mandirLayouts, type Layout } from '@domain/mandir/layout';

import { readDocument, writeDocument } from './firebase/documents';
import { defineOfflineCopy } from './storage/offlineCopy';

export const layoutCopy = defineOfflineCopy({
  name: 'mandir',
  scope: 'account',
  schema: layoutSchema.nullable(),
});

export const readLayout = (userId: string): Promise<Layout | null> =>
  readDocument(mandirLayouts, userId);

export const writeLayout = (userId: string, layout: Layout): Promise<void> =>
  writeDocument(mandirLayouts, { ...layout, id: userId });
