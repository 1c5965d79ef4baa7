import { givingCalls } from '@domain/payments/calls';

import { serveCalls } from '../../core/calls';
import { type Feature, onCreated } from '../../core/feature';
import { recheck, startPayment } from './checkout';
import { NOTICES_AT_ONCE, serveNotice } from './notices';
import { receiptPdf } from './receiptFiles';
import { paymentNotices } from './records';
import { sweepPayments } from './settlement/sweep';
import { paymentWebhook } from './settlement/webhook';
import { listStatements, statementPdf } from './statements';

export const givingFeature: Feature = {
  calls: [
    serveCalls(givingCalls, {
      startDonation: startPayment,
      startPledgePayment: startPayment,
      recheck,
      receiptPdf,
      statements: listStatements,
      statementPdf,
    }),
  ],
  endpoints: { paymentWebhook },
  triggers: {
    paymentNotice: onCreated(paymentNotices, serveNotice, { concurrency: NOTICES_AT_ONCE }),
  },
  jobs: { sweepPayments: { every: 'minute', run: sweepPayments } },
};
