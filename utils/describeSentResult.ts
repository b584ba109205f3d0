import type { Tone } from '@/constants/theme';
import { findPlayerSide, findSubmission, isSettled, type Match } from '@/domain/matches/match';
import { describeOwnResult } from '@/domain/results/describeResult';
import { getOppositeSide } from '@/domain/scoring/scoringRules';

import { formatOpponent } from './formatOpponent';

interface SentResultDescription {
  title: string;
  subtitle: string;
  tone: Tone;
}

/** Returns null unless the player's side has submitted or disputed a result that is unsettled. */
export function describeSentResult(match: Match, playerId: string): SentResultDescription | null {
  const side = findPlayerSide(match, playerId);
  if (side === null || isSettled(match)) return null;

  const submission = findSubmission(match, side);
  if (match.status === 'disputed' && (submission || match.disputedBy !== null)) {
    const subtitle = 'In dispute. The organizer has been told.';
    return { title: formatOpponent(match, playerId), subtitle, tone: 'danger' };
  }
  if (!submission) return null;
  return {
    title: describeOwnResult(submission, side),
    subtitle: `We’ve asked ${match.lineups[getOppositeSide(side)].name} to check it.`,
    tone: 'info',
  };
}
