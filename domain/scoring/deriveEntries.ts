import { findMilestone } from './courtSituation';
import { ENTRY } from './entries';
import { applyEntry } from './foldEntries';
import type { ScoreState, ScoringFormat } from './scoreState';
import type { Game, Side } from './scoringRules';

/**
 * Returns the entries that record a rally won by `winner`. A rally after a won game opens the next
 * game first, and a rally after the match has no entries.
 */
export function getRallyEntries(state: ScoreState, winner: Side, format: ScoringFormat): string {
  const milestoneKind = findMilestone(state, format)?.kind;
  if (milestoneKind === 'match_won') return '';
  if (milestoneKind === 'game_won') {
    const nextGameState = applyEntry(state, ENTRY.endGame, format);
    return ENTRY.endGame + getRallyEntries(nextGameState, winner, format);
  }
  const scoresPoint = format.scoringSystem === 'rally' || state.serve.side === winner;
  return scoresPoint ? ENTRY[`addPoint${winner}`] : ENTRY.loseServe;
}

/** Returns entries that fold to `games`, for a device that knows a score but not its rallies. */
export function getEntriesForScore(games: Game[]): string {
  return games
    .map(
      ({ pointsA, pointsB }) => ENTRY.addPointA.repeat(pointsA) + ENTRY.addPointB.repeat(pointsB),
    )
    .join(ENTRY.endGame);
}
