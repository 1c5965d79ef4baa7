import { accountCalls } from '@domain/account/calls';

import { requireUser } from '../../core/caller';
import { serveCalls } from '../../core/calls';
import type { Feature } from '../../core/feature';
import { signInNeeded } from '../../core/refusals';
import { deleteAccount, finishDeletions } from './deletion';
import { registerDevice, releaseDevice } from './devices';
import { openTicket } from './support';

const calls = serveCalls(
  accountCalls,
  {
    async contactSupport(context, input, caller) {
      await openTicket(context, input, caller);
      return {};
    },

    async registerDevice(context, input, caller) {
      const user = await requireUser(context, caller);
      await registerDevice(context, { ...input, userId: user.id });
      return {};
    },

    async releaseDevice(context, { token }) {
      await releaseDevice(context, token);
      return {};
    },

    // The one thing that an account which is being deleted may still do.
    async deleteAccount(context, _input, { uid }) {
      if (!uid) throw signInNeeded();
      await deleteAccount(context, uid);
      return {};
    },
  },
  { timeoutSeconds: 300 },
);

export const accountFeature: Feature = {
  calls: [calls],
  jobs: { finishDeletions: { every: 'hour', run: finishDeletions } },
};
