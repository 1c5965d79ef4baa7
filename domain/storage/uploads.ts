import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { Refusal } from '../core/refusal';
import { instantSchema } from '../core/time';
import { pictureSchema } from '../places/photo';

/** Takes a picture's bytes as a POST's body and an `UploadTarget` as its query. */
export const UPLOAD_FUNCTION = 'upload';

/** The longer side of a stored picture. The phone shrinks to this before it sends one. */
export const PICTURE_SIDE = 1600;
export const MAX_UPLOAD_MEGABYTES = 8;
export const MAX_UPLOAD_MEGAPIXELS = 13;

export const uploadTargetSchema = z.discriminatedUnion('of', [
  z.strictObject({ of: z.literal('trust'), placeId: idSchema }),
  z.strictObject({ of: z.literal('ad') }),
]);
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

export const trustFolder = (placeId: string): string => `photos/${placeId}`;
export const adFolder = (userId: string): string => `ads/${userId}`;

/** A stored picture that no photo or ad holds, not yet or no longer. Only the server reads these. */
export const loosePictures = defineCollection(
  'loosePictures',
  z.object({ id: idSchema, folder: z.string(), picture: pictureSchema, expiresAt: instantSchema }),
);
export type LoosePicture = z.infer<typeof loosePictures.schema>;

export const notAPicture = (): Refusal =>
  new Refusal('invalid-argument', 'admin:error.notAPicture');

export const pictureTooLarge = (megapixels = MAX_UPLOAD_MEGAPIXELS): Refusal =>
  new Refusal('invalid-argument', 'admin:error.pictureTooLarge', {
    megabytes: MAX_UPLOAD_MEGABYTES,
    megapixels,
  });
