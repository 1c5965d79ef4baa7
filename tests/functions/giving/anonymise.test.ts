import { users } from '@domain/account/user';

import { updateRow } from '../../../functions/src/core/documents';
import { anonymiseGiving } from '../../../functions/src/features/giving/anonymise';
import { testDonor } from './donor';

const world = testDonor();
const { context, ask, start, pay, donate, runTriggers } = world;
const { media, gateway } = context;

const documentsIn = async (collections) =>
  Object.entries(await world.dump()).filter(([path]) => collections.test(path));

async function erase() {
  await updateRow(context.db, users, world.user.id, { deleting: true });
  await anonymiseGiving(context, world.user.id);
}

async function expectNoTrace() {
  const ledger = await documentsIn(
    /^(payment|donations|receipt|pledgeAll|giving|statement|trustTotals)/,
  );
  const everything = JSON.stringify([ledger, media.keys(), media.keys().map(world.textOfPdf)]);
  expect(everything).not.toMatch(
    new RegExp(`[Mm]eena|kothari|234F|Tilak|grandmother|${world.user.id}`),
  );
}

it('leaves nothing of the donor and every total, though it fails half-way', async () => {
  const receipt = await donate({ remark: 'For grandmother' });
  await pay(await world.startForPledges([await world.pledge(500), 200]));
  const unfinished = await start({ remark: 'For grandmother' });
  await runTriggers();
  await ask('statementPdf', { financialYear: '2026-27', donorKey: receipt.paymentId });
  const totals = await documentsIn(/^(trustTotals|receiptCounters)/);

  jest.spyOn(media, 'remove').mockRejectedValueOnce(new Error('The store is down.'));
  await expect(erase()).rejects.toThrow('down');
  await erase();
  await expectNoTrace();
  expect(await documentsIn(/^(trustTotals|receiptCounters)/)).toEqual(totals);

  expect(await pay(unfinished)).toMatchObject([{ number: '2026-27/000003', donorName: null }]);
  await runTriggers();
  expect(media.keys().map(world.textOfPdf)).toEqual([expect.stringContaining('Anonymous donor')]);
  await expectNoTrace();
});

it.each([
  ['receipt', () => runTriggers()],
  [
    'statement',
    ({ paymentId }) =>
      expect(
        ask('statementPdf', { financialYear: '2026-27', donorKey: paymentId }),
      ).rejects.toThrow(),
  ],
])('removes a %s that was being rendered meanwhile', async (_, render) => {
  const receipt = await donate();
  const { upload } = media;
  jest
    .spyOn(media, 'upload')
    .mockImplementationOnce((...file) => erase().then(() => upload(...file)));
  await render(receipt);
  await expectNoTrace();
});

it('lets no payment slip in that was being started meanwhile', async () => {
  const { createOrder } = gateway;
  jest
    .spyOn(gateway, 'createOrder')
    .mockImplementationOnce((...order) => erase().then(() => createOrder(...order)));
  await expect(start()).rejects.toThrow('notAllowed');
  await expectNoTrace();
});
