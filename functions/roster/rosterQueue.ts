import type { ServerContext } from '@/functions/core/serverContext';

const queuesByServer = new WeakMap<ServerContext, Map<string, Promise<unknown>>>();

/**
 * Runs one server instance's tasks for a roster in arrival order. This only avoids retries:
 * between instances, the roster document's precondition keeps concurrent changes correct.
 */
export async function enqueueRosterTask<Result>(
  server: ServerContext,
  competitionId: string,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const lastTasksById = queuesByServer.get(server) ?? new Map<string, Promise<unknown>>();
  queuesByServer.set(server, lastTasksById);

  const task = lastTasksById.get(competitionId)?.then(runTask, runTask) ?? runTask();
  lastTasksById.set(competitionId, task);
  try {
    return await task;
  } finally {
    if (lastTasksById.get(competitionId) === task) lastTasksById.delete(competitionId);
  }
}
