import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { getResultWinner, type Concession } from '@/domain/results/matchResult';
import type { Game, Side } from '@/domain/scoring/scoringRules';

import type { Placing } from './standings';

export type Standing = Placing & { teamId: string };
type PlayerStanding = Placing & { playerId: string };

/** A settled match. `Entrants` is a team id, or the player ids of a line-up. */
export interface RankedResult<Entrants = string> {
  sideA: Entrants;
  sideB: Entrants;
  games: Game[];
  concession?: Concession | null;
}

type Tally = Placing & { id: string };

/**
 * Ranks by wins, head-to-head between exactly two, point differential and points scored. Teams
 * that are still level share a rank and keep the order of `teamIds`, so pass the best seed first.
 * A result against an unlisted team counts for the listed one.
 */
export function rankStandings(teamIds: string[], results: RankedResult[]): Standing[] {
  const entrantResults = results.map(({ sideA, sideB, games, concession }) => ({
    sideA: [sideA],
    sideB: [sideB],
    games,
    concession,
  }));
  return rankEntrants(teamIds, entrantResults).map(({ id, ...row }) => ({ teamId: id, ...row }));
}

/** Ranks players by the same rules. Each player of a line-up is credited with its result. */
export function rankPlayers(
  playerIds: string[],
  results: RankedResult<string[]>[],
): PlayerStanding[] {
  return rankEntrants(playerIds, results).map(({ id, ...row }) => ({ playerId: id, ...row }));
}

function rankEntrants(ids: string[], results: RankedResult<string[]>[]): Tally[] {
  const entrants = new Map(ids.map((id) => [id, createEntrant(id)]));
  for (const result of results) {
    const winner = findWinner(result);
    for (const id of result.sideA) addResult(entrants.get(id), result, 'A', winner);
    for (const id of result.sideB) addResult(entrants.get(id), result, 'B', winner);
  }

  const groups = Object.values(groupBy([...entrants.values()], ({ tally }) => tally.wins));
  const rankedTallies: Tally[] = [];
  for (const group of orderBy(groups, ([first]) => first?.tally.wins, 'desc')) {
    const firstRank = rankedTallies.length + 1;
    rankedTallies.push(...(rankByHeadToHead(group, firstRank) ?? rankByPoints(group, firstRank)));
  }
  return rankedTallies;
}

interface Entrant {
  tally: Tally;
  /** The losing side of each match that the entrant won. */
  defeatedSides: string[][];
}

function createEntrant(id: string): Entrant {
  return {
    defeatedSides: [],
    tally: {
      id,
      rank: 0,
      wins: 0,
      losses: 0,
      gamesWon: 0,
      gamesLost: 0,
      pointsFor: 0,
      pointDiff: 0,
      tieBreak: null,
    },
  };
}

function findWinner({ games, concession = null }: RankedResult<string[]>): Side | null {
  return getResultWinner({ games, concession });
}

function addResult(
  entrant: Entrant | undefined,
  result: RankedResult<string[]>,
  side: Side,
  winner: Side | null,
): void {
  if (!entrant) return;
  const { tally } = entrant;
  for (const { pointsA, pointsB } of result.games) {
    const margin = side === 'A' ? pointsA - pointsB : pointsB - pointsA;
    tally.pointsFor += side === 'A' ? pointsA : pointsB;
    tally.pointDiff += margin;
    if (margin > 0) tally.gamesWon += 1;
    else tally.gamesLost += 1;
  }
  if (winner === side) {
    tally.wins += 1;
    entrant.defeatedSides.push(side === 'A' ? result.sideB : result.sideA);
  } else {
    tally.losses += 1;
  }
}

/** Returns null unless `group` is exactly two entrants, and one won more of their meetings. */
function rankByHeadToHead(group: Entrant[], firstRank: number): Tally[] | null {
  const [first, second] = group;
  if (!first || !second || group.length > 2) return null;

  const winMargin = countWinsOver(first, second) - countWinsOver(second, first);
  if (winMargin === 0) return null;
  const [winner, loser] = winMargin > 0 ? [first, second] : [second, first];
  return [
    { ...winner.tally, rank: firstRank, tieBreak: 'won_head_to_head' },
    { ...loser.tally, rank: firstRank + 1, tieBreak: 'lost_head_to_head' },
  ];
}

function countWinsOver(entrant: Entrant, opponent: Entrant): number {
  return entrant.defeatedSides.filter((ids) => ids.includes(opponent.tally.id)).length;
}

function rankByPoints(group: Entrant[], firstRank: number): Tally[] {
  const tallies = group.map(({ tally }) => tally);
  const sorted = orderBy(tallies, ['pointDiff', 'pointsFor'], ['desc', 'desc']);
  const talliesByPointDiff = groupBy(sorted, 'pointDiff');

  return sorted.map((tally) => {
    const levelOnDiff = talliesByPointDiff[tally.pointDiff] ?? [];
    const levelOnAll = levelOnDiff.filter(({ pointsFor }) => pointsFor === tally.pointsFor);
    const rank = firstRank + sorted.indexOf(levelOnAll[0] ?? tally);

    let tieBreak: Tally['tieBreak'] = null;
    if (levelOnAll.length > 1) tieBreak = 'tied';
    else if (levelOnDiff.length > 1) tieBreak = 'points_scored';
    else if (sorted.length > 1) tieBreak = 'point_diff';
    return { ...tally, rank, tieBreak };
  });
}
