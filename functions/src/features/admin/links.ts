import { users } from '@domain/account/user';
import { linksOfPlace } from '@domain/admin/queries';
import { placeSecrets } from '@domain/places/place';
import { trustAdminId, trustAdmins, type AdminRole } from '@domain/places/trustAdmin';

import type { Context } from '../../core/context';
import { docRef, rowOrNull } from '../../core/documents';
import { gone, withTrust, type HeldTrust } from './withTrust';

/** Money needs an account to go to, and a person who answers for it. */
const canTakeDonations = (vendorId: string | null, roles: (AdminRole | null)[]): boolean =>
  vendorId !== null && roles.includes('owner');

/** Links an admin, changes their role, or with null unlinks them. */
export async function setRole(
  { db }: Context,
  trust: HeldTrust,
  userId: string,
  role: AdminRole | null,
): Promise<void> {
  const { place, transaction } = trust;
  const [links, secrets, profile] = await Promise.all([
    trust.list(linksOfPlace),
    transaction.get(docRef(db, placeSecrets, place.id)),
    transaction.get(docRef(db, users, userId)),
  ]);
  if (role && rowOrNull(users, profile)?.deleting !== false) throw gone();

  const id = trustAdminId(place.id, userId);
  if (role) trust.write(trustAdmins, { id, placeId: place.id, userId, role });
  else trust.remove(trustAdmins, id);

  const earlierRole = links.find((link) => link.id === id)?.role;
  if (role !== 'owner' && earlierRole !== 'owner') return;
  const otherRoles = links.filter((link) => link.id !== id).map((link) => link.role);
  const vendorId = rowOrNull(placeSecrets, secrets)?.gatewayVendorId ?? null;
  trust.change({ acceptsDonations: canTakeDonations(vendorId, [role, ...otherRoles]) });
}

export const setVendor = (context: Context, placeId: string, vendorId: string | null) =>
  withTrust(context, placeId, async (trust) => {
    const roles = (await trust.list(linksOfPlace)).map((link) => link.role);
    trust.write(placeSecrets, { id: placeId, gatewayVendorId: vendorId });
    trust.change({ acceptsDonations: canTakeDonations(vendorId, roles) });
  });
