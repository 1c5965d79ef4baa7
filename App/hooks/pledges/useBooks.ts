import { useMutation, useQuery } from '@tanstack/react-query';

import type { BookFilter, PledgeFilter } from '@domain/pledges/books';

import type { Cursor, RowPage } from '@/services/firebase/pages';
import { callPledges } from '@/services/pledges/actions';
import { readTrustPledges, readTrustReceipts, shareExport } from '@/services/pledges/books';

import { usePagedRows } from '../usePagedRows';
import { usePledgesKey } from './usePledgesKey';

/** The totals come apart from the rows, so that a first page never waits for a sum. */
function useBook<Row, Totals>(
  name: string,
  filter: BookFilter,
  readPage: (after: Cursor | null) => Promise<RowPage<Row>>,
  readTotals: () => Promise<Totals>,
) {
  const key = [...usePledgesKey(name), filter];
  const rows = usePagedRows({ queryKey: [...key, 'rows'], readPage });
  const totals = useQuery({ queryKey: [...key, 'totals'], queryFn: readTotals });
  const refetch = () => Promise.all([rows.refetch(), totals.refetch()]);
  return { list: { ...rows, refetch }, totals };
}

export const usePledgeBook = (filter: PledgeFilter) =>
  useBook(
    'pledgeBook',
    filter,
    (after) => readTrustPledges(filter, after),
    () => callPledges('pledgeTotals', filter),
  );

export const usePaymentBook = (filter: BookFilter) =>
  useBook(
    'paymentBook',
    filter,
    (after) => readTrustReceipts(filter, after),
    () => callPledges('paymentTotals', filter),
  );

export const useExport = () => useMutation({ mutationFn: shareExport });
