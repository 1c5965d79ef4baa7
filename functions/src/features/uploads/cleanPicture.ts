import { encode } from 'blurhash';
import sharp from 'sharp';

import type { Picture } from '@domain/places/photo';
import {
  MAX_UPLOAD_MEGAPIXELS,
  notAPicture,
  PICTURE_SIDE,
  pictureTooLarge,
} from '@domain/storage/uploads';

const SKETCH_SIDE = 24;
/** Shrinking holds many whole rows at once, so a very wide picture costs more than its pixels. */
const MAX_SIDE = 10_000;
/** A progressive picture cannot be read row by row, and takes up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_MEGAPIXELS = 5;

// Strangers' bytes reach only these three decoders, and none is kept in memory afterwards.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

function refuseUnreadable(): never {
  throw notAPicture();
}

async function blurhashOf(jpeg: Buffer): Promise<string> {
  const sketch = sharp(jpeg).resize(SKETCH_SIDE, SKETCH_SIDE, { fit: 'fill' }).ensureAlpha();
  const pixels = new Uint8ClampedArray(await sketch.raw().toBuffer());
  return encode(pixels, SKETCH_SIDE, SKETCH_SIDE, 4, 3);
}

/** Draws the picture anew as an upright JPEG, so its location and all other metadata stay behind. */
export async function cleanPicture(
  sent: Uint8Array,
): Promise<Omit<Picture, 'storageKey'> & { bytes: Buffer }> {
  const { width, height, isProgressive } = await sharp(sent, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  const megapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_UPLOAD_MEGAPIXELS;
  if (width * height > megapixels * 1e6 || Math.max(width, height) > MAX_SIDE) {
    throw pictureTooLarge(megapixels);
  }

  // Many phones write JPEGs that draw well but raise a warning.
  const { data, info } = await sharp(sent, { autoOrient: true, failOn: 'error' })
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { bytes: data, width: info.width, height: info.height, blurhash: await blurhashOf(data) };
}
