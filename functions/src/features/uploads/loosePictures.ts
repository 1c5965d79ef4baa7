import { createHash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { Refusal } from '@domain/core/refusal';
import { DAY, HOUR } from '@domain/core/time';
import type { Picture } from '@domain/places/photo';
import { expiredPictures, loosePicturesInFolder } from '@domain/storage/queries';
import { loosePictures, type LoosePicture } from '@domain/storage/uploads';

import type { Context } from '../../core/context';
import { docRef, fieldsOf, rowOrNull, setRow } from '../../core/documents';
import { eachPage } from '../../core/queries';

const REMOVED_AT_ONCE = 20;

/** A document id that stands for one stored file. */
export const pictureId = (storageKey: string): string =>
  createHash('sha256').update(storageKey).digest('hex').slice(0, 32);

const looseRef = ({ db }: Context, storageKey: string) =>
  docRef(db, loosePictures, pictureId(storageKey));

const looseUntil = (expiresAt: number, picture: Picture): LoosePicture => ({
  id: pictureId(picture.storageKey),
  folder: picture.storageKey.replace(/\/[^/]*$/, ''),
  picture,
  expiresAt,
});

/** The record comes first, so that no failure can leave a file of which nothing knows. */
export async function storeLoose(context: Context, picture: Picture, bytes: Uint8Array) {
  await setRow(context.db, loosePictures, looseUntil(context.clock.now() + DAY, picture));
  try {
    await context.media.upload({ bytes, contentType: 'image/jpeg' }, picture.storageKey);
  } catch (error) {
    // Only a refusal, such as "not set up", makes it certain that nothing was stored.
    if (error instanceof Refusal) await looseRef(context, picture.storageKey).delete();
    throw error;
  }
}

/**
 * Takes an upload for the photo or ad that this transaction writes, once, and only from its
 * owner's folder. It reads and then writes, so it comes after the transaction's other reads.
 */
export async function claimPicture(
  context: Context,
  transaction: Transaction,
  folder: string,
  storageKey: string,
): Promise<Picture> {
  const ref = looseRef(context, storageKey);
  const loose = rowOrNull(loosePictures, await transaction.get(ref));
  if (loose?.folder !== folder || loose.expiresAt <= context.clock.now()) {
    throw new Refusal('not-found', 'admin:error.pictureGone');
  }
  transaction.delete(ref);
  return loose.picture;
}

/** Leaves to the hourly sweep a picture whose holder this transaction removes. */
export function releasePicture(context: Context, transaction: Transaction, picture: Picture): void {
  const fields = fieldsOf(loosePictures, looseUntil(0, picture));
  transaction.set(looseRef(context, picture.storageKey), fields);
}

async function removeFile(context: Context, { storageKey }: Picture): Promise<void> {
  await context.media.remove(storageKey);
  await looseRef(context, storageKey).delete();
}

/** Spares a released picture the wait. It never throws, since the sweep will try again. */
export const removeReleased = (context: Context, picture: Picture): Promise<void> =>
  removeFile(context, picture).catch((error) => logger.warn('A picture was not removed.', error));

async function removeAll(context: Context, pages: AsyncIterable<LoosePicture[]>): Promise<void> {
  for await (const page of pages) {
    await Promise.all(page.map(({ picture }) => removeFile(context, picture)));
  }
}

export const removeLooseIn = (context: Context, folder: string): Promise<void> =>
  removeAll(context, eachPage(context.db, loosePicturesInFolder, [folder], REMOVED_AT_ONCE));

/** It keeps an hour behind the expiry, so it cannot meet a claim that began just in time. */
export function sweepLoosePictures(context: Context): Promise<void> {
  const before = context.clock.now() - HOUR;
  return removeAll(context, eachPage(context.db, expiredPictures, [before], REMOVED_AT_ONCE));
}
