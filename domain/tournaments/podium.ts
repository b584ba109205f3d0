import { getSideTeamId, isSettled, type Lineup, type Match } from '@/domain/matches/match';
import { getOppositeSide } from '@/domain/scoring/scoringRules';

import { BRONZE_SLOT, FINAL_SLOT, getChildSlots } from './bracketNodes';

export interface Medalist {
  rank: 1 | 2 | 3;
  teamId: string;
  lineup: Lineup;
}

export const MEDAL_LABELS = { 1: 'Gold', 2: 'Silver', 3: 'Bronze' } as const;

export function isBracketComplete(matches: Match[]): boolean {
  const medalMatches = matches.filter(
    ({ bracketSlot }) => bracketSlot === FINAL_SLOT || bracketSlot === BRONZE_SLOT,
  );
  return medalMatches.length > 0 && medalMatches.every(isSettled);
}

/** Lists the medals decided so far. Without a bronze match, the losing semifinalists share third. */
export function listMedalists(matches: Match[]): Medalist[] {
  const findMatch = (slot: number) => matches.find(({ bracketSlot }) => bracketSlot === slot);

  function awardMedal(
    rank: Medalist['rank'],
    outcome: 'winner' | 'loser',
    slot: number,
  ): Medalist[] {
    const match = findMatch(slot);
    if (!match?.winnerSide) return [];
    const side = outcome === 'winner' ? match.winnerSide : getOppositeSide(match.winnerSide);
    const teamId = getSideTeamId(match, side);
    return teamId === null ? [] : [{ rank, teamId, lineup: match.lineups[side] }];
  }

  const bronzeMedalists = findMatch(BRONZE_SLOT)
    ? awardMedal(3, 'winner', BRONZE_SLOT)
    : getChildSlots(FINAL_SLOT).flatMap((slot) => awardMedal(3, 'loser', slot));
  return [
    ...awardMedal(1, 'winner', FINAL_SLOT),
    ...awardMedal(2, 'loser', FINAL_SLOT),
    ...bronzeMedalists,
  ];
}
