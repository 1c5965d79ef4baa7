import { registrations } from '@domain/admin/registration';
import { places, placeSecrets, type Place } from '@domain/places/place';

import type { Context } from '../../core/context';
import { getRow } from '../../core/documents';
import { findOrCreateUser } from '../account/users';
import { refreshCopies } from './copies';
import { setRole } from './links';
import { withTrust } from './withTrust';

// Each of these answers false, and changes nothing, if the trust's status does not allow it.

/** The applicant becomes the owner. One who has never signed in finds the account waiting. */
export async function approveTrust(context: Context, { id, sect }: Place): Promise<boolean> {
  const registration = await getRow(context.db, registrations, id);
  const owner =
    registration &&
    (await findOrCreateUser(context, registration.mobile, {
      displayName: registration.applicantName,
      language: registration.language,
      sect: sect ?? 'other',
    }));

  const isApproved = await withTrust(context, id, async (trust) => {
    if (trust.place.status !== 'pending') return false;
    if (owner) await setRole(context, trust, owner.id, 'owner');
    trust.change({ status: 'approved' });
    trust.remove(registrations, id);
    return true;
  });
  await refreshCopies(context, id);
  return isApproved;
}

/** Nothing of the registration is kept, so the trust can apply again. */
export const rejectTrust = (context: Context, placeId: string): Promise<boolean> =>
  withTrust(context, placeId, (trust) => {
    if (trust.place.status !== 'pending') return false;
    for (const from of [places, placeSecrets, registrations]) trust.remove(from, placeId);
    return true;
  });

/** Suspends or restores. After a failure half-way, running it again finishes the work. */
export async function setStatus(
  context: Context,
  placeId: string,
  status: 'approved' | 'suspended',
): Promise<boolean> {
  const isSet = await withTrust(context, placeId, (trust) => {
    if (trust.place.status === 'pending') return false;
    trust.change({ status });
    return true;
  });
  await refreshCopies(context, placeId);
  return isSet;
}
