import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { MINUTE_MS } from '@/domain/core/durations';
import { timestampSchema } from '@/domain/core/fieldSchemas';
import { matchCollection, UNSETTLED_STATUSES, type Match } from '@/domain/matches/match';
import { cancelMatch } from '@/domain/results/matchTransitions';
import { runAtomically } from '@/functions/core/runAtomically';
import type { Sweep } from '@/functions/core/serverArea';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';

/** Firestore limits a commit to 10 MiB, which includes each index entry of `isCancelled`. */
export const CANCELLATIONS_PER_COMMIT = 200;

/** Keyed by competition id. Exists while matches remain to be cancelled. Server-only. */
export const cancellationJobCollection = defineCollection(
  'cancellationJobs',
  z.object({ resumesAt: timestampSchema }),
);

/** Cancels the earliest of `matches` in this unit, and any others in later commits. */
export function cancelMatches(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
  matches: Match[],
): void {
  // One unit can cancel every division of a tournament.
  const competitionCount = Math.max(1, event.summary.competitions.length);
  const stagedCount = Math.floor(CANCELLATIONS_PER_COMMIT / competitionCount);
  stageCancellations(unit, sortBy(matches, 'scheduledAt').slice(0, stagedCount));
  if (matches.length <= stagedCount) return;

  unit.set(cancellationJobCollection.getKey(competition.id), { resumesAt: unit.now + MINUTE_MS });
  unit.afterCommit(() => completeJob(unit.server, competition.id));
}

export const resumeCancellationJobs: Sweep = (server) =>
  sweepDocuments(
    server,
    cancellationJobCollection,
    (jobs) => jobs.where('resumesAt', '<=', server.getNow()),
    (_job, competitionId) => completeJob(server, competitionId),
  );

async function completeJob(server: ServerContext, competitionId: string): Promise<void> {
  let hasMoreMatches = true;
  while (hasMoreMatches) {
    hasMoreMatches = await runAtomically(server, (unit) => cancelNextMatches(unit, competitionId));
  }
}

/** Returns whether matches may remain. */
async function cancelNextMatches(unit: UnitOfWork, competitionId: string): Promise<boolean> {
  const matches = await unit.query(matchCollection, (reference) =>
    reference
      .where('competitionId', '==', competitionId)
      .where('isCancelled', '==', false)
      .where('status', 'in', UNSETTLED_STATUSES)
      .limit(CANCELLATIONS_PER_COMMIT),
  );
  stageCancellations(unit, matches);
  const hasMoreMatches = matches.length === CANCELLATIONS_PER_COMMIT;
  if (!hasMoreMatches) unit.delete(cancellationJobCollection.getKey(competitionId));
  return hasMoreMatches;
}

function stageCancellations(unit: UnitOfWork, matches: Match[]): void {
  for (const match of matches) unit.set(matchCollection.getKey(match.id), cancelMatch(match));
}
