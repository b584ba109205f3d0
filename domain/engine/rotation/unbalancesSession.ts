import { getItem } from '@/domain/engine/getItem';

import type { SeatedRound } from './Seating';

/** True unless the player in `seat` has more games in `sessionRounds` than the one in `otherSeat`. */
export function unbalancesSession(
  sessionRounds: SeatedRound[],
  { players }: SeatedRound,
  seat: number,
  otherSeat: number,
): boolean {
  const countGames = (player: number) =>
    sessionRounds.filter((round) => round.players.slice(0, round.seatCount).includes(player))
      .length;
  return countGames(getItem(players, seat)) <= countGames(getItem(players, otherSeat));
}
