import { MINUTE } from '@domain/core/time';
import { places } from '@domain/places/place';

import { updateRow } from '../../../functions/src/core/documents';
import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { makeAdmin, makeTrust, makeUser } from '../../support/makers';
import { meena, testDonor } from './donor';

const world = testDonor();
const { context, ask, start, pay, donate, deliver, runTriggers } = world;
const { gateway, media, push, clock } = context;

const textAt = ({ url }) => world.textOfPdf(new URL(url).pathname.slice(1));
const titlesPushed = () =>
  push
    .sent(world.user.id)
    .map(({ title }) => title)
    .sort();

it('leaves no gap in the numbers after a failed PDF, and pushes once', async () => {
  const first = await donate();
  jest.spyOn(media, 'upload').mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(runTriggers()).rejects.toThrow('full');
  expect(push.sent(world.user.id)).toMatchObject([{ link: `receipt/${first.id}` }]);

  expect([first.number, (await donate()).number]).toEqual(['2026-27/000001', '2026-27/000002']);
  await runTriggers();
  expect(media.keys()).toHaveLength(2);
  expect(titlesPushed()).toEqual(['Your receipt is ready', 'Your receipt is ready']);
});

it('pushes each result that still stands, and nothing for a checkout that was only closed', async () => {
  const [failed, pending, rescued] = [await start(), await start(), await start(), await start()];
  await deliver(gateway.attempt(failed.orderId, 'failed'));
  await deliver(gateway.attempt(pending.orderId, 'pending'));
  await deliver(gateway.attempt(rescued.orderId, 'failed'));
  await pay(rescued);
  clock.advance(30 * MINUTE);
  await world.sweep();
  await runTriggers();
  expect(titlesPushed()).toEqual([
    'Payment failed',
    'The bank has not confirmed',
    'Your receipt is ready',
  ]);
});

it('gives an expiring link to the donor and the trust’s admins only, also once it is suspended', async () => {
  const receiptId = (await donate()).id;
  await updateRow(context.db, places, world.place.id, { status: 'suspended' });
  const link = await ask('receiptPdf', { receiptId });
  expect(link.fileName).toBe('Receipt-2026-27-000001.pdf');
  expect(Number(new URL(link.url).searchParams.get('expires'))).toBe(clock.now() + 15 * MINUTE);
  expect(textAt(link)).toContain('******234F');

  const editor = await makeAdmin(context, world.place.id, 'editor');
  expect(await ask('receiptPdf', { receiptId }, editor.id)).toEqual(link);
  for (const { id } of [await makeUser(context), await makeAdmin(context, 'another-trust')]) {
    await expect(ask('receiptPdf', { receiptId }, id)).rejects.toThrow('notAllowed');
  }
});

it('replaces the stored PDF of a refunded receipt with a void one', async () => {
  const receipt = await donate();
  await runTriggers();
  await reversePayment(context, receipt.paymentId);
  await runTriggers();
  expect(media.keys().map(world.textOfPdf)).toEqual([expect.stringContaining('VOID')]);
});

it('makes a statement for each PAN, with 80G gifts subtotalled by trust and void ones left out', async () => {
  const at = ({ place, categories }) => ({ placeId: place.id, categoryId: categories[0].id });
  const gaushala = at(await makeTrust(context, { name: 'Pariksha Gaushala' }));
  const derasar = at(await makeTrust(context, { name: 'Pariksha Derasar', is80G: false }));
  await donate({ amountPaise: 10_000_000 });
  await donate({ amountPaise: 110_000, donor: { ...meena, name: 'Meena R. Shah' } });
  await donate({ amountPaise: 25_100, ...gaushala });
  await donate({ amountPaise: 10_100, ...derasar });
  await reversePayment(context, (await donate({ amountPaise: 777_700 })).paymentId);
  await donate({ donor: { name: 'Ramesh Shah', pan: 'PQRST9876Z', address: null } });
  clock.set('2027-04-01T00:00+05:30');
  await donate();

  const financialYear = '2026-27';
  const { statements } = await ask('statements', { financialYear });
  expect(statements).toMatchObject([
    { panMasked: '******234F', totalPaise: 10_145_200, total80GPaise: 10_135_100, receiptCount: 4 },
    { panMasked: '******876Z', totalPaise: 50_100 },
  ]);

  const wanted = { financialYear, donorKey: statements[0].donorKey };
  const text = textAt(await ask('statementPdf', wanted));
  expect(text.match(/(?<=Subtotal +)₹.+/g).sort()).toEqual(['₹1,01,100', '₹101', '₹251']);
  expect(text).toContain("rests on each trust's yearly certificate");
  expect(text).not.toMatch(/7,777|Ramesh|ABCDE/);
  const stranger = await makeUser(context);
  await expect(ask('statementPdf', wanted, stranger.id)).rejects.toThrow('statementEmpty');
});
