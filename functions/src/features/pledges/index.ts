import { EXPORT_SECONDS, pledgeCalls } from '@domain/pledges/calls';
import { pledgeDeliveries } from '@domain/pledges/delivery';

import { serveCalls } from '../../core/calls';
import { onCreated, type Feature } from '../../core/feature';
import { adjust, cancel, disown, withdraw } from './amending';
import { list, paymentTotals, pledgeTotals } from './books';
import { deliver } from './deliveries';
import { exportPayments, exportPledges, removeExpiredExports } from './export/exports';
import { correct, promise, record } from './recording';

const calls = serveCalls(
  pledgeCalls,
  {
    promise,
    withdraw,
    disown,
    record,
    correct,
    cancel,
    adjust,
    list,
    pledgeTotals,
    paymentTotals,
    exportPledges,
    exportPayments,
  },
  // Room for several trusts to export at once.
  { memory: '512MiB', timeoutSeconds: EXPORT_SECONDS },
);

export const pledgesFeature: Feature = {
  calls: [calls],
  triggers: { deliverPledge: onCreated(pledgeDeliveries, deliver) },
  jobs: { removeExpiredExports: { every: 'hour', run: removeExpiredExports } },
};
