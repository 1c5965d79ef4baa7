import { randomInt } from 'node:crypto';

import type { User } from '@domain/account/user';
import { donationCategories, type DonationCategory } from '@domain/places/donationCategory';
import { places, placeSecrets, type Place } from '@domain/places/place';
import { trustAdminId, trustAdmins, type AdminRole } from '@domain/places/trustAdmin';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import type { Context } from '../../functions/src/core/context';
import { newId, setRow, setRows } from '../../functions/src/core/documents';
import { createUser, newUser } from '../../functions/src/features/account/users';

export const freshMobile = (): string => `+9198${randomInt(10_000_000, 100_000_000)}`;

export function makeUser({ db, clock }: Context, changes: Partial<User> = {}): Promise<User> {
  const choices = { language: 'en', sect: 'digambar', displayName: 'Asha Jain' } as const;
  return createUser(db, { ...newUser(freshMobile(), choices, clock.now()), ...changes });
}

/** An approved 80G mandir that takes donations. It is in Leh, so that no seeded list shows it. */
export async function makeTrust(
  { db }: Context,
  changes: Partial<Place> = {},
  categoryNames: readonly string[] = ['Shanti Dhara', 'Bhojan', 'General Daan'],
): Promise<{ place: Place; categories: DonationCategory[] }> {
  const place: Place = {
    ...knownTrusts.mandir80G.place,
    id: newId(),
    name: 'Shri Pariksha Jain Mandir',
    city: 'Leh',
    pincode: '194101',
    lat: 34.16,
    lon: 77.58,
    ...changes,
  };
  const placeId = place.id;
  const categories = categoryNames.map((name) => ({ id: newId(), placeId, name, active: true }));
  await Promise.all([
    setRow(db, places, place),
    setRow(db, placeSecrets, { id: placeId, gatewayVendorId: `vendor-${placeId}` }),
    setRows(db, donationCategories, categories),
  ]);
  return { place, categories };
}

export async function makeAdmin(
  context: Context,
  placeId: string,
  role: AdminRole = 'owner',
  changes: Partial<User> = {},
): Promise<User> {
  const user = await makeUser(context, changes);
  const link = { id: trustAdminId(placeId, user.id), placeId, userId: user.id, role };
  await setRow(context.db, trustAdmins, link);
  return user;
}
