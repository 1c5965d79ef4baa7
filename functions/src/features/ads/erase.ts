import { adPermits } from '@domain/ads/permit';
import { adsOfUser } from '@domain/ads/queries';
import { adFolder } from '@domain/storage/uploads';

import type { Context } from '../../core/context';
import { deleteRows } from '../../core/documents';
import { eachPage } from '../../core/queries';
import { removeLooseIn } from '../uploads/loosePictures';
import { removeAd } from './ownAds';

/** For account deletion. It can be run again. */
export async function eraseAds(context: Context, userId: string): Promise<void> {
  for await (const page of eachPage(context.db, adsOfUser, [userId], 20)) {
    await Promise.all(page.map((ad) => removeAd(context, userId, ad.id)));
  }
  await deleteRows(context.db, adPermits, [userId]);
  await removeLooseIn(context, adFolder(userId));
}
