import type { Profile, User } from '@domain/account/user';
import { userCodeOf } from '@domain/account/userCode';
import { DAY } from '@domain/core/time';
import { adminRoles, trustAdminId, trustAdmins } from '@domain/places/trustAdmin';

import { setRows } from '../../functions/src/core/documents';
import { createUser, newUser } from '../../functions/src/features/account/users';
import type { DevContext } from '../context';
import { logins, type LoginName } from '../logins';
import { knownTrusts } from './knownTrusts';

const FIVE_YEARS = 5 * 365 * DAY;

function account(name: LoginName, serial: number, age: number, profile: Partial<Profile>): User {
  const { uid, mobile } = logins[name];
  const choices = { language: 'en', sect: 'digambar', ...profile } as const;
  return { ...newUser(mobile, choices, Date.now() - age), id: uid, userCode: userCodeOf(serial) };
}

export const seededUsers: Record<LoginName, User> = {
  newcomer: account('newcomer', 2401001, 0, {}),
  devotee: account('devotee', 2401002, FIVE_YEARS, {
    displayName: 'Sushila Jain',
    pan: 'ABCPJ5678K',
    address: '12 Namuna Marg, Kalpana Nagar, Jaipur 302001',
  }),
  owner: account('owner', 2401003, FIVE_YEARS, { displayName: 'Mahendra Kasliwal' }),
  editor: account('editor', 2401004, FIVE_YEARS, { displayName: 'Priya Sogani' }),
};

export async function seedAccounts({ db }: DevContext): Promise<void> {
  await Promise.all(Object.values(seededUsers).map((user) => createUser(db, user)));
  const placeId = knownTrusts.mandir80G.place.id;
  const links = adminRoles.map((role) => {
    const userId = logins[role].uid;
    return { id: trustAdminId(placeId, userId), placeId, userId, role };
  });
  await setRows(db, trustAdmins, links);
}
