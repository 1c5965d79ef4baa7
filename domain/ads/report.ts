import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';

export const reportCauses = ['offensive', 'misleading', 'againstAhimsa'] as const;
export type ReportCause = (typeof reportCauses)[number];

/** Names no reader. Only the server reads these. */
export const adReports = defineCollection(
  'adReports',
  z.object({ id: idSchema, adId: idSchema, cause: z.enum(reportCauses), createdAt: instantSchema }),
);
