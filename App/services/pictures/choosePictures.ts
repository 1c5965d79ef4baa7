import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

import { notAPicture } from '@domain/storage/uploads';

/** The addresses of the pictures chosen in the system's own picker, which needs no permission. */
export async function choosePictures(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // Otherwise an iPhone hands over HEIC, which the server does not read.
    preferredAssetRepresentationMode: Representation.Compatible,
  }).catch(() => Promise.reject(notAPicture()));
  return (assets ?? []).map(({ uri }) => uri);
}
