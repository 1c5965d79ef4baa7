import { DAY, MINUTE } from '@domain/core/time';
import { RUPEE } from '@domain/money/amount';
import type { Donor } from '@domain/money/donor';
import { indiaDateOf } from '@domain/money/financialYear';
import type { DonationCategory } from '@domain/places/donationCategory';

import { reversePayment } from '../../functions/src/features/giving/settlement/reversal';
import type { DevContext } from '../context';
import { seededUsers } from './accounts';
import { knownTrusts } from './knownTrusts';
import { type PastPayment, seedPayments } from './payments';

const { devotee } = seededUsers;
const herself: Donor = { name: devotee.displayName, pan: devotee.pan, address: devotee.address };
const husband: Donor = { ...herself, name: 'Ramesh Chand Jain', pan: 'PQRPJ4321L' };

const mandir = knownTrusts.mandir80G.categories;
const derasar = knownTrusts.mandirNon80G.categories;
const gaushala = knownTrusts.gaushala80G.categories;

type Gift = [
  daysAgo: number,
  category: DonationCategory,
  rupees: number,
  more?: { remark?: string; donor?: Donor; outcome?: 'failed'; refunded?: true },
];

const gifts: Gift[] = [
  [1090, mandir.general, 501],
  [980, gaushala.fodder, 1100],
  [860, mandir.jirnoddhar, 21_000, { donor: husband, remark: 'For the new shikhar' }],
  [790, derasar.sadharan, 251],
  [700, mandir.shantiDhara, 1100],
  [610, gaushala.jivdaya, 2100, { remark: 'पर्युषण पर्व पर जीवदया' }],
  [540, mandir.gyanDaan, 501],
  [470, derasar.aangi, 1100, { remark: 'પ્રભુજીની આંગી' }],
  [430, mandir.jirnoddhar, 1_00_000, { donor: husband }],
  [380, gaushala.medicine, 501],
  [320, mandir.bhojan, 5100, { remark: "On Aarav's first birthday" }],
  [250, gaushala.fodder, 1100],
  [210, mandir.general, 251],
  [170, derasar.devDravya, 2100],
  [131, gaushala.fodder, 5100, { refunded: true }],
  [130, gaushala.fodder, 501],
  [104, mandir.shantiDhara, 2100, { donor: husband }],
  [77, mandir.gyanDaan, 1100],
  [52, derasar.sadharan, 101],
  [33, gaushala.jivdaya, 2100, { remark: 'दादीजी की पुण्य स्मृति में' }],
  [19, mandir.bhojan, 1100, { outcome: 'failed' }],
  [18, mandir.bhojan, 1100],
  [9, gaushala.fodder, 251],
  [2, mandir.shantiDhara, 501, { remark: 'For the health of the family' }],
];

export async function seedGiving(context: DevContext): Promise<void> {
  const thisMorning = Date.parse(`${indiaDateOf(context.clock.now())}T07:30+05:30`);
  const past = gifts.map(([daysAgo, { id, placeId }, rupees, more]): PastPayment => ({
    userId: devotee.id,
    at: thisMorning - daysAgo * DAY + (daysAgo % 150) * MINUTE,
    outcome: more?.outcome,
    form: {
      placeId,
      categoryId: id,
      amountPaise: rupees * RUPEE,
      donor: more?.donor ?? herself,
      remark: more?.remark ?? null,
    },
  }));
  const made = await seedPayments(context, past);
  for (const { id } of made.filter((_, index) => gifts[index]?.[3]?.refunded)) {
    await reversePayment(context, id);
  }
}
