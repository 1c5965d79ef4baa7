import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { REGION } from '@domain/core/calls';
import { Refusal, type RefusalDetails } from '@domain/core/refusal';

import type { ServedCalls } from './calls';
import { clientAddress } from './clientAddress';
import type { Context } from './context';
import type { Cadence, Endpoint, Job, Trigger } from './feature';
import { runJobs } from './jobs';

const DEFAULTS = { region: REGION, memory: '256MiB' } as const;
const SCHEDULES: Record<Cadence, string> = { minute: '* * * * *', hour: '0 * * * *' };
const JOB_TIMEOUT_SECONDS = 300;

function httpsErrorOf({ kind, reason, values }: Refusal): HttpsError {
  const message = values.field ? `${reason} (${values.field})` : reason;
  return new HttpsError(kind, message, { reason, values } satisfies RefusalDetails);
}

export const callableFunction = (context: Context, { answer, resources }: ServedCalls) =>
  onCall({ ...DEFAULTS, ...resources }, async ({ data, auth, rawRequest }) => {
    const caller = { uid: auth?.uid ?? null, address: clientAddress(rawRequest) };
    try {
      return await answer(context, data, caller);
    } catch (error) {
      throw error instanceof Refusal ? httpsErrorOf(error) : error;
    }
  });

export const httpFunction = (context: Context, { handle, resources, cors = false }: Endpoint) =>
  onRequest({ ...DEFAULTS, ...resources, cors }, async (request, response) => {
    try {
      await handle(context, request, response);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const refused = httpsErrorOf(error);
      response.status(refused.httpErrorCode.status).json({ error: refused.toJSON() });
    }
  });

export function triggerFunction(context: Context, trigger: Trigger) {
  const document = `${trigger.on.name}/{id}`;
  const options = { ...DEFAULTS, ...trigger.resources, document, retry: true };
  return onDocumentCreated(options, ({ data }) => data && trigger.run(context, data));
}

export function scheduledFunction(context: Context, jobs: readonly Job[], cadence: Cadence) {
  const due = jobs.filter((job) => job.every === cadence);
  const options = {
    ...DEFAULTS,
    schedule: SCHEDULES[cadence],
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
  };
  return onSchedule(options, () => runJobs(context, due));
}
