import { doc, getDoc } from 'firebase/firestore/lite';
import timeLimit, { TimeoutError } from 'p-timeout';

import { Refusal } from '@domain/core/refusal';
import { SECOND } from '@domain/core/time';

import { isOnline, useConnection } from '@/state/connectionStore';

import { codeOf, unreachable } from '../failures';
import { cloud } from '../outside';

// The SDK sets no limit of its own.
const ANSWER_LIMIT = 15 * SECOND;
const PROBE_PAUSE = 3 * SECOND;

// A request that got no HTTP status is reported as "unknown".
const silentCodes: unknown[] = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
];

const isSilence = (error: unknown) =>
  error instanceof TimeoutError || silentCodes.includes(codeOf(error));

const serverAnswers = (): Promise<boolean> =>
  timeLimit(getDoc(doc(cloud().firestore, 'catalogues/probe')), ANSWER_LIMIT).then(
    () => true,
    (error: unknown) => !isSilence(error),
  );

async function stayOfflineUntilAnswered(): Promise<void> {
  useConnection.setState({ serverAnswers: false });
  do await new Promise((resume) => setTimeout(resume, PROBE_PAUSE));
  while (!useConnection.getState().hasNetwork || !(await serverAnswers()));
  useConnection.setState({ serverAnswers: true });
}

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
    if (useConnection.getState().serverAnswers) void stayOfflineUntilAnswered();
    throw unreachable();
  }
}
