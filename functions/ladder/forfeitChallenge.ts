import { recordFinalResult, type ChangeSource } from '@/domain/results/matchTransitions';
import type { Side } from '@/domain/scoring/scoringRules';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { saveMatchResult } from '@/functions/results/saveMatchResult';
import { stageMatchChanges } from '@/functions/schedule/saveMatchChanges';

import { buildChallengeMatch } from './challengeMatches';
import type { ChallengeContext } from './loadLadder';

/**
 * Settles a challenge that has no match as a match forfeited by `side`, so that it counts in the
 * records and an organizer can correct it. The result observer closes the challenge.
 */
export async function forfeitChallenge(
  unit: UnitOfWork,
  context: ChallengeContext,
  side: Side,
  source: ChangeSource,
): Promise<void> {
  const match = await buildChallengeMatch(unit, context, { scheduledAt: unit.now, court: null });
  await stageMatchChanges(unit, context, [{ before: null, after: match }]);
  const concession = { kind: 'forfeit', side } as const;
  await saveMatchResult(unit, recordFinalResult(match, { games: [], concession }, source));
}
