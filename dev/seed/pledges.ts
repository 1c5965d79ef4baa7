import type { User } from '@domain/account/user';
import { userCodeOf } from '@domain/account/userCode';
import { DAY, MINUTE } from '@domain/core/time';
import { RUPEE } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import { cancelling, disowning, lowering, type PledgeChange } from '@domain/pledges/changes';
import { pledgeDeliveries } from '@domain/pledges/delivery';
import { contactHintOf } from '@domain/pledges/fields';
import { newPledge, pledges, type Pledge } from '@domain/pledges/pledge';

import { setRow, setRows } from '../../functions/src/core/documents';
import { createUser, newUser } from '../../functions/src/features/account/users';
import type { DevContext } from '../context';
import { seededUsers } from './accounts';
import { knownTrusts, type KnownTrust } from './knownTrusts';
import { seedPayments, type PastPayment } from './payments';

/** It has no account, and a pledge that appears when it first signs in. */
const AWAITED_MOBILE = '+919000000005';

interface Boli {
  id: string;
  by: User;
  at: KnownTrust;
  category: DonationCategory;
  rupees: number;
  daysAgo: number;
  /** Each is paid a week after the last. */
  paid?: number[];
  change?: (pledge: Pledge) => PledgeChange;
}

const { mandir80G: mandir, gaushala80G: gaushala } = knownTrusts;

const paidInCash = (rupees: number) => (pledge: Pledge) =>
  lowering(pledge, {
    fromPaise: pledge.amountPaise,
    toPaise: pledge.amountPaise - rupees * RUPEE,
    reason: 'Cash at the office, book receipt 214',
    at: pledge.createdAt + 3 * DAY,
  });

const hers = <Key extends string>(
  at: KnownTrust<Key>,
  key: Key,
  rupees: number,
  daysAgo: number,
  more?: Partial<Boli>,
): Boli => ({
  id: `devotee-${key}`,
  by: seededUsers.devotee,
  at,
  category: at.categories[key],
  rupees,
  daysAgo,
  ...more,
});

const devoteesBolis = [
  hers(mandir, 'gyanDaan', 2100, 200, { paid: [2100] }),
  hers(mandir, 'shantiDhara', 1000, 110),
  hers(mandir, 'bhojan', 500, 105),
  hers(mandir, 'jirnoddhar', 51_000, 60, { paid: [11_000, 5000], change: paidInCash(10_000) }),
  hers(gaushala, 'fodder', 1100, 45, { paid: [800] }),
  hers(gaushala, 'jivdaya', 2100, 6, {
    change: ({ userId }) => ({ recordedBy: 'devotee', createdBy: userId, contactHint: null }),
  }),
];

const sangh = [
  'Ashok Kumar Patni',
  'निर्मला देवी बड़जात्या',
  'Rajendra Godha',
  'હંસાબેન શાહ',
  'Vimal Chand Tongya',
  'Sunita Bakliwal',
  'पदम चंद सेठी',
  'Nitin Chhabra',
].map((displayName, index): User => ({
  ...newUser(
    `+91900000${2140 + 37 * index}`,
    { language: 'hi', sect: 'digambar', displayName },
    Date.now(),
  ),
  id: `sangh-${index}`,
  userCode: userCodeOf(2402000 + index),
}));

const bids = [1100, 5100, 2100, 21_000, 11_000, 3100, 1_11_000];
const fates: ((rupees: number) => Partial<Boli>)[] = [
  () => ({}),
  (rupees) => ({ paid: [rupees] }),
  () => ({}),
  (rupees) => ({ paid: [rupees / 2] }),
];
const mishaps: Record<number, Boli['change']> = {
  6: cancelling,
  18: paidInCash(1000),
  36: disowning,
};

/** Everyone bids in every category, on five festival evenings. */
const sanghsBolis = Object.values(mandir.categories).flatMap((category, column) =>
  sangh.map((by, row): Boli => {
    const serial = row * 5 + column;
    const rupees = bids[serial % bids.length] ?? 0;
    const daysAgo = 10 + ((row + column) % 5) * 25;
    const fate = fates[serial % fates.length]?.(rupees);
    return {
      id: `sangh-${serial}`,
      by,
      at: mandir,
      category,
      rupees,
      daysAgo,
      change: mishaps[serial],
      ...fate,
    };
  }),
);

function pledgeOf({ id, by, at, category, rupees, daysAgo, change }: Boli, now: number): Pledge {
  const pledge = newPledge(at.place, category, {
    id,
    userId: by.id,
    devoteeName: by.displayName,
    contactHint: contactHintOf(by.authSubject),
    amountPaise: rupees * RUPEE,
    createdAt: now - daysAgo * DAY,
  });
  return { ...pledge, ...change?.(pledge) };
}

const paymentsOf = ({ id, by, at, daysAgo, paid = [] }: Boli, now: number): PastPayment[] =>
  paid.map((rupees, index) => ({
    userId: by.id,
    at: now - (daysAgo - 7 * (index + 1)) * DAY - MINUTE,
    form: {
      placeId: at.place.id,
      amountPaise: rupees * RUPEE,
      shares: [{ pledgeId: id, amountPaise: rupees * RUPEE }],
      donor: { name: by.displayName, pan: by.pan, address: by.address },
      remark: null,
    },
  }));

export async function seedPledges(context: DevContext): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const bolis = [...devoteesBolis, ...sanghsBolis];
  const awaited = newPledge(mandir.place, mandir.categories.shantiDhara, {
    id: 'awaited',
    deliveryId: 'awaited',
    devoteeName: 'Kamal Kishore Ajmera',
    contactHint: contactHintOf(AWAITED_MOBILE),
    amountPaise: 5100 * RUPEE,
    createdAt: now - 2 * DAY,
  });

  await Promise.all(sangh.map((user) => createUser(db, user)));
  await setRows(db, pledges, [awaited, ...bolis.map((boli) => pledgeOf(boli, now))]);
  await setRow(db, pledgeDeliveries, {
    id: awaited.id,
    pledgeId: awaited.id,
    mobile: AWAITED_MOBILE,
  });
  const payments = bolis.flatMap((boli) => paymentsOf(boli, now));
  await seedPayments(
    context,
    payments.sort((one, other) => one.at - other.at),
  );
}
