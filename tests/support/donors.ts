import type { User } from '@domain/account/user';
import { RUPEE } from '@domain/money/amount';
import type { Donor } from '@domain/money/donor';
import { sumPaise } from '@domain/money/tally';
import type { Payment } from '@domain/payments/payment';
import { history } from '@domain/payments/queries';
import type { DonationCategory } from '@domain/places/donationCategory';
import { newPledge, pledges, type Pledge } from '@domain/pledges/pledge';

import type { DevContext } from '../../dev/context';
import { seedPayments, type PastPayment } from '../../dev/seed/payments';
import { newId, setRow } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import { makeTrust, makeUser } from './makers';

export const asha = { name: 'Asha Jain', pan: 'ABCDE1234F', address: '4 Namuna Marg, Jaipur' };
export const ramesh = { name: 'Ramesh Jain', pan: 'PQRPJ4321L', address: '9 Misal Gali, Ajmer' };

type Timing = Partial<Pick<PastPayment, 'at' | 'outcome'>>;
type Gift = Timing & { category?: DonationCategory; donor?: Donor; remark?: string };

/** Asha, with her PAN saved, and an 80G trust that no other test knows. */
export async function makeDonor(server: DevContext, changes: Partial<User> = {}) {
  const user = await makeUser(server, { pan: asha.pan, address: asha.address, ...changes });
  const { place, categories } = await makeTrust(server);
  const [shantiDhara, bhojan] = categories as [DonationCategory, DonationCategory];

  async function pay(form: PastPayment['form'], { at = Date.now(), outcome }: Timing) {
    const [payment] = await seedPayments(server, [{ userId: user.id, at, outcome, form }]);
    return payment as Payment;
  }

  return {
    user,
    place,
    shantiDhara,
    bhojan,
    payments: () => allRows(server.db, history, [user.id]),

    give(rupees: number, { category = shantiDhara, donor = asha, remark, ...timing }: Gift = {}) {
      const { id: categoryId, placeId } = category;
      const amountPaise = rupees * RUPEE;
      return pay({ placeId, categoryId, amountPaise, donor, remark: remark ?? null }, timing);
    },

    async pledge(rupees: number, category: DonationCategory): Promise<Pledge> {
      const pledge = newPledge(place, category, {
        id: newId(),
        userId: user.id,
        devoteeName: asha.name,
        amountPaise: rupees * RUPEE,
        createdAt: Date.now(),
      });
      await setRow(server.db, pledges, pledge);
      return pledge;
    },

    payPledges(parts: [Pledge, rupees: number][], timing: Timing = {}) {
      const shares = parts.map(([{ id }, rupees]) => ({
        pledgeId: id,
        amountPaise: rupees * RUPEE,
      }));
      const amountPaise = sumPaise(shares);
      return pay({ placeId: place.id, shares, amountPaise, donor: asha, remark: null }, timing);
    },
  };
}
export type TestDonor = Awaited<ReturnType<typeof makeDonor>>;
