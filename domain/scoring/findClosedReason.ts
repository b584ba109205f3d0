import { hasBothLineups, isSettled, type Match } from '@/domain/matches/match';
import { describeResult } from '@/domain/results/describeResult';
import { getShownResult } from '@/domain/results/matchTransitions';

/** Returns why the match cannot be scored now, in words for players, or null if it can. */
export function findClosedReason(
  match: Match,
  isResultQueued: boolean,
): { title: string; message: string } | null {
  if (match.isCancelled) {
    return { title: 'This match is closed', message: 'Its event has ended or was cancelled.' };
  }
  if (isSettled(match) || match.submissions.length > 0) {
    return {
      title: isSettled(match) ? 'This match is final' : 'A result has been submitted',
      message: `${describeResult(match, getShownResult(match))}.`,
    };
  }
  if (isResultQueued) {
    return { title: 'You submitted the result', message: 'There is nothing more to score.' };
  }
  if (!match.published || !hasBothLineups(match)) {
    return {
      title: 'Not ready to score yet',
      message: 'Scoring opens once the match is published and both sides are known.',
    };
  }
  return null;
}
