import isEqual from 'lodash/isEqual';

import type { Match } from '@/domain/matches/match';

/** `before` is null for a new match, and `after` for a deleted one. */
export type MatchChange = { before: Match | null; after: Match } | { before: Match; after: null };

/** Lists what differs between two versions of a set of matches. */
export function diffMatches(previousMatches: Match[], matches: Match[]): MatchChange[] {
  const previousById = new Map(previousMatches.map((match) => [match.id, match]));
  const remainingIds = new Set(matches.map(({ id }) => id));
  const deletions = previousMatches
    .filter(({ id }) => !remainingIds.has(id))
    .map((before) => ({ before, after: null }));
  const otherChanges = matches
    .map((after) => ({ before: previousById.get(after.id) ?? null, after }))
    .filter(({ before, after }) => !isEqual(before, after));
  return [...deletions, ...otherChanges];
}

/** Returns the new version of each match that `changes` adds or edits. */
export function listChangedMatches(changes: MatchChange[]): Match[] {
  return changes.flatMap(({ after }) => after ?? []);
}
