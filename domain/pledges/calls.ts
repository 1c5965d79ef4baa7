import { z } from 'zod';

import { defineCalls } from '../core/calls';
import { idSchema } from '../core/collections';
import { instantSchema } from '../core/time';
import { tallySchema } from '../money/tally';
import { fileLinkSchema } from '../payments/calls';
import {
  bookFilterSchema,
  pledgeFilterSchema,
  pledgeTotalsSchema,
  trustPledgeSchema,
} from './books';
import {
  contactSchema,
  devoteeNameSchema,
  pledgedPaiseSchema,
  reasonSchema,
  standingPaiseSchema,
} from './fields';

export const EXPORT_SECONDS = 300;

const promiseSchema = z.strictObject({
  /** Made by the form, and kept until the pledge is known to be saved. */
  idempotencyKey: idSchema,
  placeId: idSchema,
  categoryId: idSchema,
  amountPaise: pledgedPaiseSchema,
  devoteeName: devoteeNameSchema,
});

const onePledge = z.strictObject({ pledgeId: idSchema });
const oneTrustPledge = onePledge.extend({ placeId: idSchema });
const changed = z.object({ pledge: trustPledgeSchema });
export const pledgeCursorSchema = z.tuple([instantSchema, idSchema]).nullable();
export const pledgeCalls = defineCalls('pledges', {
  promise: { input: promiseSchema, output: changed },
  withdraw: { input: onePledge, output: z.object({}) },
  disown: { input: onePledge, output: z.object({}) },

  record: { input: promiseSchema.extend({ contact: contactSchema }), output: changed },
  correct: {
    input: oneTrustPledge.extend({
      idempotencyKey: idSchema,
      contact: contactSchema,
      devoteeName: devoteeNameSchema,
    }),
    output: changed,
  },
  cancel: { input: oneTrustPledge, output: changed },
  adjust: {
    input: oneTrustPledge.extend({
      /** The amount that the owner saw, so that two adjustments cannot cross. */
      fromPaise: standingPaiseSchema,
      toPaise: standingPaiseSchema,
      reason: reasonSchema,
    }),
    output: changed,
  },

  list: {
    input: pledgeFilterSchema.extend({ after: pledgeCursorSchema }),
    output: z.object({ rows: z.array(trustPledgeSchema), next: pledgeCursorSchema }),
  },
  pledgeTotals: { input: pledgeFilterSchema, output: pledgeTotalsSchema },
  paymentTotals: { input: bookFilterSchema, output: tallySchema },
  exportPledges: { input: pledgeFilterSchema, output: fileLinkSchema },
  exportPayments: { input: bookFilterSchema, output: fileLinkSchema },
});

type PledgeActions = typeof pledgeCalls.actions;
export type PledgeAction = keyof PledgeActions;
export type PledgeInput<Action extends PledgeAction> = z.input<PledgeActions[Action]['input']>;
