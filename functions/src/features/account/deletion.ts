import { usersByDeleting } from '@domain/account/queries';
import { users, type User } from '@domain/account/user';
import { mandirLayouts } from '@domain/mandir/layout';

import type { Context } from '../../core/context';
import { docRef, getRow, updateRow } from '../../core/documents';
import { finishAll } from '../../core/jobs';
import { findRows } from '../../core/queries';
import { eraseAdminLinks } from '../admin/erase';
import { eraseAds } from '../ads/erase';
import { anonymiseGiving } from '../giving/anonymise';
import { erasePledges } from '../pledges/erase';
import { removeAllExports } from '../pledges/export/exports';
import { releaseDevices } from './devices';
import { eraseTickets } from './support';
import { claimsOf } from './users';

const FINISHED_AT_ONCE = 20;

/** Each can be run again, so a deletion that failed half-way simply starts over. */
const eraseSteps: ((context: Context, userId: string) => Promise<unknown>)[] = [
  releaseDevices,
  ({ db }, userId) => docRef(db, mandirLayouts, userId).delete(),
  eraseAds,
  eraseAdminLinks,
  erasePledges,
  anonymiseGiving,
  // A treasurer's export is kept for some minutes after its download, and names its donors.
  removeAllExports,
];

async function eraseProfile(context: Context, user: User) {
  const { db } = context;
  if (!user.deleting) await updateRow(db, users, user.id, { deleting: true });
  for (const erase of eraseSteps) await erase(context, user.id);
  await eraseTickets(context, user);

  const batch = db.batch();
  for (const ref of [docRef(db, users, user.id), ...claimsOf(db, user)]) batch.delete(ref);
  await batch.commit();
}

async function eraseSignIn({ auth }: Context, userId: string) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (Object(error).code !== 'auth/user-not-found') throw error;
  }
}

/** Succeeds for an account that is already gone, since the first answer may have been lost. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const user = await getRow(context.db, users, userId);
  if (user) await eraseProfile(context, user);
  await eraseSignIn(context, userId);
}

/** For those whose deletion failed, and who never tried again. */
export async function finishDeletions(context: Context): Promise<void> {
  const unfinished = await findRows(context.db, usersByDeleting, [true], FINISHED_AT_ONCE);
  await finishAll(unfinished.map((user) => deleteAccount(context, user.id)));
}
