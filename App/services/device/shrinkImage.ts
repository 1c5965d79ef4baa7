import { Image } from 'react-native-compressor';

export const shrinkImage = (uri: string, maxSide: number): Promise<string> =>
  Image.compress(uri, {
    // 'manual' would enlarge a small picture, and decode a large one whole: 200 MB for 50 megapixels.
    compressionMethod: 'auto',
    maxWidth: maxSide,
    maxHeight: maxSide,
    quality: 0.8,
    output: 'jpg',
  });
