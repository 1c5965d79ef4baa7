import { Refusal } from '@domain/core/refusal';

/** `ok`, or the last word of the refusal's reason. */
export const outcome = (attempt: Promise<unknown>): Promise<string> =>
  attempt.then(
    () => 'ok',
    (error) => (error instanceof Refusal ? error.reason.replace(/.*\./, '') : String(error)),
  );

/** Makes all the attempts at once, and counts how they ended. */
export async function countOutcomes(length: number, attempt: (index: number) => Promise<unknown>) {
  const outcomes = await Promise.all(Array.from({ length }, (_, index) => outcome(attempt(index))));
  const counts: Record<string, number> = {};
  for (const name of outcomes) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}
