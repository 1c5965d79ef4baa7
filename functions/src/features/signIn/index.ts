import { signInCalls } from '@domain/signIn/calls';

import { serveCalls } from '../../core/calls';
import type { Feature } from '../../core/feature';
import { findOrCreateUser } from '../account/users';
import { claimPledges } from '../pledges/deliveries';
import { redeemCode, sendCode } from './codes';

const calls = serveCalls(signInCalls, {
  async sendCode(context, input, caller) {
    await sendCode(context, { ...input, purpose: 'signIn' }, caller);
    return {};
  },

  async checkCode(context, { mobile, code, language, sect }) {
    await redeemCode(context, { mobile, code, purpose: 'signIn' });
    const user = await findOrCreateUser(context, mobile, { language, sect });
    await claimPledges(context, user);
    return { token: await context.auth.createCustomToken(user.id) };
  },
});

export const signInFeature: Feature = { calls: [calls] };
