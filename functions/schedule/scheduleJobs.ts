import chunk from 'lodash/chunk';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { isCompetitionReadOnly, type Season } from '@/domain/events/competition';
import {
  isScheduledSeason,
  scheduleCollection,
  type ScheduleJob,
} from '@/domain/schedule/schedule';
import { JOB_TIMEOUT_MS, REQUEST_BUDGET_MS } from '@/functions/core/jobs';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';
import { loadRoster } from '@/functions/roster/loadRoster';

import { loadSchedule, updateSchedule } from './loadSchedule';
import { lockEventSchedule } from './scheduleLock';
import { applyOperations, operationSchema, type Operation } from './scheduleOperations';
import { MATCHES_PER_COMMIT } from './writeMatches';

/** An operation writes up to two matches. */
const OPERATIONS_PER_BATCH = MATCHES_PER_COMMIT / 2;

/** The write-ahead log of the running jobs. Server-only. */
export const scheduleBatchCollection = defineCollection(
  'scheduleBatches',
  z.object({ operations: z.array(operationSchema) }),
);

/**
 * Logs all of `operations` in this unit and applies the first batch, so a small job is one commit.
 * Once the unit commits, the job always completes: in this request, or else in the sweep.
 */
export async function startJob(
  unit: UnitOfWork,
  season: Season,
  type: ScheduleJob['type'],
  operations: Operation[],
): Promise<void> {
  const batches = chunk(operations, OPERATIONS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    unit.set(getBatchKey(season.id, index), { operations: batch });
  }
  const job = { type, batchCount: batches.length, appliedBatchCount: 0 };
  await updateSchedule(unit, season, { job });
  const hasMoreBatches = await applyNextBatch(unit, season.id);
  const deadline = unit.now + REQUEST_BUDGET_MS;
  if (hasMoreBatches) unit.afterCommit(() => applyBatches(unit.server, season.id, deadline));
}

export function resumeScheduleJobs(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    scheduleCollection,
    (schedules) => schedules.where('jobResumesAt', '<=', server.getNow()),
    ({ id }) => applyBatches(server, id),
  );
}

async function applyBatches(server: ServerContext, seasonId: string, deadline = Infinity) {
  let hasMoreBatches = true;
  while (hasMoreBatches && server.getNow() < deadline) {
    hasMoreBatches = await runAtomically(server, (unit) => applyNextBatch(unit, seasonId));
  }
}

/** Returns true if batches remain. A season that has become read-only skips its batches. */
async function applyNextBatch(unit: UnitOfWork, seasonId: string): Promise<boolean> {
  const scope = await loadCompetition(unit, seasonId);
  const { event, competition } = scope;
  await lockEventSchedule(unit, event.id);
  const { job } = await loadSchedule(unit, competition);
  if (!job) return false;

  const batchKey = getBatchKey(seasonId, job.appliedBatchCount);
  const batch = await unit.get(batchKey);
  if (batch && isScheduledSeason(scope) && !isCompetitionReadOnly(competition)) {
    const roster = await loadRoster(unit, competition);
    await applyOperations(unit, { ...scope, roster }, batch.operations);
  }
  unit.delete(batchKey);

  const appliedBatchCount = job.appliedBatchCount + 1;
  const hasMoreBatches = appliedBatchCount < job.batchCount;
  await updateSchedule(unit, competition, {
    job: hasMoreBatches ? { ...job, appliedBatchCount } : null,
    jobResumesAt: hasMoreBatches ? unit.now + JOB_TIMEOUT_MS : null,
  });
  return hasMoreBatches;
}

function getBatchKey(seasonId: string, batchIndex: number) {
  return scheduleBatchCollection.getKey(`${seasonId}_${batchIndex}`);
}
