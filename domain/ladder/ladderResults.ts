import without from 'lodash/without';

import { formatCount } from '@/domain/format/text';
import { isSettled, type Match } from '@/domain/matches/match';

import { createChallenge, markAccepted } from './challenge';
import {
  findChallenge,
  findChallengeOfTeam,
  upsertChallenge,
  removeChallenge,
  type Ladder,
} from './ladder';
import { appendRungChange, canReviseResult, listMovedTeamIds, reviseResult } from './rungs';

type LadderMatch = Pick<Match, 'id' | 'sideA' | 'sideB' | 'status' | 'winnerSide'>;

/** Closes the challenge of a newly settled match, and swaps the rungs if the challenger won. */
export function recordLadderResult(ladder: Ladder, match: LadderMatch): Ladder {
  const { id, sideA, sideB } = getPairing(match);
  const rungs = appendRungChange(ladder.rungs, {
    type: 'result',
    matchId: id,
    challengerId: sideA,
    defenderId: sideB,
    hasChallengerWon: match.winnerSide === 'A',
  });
  return { ...removeChallenge(ladder, id), rungs };
}

/**
 * Applies a corrected or cleared result. Clearing reopens the challenge with a new deadline, if
 * both teams are still on the ladder and have no other challenge.
 */
export function reviseLadderResult(ladder: Ladder, match: LadderMatch, now: number): Ladder {
  const hasChallengerWon = isSettled(match) ? match.winnerSide === 'A' : null;
  const revised = { ...ladder, rungs: reviseResult(ladder.rungs, match.id, hasChallengerWon) };
  if (isSettled(match)) return revised;

  const pairing = getPairing(match);
  const areBothAvailable = [pairing.sideA, pairing.sideB].every(
    (teamId) => ladder.rungs.teamIds.includes(teamId) && !findChallengeOfTeam(ladder, teamId),
  );
  if (!areBothAvailable) return revised;
  const challenge = markAccepted(createChallenge(pairing, now), now);
  return upsertChallenge(revised, { ...challenge, hasMatch: true });
}

/** Lists the effects of `reviseLadderResult` that an organizer must agree to first. */
export function listRevisionWarnings(before: Ladder, after: Ladder, match: LadderMatch): string[] {
  const { id, sideA, sideB } = getPairing(match);
  const warnings: string[] = [];
  if (!canReviseResult(before.rungs, id)) {
    warnings.push('This result is too old to move the rungs. You can move them under Schedule.');
  }
  const otherCount = without(listMovedTeamIds(before.rungs, after.rungs), sideA, sideB).length;
  if (otherCount > 0) {
    const otherRungs = formatCount(otherCount, 'other rung');
    warnings.push(`The ladder has moved on since this result, so ${otherRungs} will change too.`);
  }
  if (isOrphanedMatch(after, match)) {
    warnings.push('One side has left or has a new challenge, so this match will be removed.');
  }
  return warnings;
}

/** True for a cleared match whose challenge could not be reopened. */
export function isOrphanedMatch(ladder: Ladder, match: LadderMatch): boolean {
  return !isSettled(match) && !findChallenge(ladder, match.id);
}

function getPairing({ id, sideA, sideB }: LadderMatch) {
  if (sideA === null || sideB === null) throw new Error(`Ladder match ${id} lacks a team id`);
  return { id, sideA, sideB };
}
