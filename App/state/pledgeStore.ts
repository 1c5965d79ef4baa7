import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';

const attemptSchema = z.object({
  form: z.string(),
  idempotencyKey: z.string(),
  typed: z.record(z.string(), z.string()),
});
type Attempt = z.infer<typeof attemptSchema>;

/** Pledges that were sent with no answer, and so may or may not be in the book. */
const useUnansweredPledges = createStoredState({
  name: 'unansweredPledges',
  scope: 'account',
  schema: z.object({ attempts: z.array(attemptSchema) }),
  initial: { attempts: [] },
});

const otherThan = (form: string) =>
  useUnansweredPledges.getState().attempts.filter((attempt) => attempt.form !== form);

export const unansweredAttempt = (form: string): Attempt | undefined =>
  useUnansweredPledges.getState().attempts.find((attempt) => attempt.form === form);

export const keepAttempt = (attempt: Attempt): void =>
  useUnansweredPledges.setState({ attempts: [...otherThan(attempt.form), attempt] });

export const forgetAttempt = (form: string): void =>
  useUnansweredPledges.setState({ attempts: otherThan(form) });
