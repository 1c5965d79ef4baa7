import type { Context } from './context';
import type { Job } from './feature';

/** Fails only after all have ended, since a function gets no CPU once it has answered. */
export async function finishAll(tasks: readonly Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(tasks);
  const failures = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  if (failures.length > 0) throw new AggregateError(failures, failures.join('; '));
}

export const runJobs = (context: Context, jobs: readonly Job[]): Promise<void> =>
  finishAll(jobs.map(async (job) => job.run(context)));
