import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

const MAX_TASKS_PER_COMMIT = 25;

interface QueuedTask {
  /** Stages the task's writes, and returns the function that resolves its promise. */
  stageWrites(unit: UnitOfWork): Promise<() => void>;
  reject(error: unknown): void;
}

const queuesByServer = new WeakMap<ServerContext, Map<string, QueuedTask[]>>();

/**
 * Like `runAtomically`, but runs one server instance's work on a roster in arrival order, and work
 * that waited together shares one commit. This only saves retries and writes of the roster:
 * between instances, the roster document's precondition keeps concurrent changes correct.
 */
export function runInRosterQueue<Result>(
  server: ServerContext,
  competitionId: string,
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    async function stageWrites(unit: UnitOfWork) {
      const result = await work(unit);
      return () => resolve(result);
    }
    void enqueueTask(server, competitionId, { stageWrites, reject });
  });
}

/** The call that creates a queue also drains it. Never rejects. */
async function enqueueTask(server: ServerContext, competitionId: string, task: QueuedTask) {
  const queuesById = queuesByServer.get(server) ?? new Map<string, QueuedTask[]>();
  queuesByServer.set(server, queuesById);
  const runningQueue = queuesById.get(competitionId);
  if (runningQueue) {
    runningQueue.push(task);
    return;
  }

  const queue = [task];
  queuesById.set(competitionId, queue);
  while (queue.length > 0) await commitTasks(server, queue.splice(0, MAX_TASKS_PER_COMMIT));
  queuesById.delete(competitionId);
}

/** If a shared commit fails, each task runs again alone, so that a refusal affects only its own. */
async function commitTasks(server: ServerContext, tasks: QueuedTask[]): Promise<void> {
  try {
    const resolvers = await runAtomically(server, async (unit) => {
      const stagedResolvers = [];
      for (const task of tasks) stagedResolvers.push(await task.stageWrites(unit));
      return stagedResolvers;
    });
    for (const resolve of resolvers) resolve();
  } catch (error) {
    for (const task of tasks) {
      if (tasks.length === 1) task.reject(error);
      else await commitTasks(server, [task]);
    }
  }
}
