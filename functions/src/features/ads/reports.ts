import { ads } from '@domain/ads/ad';
import { reportsOfAd } from '@domain/ads/queries';
import { adReports, type ReportCause } from '@domain/ads/report';
import { HOUR } from '@domain/core/time';

import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { deleteRows, requireRow, setRow } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { eachPage } from '../../core/queries';
import { spend, type RateLimit } from '../../core/rateLimits';

const reportsFromAddress: RateLimit = { name: 'adReports', max: 30, per: HOUR };

/** Needs no sign-in. A reader's second report of one ad replaces their first. */
export async function reportAd(
  context: Context,
  caller: Caller,
  adId: string,
  cause: ReportCause,
): Promise<void> {
  await requireRow(context.db, ads, adId);
  await spend(context, [reportsFromAddress, caller.address]);
  const id = keyedHash(context, adId, caller.uid ?? caller.address);
  await setRow(context.db, adReports, { id, adId, cause, createdAt: context.clock.now() });
}

export async function clearReports({ db }: Context, adId: string): Promise<void> {
  for await (const page of eachPage(db, reportsOfAd, [adId])) {
    await deleteRows(
      db,
      adReports,
      page.map((report) => report.id),
    );
  }
}
