import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';

import { receiptSchema, type Receipt } from '@domain/receipts/receipt';

import { useKeptQuery } from '@/hooks/useKeptQuery';
import { printPaper, readReceipt, sharePaper, type Paper } from '@/services/giving/receipts';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { useUserId } from '@/state/sessionStore';

import { givingKeys, refreshAfterResult } from './keys';

const copy = defineOfflineCopy({
  name: 'receipts',
  scope: 'account',
  schema: receiptSchema,
  budget: 100_000,
});

export function useReceipt(receiptId: string) {
  const userId = useUserId();
  const client = useQueryClient();
  return useKeptQuery({
    queryKey: givingKeys.receipt(userId, receiptId),
    async queryFn() {
      const receipt = await readReceipt(receiptId);
      // The list that led here may not know of the refund yet.
      if (receipt.status === 'void') refreshAfterResult(client, userId);
      return receipt;
    },
    copy,
  });
}

/** A receipt that was seen after paying then opens offline from the history too. */
export const keepReceipt = (data: Receipt): void =>
  void copy.write(hashKey(givingKeys.receipt(data.userId, data.id)), { savedAt: Date.now(), data });

export type PdfUse = 'share' | 'print';

export const usePdf = (paper: Paper) =>
  useMutation({ mutationFn: (use: PdfUse) => (use === 'share' ? sharePaper : printPaper)(paper) });
