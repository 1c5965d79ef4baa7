import { users, type Profile, type User } from '@domain/account/user';

import { changeDocument, readDocument } from './firebase/documents';

export const readProfile = (userId: string): Promise<User | null> => readDocument(users, userId);

export const changeProfile = (userId: string, changes: Partial<Profile>): Promise<void> =>
  changeDocument(users, userId, changes);
