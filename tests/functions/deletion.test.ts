import { accountCalls } from '@domain/account/calls';
import { users } from '@domain/account/user';
import { ads } from '@domain/ads/ad';
import { adCalls } from '@domain/ads/calls';
import { emptyLayout, mandirLayouts } from '@domain/mandir/layout';
import { places, takesDonations } from '@domain/places/place';
import { pledgeCalls } from '@domain/pledges/calls';
import { pledges } from '@domain/pledges/pledge';
import { signInCalls } from '@domain/signIn/calls';
import { adFolder } from '@domain/storage/uploads';

import { getRow, newId, setRow } from '../../functions/src/core/documents';
import { findOrCreateUser } from '../../functions/src/features/account/users';
import { storeLoose } from '../../functions/src/features/uploads/loosePictures';
import { freshMobile, makeAdmin, makeTrust } from '../support/makers';
import { outcome } from '../support/outcomes';
import { testDonor } from './giving/donor';

const world = testDonor();
const { context, call, dump } = world;
const { db, media, auth } = context;

const donor = { name: 'Zarna Vakharia', pan: 'QWZPV7395X', address: '8 Quillon Lane' };
const remark = 'For Jivuba';
let leaver, neighbour, treasurer, ownTrust, pledge, receipt;

const leave = () => call(accountCalls, 'deleteAccount', {}, leaver.id);
const pictureOf = (user) => ({
  storageKey: `${adFolder(user.id)}/${newId()}.jpg`,
  width: 1,
  height: 1,
  blurhash: '00TSUA',
});

function writeTicket(uid, mobile) {
  const ticket = { ticketId: newId(), message: `I am ${donor.name}`, mobile, language: 'en' };
  return call(accountCalls, 'contactSupport', ticket, uid);
}

function promise(action, { place, categories }, more) {
  const ids = { idempotencyKey: newId(), placeId: place.id, categoryId: categories[0].id };
  return call(pledgeCalls, action, { ...ids, amountPaise: 100_000, ...more }, leaver.id);
}

async function give() {
  receipt = await world.donate({ donor, remark });
  ({ pledge } = await promise('promise', world, { devoteeName: donor.name }));
  const part = { ...world.pledgeForm([pledge, 400]), donor, remark };
  await world.pay((await world.ask('startPledgePayment', part)).payment);
  await world.runTriggers();

  const { financialYear } = receipt;
  const [{ donorKey }] = (await world.ask('statements', { financialYear })).statements;
  await world.ask('statementPdf', { financialYear, donorKey });
  const wholeBook = { placeId: world.place.id, period: null, categoryId: null, name: '' };
  await call(pledgeCalls, 'exportPayments', wholeBook, treasurer.id);
}

async function useTheRest() {
  await promise('record', ownTrust, { devoteeName: 'Another Devotee', contact: freshMobile() });
  await setRow(db, mandirLayouts, { ...emptyLayout, id: leaver.id });
  await call(accountCalls, 'registerDevice', { token: 'her-phone', platform: 'ios' }, leaver.id);
  await call(signInCalls, 'sendCode', { mobile: leaver.authSubject, language: 'en' });
  await writeTicket(leaver.id, null);
  await writeTicket(null, leaver.authSubject);

  const [image, bytes] = [pictureOf(leaver), Buffer.from('picture')];
  await media.upload({ bytes, contentType: 'image/jpeg' }, image.storageKey);
  await storeLoose(context, pictureOf(leaver), bytes);
  const words = { title: 'Vakharia Sweets', body: 'Fresh', city: 'Leh', contact: 'a@example.org' };
  await call(adCalls, 'permit', { adId: newId() }, leaver.id);
  await setRow(db, ads, {
    ...words,
    id: newId(),
    userId: leaver.id,
    category: 'food',
    status: 'pending',
    submittedAt: 0,
    image,
  });
}

