import { ownPhotos } from '@domain/admin/queries';
import { photos, pictureSchema, type Photo } from '@domain/places/photo';
import { copiedFromPlace } from '@domain/places/post';
import { trustFolder } from '@domain/storage/uploads';

import type { Context } from '../../core/context';
import { claimPicture, pictureId, releasePicture } from '../uploads/loosePictures';
import { requireApproved } from './page';
import { gone, type HeldTrust } from './withTrust';

/** A trust's first photo heads its page. */
export async function addPhoto(context: Context, trust: HeldTrust, storageKey: string) {
  const { place, transaction } = trust;
  const id = pictureId(storageKey);
  if (await trust.readOwn(photos, id)) return;

  const picture = await claimPicture(context, transaction, trustFolder(place.id), storageKey);
  const { visible } = copiedFromPlace(place);
  const createdAt = context.clock.now();
  trust.write(photos, { ...picture, id, placeId: place.id, createdAt, visible });
  if (visible && !place.headerPhoto) trust.change({ headerPhoto: picture });
}

export async function chooseHeaderPhoto(trust: HeldTrust, id: string): Promise<void> {
  requireApproved(trust);
  const photo = await trust.readOwn(photos, id);
  if (!photo) throw gone();
  trust.change({ headerPhoto: pictureSchema.parse(photo) });
}

/** Gives the photo that it removed. If that one headed the page, the newest other takes over. */
export async function removePhoto(
  context: Context,
  trust: HeldTrust,
  id: string,
): Promise<Photo | null> {
  const photo = await trust.readOwn(photos, id);
  if (!photo) return null;

  if (trust.place.headerPhoto?.storageKey === photo.storageKey) {
    const next = (await trust.list(ownPhotos, 2)).find((other) => other.id !== id && other.visible);
    trust.change({ headerPhoto: next ? pictureSchema.parse(next) : null });
  }
  trust.remove(photos, id);
  releasePicture(context, trust.transaction, photo);
  return photo;
}
