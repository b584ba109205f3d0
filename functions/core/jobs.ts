import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

import { generateId } from './ids';
import { runAtomically } from './runAtomically';
import type { ServerContext } from './serverContext';
import { sweepDocuments } from './sweepDocuments';
import type { UnitOfWork } from './UnitOfWork';

/** The sweep takes over a batch that has waited this long. */
export const JOB_TIMEOUT_MS = MINUTE_MS;

/** A callable times out after 60 s, so its request leaves any later batches to the sweep. */
export const REQUEST_BUDGET_MS = 40 * SECOND_MS;

/** Work that can exceed Firestore's 10 MiB per commit, which includes the index entries. */
export interface Job<Batch = unknown> {
  /** Stored with each batch, so it must not change. */
  name: string;
  batchSchema: z.ZodType<Batch>;
  /** Must not depend on the order of the batches. */
  applyBatch(unit: UnitOfWork, batch: Batch): Promise<void>;
}

/** The write-ahead log of the running jobs. Server-only. */
export const jobBatchCollection = defineCollection(
  'jobBatches',
  z.object({
    jobName: z.string(),
    batch: z.unknown(),
    /** The event whose schedule cannot change until this batch is applied. */
    lockedEventId: idSchema.nullable(),
    resumesAt: timestampSchema,
  }),
);

/** List the job in its area's `jobs`, so that the sweep can resume it. */
export function defineJob<Batch>(
  name: string,
  batchSchema: z.ZodType<Batch>,
  applyBatch: Job<Batch>['applyBatch'],
): Job<Batch> {
  return { name, batchSchema, applyBatch };
}

/**
 * Applies a single batch in this unit. Several are logged in it, and then applied exactly once in
 * a commit each: by this request, or else by the sweep.
 */
export async function runJob<Batch>(
  unit: UnitOfWork,
  job: Job<Batch>,
  batches: NoInfer<Batch>[],
  lockedEventId: string | null = null,
): Promise<void> {
  if (batches.length <= 1) {
    for (const batch of batches) await job.applyBatch(unit, batch);
    return;
  }

  const { server, now } = unit;
  const batchIds = batches.map((batch) => {
    const batchId = generateId();
    unit.set(jobBatchCollection.getKey(batchId), {
      jobName: job.name,
      batch: job.batchSchema.parse(batch),
      lockedEventId,
      resumesAt: now + JOB_TIMEOUT_MS,
    });
    return batchId;
  });
  unit.afterCommit(async () => {
    for (const batchId of batchIds) {
      if (server.getNow() >= now + REQUEST_BUDGET_MS) return;
      await applyLoggedBatch(server, job, batchId);
    }
  });
}

export function resumeJobs(server: ServerContext, jobs: Job[]): Promise<void> {
  return sweepDocuments(
    server,
    jobBatchCollection,
    (batches) => batches.where('resumesAt', '<=', server.getNow()),
    async ({ jobName }, batchId) => {
      const job = jobs.find(({ name }) => name === jobName);
      if (!job) throw new Error(`jobName ${jobName} is not listed in any area`);
      await applyLoggedBatch(server, job, batchId);
    },
  );
}

function applyLoggedBatch(server: ServerContext, job: Job, batchId: string): Promise<void> {
  return runAtomically(server, async (unit) => {
    const key = jobBatchCollection.getKey(batchId);
    const entry = await unit.get(key);
    if (!entry) return;
    unit.delete(key);
    await job.applyBatch(unit, entry.batch);
  });
}
