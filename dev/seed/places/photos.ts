import { encode } from 'blurhash';
import sharp from 'sharp';

import { DAY } from '@domain/core/time';
import type { Photo } from '@domain/places/photo';
import type { Place } from '@domain/places/place';

import type { DevContext } from '../../context';
import { drawScene, hours, SCENE_HEIGHT, SCENE_WIDTH } from './scenery';
import { inTurn } from './trusts';

async function render(svg: string) {
  const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  const pixels = await sharp(bytes).resize(16, 10).ensureAlpha().raw().toBuffer();
  return { bytes, blurhash: encode(new Uint8ClampedArray(pixels), 16, 10, 4, 3) };
}

const rendered = new Map<string, ReturnType<typeof render>>();

export function uploadPhotos(
  { media, clock }: DevContext,
  place: Place,
  serial: number,
  count: number,
): Promise<Photo[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const hour = inTurn(hours, serial + index);
      const svg = drawScene(place.type, hour);
      const picture = rendered.get(svg) ?? render(svg);
      rendered.set(svg, picture);
      const { bytes, blurhash } = await picture;
      const storageKey = `photos/${place.id}/${hour}.jpg`;
      await media.upload({ bytes, contentType: 'image/jpeg' }, storageKey);
      return {
        id: `${place.id}-${hour}`,
        placeId: place.id,
        storageKey,
        width: SCENE_WIDTH,
        height: SCENE_HEIGHT,
        blurhash,
        createdAt: clock.now() - index * DAY,
        visible: place.status === 'approved',
      };
    }),
  );
}
