import type { QueryShape, QueryValue } from '../core/queryShape';
import { nameKeyOf } from '../receipts/nameKeys';
import * as receiptQueries from '../receipts/queries';
import type { Receipt } from '../receipts/receipt';
import { statusesInView, type BookFilter, type PledgeFilter } from './books';
import { spanOf } from './period';
import type { Pledge } from './pledge';
import * as queries from './queries';

export type Search<Row extends { id: string }> = [shape: QueryShape<Row>, values: QueryValue[]];

/** One query in its two forms: for every category, and for one. */
type Forms<Row extends { id: string }> = readonly [QueryShape<Row>, QueryShape<Row>];

export const isByName = ({ name }: BookFilter): boolean => nameKeyOf(name) !== '';

function searchOf<Row extends { id: string }>(
  [everyCategory, oneCategory]: Forms<Row>,
  { placeId, categoryId, name, period }: BookFilter,
  ...status: QueryValue[]
): Search<Row> {
  const { from, until } = spanOf(period);
  const narrowing = [categoryId, nameKeyOf(name)].filter(Boolean);
  return [
    categoryId ? oneCategory : everyCategory,
    [placeId, ...status, ...narrowing, from, until],
  ];
}

const pledgeSearchOf =
  (disowned: QueryShape<Pledge>, anyName: Forms<Pledge>, byName: Forms<Pledge>) =>
  (filter: PledgeFilter): Search<Pledge> =>
    filter.view === 'disowned'
      ? [disowned, [filter.placeId, true]]
      : searchOf(isByName(filter) ? byName : anyName, filter, statusesInView[filter.view]);

export const pledgeSearch = pledgeSearchOf(
  queries.disownedPledges,
  [queries.trustPledges, queries.trustPledgesInCategory],
  [queries.trustPledgesByName, queries.trustPledgesInCategoryByName],
);

export const pledgeSumSearch = pledgeSearchOf(
  queries.disownedPledgeSums,
  [queries.pledgeSums, queries.pledgeSumsInCategory],
  [queries.pledgeSumsByName, queries.pledgeSumsInCategoryByName],
);

export const receiptSearch = (filter: BookFilter): Search<Receipt> =>
  searchOf(
    isByName(filter)
      ? [receiptQueries.trustReceiptsByName, receiptQueries.trustReceiptsInCategoryByName]
      : [receiptQueries.trustReceipts, receiptQueries.trustReceiptsInCategory],
    filter,
  );

/** Only for a filter by name: settlement keeps every other total ready. */
export const receiptSumSearch = (filter: BookFilter): Search<Receipt> =>
  searchOf([queries.receiptSumsByName, queries.receiptSumsInCategoryByName], filter, 'issued');
