import { DAY } from '@domain/core/time';
import type { Picture } from '@domain/places/photo';
import {
  adFolder,
  MAX_UPLOAD_MEGABYTES,
  notAPicture,
  pictureTooLarge,
  trustFolder,
  type UploadTarget,
} from '@domain/storage/uploads';

import { requireTrustAdmin, requireUser, type Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { newId } from '../../core/documents';
import { spend, type RateLimit } from '../../core/rateLimits';
import { storeLoose } from './loosePictures';

const daily = { per: DAY, reason: 'admin:error.tooManyPictures' } as const;
const limits: Record<UploadTarget['of'], RateLimit> = {
  trust: { ...daily, name: 'trustUploads', max: 200 },
  ad: { ...daily, name: 'adUploads', max: 30 },
};

async function ownFolder(context: Context, caller: Caller, target: UploadTarget): Promise<string> {
  if (target.of === 'ad') return adFolder((await requireUser(context, caller)).id);
  return trustFolder((await requireTrustAdmin(context, caller, target.placeId)).placeId);
}

export async function receivePicture(
  context: Context,
  caller: Caller,
  target: UploadTarget,
  sent: Uint8Array | undefined,
): Promise<Picture> {
  const folder = await ownFolder(context, caller, target);
  if (!sent?.length) throw notAPicture();
  if (sent.length > MAX_UPLOAD_MEGABYTES * 2 ** 20) throw pictureTooLarge();
  await spend(context, [limits[target.of], folder]);

  // Every function starts from the same bundle, and only this one should pay for loading sharp.
  const { cleanPicture } = await import('./cleanPicture');
  const { bytes, ...look } = await cleanPicture(sent);
  const picture = { ...look, storageKey: `${folder}/${newId()}.jpg` };
  await storeLoose(context, picture, bytes);
  return picture;
}
