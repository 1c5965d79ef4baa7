import sharp from 'sharp';

export const blankPicture = (width: number, height: number, background = '#C8641E') =>
  sharp({ create: { width, height, channels: 4, background } });

/** As a phone saves one: lying on its side, with the place where it was taken. */
export const phonePhoto = (width = 2400, height = 1800): Promise<Buffer> =>
  blankPicture(width, height)
    .withExif({
      IFD0: { Artist: 'Asha Jain' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '26/1 55/1 13/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
