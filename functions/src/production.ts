import type { App } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';

import { REGION } from '@domain/core/calls';

import { servicesOf, type Context, type Providers, type SmsPolicy } from './core/context';
import { systemClock } from './providers/clock';
import { notSetUp } from './providers/notSetUp';

const hashKey = defineSecret('HASH_KEY');

/** Bound to every function. List an adapter's secrets here, and read them inside its methods. */
export const secrets = [hashKey];

/** Plug each adapter in here, once it passes its suite in tests/contracts. */
const providers: Providers = {
  gateway: notSetUp(),
  sms: notSetUp(),
  push: notSetUp(),
  media: notSetUp(),
  clock: systemClock,
};

const sms: SmsPolicy = { countryCodes: ['+91'], dailyCap: 20_000, keptForKnownNumbers: 5_000 };

export const productionContext = (app: App): Context => ({
  ...servicesOf(app),
  ...providers,
  settings: {
    functionsUrl: `https://${REGION}-${app.options.projectId}.cloudfunctions.net`,
    hashKey: () => hashKey.value(),
    sms,
  },
});
