import { hashKey, useMutation } from '@tanstack/react-query';

import { receiptSchema, type Receipt } from '@domain/receipts/receipt';

import { useKeptQuery } from '@/hooks/useKeptQuery';
import { printPaper, readReceipt, sharePaper, type Paper } from '@/services/giving/receipts';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { useUserId } from '@/state/sessionStore';

import { givingKeys } from './keys';

const copy = defineOfflineCopy({
  name: 'receipts',
  scope: 'account',
  schema: receiptSchema,
  budget: 100_000,
});

export const useReceipt = (receiptId: string) =>
  useKeptQuery({
    queryKey: givingKeys.receipt(useUserId(), receiptId),
    queryFn: () => readReceipt(receiptId),
    copy,
  });

/** A receipt that was seen after paying then opens offline from the history too. */
export const keepReceipt = (data: Receipt): void =>
  void copy.write(hashKey(givingKeys.receipt(data.userId, data.id)), { savedAt: Date.now(), data });

export type PdfUse = 'share' | 'print';

export const usePdf = (paper: Paper) =>
  useMutation({ mutationFn: (use: PdfUse) => (use === 'share' ? sharePaper : printPaper)(paper) });
