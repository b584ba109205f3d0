import partition from 'lodash/partition';

import { isSettled, matchCollection, UNSETTLED_STATUSES } from '@/domain/matches/match';
import { acceptSubmittedResult, cancelMatch } from '@/domain/results/matchTransitions';
import { applyMatch } from '@/domain/standings/recordedResults';
import { updatePlayerRecords } from '@/functions/account/updatePlayerRecords';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { hasEnteredStatus, type CompetitionChange } from '@/functions/events/competitionChange';
import { defineMatchJob, runMatchJob } from '@/functions/schedule/writeMatches';
import { updateStandings } from '@/functions/standings/updateStandings';

import { loadMatch } from './loadMatch';

export const cancelMatchesJob = defineMatchJob('cancelMatches', (match) =>
  isSettled(match) ? match : cancelMatch(match),
);

/**
 * When a competition becomes read-only, cancels its unsettled matches. Archiving first accepts the
 * undisputed submissions into the standings and player records. The other result observers do not
 * run, because they may change the competition.
 */
export async function closeUnsettledMatches(
  unit: UnitOfWork,
  change: CompetitionChange,
): Promise<void> {
  const isArchiving = hasEnteredStatus(change, 'archived');
  if (!isArchiving && !hasEnteredStatus(change, 'cancelled')) return;

  const competitionId = change.competition.id;
  const unsettledMatches = await unit.query(matchCollection, (matches) =>
    matches.where('competitionId', '==', competitionId).where('status', 'in', UNSETTLED_STATUSES),
  );
  const [submittedMatches, otherMatches] = partition(
    unsettledMatches.filter((match) => !isSettled(match)),
    ({ status }) => isArchiving && status === 'submitted',
  );
  await runMatchJob(unit, cancelMatchesJob, otherMatches);

  const source = { actorId: null, now: unit.now, note: 'The season ended.' };
  const acceptedMatches = submittedMatches.map((match) => acceptSubmittedResult(match, source));
  for (const match of acceptedMatches) {
    await updatePlayerRecords(unit, { before: await loadMatch(unit, match.id), after: match });
    unit.set(matchCollection.getKey(match.id), match);
  }
  await updateStandings(unit, competitionId, (record) =>
    acceptedMatches.reduce(applyMatch, record),
  );
}
