import { users, type User } from '@domain/account/user';
import { Refusal } from '@domain/core/refusal';
import { pledgeDeliveries, type Delivery } from '@domain/pledges/delivery';
import { isUserCode } from '@domain/pledges/fields';
import { deliveriesTo } from '@domain/pledges/queries';

import type { Context } from '../../core/context';
import { docRef } from '../../core/documents';
import { notify } from '../../core/notify';
import { eachPage } from '../../core/queries';
import { findUserByCode, findUserByMobile } from '../account/users';
import { changePledge } from './changePledge';
import { newPledgeWords } from './pushWords';

const CLAIMED_AT_ONCE = 50;

/** A number is taken as it is, unlooked at, so that not even the answer's timing tells of it. */
export async function mobileOf(context: Context, contact: string): Promise<string> {
  if (!isUserCode(contact)) return contact;
  const user = await findUserByCode(context, contact);
  if (user && !user.deleting) return user.authSubject;
  throw new Refusal('not-found', 'pledges:error.unknownCode');
}

async function handOver(context: Context, delivery: Delivery, userId: string): Promise<void> {
  const { before, pledge } = await changePledge(
    context,
    delivery.pledgeId,
    async (stored, batch) => {
      const user = await batch.get(users, userId);
      const isAwaited = stored.deliveryId === delivery.id && stored.userId === null;
      return isAwaited && user && !user.deleting ? { userId } : {};
    },
  );
  // An account that is being deleted leaves the pledge to the number's next one.
  if (pledge.deliveryId === delivery.id && pledge.userId === null) return;
  if (pledge.userId !== before.userId) {
    await notify(context, userId, 'pledges', newPledgeWords(pledge), `pledge/${pledge.id}`);
  }
  await docRef(context.db, pledgeDeliveries, delivery.id).delete();
}

/** Gives a new pledge to its number's account, if there is one yet. */
export async function deliver(context: Context, delivery: Delivery): Promise<void> {
  const user = await findUserByMobile(context, delivery.mobile);
  if (user) await handOver(context, delivery, user.id);
}

/** At sign-in: takes over whatever was recorded for the number before it had this account. */
export async function claimPledges(context: Context, user: User): Promise<void> {
  for await (const page of eachPage(
    context.db,
    deliveriesTo,
    [user.authSubject],
    CLAIMED_AT_ONCE,
  )) {
    await Promise.all(page.map((delivery) => handOver(context, delivery, user.id)));
  }
}
