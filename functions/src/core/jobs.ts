import type { Context } from './context';
import type { Job } from './feature';

/** Runs every job to its end, so that one that fails holds up no other. */
export async function runJobs(context: Context, jobs: readonly Job[]): Promise<void> {
  const results = await Promise.allSettled(jobs.map(async (job) => job.run(context)));
  const failures = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  if (failures.length > 0) throw new AggregateError(failures, failures.join('; '));
}
