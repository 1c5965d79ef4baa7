import type { ScreenTable } from '@/navigation/screenTable';

export type GivingRoutes = {
  Donate: { placeId: string; repeatPaymentId?: string };
  Payment: { paymentId: string };
  Receipt: { receiptId: string };
  Statements: undefined;
};

export const givingScreens: ScreenTable<GivingRoutes> = {};
