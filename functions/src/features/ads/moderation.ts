import { createHash } from 'node:crypto';

import { AD_LIFE, ads, statusAt, type Ad } from '@domain/ads/ad';
import { adsEndedBy } from '@domain/ads/queries';
import { idSchema } from '@domain/core/collections';

import type { Context } from '../../core/context';
import { docRef, rowOrNull } from '../../core/documents';
import { notify } from '../../core/notify';
import { eachPage } from '../../core/queries';
import { clearReports } from './reports';
import { verdictWords } from './verdictWords';

/** Names an ad as it reads now, so that a verdict cannot land on an edit that nobody has seen. */
export function referenceOf({ id, title, body, category, city, contact, image }: Ad): string {
  const content = JSON.stringify([title, body, category, city, contact, image?.storageKey]);
  return `${id}.${createHash('sha256').update(content).digest('base64url').slice(0, 22)}`;
}

/** Applies what `decide` makes of the ad as it then is, and returns the ad if it was changed. */
function revise({ db }: Context, adId: string, decide: (ad: Ad) => Partial<Ad> | false) {
  const ref = docRef(db, ads, adId);
  return db.runTransaction(async (transaction) => {
    const ad = rowOrNull(ads, await transaction.get(ref));
    const changes = ad && decide(ad);
    if (!changes) return null;
    transaction.update(ref, changes);
    return ad;
  });
}

export type Verdict = { status: 'approved'; reason: null } | { status: 'rejected'; reason: string };

/** False if the reference names no ad as it now reads. */
export async function judgeAd(
  context: Context,
  reference: string,
  verdict: Verdict,
): Promise<boolean> {
  const adId = idSchema.safeParse(reference.split('.')[0]).data;
  if (!adId) return false;
  const before = await revise(context, adId, (ad) => {
    // Approving a reported ad again dismisses its reports, and gives it no more time.
    const startsNow = verdict.status === 'approved' && ad.status !== 'approved';
    const expiresAt = startsNow ? context.clock.now() + AD_LIFE : ad.expiresAt;
    return referenceOf(ad) === reference && { ...verdict, expiresAt };
  });
  if (!before) return false;
  await clearReports(context, adId);
  if (before.status !== verdict.status) {
    await notify(context, before.userId, 'ads', verdictWords[verdict.status], 'my-ads');
  }
  return true;
}

export async function expireAds(context: Context): Promise<void> {
  const now = context.clock.now();
  const expire = (ad: Ad) => statusAt(ad, now) === 'expired' && ({ status: 'expired' } as const);
  for await (const page of eachPage(context.db, adsEndedBy, ['approved', now], 50)) {
    await Promise.all(page.map((ad) => revise(context, ad.id, expire)));
  }
}
