import { defineQuery } from '../core/queryShape';
import { pledgeAllocations } from '../pledges/pledge';
import { donations } from './donation';
import { payments } from './payment';
import { paymentDonors } from './paymentDonor';

const ofUser = ['userId', '=='] as const;
const inYear = ['financialYear', '=='] as const;
const atTrust = ['placeId', '=='] as const;
const orderBy = [['datedAt', 'desc']] as const;

export const history = defineQuery(payments, { where: [ofUser], orderBy });
export const historyInYear = defineQuery(payments, { where: [ofUser, inYear], orderBy });
export const historyAtTrust = defineQuery(payments, { where: [ofUser, atTrust], orderBy });
export const historyInYearAtTrust = defineQuery(payments, {
  where: [ofUser, inYear, atTrust],
  orderBy,
});

/** Takes the user and `unfinishedStatuses`. */
export const unfinishedPayments = defineQuery(payments, {
  where: [ofUser, ['status', 'in']],
  orderBy,
});

export const paymentsToSettle = defineQuery(payments, { where: [['settlement', '==']] });
export const paymentsToSettleAtTrust = defineQuery(payments, {
  where: [['settlement', '=='], atTrust],
  orderBy: [['paidAt', 'asc']],
});
export const paymentsToCheck = defineQuery(payments, {
  where: [['nextCheckAt', '<=']],
  orderBy: [['nextCheckAt', 'asc']],
});

export const donorsOfUser = defineQuery(paymentDonors, { where: [ofUser] });
export const donationsOfUser = defineQuery(donations, { where: [ofUser] });
export const allocationsOfUser = defineQuery(pledgeAllocations, { where: [ofUser] });