/** The collection or folder of every document and stored file that shows anything of the person. */
async function traces() {
  const ofDonor = ['Zarna', 'Vakharia', '395X', 'Quillon', 'Jivuba'];
  const ofAccount = [leaver.id, leaver.authSubject.slice(3), leaver.userCode, 'her-phone'];
  const anything = new RegExp([...ofDonor, ...ofAccount].join('|'), 'i');
  const textOf = (key) => (key.endsWith('.pdf') ? world.textOfPdf(key) : String(media.read(key)));
  const stored = [
    ...Object.entries(await dump()),
    ...media.keys().map((key) => [`file:${key}`, textOf(key)]),
  ];
  const showing = stored.filter((entry) => anything.test(JSON.stringify(entry)));
  return [...new Set(showing.map(([path]) => path.split('/')[0]))];
}

async function books() {
  const kept = Object.entries(await dump()).filter(([path]) =>
    /^(receipts|receiptCounters|trustTotals)\//.test(path),
  );
  return kept.map(([path, row]) =>
    path.startsWith('receipts/') && row.userId !== neighbour.id
      ? [row.number, row.amountPaise]
      : row,
  );
}

beforeEach(async () => {
  neighbour = world.user;
  await world.donate();
  treasurer = await makeAdmin(context, world.place.id);
  ownTrust = await makeTrust(context);
  const profile = { displayName: donor.name, pan: donor.pan, address: donor.address };
  leaver = world.user = await makeAdmin(context, ownTrust.place.id, 'owner', profile);
  await auth.createUser({ uid: leaver.id });
  await Promise.all([give(), useTheRest()]);
});

test('after a deletion nothing of the person is stored, the books are the same, and their token is useless', async () => {
  expect(await traces()).toEqual(
    expect.arrayContaining([
      ...['users', 'trustAdmins', 'mandirLayouts', 'ads', 'supportTickets', 'deviceTokens'],
      ...['payments', 'donations', 'receipts', 'pledges', 'pledgeAllocations'],
      ...['file:receipts', 'file:statements', 'file:exports', 'file:ads'],
    ]),
  );
  const before = await books();

  await leave();
  await world.runTriggers();
  await world.ask('receiptPdf', { receiptId: receipt.id }, treasurer.id);

  expect(await traces()).toEqual([]);
  expect(await books()).toEqual(before);
  expect(await getRow(db, pledges, pledge.id)).toMatchObject({
    amountPaise: 40_000,
    paidPaise: 40_000,
    status: 'fulfilled',
  });
  expect(takesDonations(await getRow(db, places, ownTrust.place.id))).toBe(false);
  await expect(auth.getUser(leaver.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });

  for (const attempt of [
    () => world.start(),
    () => world.ask('receiptPdf', { receiptId: receipt.id }),
    () => promise('promise', world, { devoteeName: donor.name }),
    () => call(accountCalls, 'registerDevice', { token: 'again', platform: 'ios' }, leaver.id),
  ]) {
    expect(await outcome(attempt())).toBe('signInNeeded');
  }
  const returned = await findOrCreateUser(context, leaver.authSubject, {
    language: 'en',
    sect: 'other',
  });
  expect(returned.id).not.toBe(leaver.id);
  await leave();
  expect(await getRow(db, users, returned.id)).toEqual(returned);
});

test.each([
  ['trying again', leave],
  ['the hourly job', world.runJobs],
])('a deletion that fails half-way keeps the sign-in, and is finished by %s', async (_, finish) => {
  const { remove } = media;
  const failing = jest
    .spyOn(media, 'remove')
    .mockImplementation((key) =>
      key.startsWith('receipts/') ? Promise.reject(new Error('Storage is down.')) : remove(key),
    );
  await expect(leave()).rejects.toThrow('Storage is down.');
  expect(await getRow(db, users, leaver.id)).toMatchObject({ deleting: true });
  expect(await auth.getUser(leaver.id)).toMatchObject({ disabled: false });
  expect(await outcome(world.start())).toBe('signInNeeded');

  failing.mockRestore();
  await finish();
  expect(await traces()).toEqual([]);
});

test('payments that settle afterwards get their receipts, anonymised', async () => {
  const rest = { ...world.pledgeForm([pledge, 600]), donor, remark };
  const open = [
    await world.start({ donor, remark }),
    (await world.ask('startPledgePayment', rest)).payment,
  ];
  await leave();

  for (const payment of open) {
    expect(await world.pay(payment)).toMatchObject([
      { amountPaise: payment.amountPaise, userId: null },
    ]);
  }
  await world.runTriggers();
  expect(await traces()).toEqual([]);
});
