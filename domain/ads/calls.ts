import { z } from 'zod';

import { defineCalls } from '../core/calls';
import { idSchema } from '../core/collections';
import { storageKeySchema } from '../storage/keys';
import { reportCauses } from './report';

const output = z.object({});

export const adCalls = defineCalls('ads', {
  permit: { input: z.strictObject({ adId: idSchema }), output },
  setImage: {
    input: z.strictObject({ adId: idSchema, imageKey: storageKeySchema.nullable() }),
    output,
  },
  remove: { input: z.strictObject({ adId: idSchema }), output },
  report: { input: z.strictObject({ adId: idSchema, cause: z.enum(reportCauses) }), output },
});
