import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import timeLimit, { TimeoutError } from 'p-timeout';

import { Refusal } from '@domain/core/refusal';
import { SECOND } from '@domain/core/time';

import { isOnline, useConnection } from '@/state/connectionStore';

import { codeOf, unreachable } from '../failures';
import { cloud } from '../outside';

// Firestore gives up on connecting after 10 s, but waits for ever on a stream that goes silent.
const ANSWER_LIMIT = 20 * SECOND;
const PROBE_PAUSE = 4 * SECOND;

const isSilence = (error: unknown) =>
  error instanceof TimeoutError || codeOf(error) === 'unavailable';

/** The one way to Firestore: it ends in time, and keeps the Offline banner true. */
export async function reach<Answer>(request: () => Promise<Answer>): Promise<Answer> {
  if (!isOnline(useConnection.getState())) throw unreachable();
  try {
    return await timeLimit(request(), ANSWER_LIMIT);
  } catch (error) {
    if (codeOf(error) === 'permission-denied') {
      throw new Refusal('permission-denied', 'common:error.notAllowed');
    }
    if (!isSilence(error)) throw error;
    useConnection.setState({ serverAnswers: false });
    void probeUntilAnswered();
    throw unreachable();
  }
}

async function serverAnswers(): Promise<boolean> {
  const { firestore } = cloud();
  // A new connection skips the SDK's own back-off, which grows to a minute.
  await disableNetwork(firestore);
  await enableNetwork(firestore);
  return timeLimit(getDocFromServer(doc(firestore, 'catalogues/probe')), ANSWER_LIMIT).then(
    () => true,
    (error: unknown) => !isSilence(error),
  );
}

let isProbing = false;

/** Rests while the phone has no network; its return starts this again. */
export async function probeUntilAnswered(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  try {
    while (useConnection.getState().hasNetwork) {
      if (await serverAnswers()) return useConnection.setState({ serverAnswers: true });
      await new Promise((resume) => setTimeout(resume, PROBE_PAUSE));
    }
  } finally {
    isProbing = false;
  }
}
