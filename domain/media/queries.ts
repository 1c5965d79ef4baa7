import { defineQuery } from '../core/queryShape';
import { mediaItems } from './mediaItem';

export const mediaOfKind = defineQuery(mediaItems, {
  where: [['kind', '==']],
  orderBy: [['publishedAt', 'desc']],
});
