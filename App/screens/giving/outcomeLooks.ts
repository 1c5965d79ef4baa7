import type { PaymentOutcome } from '@domain/payments/payment';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const outcomeLooks: Record<PaymentOutcome, { icon: IconName; tone: Tone }> = {
  unpaid: { icon: 'wallet-outline', tone: 'brand' },
  processing: { icon: 'hourglass-outline', tone: 'caution' },
  paid: { icon: 'checkmark-circle', tone: 'good' },
  failed: { icon: 'close-circle-outline', tone: 'bad' },
  expired: { icon: 'time-outline', tone: 'bad' },
  refunded: { icon: 'return-up-back-outline', tone: 'info' },
};
