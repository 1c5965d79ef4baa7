import { defineQuery, type QueryShape } from '../core/queryShape';
import { receipts } from '../receipts/receipt';
import { trustTotals } from '../receipts/trustTotal';
import { exportFiles } from './books';
import { pledgeDeliveries } from './delivery';
import { pledgeAllocations, pledges, type Pledge } from './pledge';

const ofUser = ['userId', '=='] as const;
const atTrust = ['placeId', '=='] as const;
const inStatuses = ['status', 'in'] as const;
const inCategory = ['categoryId', '=='] as const;
const byName = ['nameKeys', 'array-contains'] as const;
const newestFirst = [['createdAt', 'desc']] as const;
type Narrowing = (typeof inCategory | typeof byName)[];

export const ownPledges = defineQuery(pledges, {
  where: [ofUser, inStatuses],
  orderBy: newestFirst,
});
export const ownAllocations = defineQuery(pledgeAllocations, {
  where: [ofUser, ['pledgeId', '==']],
  orderBy: [['paidAt', 'desc']],
});

export const pledgesOfUser = defineQuery(pledges, { where: [ofUser] });
export const pledgesCreatedBy = defineQuery(pledges, { where: [['createdBy', '==']] });
export const deliveriesTo = defineQuery(pledgeDeliveries, { where: [['mobile', '==']] });

/** Takes the place, the statuses, each filter's value, and the two ends of a span. */
const trustPledgesWhere = (...filters: Narrowing) =>
  defineQuery(pledges, {
    where: [atTrust, inStatuses, ...filters, ['createdAt', '>='], ['createdAt', '<']],
    orderBy: newestFirst,
  });

export const trustPledges = trustPledgesWhere();
export const trustPledgesInCategory = trustPledgesWhere(inCategory);
export const trustPledgesByName = trustPledgesWhere(byName);
export const trustPledgesInCategoryByName = trustPledgesWhere(inCategory, byName);
export const disownedPledges = defineQuery(pledges, {
  where: [atTrust, ['disowned', '==']],
  orderBy: newestFirst,
});

/** Firestore sums from an index alone, so that index must also hold the summed fields. */
const summing = (shape: QueryShape<Pledge>): QueryShape<Pledge> => ({
  ...shape,
  orderBy: [...shape.orderBy, ['amountPaise', 'desc'], ['paidPaise', 'desc']],
});

export const pledgeSums = summing(trustPledges);
export const pledgeSumsInCategory = summing(trustPledgesInCategory);
export const pledgeSumsByName = summing(trustPledgesByName);
export const pledgeSumsInCategoryByName = summing(trustPledgesInCategoryByName);
export const disownedPledgeSums = summing(disownedPledges);

const receiptSumsWhere = (...filters: Narrowing) =>
  defineQuery(receipts, {
    where: [atTrust, ['status', '=='], ...filters, ['paidAt', '>='], ['paidAt', '<']],
    orderBy: [
      ['paidAt', 'desc'],
      ['amountPaise', 'desc'],
    ],
  });

export const receiptSumsByName = receiptSumsWhere(byName);
export const receiptSumsInCategoryByName = receiptSumsWhere(inCategory, byName);

/** With a date of `null`, it finds the totals of whole years. */
export const trustTotalsOn = defineQuery(trustTotals, { where: [atTrust, ['date', '==']] });

export const expiredExports = defineQuery(exportFiles, {
  where: [['expiresAt', '<=']],
  orderBy: [['expiresAt', 'asc']],
});
