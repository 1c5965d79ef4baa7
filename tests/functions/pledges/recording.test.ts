import { userCodeOf } from '@domain/account/userCode';
import { donationCategories } from '@domain/places/donationCategory';
import { places } from '@domain/places/place';
import { signInCalls } from '@domain/signIn/calls';

import { updateRow } from '../../../functions/src/core/documents';
import { deliver } from '../../../functions/src/features/pledges/deliveries';
import { freshMobile, makeAdmin, makeTrust, makeUser } from '../../support/makers';
import { testTreasurer } from './treasurer';

const { world, trust } = testTreasurer();
const { context, runTriggers, dump } = world;
const { act, boli, about, filter, record, stored } = trust;
const listed = async (view = 'all') => (await act('list', filter({ view, after: null }))).rows;

async function signIn(mobile) {
  await world.call(signInCalls, 'sendCode', { mobile, language: 'en' });
  const [code] = JSON.stringify(context.sms.inbox(mobile).at(-1)).match(/\b\d{6}\b/);
  await world.call(signInCalls, 'checkCode', { mobile, code, language: 'en', sect: 'digambar' });
  return (await context.db.collection('users').where('authSubject', '==', mobile).get()).docs[0].id;
}

it('reaches the devotee by number or by code, with one push each in their language', async () => {
  const user = await makeUser(context, { language: 'gu' });
  const both = [await record(user.authSubject.slice(3)), await record(user.userCode.toLowerCase())];
  await runTriggers();
  await deliver(context, { id: both[0].id, pledgeId: both[0].id, mobile: user.authSubject });
  for (const pledge of both)
    expect(await stored(pledge)).toMatchObject({ userId: user.id, createdBy: trust.editor.id });
  expect(context.push.sent(user.id)).toHaveLength(2);
  const pushes = JSON.stringify(context.push.sent(user.id));
  expect(pushes).toContain('₹1,000ની બોલી');
  expect(pushes).toContain(`pledge/${both[0].id}`);
  const documents = Object.entries(await dump()).filter(([path]) => path.startsWith('pledge'));
  expect(JSON.stringify(documents)).not.toContain(user.authSubject.slice(3));
});

it('shows the trust the same, whether or not a number has an account', async () => {
  await makeUser(context, { authSubject: '+919811114321' });
  const answers = [await record('9811114321'), await record('9822224321')];
  await runTriggers();
  const [first, ...others] = [...answers, ...(await listed())].map(({ id, ...seen }) => seen);
  expect(others).toEqual([first, first, first]);
  expect(first).toMatchObject({ devoteeName: 'Kanta Devi', contactHint: '••••••4321' });
});

it('keeps a pledge for a number until it first signs in, unless it was cancelled or corrected', async () => {
  const mobile = freshMobile();
  const [kept, cancelled, moved] = [
    await record(mobile),
    await record(mobile),
    await record(mobile),
  ];
  await runTriggers();
  await act('cancel', about(cancelled), trust.editor);
  await act('correct', {
    ...about(moved),
    idempotencyKey: 'k',
    contact: freshMobile(),
    devoteeName: 'Kanta',
  });
  const userId = await signIn(mobile);
  await deliver(context, { id: moved.id, pledgeId: moved.id, mobile });
  const owners = (await Promise.all([kept, cancelled, moved].map(stored))).map(
    (pledge) => pledge.userId,
  );
  expect(owners).toEqual([userId, null, null]);
});

it('leaves a pledge to the next account of a number whose account is being deleted', async () => {
  const leaving = await makeUser(context, { deleting: true });
  const pledge = await record(leaving.authSubject);
  await runTriggers();
  expect((await stored(pledge)).userId).toBeNull();
  expect(await dump()).toHaveProperty([`pledgeDeliveries/${pledge.id}`]);
});

it('makes one pledge of a double tap and a retry, and refuses the same key with other content', async () => {
  for (const [action, form, who] of [
    ['record', boli({ contact: freshMobile() }), trust.owner],
    ['promise', boli(), world.user],
  ]) {
    const answers = await Promise.all([1, 2, 3].map(() => act(action, form, who)));
    expect(answers).toEqual(Array(3).fill(await act(action, form, who)));
    await expect(act(action, { ...form, amountPaise: 500 }, who)).rejects.toMatchObject({
      reason: 'pledges:error.savedBeforeEdit',
      values: { name: 'Kanta Devi', amount: '₹1,000' },
    });
  }
  expect(await listed()).toHaveLength(2);
});

it('takes "not mine" off the list, and lets the trust send it to the right number', async () => {
  const pledge = await record(world.user.authSubject);
  await runTriggers();
  await act('disown', { pledgeId: pledge.id }, world.user);
  await act('disown', { pledgeId: pledge.id }, world.user);
  await deliver(context, { id: pledge.id, pledgeId: pledge.id, mobile: world.user.authSubject });
  expect((await stored(pledge)).userId).toBeNull();
  expect(await listed('disowned')).toMatchObject([{ id: pledge.id, status: 'open' }]);

  const right = await makeUser(context);
  const correction = {
    ...about(pledge),
    idempotencyKey: 'k',
    contact: right.userCode,
    devoteeName: 'Shanta Devi',
  };
  for (let tries = 0; tries < 2; tries++) {
    await act('correct', correction, trust.editor);
    await runTriggers();
  }
  expect(await stored(pledge)).toMatchObject({ userId: right.id, devoteeName: 'Shanta Devi' });
  expect(context.push.sent(right.id)).toHaveLength(1);
  expect(await listed('disowned')).toEqual([]);
});

it('refuses a pledge that cannot be, and writes nothing', async () => {
  const other = await makeTrust(context);
  const otherOwner = await makeAdmin(context, other.place.id);
  await updateRow(context.db, donationCategories, world.categories[1].id, { active: false });
  await updateRow(context.db, places, other.place.id, { status: 'suspended' });
  const atSuspended = { placeId: other.place.id, categoryId: other.categories[0].id };
  const before = await dump();
  for (const [changes, reason, who] of [
    [{}, 'notAllowed', otherOwner],
    [{}, 'notAllowed', world.user],
    [{}, 'signInNeeded', null],
    [atSuspended, 'trustClosed', otherOwner],
    [{ categoryId: world.categories[1].id }, 'categoryClosed'],
    [{ categoryId: other.categories[0].id }, 'categoryClosed'],
    [{ contact: '12345' }, 'contactFormat'],
    [{ devoteeName: ' ' }, 'nameMissing'],
    [{ amountPaise: 0 }, 'amountTooSmall'],
    [{ amountPaise: -100 }, 'amountNegative'],
    [{ amountPaise: 150 }, 'amountHasPaise'],
    [{ amountPaise: 1e15 }, 'amountTooLarge'],
  ]) {
    await expect(act('record', boli({ contact: freshMobile(), ...changes }), who)).rejects.toThrow(
      reason,
    );
  }
  await expect(act('promise', boli(atSuspended), world.user)).rejects.toThrow('trustClosed');
  expect(await dump()).toEqual(before);
  await expect(record(userCodeOf(572))).rejects.toThrow('unknownCode');
  expect(await listed()).toEqual([]);
});
