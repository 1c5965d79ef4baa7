import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { Loaded } from '@/components/ui/States';
import { useReceipt } from '@/hooks/giving/useReceipt';
import type { ScreenProps } from '@/navigation/routes';

import { ReceiptPage } from './ReceiptPage';
import { SignedIn } from './SignedIn';

function OwnReceipt({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation('giving');
  const receipt = useReceipt(receiptId);
  if (receipt.data) return <ReceiptPage receipt={receipt.data} />;
  return (
    <Page title={t('receipt.title')}>
      <Loaded query={receipt}>{() => null}</Loaded>
    </Page>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('giving');
  return <SignedIn title={t('receipt.title')}>{() => <OwnReceipt {...route.params} />}</SignedIn>;
}
