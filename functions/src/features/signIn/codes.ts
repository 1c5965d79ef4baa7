import { randomInt, timingSafeEqual } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { defineCollection } from '@domain/core/collections';
import type { Language } from '@domain/core/languages';
import { Refusal } from '@domain/core/refusal';
import { instantSchema, MINUTE } from '@domain/core/time';
import { CODE_DIGITS, CODE_VALID_MINUTES } from '@domain/signIn/calls';

import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { docRef, isConflict, newId, rowOrNull } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { purgeAt, purgedCollections } from '../../core/purging';
import { spendDailyCap, spendGuess, spendSend } from './limits';

/** A code is good only for what it was sent for. */
export type CodePurpose = 'signIn' | 'registration';

/** One document a number, so a new code ends the old one. */
const smsCodes = defineCollection(
  purgedCollections.smsCodes,
  z.object({ id: z.string(), codeId: z.string(), hash: z.string(), expiresAt: instantSchema }),
);

const codeRef = (context: Context, mobile: string) =>
  docRef(context.db, smsCodes, keyedHash(context, mobile));

const codeExpired = () => new Refusal('failed-precondition', 'profile:error.codeExpired');

/** `mobile` is in E.164. */
export async function sendCode(
  context: Context,
  { mobile, language, purpose }: { mobile: string; language: Language; purpose: CodePurpose },
  { address }: Pick<Caller, 'address'>,
): Promise<void> {
  if (!context.settings.sms.countryCodes.some((country) => mobile.startsWith(country))) {
    throw new Refusal('invalid-argument', 'profile:error.countryNotServed');
  }
  const send = await spendSend(context, mobile, address);
  const cap = await spendDailyCap(context, mobile);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const codeId = newId();
  const hash = keyedHash(context, codeId, purpose, code);
  const expiresAt = context.clock.now() + CODE_VALID_MINUTES * MINUTE;

  try {
    // The reply is the same either way, or it would show which numbers have an account.
    if (cap) await context.sms.sendCode({ mobile, code, language });
    else logger.error('The daily cap on codes for new numbers is reached.');
  } catch (error) {
    await Promise.all([send.refund(), cap?.refund()]);
    if (error instanceof Refusal) throw error;
    logger.error('The SMS provider did not take a code.', error);
    throw new Refusal('unavailable', 'profile:error.smsFailed');
  }
  await codeRef(context, mobile).set({ codeId, hash, expiresAt, ...purgeAt(expiresAt) });
}

/** Resolves, once for each code, only if it is the right one. */
export async function redeemCode(
  context: Context,
  { mobile, code, purpose }: { mobile: string; code: string; purpose: CodePurpose },
): Promise<void> {
  const snapshot = await codeRef(context, mobile).get();
  const sent = rowOrNull(smsCodes, snapshot);
  if (!sent || sent.expiresAt <= context.clock.now()) throw codeExpired();

  // The guess is committed before it is compared, so parallel guesses cannot outrun the count.
  const guess = await spendGuess(context, mobile, sent.codeId);
  const guessed = keyedHash(context, sent.codeId, purpose, code);
  if (!timingSafeEqual(Buffer.from(guessed), Buffer.from(sent.hash))) {
    throw new Refusal('permission-denied', 'profile:error.wrongCode');
  }

  try {
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    throw isConflict(error) ? codeExpired() : error;
  } finally {
    await guess.refund();
  }
}
