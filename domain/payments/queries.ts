import { defineQuery } from '../core/queryShape';
import { payments } from './payment';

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
