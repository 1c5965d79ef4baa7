import type { MessageKey } from '../core/refusal';
import { RUPEE } from '../money/amount';
import { sumPaise } from '../money/tally';
import { outstandingOf, type Pledge } from './pledge';

export interface Share {
  pledgeId: string;
  amountPaise: number;
}

export type Payable = Pick<
  Pledge,
  'id' | 'placeId' | 'categoryId' | 'amountPaise' | 'paidPaise' | 'status' | 'createdAt'
>;

export interface Split {
  /** What each pledge gets, oldest first. A pledge that gets nothing is left out. */
  shares: (Share & { categoryId: string })[];
  /** One receipt comes for each category. */
  receiptCount: number;
  /** Why this cannot be paid, or `null` when it can. */
  fault: MessageKey | null;
}

export const oldestFirst = (one: Payable, other: Payable): number =>
  one.createdAt - other.createdAt || (one.id < other.id ? -1 : 1);

export const totalOutstandingOf = (pledges: readonly Payable[]): number =>
  pledges.reduce((sum, pledge) => sum + outstandingOf(pledge), 0);

export function shareFault(pledge: Payable, sharePaise: number): MessageKey | null {
  if (sharePaise < 0) return 'giving:error.amountNegative';
  if (sharePaise % RUPEE !== 0) return 'giving:error.amountHasPaise';
  return sharePaise > outstandingOf(pledge) ? 'pledges:error.exceedsOutstanding' : null;
}

function fillInTurn(pledges: readonly Payable[], amountPaise: number): Share[] {
  let left = amountPaise;
  return pledges.map((pledge) => {
    const taken = Math.min(left, outstandingOf(pledge));
    left -= taken;
    return { pledgeId: pledge.id, amountPaise: taken };
  });
}

function faultOf(
  pledges: ReadonlyMap<string, Payable>,
  amountPaise: number,
  shares: readonly Share[],
): MessageKey | null {
  const selected = [...pledges.values()];
  if (selected.length === 0) return 'pledges:error.noneSelected';
  if (new Set(selected.map(({ placeId }) => placeId)).size > 1) return 'pledges:error.twoTrusts';
  if (new Set(shares.map(({ pledgeId }) => pledgeId)).size < shares.length) {
    return 'pledges:error.listedTwice';
  }
  for (const share of shares) {
    const pledge = pledges.get(share.pledgeId);
    const fault = pledge ? shareFault(pledge, share.amountPaise) : 'pledges:error.notFound';
    if (fault) return fault;
  }
  if (amountPaise > totalOutstandingOf(selected)) return 'pledges:error.exceedsOutstanding';
  if (amountPaise < RUPEE) return 'giving:error.amountTooSmall';
  return sumPaise(shares) === amountPaise ? null : 'pledges:error.sharesDoNotAddUp';
}

/**
 * Divides a payment among pledges: as the payer chose, or else filling the oldest first. The
 * screen shows what this returns, and the server refuses whatever it finds at fault.
 */
export function splitPayment(
  pledges: readonly Payable[],
  amountPaise: number,
  chosenShares: readonly Share[] | null = null,
): Split {
  const byId = new Map([...pledges].sort(oldestFirst).map((pledge) => [pledge.id, pledge]));
  const ordered = [...byId.values()];
  const asked = chosenShares ?? fillInTurn(ordered, amountPaise);
  const askedPaise = new Map(asked.map((share) => [share.pledgeId, share.amountPaise]));
  const shares = ordered
    .map(({ id, categoryId }) => ({
      pledgeId: id,
      categoryId,
      amountPaise: askedPaise.get(id) ?? 0,
    }))
    .filter((share) => share.amountPaise > 0);
  return {
    shares,
    receiptCount: new Set(shares.map(({ categoryId }) => categoryId)).size,
    fault: faultOf(byId, amountPaise, asked),
  };
}
