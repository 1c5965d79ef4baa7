import { DAY, SECOND } from '@domain/core/time';
import { isPublicKey, PUBLIC_FILE_FUNCTION } from '@domain/storage/keys';

import type { Endpoint, Feature } from '../../core/feature';
import { notAllowed } from '../../core/refusals';

const redirectToPublicFile: Endpoint = {
  cors: true,
  async handle({ media }, request, response) {
    const { key } = request.query;
    if (typeof key !== 'string' || !isPublicKey(key)) throw notAllowed();
    const address = await media.urlFor(key);
    response.set('Cache-Control', `public, max-age=${DAY / SECOND}`).redirect(address);
  },
};

export const filesFeature: Feature = {
  endpoints: { [PUBLIC_FILE_FUNCTION]: redirectToPublicFile },
};
