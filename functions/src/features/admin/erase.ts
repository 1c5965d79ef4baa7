import { users } from '@domain/account/user';
import { linksOfUser, registrationsOfMobile } from '@domain/admin/queries';

import type { Context } from '../../core/context';
import { getRow } from '../../core/documents';
import { allRows } from '../../core/queries';
import { setRole } from './links';
import { rejectTrust } from './standing';
import { withTrust } from './withTrust';

/** Unlinks a user from every trust, and withdraws the registrations made with their number. */
export async function eraseAdminLinks(context: Context, userId: string): Promise<void> {
  for (const { placeId } of await allRows(context.db, linksOfUser, [userId])) {
    await withTrust(context, placeId, (trust) => setRole(context, trust, userId, null));
  }

  const user = await getRow(context.db, users, userId);
  const pending = user ? await allRows(context.db, registrationsOfMobile, [user.authSubject]) : [];
  for (const { id } of pending) await rejectTrust(context, id);
}
