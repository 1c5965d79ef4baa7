import { Option } from 'commander';

import { ads, adStatuses, type Ad, type AdStatus } from '@domain/ads/ad';
import { adsWithStatus, oldestReports } from '@domain/ads/queries';
import { publicFileUrl } from '@domain/storage/keys';

import type { Context } from '../../functions/src/core/context';
import { getRows } from '../../functions/src/core/documents';
import { allRows, eachPage } from '../../functions/src/core/queries';
import type { Verdict } from '../../functions/src/features/ads/moderation';
import type { Area } from '../area';
import { OperatorError } from '../operatorError';
import { printable } from '../table';

const moderation = () => import('../../functions/src/features/ads/moderation');

async function describe({ settings }: Context, ad: Ad, note?: string): Promise<string> {
  const image = ad.image && publicFileUrl(settings.functionsUrl, ad.image.storageKey);
  const lines = [ad.title, ad.body, `${ad.category} in ${ad.city}; ${ad.contact}`, image, note];
  const indented = lines.flatMap((line) => (line ? `  ${printable(line)}` : []));
  return [(await moderation()).referenceOf(ad), ...indented].join('\n');
}

export const adsArea: Area = {
  addCommands(program, { connect, print }) {
    const command = program.command('ads').description('moderate community ads');

    async function judge(reference: string, verdict: Verdict) {
      if (!(await (await moderation()).judgeAd(await connect(), reference, verdict))) {
        throw new OperatorError(
          'That ad was edited or removed since it was listed. List it again.',
        );
      }
      print(`The ad is ${verdict.status}.`);
    }

    command
      .command('list')
      .description('show ads in full, each under its reference')
      .addOption(new Option('--status <status>').choices(adStatuses).default('pending'))
      .action(async ({ status }: { status: AdStatus }) => {
        const context = await connect();
        let count = 0;
        for await (const page of eachPage(context.db, adsWithStatus, [status])) {
          for (const ad of page) print(await describe(context, ad));
          count += page.length;
        }
        print(`${count} ${status}.`);
      });

    command
      .command('reports')
      .description('show the ads that readers reported; a verdict clears their reports')
      .action(async () => {
        const context = await connect();
        const causes = new Map<string, string[]>();
        for (const { adId, cause } of await allRows(context.db, oldestReports, [])) {
          if (!causes.get(adId)?.push(cause)) causes.set(adId, [cause]);
        }
        for (const ad of await getRows(context.db, ads, [...causes.keys()])) {
          print(await describe(context, ad, `Reported as ${causes.get(ad.id)?.join(', ')}`));
        }
        print(`${causes.size} reported.`);
      });

    command
      .command('approve <reference>')
      .description('show an ad for 30 days')
      .action((reference: string) => judge(reference, { status: 'approved', reason: null }));

    command
      .command('reject <reference>')
      .description('refuse an ad, or take one down')
      .requiredOption('--reason <words>', 'shown to the poster')
      .action((reference: string, options: { reason: string }) => {
        const reason = options.reason.trim();
        if (!reason) throw new OperatorError('The poster needs a reason.');
        return judge(reference, { status: 'rejected', reason });
      });
  },
};
