import type { TrustDetails } from '@domain/admin/trustDetails';
import { Refusal } from '@domain/core/refusal';
import {
  donationCategories,
  MAX_CATEGORIES,
  type DonationCategory,
} from '@domain/places/donationCategory';
import { facilities, MAX_FACILITIES, type Facility } from '@domain/places/facility';
import { categoriesOfPlace, facilitiesOfPlace } from '@domain/places/queries';
import type { AdminRole } from '@domain/places/trustAdmin';

import type { HeldTrust } from './withTrust';

/** Past donors still open a suspended trust's page, so nothing that it shows may change. */
export function requireApproved({ place }: HeldTrust): void {
  if (place.status !== 'approved')
    throw new Refusal('failed-precondition', 'admin:error.suspended');
}

export function editPage(trust: HeldTrust, details: TrustDetails, role: AdminRole): void {
  requireApproved(trust);
  if (details.name !== trust.place.name && role !== 'owner') {
    throw new Refusal('permission-denied', 'admin:error.ownerRenames');
  }
  trust.change(details);
}

function requireRoomFor(name: string, otherNames: string[], most: number): void {
  if (otherNames.some((other) => other.toLowerCase() === name.toLowerCase())) {
    throw new Refusal('already-exists', 'admin:error.alreadyListed');
  }
  if (otherNames.length >= most) {
    throw new Refusal('resource-exhausted', 'admin:error.listFull', { most });
  }
}

export async function addFacility(trust: HeldTrust, facility: Facility): Promise<void> {
  requireApproved(trust);
  const listed = await trust.list(facilitiesOfPlace);
  const others = listed.filter(({ id }) => id !== facility.id).map(({ label }) => label);
  requireRoomFor(facility.label, others, MAX_FACILITIES);
  await trust.replaceOwn(facilities, facility);
}

/** A category is retired and never removed, since pledges and "Donate again" point at it. */
export async function saveCategory(trust: HeldTrust, category: DonationCategory): Promise<void> {
  requireApproved(trust);
  const listed = await trust.list(categoriesOfPlace);
  const others = listed.filter(({ id }) => id !== category.id).map(({ name }) => name);
  requireRoomFor(category.name, others, MAX_CATEGORIES);
  await trust.replaceOwn(donationCategories, category);
}
