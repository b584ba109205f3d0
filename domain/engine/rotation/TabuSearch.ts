import { getItem } from '@/domain/engine/getItem';
import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { causesLongWait } from './causesLongWait';
import { getPairKey, SEATS_PER_COURT, type Round, type RoundRange } from './problem';
import { areOnOneCourt, areOnOneSide, type SeatedRound, type Seating } from './Seating';
import { unbalancesSession } from './unbalancesSession';

type Solution = { rounds: Round[]; penalty: number };

export type SearchOptions = {
  /** One step is one seat inspected or one swap estimated. */
  maxSteps: number;
  /** Whether a swap may change who sits out: never, unless it causes a long wait, or always. */
  sitOuts: 'fixed' | 'spaced' | 'free';
  /** The session of each round. No swap may make the games within one less even. */
  sessions?: RoundRange[];
};

type Swap = { round: SeatedRound; seat: number; otherSeat: number; tabuKey: number };

/** A swap stays forbidden for this many iterations, plus a random number below it. */
const TABU_TENURE = 8;
/** The steps charged for an exact evaluation, which keeps the time per step about constant. */
const MEASURE_STEPS = 10;

/**
 * Tabu search: each iteration makes the best swap that moves a player with a conflict, even if it
 * adds violations, and forbids swapping those players back for the next few iterations.
 */
export class TabuSearch {
  private stepCount = 0;
  private iteration = 0;
  private readonly tabuExpiries = new Map<number, number>();

  constructor(
    private readonly seating: Seating,
    private readonly random: SeededRandom,
    private readonly options: SearchOptions,
  ) {}

  /** Searches until no violation or no step is left, and returns the best rounds seen. */
  run(): Solution {
    const { seating } = this;
    let best = { rounds: seating.copyRounds(), penalty: seating.penalty };
    for (; best.penalty > 0 && this.stepCount < this.options.maxSteps; this.iteration++) {
      const swap = this.findBestSwap();
      if (!swap) continue;
      seating.swapSeats(swap.round, swap.seat, swap.otherSeat);
      const tenure = TABU_TENURE + this.random.nextInteger(TABU_TENURE);
      this.tabuExpiries.set(swap.tabuKey, this.iteration + tenure);
      if (seating.penalty < best.penalty) {
        best = { rounds: seating.copyRounds(), penalty: seating.penalty };
      }
    }
    return best;
  }

  private findBestSwap(): Swap | null {
    const { seating } = this;
    const { sitOuts } = this.options;
    let bestSwap: Swap | null = null;
    let bestChange = Infinity;
    let tieCount = 0;
    for (const [roundIndex, round] of seating.rounds.entries()) {
      const swappableCount = sitOuts === 'fixed' ? round.seatCount : round.players.length;
      this.stepCount += round.seatCount;
      for (let seat = 0; seat < round.seatCount; seat++) {
        if (!seating.hasConflict(round, seat)) continue;
        this.stepCount += swappableCount;
        for (let otherSeat = 0; otherSeat < swappableCount; otherSeat++) {
          if (areOnOneSide(seat, otherSeat)) continue;
          const estimate = seating.estimateSwap(round, seat, otherSeat);
          if (estimate > bestChange) continue;
          // Reservoir sampling: each of the equally good swaps has the same chance.
          if (estimate === bestChange && this.random.nextInteger(++tieCount) > 0) continue;
          const tabuKey = this.getTabuKey(roundIndex, round.players, seat, otherSeat);
          if ((this.tabuExpiries.get(tabuKey) ?? 0) > this.iteration) continue;

          this.stepCount += MEASURE_STEPS;
          if (otherSeat >= round.seatCount && !this.canSitOut(roundIndex, seat, otherSeat))
            continue;
          const change = seating.measureSwap(round, seat, otherSeat);
          if (change > bestChange) continue;
          if (change < bestChange) tieCount = 1;
          bestChange = change;
          bestSwap = { round, seat, otherSeat, tabuKey };
        }
      }
    }
    return bestSwap;
  }

  /** True if the player in `seat` may swap with the one sitting out in `otherSeat`. */
  private canSitOut(roundIndex: number, seat: number, otherSeat: number): boolean {
    const { rounds } = this.seating;
    const { sitOuts, sessions } = this.options;
    if (sitOuts === 'spaced' && causesLongWait(rounds, roundIndex, seat)) return false;
    const session = sessions?.[roundIndex];
    if (!session) return true;
    const sessionRounds = rounds.slice(session.start, session.end);
    return !unbalancesSession(sessionRounds, getItem(rounds, roundIndex), seat, otherSeat);
  }

  /** All swaps within one court share a key, because either of two undoes the other. */
  private getTabuKey(roundIndex: number, players: Round, seat: number, otherSeat: number): number {
    const { playerCount } = this.seating;
    const court = Math.floor(seat / SEATS_PER_COURT);
    const pairKey = areOnOneCourt(seat, otherSeat)
      ? getPairKey(playerCount, court, court)
      : getPairKey(playerCount, players[seat] ?? 0, players[otherSeat] ?? 0);
    return roundIndex * playerCount ** 2 + pairKey;
  }
}
