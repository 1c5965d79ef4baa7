import { parseMobile } from '@domain/account/mobile';

import { product } from '../../functions/src/backend';
import type { Endpoint, Feature } from '../../functions/src/core/feature';
import { runJobs } from '../../functions/src/core/jobs';
import type { DevContext } from '../context';
import type { FakeSms } from '../fakes/sms';
import { checkoutFeature } from './checkout';

const INBOX_SIZE = 20;

const inboxOf = (sms: FakeSms): Endpoint => ({
  cors: true,
  async handle(_context, request, response) {
    const typed = String(request.query.mobile ?? '');
    const latest = sms.inbox(parseMobile(typed) ?? typed).slice(0, INBOX_SIZE);
    const messages = latest.map(({ mobile, code, sentAt }) => ({ mobile, code, sentAt }));
    response.set('Cache-Control', 'no-store').json({ messages });
  },
});

/** The emulator fires no schedule, so the dev script calls this each minute. */
const devJobs: Endpoint = {
  async handle(context, _request, response) {
    await runJobs(context, Object.values(product.jobs));
    response.json({ ran: Object.keys(product.jobs) });
  },
};

/** The functions that exist only in development. */
export const devFeatures = (context: DevContext): Feature[] => [
  { endpoints: { devInbox: inboxOf(context.sms), devJobs } },
  checkoutFeature(context),
];
