import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { givingCalls } from '@domain/payments/calls';
import { givingSummarySchema } from '@domain/payments/givingSummary';
import { outcomeOf, paymentSchema, type Payment } from '@domain/payments/payment';

import { useKeptQuery } from '@/hooks/useKeptQuery';
import { usePagedRows, type PagedRows } from '@/hooks/usePagedRows';
import { pagesOf } from '@/services/firebase/pages';
import {
  readGivingSummary,
  readHistory,
  watchLatest,
  type HistoryFilter,
} from '@/services/giving/history';
import { isUndecided } from '@/services/giving/payments';
import { readStatements } from '@/services/giving/receipts';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';

import { givingKeys, refreshAfterResult } from './keys';

const historyCopy = defineOfflineCopy({
  name: 'history',
  scope: 'account',
  schema: pagesOf(paymentSchema),
  budget: 180_000,
});
const summaryCopy = defineOfflineCopy({
  name: 'givingSummary',
  scope: 'account',
  schema: givingSummarySchema,
  budget: 30_000,
});
const statementsCopy = defineOfflineCopy({
  name: 'statements',
  scope: 'account',
  schema: givingCalls.actions.statements.output.shape.statements,
  budget: 5_000,
});

const standingOf = (payment: Payment) => `${payment.id}:${outcomeOf(payment)}`;

/** Listens only while a row waits for the bank, so that its result shows without a tap. */
function useLateResults(userId: string, rows: Payment[] = []): void {
  const client = useQueryClient();
  const shown = rows.filter(isUndecided).map(standingOf).join(' ');
  useEffect(() => {
    if (!shown) return;
    return watchLatest(userId, (latest) => {
      const hasChanged = latest.some(
        (payment) => shown.includes(payment.id) && !shown.includes(standingOf(payment)),
      );
      if (hasChanged) refreshAfterResult(client, userId);
    });
  }, [client, userId, shown]);
}

export function useHistory(userId: string, filter: HistoryFilter): PagedRows<Payment> {
  const list = usePagedRows({
    queryKey: [...givingKeys.history(userId), filter],
    readPage: (after) => readHistory(userId, filter, after),
    copy: historyCopy,
  });
  useLateResults(userId, list.data);
  return list;
}

export const useGivingSummary = (userId: string) =>
  useKeptQuery({
    queryKey: givingKeys.summary(userId),
    queryFn: () => readGivingSummary(userId),
    copy: summaryCopy,
  });

export const useStatements = (userId: string, year: string) =>
  useKeptQuery({
    queryKey: givingKeys.statements(userId, year),
    queryFn: () => readStatements(year),
    copy: statementsCopy,
  });
