import { defineQuery } from '../core/queryShape';
import { receipts } from './receipt';
import { trustTotals } from './trustTotal';

const inCategory = ['categoryId', '=='] as const;
const byName = ['nameKeys', 'array-contains'] as const;

/** Takes the place, each filter's value, then the first instant and the one after the last. */
const trustReceiptsWhere = (...filters: (typeof inCategory | typeof byName)[]) =>
  defineQuery(receipts, {
    where: [['placeId', '=='], ...filters, ['paidAt', '>='], ['paidAt', '<']],
    orderBy: [['paidAt', 'desc']],
  });

export const trustReceipts = trustReceiptsWhere();
export const trustReceiptsInCategory = trustReceiptsWhere(inCategory);
export const trustReceiptsByName = trustReceiptsWhere(byName);
export const trustReceiptsInCategoryByName = trustReceiptsWhere(inCategory, byName);

export const trustTotalsByDay = defineQuery(trustTotals, {
  where: [
    ['placeId', '=='],
    ['date', '>='],
    ['date', '<='],
  ],
  orderBy: [['date', 'desc']],
});

const ofUser = ['userId', '=='] as const;
export const receiptsOfUser = defineQuery(receipts, { where: [ofUser] });
export const receiptsOfUserInYear = defineQuery(receipts, {
  where: [ofUser, ['financialYear', '==']],
});
