import { Option, type Command } from 'commander';

import { placeSchema, type Place } from '@domain/places/place';
import { adminRoles } from '@domain/places/trustAdmin';

import type { Context } from '../../functions/src/core/context';
import type { Area, Outside } from '../area';
import { defineImport } from '../imports';
import type * as Actions from '../trusts/actions';

const loadActions = () => import('../trusts/actions');

function addCommands(program: Command, { connect, print }: Outside): void {
  const trusts = program.command('trusts').description('approve trusts, and set what only you may');

  async function onTrust(
    id: string,
    run: (actions: typeof Actions, context: Context, place: Place) => Promise<string>,
  ) {
    const [actions, context] = await Promise.all([loadActions(), connect()]);
    print(await run(actions, context, await actions.lookUpTrust(context, id)));
  }

  trusts
    .command('list')
    .description('list trusts, the pending ones first')
    .addOption(new Option('--status <status>').choices(placeSchema.shape.status.options))
    .option('--pincode <pincode>')
    .option('--limit <count>', 'the most to show', '200')
    .action(async (options) => {
      const { listTrusts } = await loadActions();
      print(await listTrusts(await connect(), options));
    });
  trusts
    .command('show <id>')
    .description('show a trust with its applicant or its admins')
    .action((id) => onTrust(id, ({ showTrust }, ...trust) => showTrust(...trust)));
  trusts
    .command('approve <id>')
    .description('list a pending trust, and make its applicant the owner')
    .action((id) => onTrust(id, ({ approve }, ...trust) => approve(...trust)));
  trusts
    .command('reject <id>')
    .description('delete a pending trust and its registration')
    .action((id) => onTrust(id, ({ reject }, ...trust) => reject(...trust)));
  trusts
    .command('suspend <id>')
    .description('hide a trust with its posts and photos, and stop its donations')
    .action((id) =>
      onTrust(id, ({ changeStatus }, ...trust) => changeStatus(...trust, 'suspended')),
    );
  trusts
    .command('restore <id>')
    .description('undo a suspension')
    .action((id) =>
      onTrust(id, ({ changeStatus }, ...trust) => changeStatus(...trust, 'approved')),
    );
  trusts
    .command('vendor <id> [vendor-id]')
    .description("set the trust's account at the payment gateway, which starts its donations")
    .option('--none', 'remove it, which stops them')
    .action((id, value, { none }) =>
      onTrust(id, ({ changeVendor }, ...trust) => changeVendor(...trust, { value, none })),
    );
  trusts
    .command('80g <id> [text]')
    .alias('80G')
    .description('register a trust under 80G, with the text that its receipts carry')
    .option('--none', 'it is no longer registered')
    .action((id, value, { none }) =>
      onTrust(id, ({ change80G }, ...trust) => change80G(...trust, { value, none })),
    );
  trusts
    .command('link <id> <mobile-or-user-code>')
    .description("make someone an admin, or change an admin's role")
    .addOption(new Option('--role <role>').choices(adminRoles).makeOptionMandatory())
    .action((id, who, { role }) =>
      onTrust(id, ({ changeRole }, ...trust) => changeRole(...trust, who, role)),
    );
  trusts
    .command('unlink <id> <mobile-or-user-code>')
    .description('remove an admin, at once')
    .action((id, who) =>
      onTrust(id, ({ changeRole }, ...trust) => changeRole(...trust, who, null)),
    );
}

const placesImport = defineImport({
  kind: 'places',
  description: 'CSV: name, type, sect, address, city, pincode; optional id, lat, lon, description',
  read: async (file) => (await import('../trusts/readPlaces')).readPlaces(file),
  write: async (context, listed) =>
    (await import('../trusts/writePlaces')).writePlaces(context, listed),
});

export const trustsArea: Area = { addCommands, imports: [placesImport] };
