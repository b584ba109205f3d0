import { SERVER_AREAS } from './areas';
import { resumeJobs } from './core/jobs';
import type { Sweep } from './core/serverArea';
import type { ServerContext } from './core/serverContext';

const JOBS = SERVER_AREAS.flatMap((area) => area.jobs ?? []);

// Interrupted jobs finish first, so that the timed rules see their effects.
const SWEEPS: Sweep[] = [
  (server) => resumeJobs(server, JOBS),
  ...SERVER_AREAS.flatMap((area) => area.sweeps ?? []),
];

/** Runs every timed rule once. A failing sweep does not stop the others. */
export async function runSweeps(server: ServerContext): Promise<void> {
  const errors: unknown[] = [];
  for (const runSweep of SWEEPS) {
    await runSweep(server).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} sweeps failed`);
}
