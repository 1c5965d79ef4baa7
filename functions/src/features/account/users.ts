import { randomInt } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { usersByCode, usersByMobile } from '@domain/account/queries';
import { users, type Profile, type User } from '@domain/account/user';
import { USER_CODE_COUNT, userCodeOf } from '@domain/account/userCode';

import type { Context } from '../../core/context';
import { docRef, fieldsOf, isConflict, newId } from '../../core/documents';
import { findRows } from '../../core/queries';

const CREATION_TRIES = 10;

type FirstChoices = Pick<Profile, 'language' | 'sect'> & Partial<Profile>;

/** Also finds an account that is being deleted. */
export async function findUserByMobile({ db }: Context, mobile: string): Promise<User | null> {
  return (await findRows(db, usersByMobile, [mobile], 1))[0] ?? null;
}

/** Also finds an account that is being deleted. */
export async function findUserByCode({ db }: Context, userCode: string): Promise<User | null> {
  return (await findRows(db, usersByCode, [userCode], 1))[0] ?? null;
}

/** Firestore has no unique fields, so an empty document reserves each number and each code. */
export const claimsOf = (db: Firestore, user: User): DocumentReference[] =>
  [user.authSubject, user.userCode].map((claimed) => db.collection('userClaims').doc(claimed));

export const newUser = (mobile: string, choices: FirstChoices, now: number): User => ({
  id: newId(),
  authSubject: mobile,
  userCode: userCodeOf(randomInt(USER_CODE_COUNT)),
  displayName: '',
  pan: null,
  address: null,
  mutedTopics: [],
  deleting: false,
  createdAt: now,
  ...choices,
});

/** Fails with a conflict if the id, the number or the code is taken. */
export async function createUser(db: Firestore, user: User): Promise<User> {
  const batch = db.batch().create(docRef(db, users, user.id), fieldsOf(users, user));
  for (const claim of claimsOf(db, user)) batch.create(claim, {});
  await batch.commit();
  return user;
}

export async function findOrCreateUser(
  context: Context,
  mobile: string,
  choices: FirstChoices,
): Promise<User> {
  for (let tries = 1; ; tries++) {
    const known = await findUserByMobile(context, mobile);
    if (known) return known;
    try {
      return await createUser(context.db, newUser(mobile, choices, context.clock.now()));
    } catch (error) {
      if (!isConflict(error) || tries === CREATION_TRIES) throw error;
    }
  }
}
