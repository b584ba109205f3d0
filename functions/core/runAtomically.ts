import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { CommandError } from '@/domain/core/CommandError';

import type { ServerContext } from './serverContext';
import { UnitOfWork } from './UnitOfWork';

const MAX_ATTEMPTS = 40;
const INITIAL_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 2000;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Runs `work` in a new unit of work and commits it. After a write conflict, `work` runs again on
 * fresh reads, so its external effects belong in `unit.afterCommit`.
 *
 * Firestore transactions are avoided because their locks time out under heavy contention.
 */
export async function runAtomically<Result>(
  server: ServerContext,
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const unit = new UnitOfWork(server);
    const result = await work(unit);
    if (await tryCommit(unit)) return result;
    await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** attempt));
  }
  throw new CommandError('aborted', 'A lot of people are doing this at once. Please try again.');
}

/** Returns false if the commit lost a write conflict. */
async function tryCommit(unit: UnitOfWork): Promise<boolean> {
  let callbacks;
  try {
    callbacks = await unit.commit();
  } catch (error) {
    if (isWriteConflict(error)) return false;
    throw error;
  }
  for (const outcome of await Promise.allSettled(callbacks.map(async (run) => run()))) {
    if (outcome.status === 'rejected') logger.error('afterCommit callback failed', outcome.reason);
  }
  return true;
}

function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
}
