import { isCompetitionReadOnly } from '@/domain/events/competition';
import { matchCollection } from '@/domain/matches/match';
import { acceptSubmittedResult, cancelMatch } from '@/domain/results/matchTransitions';
import { runAtomically } from '@/functions/core/runAtomically';
import type { Sweep } from '@/functions/core/serverArea';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';

import { saveMatchResult } from './saveMatchResult';

/** Makes final each submitted result whose response time has passed. */
export const autoConfirmResults: Sweep = (server) =>
  sweepDocuments(
    server,
    matchCollection,
    (matches) => matches.where('autoConfirmAt', '<=', server.getNow()),
    ({ id }) => runAtomically(server, (unit) => autoConfirmMatch(unit, id)),
  );

async function autoConfirmMatch(unit: UnitOfWork, matchId: string): Promise<void> {
  const match = await unit.get(matchCollection.getKey(matchId));
  if (!match || match.autoConfirmAt === null || match.autoConfirmAt > unit.now) return;

  // A submission can commit concurrently with the archiving of its season.
  const { competition } = await loadCompetition(unit, match.competitionId);
  await saveMatchResult(
    unit,
    isCompetitionReadOnly(competition)
      ? cancelMatch(match)
      : acceptSubmittedResult(match, { actorId: null, now: unit.now }),
  );
}
