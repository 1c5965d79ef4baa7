import type { ScreenTable } from '@/navigation/screenTable';

import { NewPledgeScreen } from './NewPledgeScreen';
import { PledgePaymentScreen } from './PledgePaymentScreen';
import { PledgeScreen } from './PledgeScreen';
import { RecordPledgeScreen } from './treasurer/RecordPledgeScreen';
import { TrustPaymentsScreen } from './treasurer/TrustPaymentsScreen';
import { TrustPledgesScreen } from './treasurer/TrustPledgesScreen';

export type PledgesRoutes = {
  Pledge: { pledgeId: string };
  NewPledge: { placeId: string };
  PledgePayment: { placeId: string; pledgeIds?: string[]; retryPaymentId?: string };
  RecordPledge: { placeId: string };
  TrustPledges: { placeId: string };
  TrustPayments: { placeId: string };
};

export const pledgesScreens: ScreenTable<PledgesRoutes> = {
  Pledge: { path: 'pledge/:pledgeId', screen: () => PledgeScreen },
  NewPledge: { path: 'trust/:placeId/pledge', screen: () => NewPledgeScreen },
  PledgePayment: {
    path: 'trust/:placeId/pay-pledges',
    parse: { pledgeIds: (ids: string) => ids.split(',') },
    stringify: { pledgeIds: (ids: string[]) => ids.join(',') },
    screen: () => PledgePaymentScreen,
  },
  RecordPledge: { path: 'admin/:placeId/record-pledge', screen: () => RecordPledgeScreen },
  TrustPledges: { path: 'admin/:placeId/pledges', screen: () => TrustPledgesScreen },
  TrustPayments: { path: 'admin/:placeId/payments', screen: () => TrustPaymentsScreen },
};
