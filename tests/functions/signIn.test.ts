import { users } from '@domain/account/user';
import { parseUserCode } from '@domain/account/userCode';
import { DAY, HOUR, MINUTE } from '@domain/core/time';
import { signInCalls } from '@domain/signIn/calls';

import { connectToStack } from '../../dev/connect';
import { getRow } from '../../functions/src/core/documents';
import { findOrCreateUser } from '../../functions/src/features/account/users';
import { sendCode } from '../../functions/src/features/signIn/codes';
import { testBackend } from '../support/backend';
import { callOverHttp, exchangeToken, functionUrl } from '../support/http';
import { freshMobile, makeUser } from '../support/makers';
import { countOutcomes, outcome } from '../support/outcomes';

jest.mock('firebase-functions/logger');

const { context, call, dump, reset } = testBackend();
const { clock, sms, settings } = context;
const usualPolicy = settings.sms;
const choices = { language: 'gu', sect: 'shwetambar' };

let mobile;
beforeEach(() => {
  mobile = freshMobile();
  settings.sms = usualPolicy;
  return reset();
});

async function send(to = mobile, address = undefined) {
  await call(signInCalls, 'sendCode', { mobile: to, language: 'gu' }, null, address);
  return sms.inbox(to)[0]?.code;
}
const check = (code, to = mobile) =>
  call(signInCalls, 'checkCode', { mobile: to, code, ...choices });
const uidIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

test('a code that arrives by SMS signs in, through the deployed function and Auth', async () => {
  const typed = `0${mobile.slice(3, 8)}-${mobile.slice(8)}`;
  await callOverHttp(signInCalls, 'sendCode', { mobile: typed, language: 'gu' });
  const inbox = await fetch(`${functionUrl('devInbox')}?mobile=${encodeURIComponent(mobile)}`);
  const [{ code }] = (await inbox.json()).messages;
  const attempt = (guess) =>
    callOverHttp(signInCalls, 'checkCode', { mobile, code: guess, ...choices });

  expect(await outcome(attempt(otherThan(code)))).toBe('wrongCode');
  const server = connectToStack();
  const { uid } = await server.auth.verifyIdToken(await exchangeToken((await attempt(code)).token));
  const user = await getRow(server.db, users, uid);
  expect(user).toMatchObject({ authSubject: mobile, ...choices, deleting: false });
  expect(parseUserCode(user.userCode)).toBe(user.userCode);
  await server.db.terminate();
});

test('a number keeps its one account, even if it is created many times at once', async () => {
  const created = await Promise.all(
    [1, 2, 3, 4].map(() => findOrCreateUser(context, mobile, choices)),
  );
  const signedIn = uidIn(await check(await send()));
  expect(new Set([signedIn, ...created.map((user) => user.id)]).size).toBe(1);
});

test('neither a code, its number nor the address that asked is stored', async () => {
  const code = await send(mobile, '198.51.100.7');
  const stored = JSON.stringify(await dump());
  expect(stored).toContain('smsCodes/');
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${mobile.slice(3)}|198\\.51`));
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const code = await send();
  expect(await countOutcomes(3, () => check(code))).toEqual({ ok: 1, codeExpired: 2 });
});

test('a code lasts ten minutes', async () => {
  const first = await send();
  clock.advance(10 * MINUTE - 1);
  expect(await outcome(check(first))).toBe('ok');
  const second = await send();
  clock.advance(10 * MINUTE);
  expect(await outcome(check(second))).toBe('codeExpired');
});

test('a new code ends the old one, and one for a registration does not sign in', async () => {
  const old = await send();
  await sendCode(context, { mobile, language: 'en', purpose: 'registration' }, { address: 'any' });
  expect(await outcome(check(old))).toBe('wrongCode');
  expect(await outcome(check(sms.inbox(mobile)[0].code))).toBe('wrongCode');
});

test('of 50 simultaneous guesses, five are compared', async () => {
  const code = await send();
  const outcomes = await countOutcomes(50, (index) => check(otherThan(code, index + 1)));
  expect(outcomes).toEqual({ wrongCode: 5, tooManyGuesses: 45 });
  expect(await outcome(check(code))).toBe('tooManyGuesses');
  expect(await outcome(check(await send()))).toBe('ok');
});

test('ten wrong guesses shut a number for a day, and right ones do not count', async () => {
  await check(await send());
  for (let round = 0; round < 2; round++) {
    const code = await send();
    expect(await countOutcomes(5, () => check(otherThan(code)))).toEqual({ wrongCode: 5 });
  }
  expect(await outcome(check(await send()))).toBe('tooManyGuesses');
  clock.advance(DAY);
  expect(await outcome(check(await send()))).toBe('ok');
});

test('a number gets five codes an hour and ten a day', async () => {
  expect(await countOutcomes(8, () => send())).toEqual({ ok: 5, tooManyCodes: 3 });
  clock.advance(HOUR);
  expect(await countOutcomes(6, () => send())).toEqual({ ok: 5, tooManyCodes: 1 });
  clock.advance(HOUR);
  expect(await outcome(send())).toBe('tooManyCodes');
  expect(sms.inbox(mobile)).toHaveLength(10);
  clock.advance(DAY);
  expect(await outcome(send())).toBe('ok');
});

test('an address gets a hundred codes an hour', async () => {
  for (let sent = 0; sent < 100; sent += 10) {
    expect(await countOutcomes(10, () => send(freshMobile()))).toEqual({ ok: 10 });
  }
  expect(await outcome(send())).toBe('tooManyCodes');
  expect(await outcome(send(mobile, '198.51.100.7'))).toBe('ok');
});

test('the daily cap keeps a part for known numbers, and its replies do not show them', async () => {
  settings.sms = { ...usualPolicy, dailyCap: 3, keptForKnownNumbers: 1 };
  const known = (await makeUser(context)).authSubject;
  expect(await countOutcomes(3, () => send(freshMobile()))).toEqual({ ok: 3 });
  expect(await send()).toBeUndefined();
  const code = await send(known);
  for (const to of [mobile, known])
    expect(await outcome(check(otherThan(code), to))).toBe('wrongCode');
  expect(await outcome(check(code, known))).toBe('ok');
  for (const to of [mobile, known]) expect(await outcome(send(to))).toBe('tooManyCodes');
  expect(sms.inbox()).toHaveLength(3);
});

test('other countries are served only by configuration', async () => {
  expect(await outcome(send('+447400123456'))).toBe('countryNotServed');
  settings.sms = { ...usualPolicy, countryCodes: ['+91', '+44'] };
  expect(await outcome(check(await send('+447400123456'), '+447400123456'))).toBe('ok');
});

test('an SMS that fails is told, costs no send, and leaves the last code good', async () => {
  const code = await send();
  jest.spyOn(sms, 'sendCode').mockRejectedValueOnce(new Error('The provider is down.'));
  expect(await outcome(send())).toBe('smsFailed');
  expect(await outcome(check(code))).toBe('ok');
  expect(await countOutcomes(4, () => send())).toEqual({ ok: 4 });
});
