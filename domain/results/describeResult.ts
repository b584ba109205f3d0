import type { Match } from '@/domain/matches/match';
import { getOppositeSide, getPoints, type Game, type Side } from '@/domain/scoring/scoringRules';

import { getResultWinner, type MatchResult } from './matchResult';

/** Formats games as "11–7, 9–11", with the points of `firstSide` first. */
export function formatGames(games: Game[], firstSide: Side = 'A'): string {
  const secondSide = getOppositeSide(firstSide);
  return games
    .map((game) => `${getPoints(game, firstSide)}–${getPoints(game, secondSide)}`)
    .join(', ');
}

/** Explains the default order of `formatGames`, for a score shown without the sides' names. */
export function describeScoreOrder({ lineups }: Pick<Match, 'lineups'>): string {
  return `The first number is for ${lineups.A.name}.`;
}

export function formatMatchTitle({ lineups }: Pick<Match, 'lineups'>): string {
  return `${lineups.A.name} vs ${lineups.B.name}`;
}

/** A neutral sentence without a full stop, such as "Lob City beat Net Gains 11–7". */
export function describeResult({ lineups }: Pick<Match, 'lineups'>, result: MatchResult): string {
  const winner = getResultWinner(result);
  if (winner === null) return `${lineups.A.name} and ${lineups.B.name} both forfeited`;
  const loserName = lineups[getOppositeSide(winner)].name;
  return `${lineups[winner].name} beat ${loserName} ${describeMargin(result, winner)}`;
}

/** The result as `side` sees it, such as "You lost 7–11". */
export function describeOwnResult(result: MatchResult, side: Side): string {
  const winner = getResultWinner(result);
  if (winner === null) return 'Both sides forfeited';
  return `You ${winner === side ? 'won' : 'lost'} ${describeMargin(result, side)}`;
}

function describeMargin({ games, concession }: MatchResult, firstSide: Side): string {
  if (games.length === 0) return 'by forfeit';
  return formatGames(games, firstSide) + (concession ? ' by retirement' : '');
}
