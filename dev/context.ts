import path from 'node:path';

import type { App } from 'firebase-admin/app';

import { servicesOf, type Context, type Settings } from '../functions/src/core/context';
import type { Clock } from '../functions/src/providers/clock';
import { createFakeGateway } from './fakes/gateway/fakeGateway';
import { ordersOnDisk } from './fakes/gateway/orderStore';
import { createFakeMedia } from './fakes/media';
import { createFakePush } from './fakes/push';
import { createFakeSms } from './fakes/sms';

interface Surroundings {
  /** Where the fakes keep their files and messages. */
  folder: string;
  functionsUrl: string;
  filesUrl: string;
  clock: Clock;
  print(line: string): void;
}

/** The backend's outside world, with a fake for each provider. */
export function fakeContext(app: App, surroundings: Surroundings) {
  const services = servicesOf(app);
  const world = { ...surroundings, ...services };
  const settings: Settings = {
    functionsUrl: world.functionsUrl,
    hashKey: () => 'no secret in development',
    sms: { countryCodes: ['+91'], dailyCap: 20_000, keptForKnownNumbers: 5_000 },
  };
  return {
    ...services,
    settings,
    clock: world.clock,
    gateway: createFakeGateway({
      store: ordersOnDisk(path.join(world.folder, 'orders')),
      clock: world.clock,
      checkoutUrl: `${world.functionsUrl}/checkout`,
    }),
    sms: createFakeSms(world),
    push: createFakePush(world),
    media: createFakeMedia(world),
  } satisfies Context;
}

export type DevContext = ReturnType<typeof fakeContext>;
