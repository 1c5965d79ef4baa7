import Papa from 'papaparse';

import { HOUR } from '@domain/core/time';
import { places } from '@domain/places/place';

import { updateRow } from '../../../functions/src/core/documents';
import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { removeExpiredExports } from '../../../functions/src/features/pledges/export/exports';
import { makeAdmin, makeTrust } from '../../support/makers';
import { makePledges } from '../../support/pledges';
import { meena } from '../giving/donor';
import { testTreasurer } from './treasurer';

const { world, trust } = testTreasurer();
const { context } = world;
const { act, filter } = trust;
const days = (firstDay, lastDay = firstDay) => ({ period: { firstDay, lastDay } });
const exportKeys = () => context.media.keys().filter((key) => key.startsWith('exports/'));

async function exported(action, changes) {
  const { url, fileName } = await act(action, filter(changes));
  const bytes = context.media.read(new URL(url).pathname.slice(1));
  const { data, errors } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return { fileName, bytes, rows: data };
}

it('pages through every pledge once, newest first, past a malformed one', async () => {
  const made = await makePledges(context, world.user.id, world, Array(60).fill(100));
  const broken = context.db.doc('pledges/broken');
  await broken.set({ placeId: world.place.id, status: 'open', createdAt: made[36].createdAt });
  const ids = [];
  let after = null;
  do {
    const page = await act('list', filter({ view: 'due', after }), trust.editor);
    ids.push(...page.rows.map(({ id }) => id));
    after = page.next;
  } while (after);
  await broken.delete();
  expect(ids).toEqual(made.map(({ id }) => id).reverse());
});

it('narrows pledges by status, day, category and name, with totals to match', async () => {
  const bhojan = world.categories[1].id;
  context.clock.set('2026-09-14T23:59+05:30');
  await trust.payOn([await world.pledge(1000), 400], [await world.pledge(50), 50]);
  context.clock.set('2026-09-15T00:00+05:30');
  await trust.record('9811114321', {
    devoteeName: 'હંસાબેન શાહ',
    categoryId: bhojan,
    amountPaise: 20_000,
  });
  await act('cancel', trust.about(await trust.record('9811114321', { amountPaise: 700 })));

  for (const [changes, count, pledged, paid, cancelled = 0] of [
    [{ view: 'due' }, 2, 1200, 400],
    [{ view: 'fulfilled' }, 1, 50, 50],
    [{ view: 'cancelled' }, 1, 0, 0, 7],
    [{}, 4, 1250, 450, 7],
    [days('2026-09-14'), 2, 1050, 450],
    [{ categoryId: bhojan }, 1, 200, 0],
    [{ name: ' KOTH' }, 2, 1050, 450],
    [{ name: 'શાહ', categoryId: bhojan, ...days('2026-09-15') }, 1, 200, 0],
    [{ name: world.user.displayName }, 0, 0, 0],
  ]) {
    const narrowed = filter({ view: 'all', ...changes });
    expect((await act('list', { ...narrowed, after: null })).rows).toHaveLength(count);
    expect(await act('pledgeTotals', narrowed)).toMatchObject({
      count,
      pledgedPaise: pledged * 100,
      paidPaise: paid * 100,
      cancelledPaise: cancelled * 100,
    });
  }
});

it('totals payments across financial years, less refunds', async () => {
  const bhojan = world.categories[1].id;
  for (const [at, changes] of [
    ['2026-09-14T10:00', { amountPaise: 100 }],
    ['2027-03-31T23:59', { amountPaise: 2000, categoryId: bhojan }],
    ['2027-04-01T00:01', { amountPaise: 30_000, donor: { ...meena, name: 'Ravi Doshi' } }],
  ]) {
    context.clock.set(`${at}+05:30`);
    await world.donate(changes);
  }
  await reversePayment(context, (await world.donate()).paymentId);

  for (const [changes, paise, count] of [
    [{}, 32_100, 3],
    [days('2026-04-01', '2027-03-31'), 2100, 2],
    [days('2027-03-31', '2027-04-01'), 32_000, 2],
    [days('2026-01-01', '2027-04-01'), 32_100, 3],
    [days('2026-09-15'), 0, 0],
    [{ categoryId: bhojan }, 2000, 1],
    [{ name: 'shah' }, 2100, 2],
    [{ name: 'meena', categoryId: bhojan }, 2000, 1],
  ]) {
    expect(await act('paymentTotals', filter(changes), trust.editor)).toEqual({ paise, count });
  }
});

it('exports what the 80G filing needs, so that Excel keeps Indic text and runs no formula', async () => {
  const donor = {
    name: 'શ્રીમતી હંસાબેન "બા" શાહ',
    pan: 'ABCDE1234F',
    address: '१२, तिलक नगर, ಬೆಂಗಳೂರು, சென்னை',
  };
  const remarks = ['=1+1', '+91 call', '-2+3', '@SUM(A1)', '007'];
  const issued = [];
  for (const remark of remarks) {
    context.clock.advance(1000);
    issued.push(await world.donate({ donor, remark }));
  }
  await reversePayment(context, issued[4].paymentId);

  const { fileName, bytes, rows } = await exported(
    'exportPayments',
    days('2026-04-01', '2027-03-31'),
  );
  expect(fileName).toBe('payments-2026-04-01-to-2027-03-31.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rows.map((row) => row.Remark)).toEqual(remarks.map((remark) => `'${remark}`));
  expect(rows[0]).toMatchObject({
    'Receipt number': '2026-27/000001',
    Date: '2026-09-14',
    Donor: donor.name,
    PAN: donor.pan,
    Address: donor.address,
    'Amount (INR)': '501',
    Mode: expect.stringMatching(/UPI|Card|Net banking/),
    '80G': 'Yes',
  });
  expect(rows[4]).toMatchObject({ Status: 'Void', 'Amount (INR)': '0', 'Refunded (INR)': '501' });

  await removeExpiredExports(context);
  expect(exportKeys()).toHaveLength(1);
  context.clock.advance(HOUR);
  await removeExpiredExports(context);
  expect(exportKeys()).toEqual([]);
});

it("keeps the books open to a suspended trust's admins, and its exports to the owner", async () => {
  const boli = await trust.record('9811114321', { devoteeName: '=Kanta' });
  await act('adjust', { ...trust.about(boli), fromPaise: 100_000, toPaise: 60_000, reason: 'नकद' });
  await updateRow(context.db, places, world.place.id, { status: 'suspended' });
  expect((await act('list', filter({ view: 'due', after: null }), trust.editor)).rows).toHaveLength(
    1,
  );
  expect((await exported('exportPledges', { view: 'due' })).rows).toMatchObject([
    {
      Devotee: "'=Kanta",
      'First pledged (INR)': '1000',
      'Outstanding (INR)': '600',
      Adjustments: '2026-09-14: ₹1,000 to ₹600 (नकद)',
    },
  ]);

  const outsider = await makeAdmin(context, (await makeTrust(context)).place.id);
  for (const [action, changes, who] of [
    ['exportPayments', {}, trust.editor],
    ['exportPledges', { view: 'all' }, trust.editor],
    ['exportPayments', {}, outsider],
    ['list', { view: 'all', after: null }, outsider],
    ['pledgeTotals', { view: 'all' }, outsider],
    ['paymentTotals', {}, outsider],
  ]) {
    await expect(act(action, filter(changes), who)).rejects.toThrow('notAllowed');
  }
  expect(exportKeys()).toHaveLength(1);
});
