import { Image } from 'react-native-compressor';

export const shrinkImage = (uri: string, maxSide: number): Promise<string> =>
  Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: maxSide,
    maxHeight: maxSide,
    quality: 0.8,
    output: 'jpg',
  });
