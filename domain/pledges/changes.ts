import { Refusal, type MessageKey } from '../core/refusal';
import { closingAt, isUnpaid, outstandingOf, pledgeStatusOf, type Pledge } from './pledge';

/** Enough for a pledge that is paid in cash each month for sixteen years. */
const ADJUSTMENTS_MAX = 200;

/** Each change here is empty when it has been made already, so that a retry is harmless. */
export type PledgeChange = Partial<Pledge>;

const refused = (reason: MessageKey) => new Refusal('failed-precondition', reason);

function requireUnpaid(pledge: Pledge): void {
  if (isUnpaid(pledge)) return;
  throw refused(pledge.paidPaise > 0 ? 'pledges:error.alreadyPaid' : 'pledges:error.closed');
}

export function cancelling(pledge: Pledge): PledgeChange {
  if (pledge.status === 'cancelled') return {};
  requireUnpaid(pledge);
  return { status: 'cancelled', disowned: false, deliveryId: null };
}

export function withdrawing(pledge: Pledge): PledgeChange {
  if (pledge.recordedBy !== 'devotee') throw refused('pledges:error.recordedByTrust');
  return cancelling(pledge);
}

function detaching(pledge: Pledge): PledgeChange {
  if (pledge.recordedBy !== 'trust') throw refused('pledges:error.recordedByDevotee');
  requireUnpaid(pledge);
  return { userId: null, deliveryId: null };
}

export const disowning = (pledge: Pledge): PledgeChange => ({
  ...detaching(pledge),
  disowned: true,
});

type Address = Pick<Pledge, 'devoteeName' | 'nameKeys' | 'contactHint' | 'deliveryId'>;

export const readdressing = (pledge: Pledge, address: Address): PledgeChange =>
  pledge.deliveryId === address.deliveryId
    ? {}
    : { ...detaching(pledge), ...address, disowned: false };

export function loweringFault(
  { amountPaise, paidPaise }: Pick<Pledge, 'amountPaise' | 'paidPaise'>,
  toPaise: number,
): MessageKey | null {
  if (toPaise >= amountPaise) return 'pledges:error.notLower';
  return toPaise < paidPaise ? 'pledges:error.belowPaid' : null;
}

export function lowering(pledge: Pledge, adjustment: Pledge['adjustments'][number]): PledgeChange {
  const { fromPaise, toPaise, reason } = adjustment;
  const isRepeat = pledge.adjustments.some(
    (made) => made.fromPaise === fromPaise && made.toPaise === toPaise && made.reason === reason,
  );
  if (isRepeat) return {};
  if (pledge.status === 'cancelled') throw refused('pledges:error.closed');
  if (pledge.amountPaise !== fromPaise) throw refused('pledges:error.changedMeanwhile');
  if (pledge.adjustments.length >= ADJUSTMENTS_MAX)
    throw refused('pledges:error.tooManyAdjustments');
  const fault = loweringFault(pledge, toPaise);
  if (fault) throw refused(fault);
  return {
    amountPaise: toPaise,
    status: pledgeStatusOf({ ...pledge, amountPaise: toPaise }),
    adjustments: [...pledge.adjustments, adjustment],
    disowned: pledge.disowned && toPaise > 0,
  };
}

/** Closes a deleted account's pledge at what was paid, and drops all that could name the person. */
export function anonymising(pledge: Pledge, now: number): PledgeChange {
  const { amountPaise, paidPaise } = pledge;
  const isDue = outstandingOf(pledge) > 0;
  const last =
    isDue && paidPaise > 0 ? [{ fromPaise: amountPaise, toPaise: paidPaise, at: now }] : [];
  return {
    ...(isDue && closingAt(paidPaise)),
    adjustments: [...pledge.adjustments, ...last].map((made) => ({ ...made, reason: null })),
    userId: null,
    devoteeName: null,
    nameKeys: [],
    contactHint: null,
    deliveryId: null,
    requestDigest: null,
  };
}
