import { Refusal } from '@domain/core/refusal';
import { DAY, HOUR } from '@domain/core/time';

import type { Context } from '../../core/context';
import { spend, type RateLimit, type Spent } from '../../core/rateLimits';
import { findUserByMobile } from '../account/users';

const guesses = { reason: 'profile:error.tooManyGuesses' } as const;
const guessesOfCode: RateLimit = { ...guesses, name: 'guessesOfCode', max: 5, per: DAY };
const wrongGuesses: RateLimit = { ...guesses, name: 'wrongGuesses', max: 10, per: DAY };

const sends = { reason: 'profile:error.tooManyCodes' } as const;
const hourlySends: RateLimit = { ...sends, name: 'hourlySends', max: 5, per: HOUR };
const dailySends: RateLimit = { ...sends, name: 'dailySends', max: 10, per: DAY };
// A whole temple shares one Wi-Fi.
const sendsOfAddress: RateLimit = { ...sends, name: 'sendsOfAddress', max: 100, per: HOUR };

export const spendGuess = (context: Context, mobile: string, codeId: string): Promise<Spent> =>
  spend(context, [guessesOfCode, codeId], [wrongGuesses, mobile]);

export const spendSend = (context: Context, mobile: string, address: string): Promise<Spent> =>
  spend(context, [hourlySends, mobile], [dailySends, mobile], [sendsOfAddress, address]);

const spendPool = (context: Context, name: string, max: number): Promise<Spent> =>
  spend(context, [{ ...sends, name, max, per: DAY }, 'everyone']);

/** Takes one message from the day's cap. Null means that what is left is kept for other numbers. */
export async function spendDailyCap(context: Context, mobile: string): Promise<Spent | null> {
  const { dailyCap, keptForKnownNumbers } = context.settings.sms;
  try {
    return await spendPool(context, 'openSends', dailyCap - keptForKnownNumbers);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  const kept = await spendPool(context, 'keptSends', keptForKnownNumbers);
  if (await findUserByMobile(context, mobile)) return kept;
  await kept.refund();
  return null;
}
