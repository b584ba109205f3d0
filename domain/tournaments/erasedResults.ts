import { CommandError } from '@/domain/core/CommandError';
import { formatCount, formatList } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { AGREEMENT_FIELD } from '@/domain/results/commands';
import { formatMatchTitle } from '@/domain/results/describeResult';
import type { MatchChange } from '@/domain/schedule/matchChanges';

import { hasEnteredResult } from './forfeits';

const MAX_NAMED_MATCHES = 4;

/** Returns the previous version of each match whose score `changes` discard. */
export function listErasedMatches(changes: MatchChange[]): Match[] {
  return changes.flatMap(({ before, after }) =>
    before && hasEnteredResult(before) && before.attempt !== after?.attempt ? before : [],
  );
}

/** Words what `changes` undo, or returns null. It omits scores, which change while a match is live. */
export function describeErasedResults(changes: MatchChange[]): string | null {
  const matches = listErasedMatches(changes);
  if (matches.length === 0) return null;
  const titles = matches
    .slice(0, MAX_NAMED_MATCHES)
    .map((match) => `${formatMatchTitle(match)} (${match.roundLabel})`);
  const otherCount = matches.length - titles.length;
  if (otherCount > 0) titles.push(formatCount(otherCount, 'more match', 'more matches'));
  return `This erases the ${matches.length === 1 ? 'score' : 'scores'} of ${formatList(titles)}.`;
}

export function assertErasureAgreed(changes: MatchChange[], agreement: string | null): void {
  const explanation = describeErasedResults(changes);
  if (explanation !== null && agreement !== explanation) {
    throw new CommandError('failed-precondition', explanation, AGREEMENT_FIELD);
  }
}
