import { defineQuery } from '../core/queryShape';
import { loosePictures } from './uploads';

export const expiredPictures = defineQuery(loosePictures, {
  where: [['expiresAt', '<']],
  orderBy: [['expiresAt', 'asc']],
});

export const loosePicturesInFolder = defineQuery(loosePictures, { where: [['folder', '==']] });
