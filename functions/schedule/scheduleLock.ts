import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { CommandError } from '@/domain/core/CommandError';
import { jobBatchCollection } from '@/functions/core/jobs';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

export const SCHEDULE_BUSY_MESSAGE = 'The schedule is being updated. Try again in a moment.';

/** Keyed by event id. Server-only. */
export const scheduleLockCollection = defineCollection(
  'scheduleLocks',
  z.object({ revision: z.int() }),
);

/**
 * Serializes changes to the times, courts and line-ups of an event's matches. Call it before
 * querying them, because a query does not detect concurrent inserts. Refuses while `writeMatches`
 * has batches left.
 */
export async function lockEventSchedule(unit: UnitOfWork, eventId: string): Promise<void> {
  const lockKey = scheduleLockCollection.getKey(eventId);
  const lock = await unit.get(lockKey);
  unit.set(lockKey, { revision: (lock?.revision ?? 0) + 1 });
  const pendingBatches = await unit.query(jobBatchCollection, (batches) =>
    batches.where('lockedEventId', '==', eventId).limit(1),
  );
  if (pendingBatches.length > 0) throw new CommandError('aborted', SCHEDULE_BUSY_MESSAGE);
}
