import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Match } from '@/domain/matches/match';

import { applyEntry, foldEntries } from './foldEntries';
import { getGames, getScoringFormat, type ScoringFormat } from './scoreState';
import type { Game } from './scoringRules';
import { rejectRetired, type Sequence } from './sequence';

interface Candidate {
  sequence: Sequence;
  /** Element `n` identifies the score after `n` entries. */
  scoreKeys: string[];
}

/**
 * Returns the sequences that stand, longest first. One is the match's score; several are a
 * conflict. The result depends on neither the order of `sequences` nor any clock.
 */
export function reconcileSequences(sequences: Sequence[], match: Match): Sequence[] {
  const active = rejectRetired(sequences.filter(({ attempt }) => attempt === match.attempt));
  if (active.length <= 1) return active;

  const format = getScoringFormat(match);
  const candidates = sortBy(active, [({ entries }) => -entries.length, 'id']).map((sequence) => ({
    sequence,
    scoreKeys: traceScores(sequence.entries, format).map(getScoreKey),
  }));
  const distinctCandidates = uniqBy(candidates, ({ scoreKeys }) => scoreKeys.at(-1));
  return rejectYielding(distinctCandidates).map(({ sequence }) => sequence);
}

/** Returns what the match document shows for `sequences`. */
export function summarizeSequences(
  sequences: Sequence[],
  match: Match,
): { games: Game[]; hasConflict: boolean } {
  const standing = reconcileSequences(sequences, match);
  const state = foldEntries(standing[0]?.entries ?? '', getScoringFormat(match));
  return { games: getGames(state), hasConflict: standing.length > 1 };
}

/** Returns the score before the first entry and after each entry. */
export function traceScores(entries: string, format: ScoringFormat): Game[][] {
  let state = foldEntries('', format);
  const scores = [getGames(state)];
  for (const entry of entries) {
    state = applyEntry(state, entry, format);
    scores.push(getGames(state));
  }
  return scores;
}

export function getScoreKey(games: Game[]): string {
  return games.map(({ pointsA, pointsB }) => `${pointsA}-${pointsB}`).join();
}

/** Corrections can make candidates yield in a cycle. Such a cycle has no winner, so it stands. */
function rejectYielding(candidates: Candidate[]): Candidate[] {
  const yieldsToAny = (candidate: Candidate, others: Candidate[]) =>
    others.some((other) => yieldsTo(candidate, other));

  const [yielding, unbeaten] = partition(candidates, (item) => yieldsToAny(item, candidates));
  let unresolved = yielding;
  let frontier = unbeaten;
  while (frontier.length > 0) {
    const winners = frontier;
    [frontier, unresolved] = partition(unresolved, (item) => yieldsToAny(item, winners));
  }
  return candidates.filter((item) => unbeaten.includes(item) || unresolved.includes(item));
}

function yieldsTo(candidate: Candidate, other: Candidate): boolean {
  const forkIndex = countCommonEntries(candidate.sequence.entries, other.sequence.entries);
  const reachesScoreOf = (subject: Candidate, target: Candidate) =>
    subject.scoreKeys.includes(target.scoreKeys.at(-1) ?? '', forkIndex);
  return reachesScoreOf(other, candidate) && !reachesScoreOf(candidate, other);
}

function countCommonEntries(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}
