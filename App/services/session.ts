import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';

import { signInCalls } from '@domain/signIn/calls';

import { useSession } from '@/state/sessionStore';
import { useSettings } from '@/state/settingsStore';

import { codeOf, unreachable } from './failures';
import { callServer } from './firebase/calls';
import { cloud, device } from './outside';
import { ACCOUNT, queryClient } from './queryClient';
import { entryKey, removeEntriesUnder } from './storage/entries';
import { resetAccountState } from './storage/storedState';

export async function sendCode(mobile: string): Promise<void> {
  await callServer(signInCalls, 'sendCode', { mobile, language: useSettings.getState().language });
}

// A code works once, so its token is kept in case the network drops before Firebase has taken it.
let earned: { attempt: string; token: string } | undefined;

export async function signInWithCode(mobile: string, code: string): Promise<void> {
  const attempt = `${mobile} ${code}`;
  if (earned?.attempt !== attempt) {
    const { language, sect } = useSettings.getState();
    const { token } = await callServer(signInCalls, 'checkCode', { mobile, code, language, sect });
    earned = { attempt, token };
  }
  try {
    const { user } = await signInWithCustomToken(cloud().auth, earned.token);
    earned = undefined;
    await adoptUser(user.uid);
  } catch (error) {
    throw codeOf(error) === 'auth/network-request-failed' ? unreachable() : error;
  }
}

/** Whenever the user changes, for whatever cause, nothing of the last one stays on the phone. */
export async function adoptUser(userId: string | null): Promise<void> {
  const previous = useSession.getState().userId;
  if (previous === userId) return;
  if (previous) {
    resetAccountState();
    queryClient.removeQueries({ queryKey: [ACCOUNT] });
    await removeEntriesUnder(entryKey('account', ''));
    device().documents.forgetAll();
  }
  if (userId) useSession.setState({ userId });
}

export async function followSignIn(): Promise<void> {
  onAuthStateChanged(cloud().auth, (user) => void adoptUser(user?.uid ?? null));
}
