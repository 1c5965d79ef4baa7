import { Refusal } from '@domain/core/refusal';
import { DAY } from '@domain/core/time';
import { formatRupees } from '@domain/money/amount';
import { donationCategories } from '@domain/places/donationCategory';
import { places, takesDonations, type Place } from '@domain/places/place';
import type { PledgeInput } from '@domain/pledges/calls';
import { readdressing } from '@domain/pledges/changes';
import { pledgeDeliveries } from '@domain/pledges/delivery';
import { contactHintOf } from '@domain/pledges/fields';
import { newPledge, pledges, type Pledge } from '@domain/pledges/pledge';
import { nameKeysOf } from '@domain/receipts/nameKeys';

import { requireTrustAdmin, requireUser, type Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { docRef, fieldsOf, getRow, isConflict, requireRow } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { spend, type RateLimit } from '../../core/rateLimits';
import { changeTrustPledge } from './amending';
import { mobileOf } from './deliveries';

const ownPledgeLimit: RateLimit = { name: 'ownPledges', max: 50, per: DAY };
const recordingLimit: RateLimit = { name: 'recordedPledges', max: 2500, per: DAY };
const ID_LENGTH = 32;

const idFor = (context: Context, userId: string, request: string): string =>
  keyedHash(context, 'pledge', userId, request).slice(0, ID_LENGTH);

function openForPledges(place: Place | null): Place {
  if (place && takesDonations(place)) return place;
  throw new Refusal('failed-precondition', 'pledges:error.trustClosed');
}

/** Without a contact, the pledge is its author's own. */
async function createOnce(
  context: Context,
  authorId: string,
  input: PledgeInput<'promise'> & { contact?: string },
): Promise<{ pledge: Pledge }> {
  const { db, clock } = context;
  const { idempotencyKey, placeId, categoryId, amountPaise, devoteeName, contact } = input;
  const id = idFor(context, authorId, idempotencyKey);
  const requestDigest = keyedHash(context, 'pledgeRequest', JSON.stringify(input));
  function repeated(pledge: Pledge) {
    if (pledge.requestDigest === requestDigest) return { pledge };
    throw new Refusal('already-exists', 'pledges:error.savedBeforeEdit', {
      name: pledge.devoteeName ?? '',
      amount: formatRupees(pledge.amountPaise),
    });
  }

  const [earlier, place, category] = await Promise.all([
    getRow(db, pledges, id),
    getRow(db, places, placeId),
    getRow(db, donationCategories, categoryId),
  ]);
  if (earlier) return repeated(earlier);
  const trust = openForPledges(place);
  if (category?.placeId !== placeId || !category.active) {
    throw new Refusal('failed-precondition', 'giving:error.categoryClosed');
  }
  await spend(context, [contact ? recordingLimit : ownPledgeLimit, authorId]);

  const pledge = newPledge(trust, category, {
    id,
    amountPaise,
    devoteeName,
    requestDigest,
    createdBy: authorId,
    createdAt: clock.now(),
    ...(contact
      ? { contactHint: contactHintOf(contact), deliveryId: id }
      : { userId: authorId, recordedBy: 'devotee' }),
  });
  const batch = db.batch().create(docRef(db, pledges, id), fieldsOf(pledges, pledge));
  if (contact) {
    const delivery = { id, pledgeId: id, mobile: await mobileOf(context, contact) };
    batch.create(docRef(db, pledgeDeliveries, id), fieldsOf(pledgeDeliveries, delivery));
  }
  try {
    await batch.commit();
    return { pledge };
  } catch (error) {
    if (!isConflict(error)) throw error;
    return repeated(await requireRow(db, pledges, id));
  }
}

export async function promise(context: Context, input: PledgeInput<'promise'>, caller: Caller) {
  const user = await requireUser(context, caller);
  return createOnce(context, user.id, input);
}

export async function record(context: Context, input: PledgeInput<'record'>, caller: Caller) {
  const { userId } = await requireTrustAdmin(context, caller, input.placeId);
  return createOnce(context, userId, input);
}

/** Sends an unpaid pledge to another number, whether or not the first one has taken it. */
export async function correct(context: Context, input: PledgeInput<'correct'>, caller: Caller) {
  const { placeId, pledgeId, contact, devoteeName } = input;
  const { userId } = await requireTrustAdmin(context, caller, placeId);
  openForPledges(await getRow(context.db, places, placeId));
  const deliveryId = idFor(context, userId, JSON.stringify(input));
  const address = {
    deliveryId,
    devoteeName,
    nameKeys: nameKeysOf(devoteeName),
    contactHint: contactHintOf(contact),
  };
  return changeTrustPledge(context, input, async (pledge, batch) => {
    const change = readdressing(pledge, address);
    if (!change.deliveryId) return change;
    await spend(context, [recordingLimit, userId]);
    const mobile = await mobileOf(context, contact);
    batch.put(pledgeDeliveries, { id: deliveryId, pledgeId, mobile });
    return change;
  });
}
