import { SECOND } from '@domain/core/time';
import { BOOK_PAGE_SIZE, type BookFilter, type PledgeFilter } from '@domain/pledges/books';
import { receiptSearch } from '@domain/pledges/bookSearch';
import { EXPORT_SECONDS, pledgeCursorSchema } from '@domain/pledges/calls';

import type { Cursor } from '../firebase/pages';
import { readPage } from '../firebase/queries';
import { device } from '../outside';
import { callPledges } from './actions';

/** Through the server, since a pledge's own document shows whether its number has an account. */
export const readTrustPledges = (filter: PledgeFilter, after: Cursor | null) =>
  callPledges('list', { ...filter, after: pledgeCursorSchema.parse(after) });

export const readTrustReceipts = (filter: BookFilter, after: Cursor | null) =>
  readPage(...receiptSearch(filter), BOOK_PAGE_SIZE, after);

export async function shareExport(filter: BookFilter | PledgeFilter): Promise<void> {
  const action = 'view' in filter ? 'exportPledges' : 'exportPayments';
  const { url, fileName } = await callPledges(action, filter, EXPORT_SECONDS * SECOND);
  await device().documents.share({ name: fileName, mimeType: 'text/csv', content: { url } });
}
