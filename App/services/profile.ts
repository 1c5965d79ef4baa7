import { users, type Profile, type User } from '@domain/account/user';

import { readDocument, writeDocument } from './firebase/documents';

export const readProfile = (userId: string): Promise<User | null> => readDocument(users, userId);

export const changeProfile = (userId: string, changes: Partial<Profile>): Promise<void> =>
  writeDocument(users, { ...changes, id: userId });
