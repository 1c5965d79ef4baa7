import { UPLOAD_FUNCTION, uploadTargetSchema } from '@domain/storage/uploads';

import { callerOf } from '../../core/caller';
import type { Endpoint, Feature } from '../../core/feature';
import { badRequest, parseInput } from '../../core/refusals';
import { sweepLoosePictures } from './loosePictures';
import { receivePicture } from './receivePicture';

const upload: Endpoint = {
  cors: true,
  // One picture fits in 256 MB, but glibc keeps what each of libuv's four threads has freed.
  resources: { concurrency: 1, memory: '512MiB' },
  async handle(context, request, response) {
    if (request.method !== 'POST') throw badRequest('method');
    const target = parseInput(uploadTargetSchema, request.query);
    const caller = await callerOf(context, request);
    response.json(await receivePicture(context, caller, target, request.rawBody));
  },
};

export const uploadsFeature: Feature = {
  endpoints: { [UPLOAD_FUNCTION]: upload },
  jobs: { sweepLoosePictures: { every: 'hour', run: sweepLoosePictures } },
};
