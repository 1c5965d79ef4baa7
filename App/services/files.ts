import { publicFileUrl } from '@domain/storage/keys';

import { cloud } from './outside';

export const publicFileAddress = (key: string): string =>
  publicFileUrl(cloud().functionsAddress, key);
