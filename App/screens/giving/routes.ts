import type { ScreenTable } from '@/navigation/screenTable';

import { DonateScreen } from './DonateScreen';
import { PaymentScreen } from './PaymentScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { StatementsScreen } from './StatementsScreen';

export type GivingRoutes = {
  /** A repeat is a new gift like an earlier one. A retry replaces a payment that was not made. */
  Donate: { placeId: string; repeatPaymentId?: string; retryPaymentId?: string };
  Payment: { paymentId: string };
  Receipt: { receiptId: string };
  Statements: { year?: string } | undefined;
};

export const givingScreens: ScreenTable<GivingRoutes> = {
  Donate: { path: 'donate/:placeId', screen: () => DonateScreen },
  Payment: { path: 'payment/:paymentId', screen: () => PaymentScreen },
  Receipt: { path: 'receipt/:receiptId', screen: () => ReceiptScreen },
  Statements: { path: 'statements/:year?', screen: () => StatementsScreen },
};
