import { createHash } from 'node:crypto';

import { deviceTokens } from '@domain/account/deviceToken';
import { devicesOfUser } from '@domain/account/queries';
import { DAY } from '@domain/core/time';

import type { Context } from '../../core/context';
import { docRef, setRow } from '../../core/documents';
import { allRows } from '../../core/queries';
import { spend, type RateLimit } from '../../core/rateLimits';
import type { PushDevice } from '../../providers/pushSender';

const DEVICES_KEPT = 10;
const registrations: RateLimit = { name: 'deviceRegistrations', max: 50, per: DAY };

const idOfToken = (token: string) => createHash('sha256').update(token).digest('hex');

export async function releaseDevice({ db, push }: Context, token: string): Promise<void> {
  await push.unregister(token);
  await docRef(db, deviceTokens, idOfToken(token)).delete();
}

/** Releases all of a user's devices but the `kept` that registered last. */
export async function releaseDevices(context: Context, userId: string, kept = 0): Promise<void> {
  const devices = await allRows(context.db, devicesOfUser, [userId]);
  await Promise.all(devices.slice(kept).map(({ token }) => releaseDevice(context, token)));
}

export async function registerDevice(context: Context, device: PushDevice): Promise<void> {
  const { db, push, clock } = context;
  await spend(context, [registrations, device.userId]);
  // The provider comes first, so that no stored token is one that it would refuse to release.
  await push.register(device);
  await setRow(db, deviceTokens, {
    ...device,
    id: idOfToken(device.token),
    registeredAt: clock.now(),
  });
  await releaseDevices(context, device.userId, DEVICES_KEPT);
}
