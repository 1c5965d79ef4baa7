import { useTranslation } from 'react-i18next';

import type { TrustPledge } from '@domain/pledges/books';
import { outstandingOf, type PledgeStatus } from '@domain/pledges/pledge';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Tone } from '@/theme/colors';

import { Sums } from './Sums';

const tones: Record<PledgeStatus, Tone> = {
  open: 'info',
  partly_paid: 'caution',
  fulfilled: 'good',
  cancelled: 'bad',
};

export function StatusBadge({ pledge }: { pledge: TrustPledge }) {
  const { t } = useTranslation('pledges');
  const { status, disowned } = pledge;
  if (disowned) return <Badge label={t('view.disowned')} tone="bad" testID="status" />;
  return <Badge label={t(`status.${status}`)} tone={tones[status]} testID="status" />;
}

/** How far a pledge is paid. */
export function Standing({ pledge }: { pledge: TrustPledge }) {
  const { t } = useTranslation('pledges');
  const { amountPaise, paidPaise, status } = pledge;
  const isFulfilled = status === 'fulfilled';
  return (
    <>
      {status !== 'cancelled' && (
        <ProgressBar
          label={t('paid')}
          fraction={isFulfilled ? 1 : paidPaise / amountPaise}
          color={isFulfilled ? 'good' : 'brand'}
        />
      )}
      <Sums pledged={amountPaise} paid={paidPaise} outstanding={outstandingOf(pledge)} />
    </>
  );
}
