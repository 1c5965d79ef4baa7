import { ads, type Ad } from '@domain/ads/ad';
import { adPermits } from '@domain/ads/permit';
import { DAY } from '@domain/core/time';
import { adFolder } from '@domain/storage/uploads';

import type { Context } from '../../core/context';
import { docRef, rowOrNull, setRow } from '../../core/documents';
import { spend, type RateLimit } from '../../core/rateLimits';
import { notAllowed } from '../../core/refusals';
import { claimPicture, releasePicture, removeReleased } from '../uploads/loosePictures';
import { clearReports } from './reports';

const submissionsOfUser: RateLimit = { name: 'adSubmissions', max: 30, per: DAY };

export async function permitAd(context: Context, userId: string, adId: string): Promise<void> {
  await spend(context, [submissionsOfUser, userId]);
  await setRow(context.db, adPermits, { id: userId, adId });
}

export async function setAdImage(
  context: Context,
  userId: string,
  adId: string,
  imageKey: string | null,
): Promise<void> {
  const ref = docRef(context.db, ads, adId);
  await context.db.runTransaction(async (transaction) => {
    const ad = rowOrNull(ads, await transaction.get(ref));
    if (ad?.userId !== userId) throw notAllowed();
    if ((ad.image?.storageKey ?? null) === imageKey) return;
    const image = imageKey
      ? await claimPicture(context, transaction, adFolder(userId), imageKey)
      : null;
    if (ad.image) releasePicture(context, transaction, ad.image);
    transaction.update(ref, { image, status: 'pending' } satisfies Partial<Ad>);
  });
}

export async function removeAd(context: Context, userId: string, adId: string): Promise<void> {
  const ref = docRef(context.db, ads, adId);
  const image = await context.db.runTransaction(async (transaction) => {
    const ad = rowOrNull(ads, await transaction.get(ref));
    if (ad && ad.userId !== userId) throw notAllowed();
    if (ad?.image) releasePicture(context, transaction, ad.image);
    transaction.delete(ref);
    return ad?.image;
  });
  await clearReports(context, adId);
  if (image) await removeReleased(context, image);
}
