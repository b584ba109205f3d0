import { getItem } from '@/domain/engine/getItem';

import { getMaxWait } from './problem';
import type { SeatedRound } from './Seating';

/** True if the player in `seat`, by sitting out this round, would exceed `getMaxWait`. */
export function causesLongWait(rounds: SeatedRound[], roundIndex: number, seat: number): boolean {
  const { players, seatCount } = getItem(rounds, roundIndex);
  const player = getItem(players, seat);
  const sitsOut = (round?: SeatedRound) =>
    round !== undefined && round.players.includes(player, round.seatCount);

  let runLength = 1;
  for (let index = roundIndex - 1; sitsOut(rounds[index]); index--) runLength++;
  for (let index = roundIndex + 1; sitsOut(rounds[index]); index++) runLength++;
  return runLength > getMaxWait(players.length, seatCount);
}
