import { supportTickets, type SupportTicket } from '@domain/account/supportTicket';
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

function ticketsOfDevotee(now: number): SupportTicket[] {
  const writer = { userId: logins.devotee.uid, mobile: null, language: 'en' } as const;
  const answer = 'Jai Jinendra. Open the Daan tab and tap Yearly statement: each year is one PDF.';
  return [
    {
      ...writer,
      id: 'ticket-statement',
      message: 'My accountant wants all of last year’s receipts together. How do I get them?',
      status: 'answered',
      answers: [{ text: answer, answeredAt: now - 11 * DAY }],
      createdAt: now - 12 * DAY,
    },
    {
      ...writer,
      id: 'ticket-village-mandir',
      message: 'The mandir in our village is not listed. Can it be added?',
      status: 'open',
      answers: [],
      createdAt: now - DAY,
    },
  ];
}

export async function seedAccounts({ db, clock }: DevContext): Promise<void> {
  await Promise.all(Object.values(seededUsers).map((user) => createUser(db, user)));
  const placeId = knownTrusts.mandir80G.place.id;
  const links = adminRoles.map((role) => {
    const userId = logins[role].uid;
    return { id: trustAdminId(placeId, userId), placeId, userId, role };
  });
  await setRows(db, trustAdmins, links);
  await setRows(db, supportTickets, ticketsOfDevotee(clock.now()));
}
