import type { ReactNode } from 'react';

import type { Receipt } from '@domain/receipts/receipt';

import { Page } from '@/components/ui/Page';
import type { PageFrameProps } from '@/components/ui/PageFrame';
import { usePdf } from '@/hooks/giving/useReceipt';

import { PdfButton } from './PdfButton';
import { ReceiptCard } from './ReceiptCard';

interface ReceiptPageProps extends Pick<PageFrameProps, 'actions' | 'testID'> {
  receipt: Receipt;
  above?: ReactNode;
  below?: ReactNode;
}

export function ReceiptPage({ receipt, above, below, ...frame }: ReceiptPageProps) {
  const pdf = usePdf({ receiptId: receipt.id });
  return (
    <Page footer={<PdfButton pdf={pdf} use="share" />} {...frame}>
      {above}
      <ReceiptCard receipt={receipt} />
      <PdfButton pdf={pdf} use="print" />
      {below}
    </Page>
  );
}
