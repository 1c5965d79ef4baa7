import type { DevContext } from '../context';
import { seedAccounts } from './accounts';
import { seedAds } from './ads';
import { seedCalendar } from './calendar';
import { seedGiving } from './giving';
import { seedJinvani } from './jinvani';
import { seedMedia } from './media';
import { seedPlaces } from './places';
import { seedPledges } from './pledges';
import { seedRegistrations } from './registrations';

/** Each step may rely on those before it. */
const steps = [
  seedAccounts,
  seedPlaces,
  seedRegistrations,
  seedGiving,
  seedPledges,
  seedCalendar,
  seedJinvani,
  seedAds,
  seedMedia,
];

export async function seed(context: DevContext): Promise<void> {
  for (const step of steps) await step(context);
}
