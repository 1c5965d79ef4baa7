import { randomUUID } from 'node:crypto';

import { pledgeCalls } from '@domain/pledges/calls';
import { pledges } from '@domain/pledges/pledge';

import { getRow } from '../../../functions/src/core/documents';
import { makeAdmin } from '../../support/makers';
import { testDonor } from '../giving/donor';

/** Gives each test of a file a new devotee, and a trust with its owner and an editor. */
export function testTreasurer() {
  const world = testDonor();
  const act = (action, input, who = trust.owner) =>
    world.call(pledgeCalls, action, input, who?.id ?? null);
  const boli = (changes = {}) => ({
    idempotencyKey: randomUUID(),
    placeId: world.place.id,
    categoryId: world.categories[0].id,
    amountPaise: 100_000,
    devoteeName: 'Kanta Devi',
    ...changes,
  });

  const trust = {
    owner: null,
    editor: null,
    act,
    boli,
    about: ({ id }) => ({ placeId: world.place.id, pledgeId: id }),
    filter: (changes = {}) => ({
      placeId: world.place.id,
      period: null,
      categoryId: null,
      name: '',
      ...changes,
    }),
    record: async (contact, changes = {}) =>
      (await act('record', boli({ contact, ...changes }), trust.editor)).pledge,
    stored: ({ id }) => getRow(world.context.db, pledges, id),
    payOn: async (...shares) => {
      const payment = await world.startForPledges(...shares);
      await world.pay(payment);
      return payment;
    },
    async appoint() {
      trust.owner = await makeAdmin(world.context, world.place.id);
      trust.editor = await makeAdmin(world.context, world.place.id, 'editor');
    },
  };
  beforeEach(trust.appoint);
  return { world, trust };
}
