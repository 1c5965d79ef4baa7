import { accountCalls } from '@domain/account/calls';
import { MINUTE } from '@domain/core/time';

import { callServer } from '../firebase/calls';
import { signOut } from '../signOut';

export async function deleteAccount(): Promise<void> {
  await callServer(accountCalls, 'deleteAccount', {}, MINUTE);
  await signOut();
}
