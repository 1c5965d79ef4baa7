import { RUPEE } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import type { Place } from '@domain/places/place';
import { newPledge, pledges, type Pledge } from '@domain/pledges/pledge';

import type { Context } from '../../functions/src/core/context';
import { newId, setRows } from '../../functions/src/core/documents';

/** Pledges of these amounts, oldest first, in the trust's categories in turn. */
export async function makePledges(
  { db, clock }: Context,
  userId: string,
  trust: { place: Place; categories: DonationCategory[] },
  rupees: number[],
): Promise<Pledge[]> {
  const first = clock.now() - rupees.length;
  const rows = rupees.flatMap((amount, index) => {
    const category = trust.categories[index % trust.categories.length];
    const particulars = {
      id: newId(),
      userId,
      devoteeName: 'Asha Jain',
      amountPaise: amount * RUPEE,
      createdAt: first + index,
    };
    return category ? newPledge(trust.place, category, particulars) : [];
  });
  await setRows(db, pledges, rows);
  return rows;
}
