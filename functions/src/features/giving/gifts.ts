import type { User } from '@domain/account/user';
import { Refusal } from '@domain/core/refusal';
import { groupRows, sumPaise } from '@domain/money/tally';
import type { StartDonation, StartPledgePayment } from '@domain/payments/calls';
import type { Payment } from '@domain/payments/payment';
import { donationCategories } from '@domain/places/donationCategory';
import { type Place, places, placeSecrets, takesDonations } from '@domain/places/place';
import { pledges } from '@domain/pledges/pledge';
import { splitPayment } from '@domain/pledges/split';

import type { Context } from '../../core/context';
import { getRow, getRows } from '../../core/documents';

type Purpose = Pick<Payment, 'lines' | 'shares'>;

/** What a request pays for, checked against the trust as it is now. */
export interface Gift extends Purpose {
  place: Place;
  vendorId: string;
  amountPaise: number;
}

async function donationPurpose({ db }: Context, input: StartDonation): Promise<Purpose> {
  const { placeId, categoryId, amountPaise } = input;
  const category = await getRow(db, donationCategories, categoryId);
  if (category?.placeId !== placeId || !category.active) {
    throw new Refusal('failed-precondition', 'giving:error.categoryClosed');
  }
  const line = { categoryId, categoryName: category.name, amountPaise, receiptNumber: null };
  return { lines: [line], shares: [] };
}

async function pledgePurpose(
  { db }: Context,
  user: User,
  input: StartPledgePayment,
): Promise<Purpose> {
  const found = await getRows(
    db,
    pledges,
    input.shares.map(({ pledgeId }) => pledgeId),
  );
  if (found.length < input.shares.length || found.some(({ userId }) => userId !== user.id)) {
    throw new Refusal('not-found', 'pledges:error.notFound');
  }
  if (found.some(({ placeId }) => placeId !== input.placeId)) {
    throw new Refusal('failed-precondition', 'pledges:error.twoTrusts');
  }
  const { shares, fault } = splitPayment(found, input.amountPaise, input.shares);
  if (fault) throw new Refusal('failed-precondition', fault);

  // A closed category can still be paid, under the name that it has now.
  const names = new Map(found.map(({ categoryId, categoryName }) => [categoryId, categoryName]));
  for (const { id, name } of await getRows(db, donationCategories, [...names.keys()]))
    names.set(id, name);
  const lines = [...groupRows(shares, ({ categoryId }) => categoryId)].map(
    ([categoryId, ofCategory]) => ({
      categoryId,
      categoryName: names.get(categoryId) ?? '',
      amountPaise: sumPaise(ofCategory),
      receiptNumber: null,
    }),
  );
  return { lines, shares };
}

export async function giftOf(
  context: Context,
  user: User,
  input: StartDonation | StartPledgePayment,
): Promise<Gift> {
  const [place, secrets] = await Promise.all([
    getRow(context.db, places, input.placeId),
    getRow(context.db, placeSecrets, input.placeId),
  ]);
  if (!place || !takesDonations(place) || !secrets?.gatewayVendorId) {
    throw new Refusal('failed-precondition', 'giving:error.trustNotAccepting');
  }
  const purpose = await ('shares' in input
    ? pledgePurpose(context, user, input)
    : donationPurpose(context, input));
  return { ...purpose, place, vendorId: secrets.gatewayVendorId, amountPaise: input.amountPaise };
}
