import { SERVER_AREAS } from './areas';
import type { ServerContext } from './core/serverContext';

/** Runs every timed rule once. A failing sweep does not stop the others. */
export async function runSweeps(server: ServerContext): Promise<void> {
  const errors: unknown[] = [];
  for (const runSweep of SERVER_AREAS.flatMap((area) => area.sweeps ?? [])) {
    await runSweep(server).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} sweeps failed`);
}
