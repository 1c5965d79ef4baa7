import type { PledgeInput } from '@domain/pledges/calls';
import { cancelling, disowning, lowering, withdrawing } from '@domain/pledges/changes';

import { requireTrustAdmin, requireUser, type Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { changePledge, noSuchPledge } from './changePledge';

export async function withdraw(context: Context, input: PledgeInput<'withdraw'>, caller: Caller) {
  const user = await requireUser(context, caller);
  await changePledge(context, input.pledgeId, (pledge) => {
    if (pledge.userId !== user.id) throw noSuchPledge();
    return withdrawing(pledge);
  });
  return {};
}

export async function disown(context: Context, input: PledgeInput<'disown'>, caller: Caller) {
  const user = await requireUser(context, caller);
  await changePledge(context, input.pledgeId, (pledge) => {
    // Who disowned it is kept nowhere, so a retry cannot be told by its caller.
    if (pledge.disowned) return {};
    if (pledge.userId !== user.id) throw noSuchPledge();
    return disowning(pledge);
  });
  return {};
}

export const changeTrustPledge = (
  context: Context,
  { placeId, pledgeId }: PledgeInput<'cancel'>,
  decide: Parameters<typeof changePledge>[2],
) =>
  changePledge(context, pledgeId, (pledge, batch) => {
    if (pledge.placeId !== placeId) throw noSuchPledge();
    return decide(pledge, batch);
  });

export async function cancel(context: Context, input: PledgeInput<'cancel'>, caller: Caller) {
  await requireTrustAdmin(context, caller, input.placeId);
  return changeTrustPledge(context, input, cancelling);
}

export async function adjust(context: Context, input: PledgeInput<'adjust'>, caller: Caller) {
  const { placeId, fromPaise, toPaise, reason } = input;
  await requireTrustAdmin(context, caller, placeId, 'owner');
  const adjustment = { fromPaise, toPaise, reason, at: context.clock.now() };
  return changeTrustPledge(context, input, (pledge) => lowering(pledge, adjustment));
}
