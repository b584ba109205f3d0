import { findPlayerSide, type Match } from '@/domain/matches/match';
import { getFirstName } from '@/domain/format/text';
import { getOppositeSide } from '@/domain/scoring/scoringRules';

/** "vs Net Gains", from the side of `playerId`. */
export function formatOpponent(match: Match, playerId: string): string {
  const side = findPlayerSide(match, playerId) ?? 'A';
  return `vs ${match.lineups[getOppositeSide(side)].name}`;
}

/** "with Sam", or null in singles. */
export function formatPartner(match: Match, playerId: string): string | null {
  const side = findPlayerSide(match, playerId);
  const partner = side && match.lineups[side].players.find(({ id }) => id !== playerId);
  return partner ? `with ${getFirstName(partner.displayName)}` : null;
}
