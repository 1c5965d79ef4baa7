import type { ScreenTable } from '@/navigation/screenTable';

export type PledgesRoutes = {
  Pledge: { pledgeId: string };
  NewPledge: { placeId: string };
  PledgePayment: { placeId: string; pledgeIds: string[]; retryPaymentId?: string };
  RecordPledge: { placeId: string };
  TrustPledges: { placeId: string };
  TrustPayments: { placeId: string };
};

export const pledgesScreens: ScreenTable<PledgesRoutes> = {};
