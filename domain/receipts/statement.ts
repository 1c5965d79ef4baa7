import { type Donor, plainName } from '../money/donor';
import type { Receipt } from './receipt';

/** One donor's standing receipts of a year, oldest first. */
export interface Statement {
  /** The id of the donor's first payment, which tells nothing of their PAN. */
  donorKey: string;
  donor: Donor;
  receipts: Receipt[];
}

/**
 * Sorts a family's receipts by PAN. Trusts without 80G are never told a PAN, so a gift without one
 * joins the PAN that its name has used, if there is exactly one, and otherwise stands under its name.
 */
export function statementsOf(gifts: { receipt: Receipt; donor: Donor }[]): Statement[] {
  const standing = gifts
    .filter(({ receipt }) => receipt.status === 'issued')
    .sort((a, b) => a.receipt.paidAt - b.receipt.paidAt || a.receipt.sequence - b.receipt.sequence);

  const panOfName = new Map<string, string | null>();
  for (const { donor } of standing.filter((gift) => gift.donor.pan)) {
    const name = plainName(donor.name);
    const isContested = panOfName.has(name) && panOfName.get(name) !== donor.pan;
    panOfName.set(name, isContested ? null : donor.pan);
  }

  const statements = new Map<string, Statement>();
  for (const { receipt, donor } of standing) {
    const name = plainName(donor.name);
    const key = donor.pan ?? panOfName.get(name) ?? name;
    const statement = statements.get(key) ?? { donorKey: receipt.paymentId, donor, receipts: [] };
    statement.receipts.push(receipt);
    if (donor.pan)
      statement.donor = { ...donor, address: donor.address ?? statement.donor.address };
    statements.set(key, statement);
  }
  return [...statements.values()];
}
