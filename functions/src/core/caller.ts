import type { IncomingMessage } from 'node:http';

import { users, type User } from '@domain/account/user';
import {
  trustAdminId,
  trustAdmins,
  type AdminRole,
  type TrustAdmin,
} from '@domain/places/trustAdmin';

import { clientAddress } from './clientAddress';
import type { Context } from './context';
import { getRow } from './documents';
import { notAllowed, signInNeeded } from './refusals';

export interface Caller {
  /** Whose token came with the request. It outlives the account, so go by `requireUser`. */
  uid: string | null;
  /** The network address, for rate limits. */
  address: string;
}

/** The caller of an HTTP function, whose ID token comes as `Authorization: Bearer TOKEN`. */
export async function callerOf({ auth }: Context, request: IncomingMessage): Promise<Caller> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const claims = token ? await auth.verifyIdToken(token).catch(() => null) : null;
  return { uid: claims?.uid ?? null, address: clientAddress(request) };
}

/** The profile, unless the account is gone or being deleted. */
export async function liveUser({ db }: Context, uid: string | null): Promise<User | null> {
  const user = uid ? await getRow(db, users, uid) : null;
  return user && !user.deleting ? user : null;
}

export async function requireUser(context: Context, caller: Caller): Promise<User> {
  const user = await liveUser(context, caller.uid);
  if (!user) throw signInNeeded();
  return user;
}

/** An owner may do whatever an editor may. */
export async function requireTrustAdmin(
  context: Context,
  caller: Caller,
  placeId: string,
  leastRole: AdminRole = 'editor',
): Promise<TrustAdmin> {
  const [user, link] = await Promise.all([
    requireUser(context, caller),
    caller.uid ? getRow(context.db, trustAdmins, trustAdminId(placeId, caller.uid)) : null,
  ]);
  if (link?.userId !== user.id) throw notAllowed();
  if (leastRole === 'owner' && link.role !== 'owner') throw notAllowed();
  return link;
}
