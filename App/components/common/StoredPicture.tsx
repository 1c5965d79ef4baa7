import { Image, type ImageProps } from 'expo-image';

import type { Picture } from '@domain/places/photo';

import { publicFileAddress } from '@/services/files';

interface StoredPictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'testID'> {
  picture: Pick<Picture, 'storageKey' | 'blurhash'>;
  /** Read aloud. Without it the picture is decoration. */
  label?: string;
}

/** A public picture from the media store, with its blurhash in its place until it arrives. */
export function StoredPicture({
  picture,
  label,
  contentFit = 'cover',
  ...rest
}: StoredPictureProps) {
  return (
    <Image
      source={{ uri: publicFileAddress(picture.storageKey) }}
      placeholder={{ blurhash: picture.blurhash }}
      placeholderContentFit="cover"
      recyclingKey={picture.storageKey}
      contentFit={contentFit}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      {...rest}
    />
  );
}
