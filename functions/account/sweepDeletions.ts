import * as logger from 'firebase-functions/logger';

import {
  deletionJobCollection,
  MAX_PAYOUT_WAIT_MS,
  type DeletionJob,
} from '@/domain/account/deletion';
import { getUserAccountKey } from '@/domain/account/user';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

import { deleteUserDocuments, erasePersonalData } from './erasePersonalData';
import { hasUnsettledPayout } from './hasUnsettledPayout';
import { loadOrganizedEvents } from './loadUserActivity';
import { syncPlayerCopies } from './syncPlayerCopies';
import { withdrawFromEvents } from './withdrawFromEvents';

/** Exceeds the sweep function's timeout. An interrupted job resumes when its lease expires. */
const LEASE_MS = 10 * MINUTE_MS;

/** A deleted user's last ID token stays valid this long, and the job blocks a new profile. */
const ID_TOKEN_LIFETIME_MS = HOUR_MS;

const PAYOUT_POLL_INTERVAL_MS = 6 * HOUR_MS;

export function sweepDeletions(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    deletionJobCollection,
    (jobs) => jobs.where('dueAt', '<=', server.getNow()),
    ({ userId }) => resumeDeletion(server, userId),
  );
}

/** Every stage is idempotent. Erasure comes first, so the notices of withdrawal name nobody. */
async function resumeDeletion(server: ServerContext, userId: string): Promise<void> {
  const job = await runAtomically(server, (unit) => leaseJob(unit, userId));
  if (!job) return;
  if (job.stage === 'finish') return finishDeletion(server, job);

  if (job.stage === 'erase') {
    await erasePersonalData(server, userId);
    await updateJob(server, userId, { stage: 'withdraw' });
  }
  await withdrawFromEvents(server, userId);
  await deleteUserDocuments(server, userId);
  const dueAt = server.getNow() + ID_TOKEN_LIFETIME_MS;
  await updateJob(server, userId, { stage: 'finish', dueAt });
}

/** Removes the payout account once it has received all that it is owed. */
async function finishDeletion(server: ServerContext, job: DeletionJob): Promise<void> {
  const { userId, requestedAt } = job;
  if (await isOwedPayout(server, userId)) {
    if (server.getNow() < requestedAt + MAX_PAYOUT_WAIT_MS) {
      return updateJob(server, userId, { dueAt: server.getNow() + PAYOUT_POLL_INTERVAL_MS });
    }
    logger.error(`User ${userId} was deleted with an unsettled payout; settle it at the provider`);
  }
  // A command that ran concurrently with the earlier stages may have made a new copy or entry.
  await syncPlayerCopies(server, userId);
  await withdrawFromEvents(server, userId);
  await deleteUserDocuments(server, userId);
  await runAtomically(server, async (unit) => {
    unit.delete(getUserAccountKey(userId));
    unit.delete(deletionJobCollection.getKey(userId));
  });
}

async function isOwedPayout(server: ServerContext, userId: string): Promise<boolean> {
  const unit = new UnitOfWork(server);
  for (const { id, organizerId } of await loadOrganizedEvents(server, userId)) {
    if (organizerId === userId && (await hasUnsettledPayout(unit, id))) return true;
  }
  return false;
}

/** Returns null if the job was cancelled, or is leased by another sweep. */
async function leaseJob(unit: UnitOfWork, userId: string): Promise<DeletionJob | null> {
  const jobKey = deletionJobCollection.getKey(userId);
  const job = await unit.get(jobKey);
  if (!job || job.dueAt > unit.now) return null;

  const stage = job.stage === 'requested' ? 'erase' : job.stage;
  const leasedJob = { ...job, stage, dueAt: unit.now + LEASE_MS };
  unit.set(jobKey, leasedJob);
  return leasedJob;
}

function updateJob(server: ServerContext, userId: string, fields: Partial<DeletionJob>) {
  return runAtomically(server, async (unit) => {
    const jobKey = deletionJobCollection.getKey(userId);
    if (await unit.get(jobKey)) unit.update(jobKey, fields);
  });
}
