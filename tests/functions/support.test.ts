import { accountCalls } from '@domain/account/calls';
import { supportTickets } from '@domain/account/supportTicket';
import { HOUR, SECOND } from '@domain/core/time';

import { getRow, newId } from '../../functions/src/core/documents';
import { testBackend } from '../support/backend';
import { makeUser } from '../support/makers';
import { operate } from '../support/operator';
import { countOutcomes, outcome } from '../support/outcomes';

const { context, call, reset } = testBackend();
beforeEach(reset);

async function write(user, changes = {}) {
  const request = {
    ticketId: newId(),
    message: 'Where is my receipt?',
    mobile: null,
    language: 'en',
    ...changes,
  };
  await call(accountCalls, 'contactSupport', request, user?.id);
  return request.ticketId;
}
const tickets = (...args) => operate(context, 'tickets', ...args);
const register = (user, token) =>
  call(accountCalls, 'registerDevice', { token, platform: 'android' }, user?.id);

async function devicesReached(user) {
  await tickets('answer', await write(user), 'Here it is.');
  return context.push.sent(user.id).at(-1).tokens;
}

describe('a ticket', () => {
  it('is listed, answered with a push in the user’s language, and closed', async () => {
    const user = await makeUser(context, { language: 'gu' });
    const id = await write(user);
    expect((await tickets('list')).output).toContain(`Asha Jain ${user.authSubject}`);

    expect(await tickets('answer', id, 'દાન ટૅબમાં છે.')).toMatchObject({ exitCode: 0 });
    expect(await getRow(context.db, supportTickets, id)).toMatchObject({
      status: 'answered',
      answers: [{ text: 'દાન ટૅબમાં છે.' }],
    });
    expect(context.push.sent(user.id)).toMatchObject([
      { title: 'સહાય તરફથી જવાબ આવ્યો છે', link: 'support/messages' },
    ]);
    expect((await tickets('list')).output).toBe('0 open');

    await tickets('close', id);
    expect((await tickets('list', '--status', 'closed')).output).toContain('> દાન ટૅબમાં છે.');
  });

  it('is answered without a push where the topic is muted', async () => {
    const id = await write(await makeUser(context, { mutedTopics: ['support'] }));
    expect((await tickets('answer', id, 'Here it is.')).output).toBe('Answered.');
    expect(context.push.sent()).toEqual([]);
  });

  it('can come from someone signed out, whose words cannot drive the terminal', async () => {
    const id = await write(null, { mobile: '૯૮૭૬૫ ૪૩૨૧૦', message: 'No SMS\u001b[2J\ncomes' });
    expect((await tickets('list')).output).toContain(
      'signed out, +919876543210\n  No SMS [2J comes',
    );
    expect((await tickets('answer', id, 'Try now.')).output).toContain('Call +919876543210');
  });

  it('is made once when its request is repeated, and cannot be overwritten', async () => {
    const ticketId = await write(await makeUser(context));
    await write(null, { ticketId, message: 'Something else' });
    expect((await tickets('list')).output).toMatch(/Where is my receipt\?\n1 open$/);
  });

  it('is limited by address when signed out, and by account when signed in', async () => {
    const user = await makeUser(context);
    for (const writer of [null, user]) {
      expect(await countOutcomes(12, () => write(writer))).toEqual({ ok: 10, tooManyRequests: 2 });
    }
    context.clock.advance(HOUR);
    expect(await outcome(write(null))).toBe('ok');
    expect(await outcome(write(user))).toBe('tooManyRequests');
  });

  it('that does not exist, or an empty answer, is named to the operator', async () => {
    expect(await tickets('close', 'a/b')).toMatchObject({
      exitCode: 1,
      errors: 'There is no ticket a/b.',
    });
    expect((await tickets('answer', await write(null), ' ')).errors).toContain('1 to 2000');
  });
});

describe('a push token', () => {
  it('needs a user, follows whoever signed in last, and can be released after sign-out', async () => {
    const [mother, son] = [await makeUser(context), await makeUser(context)];
    expect(await outcome(register(null, 'shared:phone'))).toBe('signInNeeded');
    await register(mother, 'shared:phone');
    await register(son, 'shared:phone');
    expect([await devicesReached(mother), await devicesReached(son)]).toEqual([
      [],
      ['shared:phone'],
    ]);
    await call(accountCalls, 'releaseDevice', { token: 'shared:phone' });
    expect(await devicesReached(son)).toEqual([]);
  });

  it("makes way for newer ones once it is its user's eleventh", async () => {
    const user = await makeUser(context);
    const tokens = Array.from({ length: 11 }, (_, index) => `phone-${index}`);
    for (const token of tokens) {
      context.clock.advance(SECOND);
      await register(user, token);
    }
    expect(await devicesReached(user)).toEqual(tokens.slice(1));
  });
});
