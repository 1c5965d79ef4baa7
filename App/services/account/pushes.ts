import timeLimit from 'p-timeout';

import { accountCalls } from '@domain/account/calls';
import { DAY, SECOND } from '@domain/core/time';

import { usePushState, useSharedToken } from '@/state/pushStore';
import { useSession } from '@/state/sessionStore';

import type { NotificationChannel } from '../device/types';
import { unreachable } from '../failures';
import { callServer } from '../firebase/calls';
import { device } from '../outside';

// FCM counts a token as stale after a month without word from its phone.
const RENEW_AFTER = 14 * DAY;
// While iOS cannot reach Apple, it neither gives a token nor fails.
const TOKEN_LIMIT = 30 * SECOND;

function noteRegistration(userId: string | null, registeredAt: number): void {
  if (useSession.getState().userId === userId) usePushState.setState({ registeredAt });
}

async function reconcile(channel: NotificationChannel): Promise<void> {
  const { userId } = useSession.getState();
  const current = userId
    ? await timeLimit(device().notifier.pushToken(channel), TOKEN_LIMIT, unreachable())
    : null;
  const shared = useSharedToken.getState().token;

  if (shared && shared !== current?.token) {
    await callServer(accountCalls, 'releaseDevice', { token: shared });
    useSharedToken.setState({ token: null });
  }
  if (!current) return;

  const isFresh = Date.now() - usePushState.getState().registeredAt < RENEW_AFTER;
  if (current.token === shared && isFresh) return;
  // Noted first, because the call may succeed and its answer be lost.
  useSharedToken.setState({ token: current.token });
  noteRegistration(userId, 0);
  await callServer(accountCalls, 'registerDevice', current);
  noteRegistration(userId, Date.now());
}

let lastRound = Promise.resolve();

/** Makes the server hold this phone's token exactly while someone is signed in and allows pushes. */
export function sharePushToken(channel: NotificationChannel): Promise<void> {
  const round = () => reconcile(channel);
  lastRound = lastRound.then(round, round);
  return lastRound;
}
