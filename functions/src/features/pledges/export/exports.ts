import { Refusal } from '@domain/core/refusal';
import { HOUR, SECOND } from '@domain/core/time';
import { indiaDateOf } from '@domain/money/financialYear';
import {
  EXPORT_ROWS_MAX,
  exportFiles,
  type BookFilter,
  type PledgeFilter,
} from '@domain/pledges/books';
import { pledgeSearch, receiptSearch, type Search } from '@domain/pledges/bookSearch';
import { EXPORT_SECONDS } from '@domain/pledges/calls';
import { expiredExports } from '@domain/pledges/queries';

import { requireTrustAdmin, type Caller } from '../../../core/caller';
import type { Context } from '../../../core/context';
import { deleteRows, newId, setRow, type Identified } from '../../../core/documents';
import { buildQuery, eachPage } from '../../../core/queries';
import { spend, type RateLimit } from '../../../core/rateLimits';
import { PRIVATE_LINK_LIFE } from '../../../providers/mediaStore';
import { paymentColumns, pledgeColumns } from './columns';
import { csvOf } from './csv';
import { pledgePages, receiptPages } from './pages';

const exportLimit: RateLimit = { name: 'exports', max: 30, per: HOUR };

async function exportBook(
  context: Context,
  { placeId, period }: BookFilter,
  caller: Caller,
  book: { name: string; search: Search<Identified>; write(): Promise<Buffer> },
) {
  const { db, media, clock } = context;
  const { userId } = await requireTrustAdmin(context, caller, placeId, 'owner');
  const counted = await buildQuery(db, ...book.search)
    .limit(EXPORT_ROWS_MAX + 1)
    .count()
    .get();
  if (counted.data().count > EXPORT_ROWS_MAX) {
    throw new Refusal('resource-exhausted', 'pledges:error.exportTooLarge');
  }
  await spend(context, [exportLimit, userId]);

  const bytes = await book.write();
  const id = newId();
  const dates = period ? `${period.firstDay}-to-${period.lastDay}` : indiaDateOf(clock.now());
  const fileName = `${book.name}-${dates}.csv`;
  const key = `exports/${id}/${fileName}`;
  // Noted before it is stored, so that no file can be left behind unknown.
  const expiresAt = clock.now() + EXPORT_SECONDS * SECOND + PRIVATE_LINK_LIFE;
  await setRow(db, exportFiles, { id, key, expiresAt });
  await media.upload({ bytes, contentType: 'text/csv; charset=utf-8' }, key);
  return { url: await media.urlFor(key), fileName };
}

export const exportPayments = (context: Context, filter: BookFilter, caller: Caller) =>
  exportBook(context, filter, caller, {
    name: 'payments',
    search: receiptSearch(filter),
    write: () => csvOf(paymentColumns, receiptPages(context.db, filter)),
  });

export const exportPledges = (context: Context, filter: PledgeFilter, caller: Caller) =>
  exportBook(context, filter, caller, {
    name: 'pledges',
    search: pledgeSearch(filter),
    write: () => csvOf(pledgeColumns, pledgePages(context.db, filter)),
  });

export async function removeExpiredExports({ db, media, clock }: Context): Promise<void> {
  for await (const page of eachPage(db, expiredExports, [clock.now()])) {
    await Promise.all(page.map(({ key }) => media.remove(key)));
    await deleteRows(
      db,
      exportFiles,
      page.map(({ id }) => id),
    );
  }
}

/** Any export may name a donor who has just left. The notes stay, for a file still being written. */
export async function removeAllExports({ db, media }: Context): Promise<void> {
  for await (const page of eachPage(db, expiredExports, [Number.MAX_SAFE_INTEGER])) {
    await Promise.all(page.map(({ key }) => media.remove(key)));
  }
}
