import {
  callableFunction,
  httpFunction,
  scheduledFunction,
  triggerFunction,
} from './core/cloudFunctions';
import type { Context } from './core/context';
import { combineFeatures, type Feature } from './core/feature';
import { accountFeature } from './features/account';
import { adminFeature } from './features/admin';
import { adsFeature } from './features/ads';
import { filesFeature } from './features/files';
import { givingFeature } from './features/giving';
import { pledgesFeature } from './features/pledges';
import { registrationFeature } from './features/registration';
import { signInFeature } from './features/signIn';
import { uploadsFeature } from './features/uploads';

export const product = combineFeatures(
  signInFeature,
  accountFeature,
  filesFeature,
  givingFeature,
  pledgesFeature,
  adminFeature,
  registrationFeature,
  uploadsFeature,
  adsFeature,
);

/** Every Cloud Function, by the name under which it is deployed. */
export function buildBackend(context: Context, ...additions: Feature[]): Record<string, unknown> {
  const { calls, endpoints, triggers, jobs } = combineFeatures(product, ...additions);
  return Object.fromEntries([
    ...calls.map((served) => [served.contract.name, callableFunction(context, served)]),
    ...Object.entries(endpoints).map(([name, each]) => [name, httpFunction(context, each)]),
    ...Object.entries(triggers).map(([name, each]) => [name, triggerFunction(context, each)]),
    ['everyMinute', scheduledFunction(context, Object.values(jobs), 'minute')],
    ['everyHour', scheduledFunction(context, Object.values(jobs), 'hour')],
  ]);
}
