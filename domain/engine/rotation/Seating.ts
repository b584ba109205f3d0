import { countSeats, type ByMeasure, type RotationProblem, type Round } from './problem';
import { findPairOrbits, findPlayerOrbits, type Orbits, type Symmetry } from './symmetry';
import { Tally } from './Tally';
import type { Target } from './targets';

export type SeatedRound = { players: Round; seatCount: number };

export type CostModel = {
  targets: ByMeasure<Target>;
  weights: ByMeasure<number>;
  symmetry: Symmetry;
};

export const EQUAL_WEIGHTS = { games: 1, partners: 1, opponents: 1 };
/** For targets that may be out of reach together: gives up opponents first, and games last. */
export const RANKED_WEIGHTS = { games: 12, partners: 5, opponents: 1 };

// A court's seats are 4k to 4k + 3, so XOR with these masks gives a seat's three neighbors.
const PARTNER = 1;
const FIRST_OPPONENT = 2;
const SECOND_OPPONENT = 3;

const PENALTY_RADIX = 2 ** 18;

export function areOnOneSide(seat: number, otherSeat: number): boolean {
  return (seat ^ otherSeat) <= PARTNER;
}

export function areOnOneCourt(seat: number, otherSeat: number): boolean {
  return (seat ^ otherSeat) <= SECOND_OPPONENT;
}

/**
 * Rounds under search, with their violations of the targets kept current in constant time per swap.
 * Each round stands for all of its images under the symmetry.
 */
export class Seating {
  readonly rounds: SeatedRound[];
  readonly playerCount: number;
  private readonly games: Tally;
  private readonly partners: Tally;
  private readonly opponents: Tally;

  constructor(
    { playerCount, courtCount, history }: RotationProblem,
    rounds: Round[],
    { targets, weights, symmetry }: CostModel,
  ) {
    const createTally = (measure: keyof typeof history, orbits: Orbits) =>
      new Tally(orbits, history[measure], targets[measure], weights[measure]);
    const pairOrbits = findPairOrbits(playerCount, symmetry);
    this.playerCount = playerCount;
    this.games = createTally('games', findPlayerOrbits(playerCount, symmetry));
    this.partners = createTally('partners', pairOrbits);
    this.opponents = createTally('opponents', pairOrbits);
    this.rounds = rounds.map((round) => ({
      players: [...round],
      seatCount: countSeats(round.length, courtCount),
    }));

    for (const { players, seatCount } of this.rounds) {
      players.slice(0, seatCount).forEach((player, seat) => {
        this.games.update(player, 1);
        for (const mask of [PARTNER, FIRST_OPPONENT, SECOND_OPPONENT]) {
          const tally = mask === PARTNER ? this.partners : this.opponents;
          if (seat < (seat ^ mask)) tally.update(this.getKey(players, seat, mask), 1);
        }
      });
    }
  }

  get cost(): number {
    return this.games.cost + this.partners.cost + this.opponents.cost;
  }

  /** Ranks schedules, lowest first: by game violations, then partners', then opponents'. */
  get penalty(): number {
    return [this.games, this.partners, this.opponents].reduce(
      (penalty, tally) => penalty * PENALTY_RADIX + tally.cost,
      0,
    );
  }

  /** False if counting alone rules out a cost of zero under this symmetry. */
  isSatisfiable(): boolean {
    return [this.games, this.partners, this.opponents].every((tally) => tally.isSatisfiable());
  }

  copyRounds(): Round[] {
    return this.rounds.map(({ players }) => [...players]);
  }

  /** True if moving the player in `seat`, which is on a court, could remove a violation. */
  hasConflict({ players }: SeatedRound, seat: number): boolean {
    return (
      this.opponents.isOverused(this.getKey(players, seat, FIRST_OPPONENT)) ||
      this.opponents.isOverused(this.getKey(players, seat, SECOND_OPPONENT)) ||
      this.partners.isOverused(this.getKey(players, seat, PARTNER)) ||
      this.games.isOverused(players[seat] ?? 0)
    );
  }

  /** Swaps the player in `courtSeat` with another on a court or sitting out. Its own inverse. */
  swapSeats({ players, seatCount }: SeatedRound, courtSeat: number, otherSeat: number): void {
    const player = players[courtSeat] ?? 0;
    const otherPlayer = players[otherSeat] ?? 0;
    const isOtherPlaying = otherSeat < seatCount;

    // If both are on one court, their own pair is removed twice and added twice, which cancels.
    this.updatePairs(players, courtSeat, -1);
    if (isOtherPlaying) this.updatePairs(players, otherSeat, -1);
    else this.games.update(player, -1);

    players[courtSeat] = otherPlayer;
    players[otherSeat] = player;

    this.updatePairs(players, courtSeat, 1);
    if (isOtherPlaying) this.updatePairs(players, otherSeat, 1);
    else this.games.update(otherPlayer, 1);
  }

  /**
   * Predicts a swap's change in `cost` from cached costs. It is exact unless two of the
   * affected pairs share an orbit.
   */
  estimateSwap({ players, seatCount }: SeatedRound, courtSeat: number, otherSeat: number): number {
    if (areOnOneCourt(courtSeat, otherSeat)) {
      return (
        this.estimatePartnerChange(players, courtSeat, otherSeat) +
        this.estimatePartnerChange(players, otherSeat, courtSeat)
      );
    }
    const player = players[courtSeat] ?? 0;
    const otherPlayer = players[otherSeat] ?? 0;
    const otherChange =
      otherSeat < seatCount
        ? this.estimateReplacement(players, otherSeat, player)
        : this.games.getRemovalCost(player) + this.games.getAdditionCost(otherPlayer);
    return this.estimateReplacement(players, courtSeat, otherPlayer) + otherChange;
  }

  /** Returns a swap's exact change in `cost`. Much slower than `estimateSwap`. */
  measureSwap(round: SeatedRound, courtSeat: number, otherSeat: number): number {
    const costBefore = this.cost;
    this.swapSeats(round, courtSeat, otherSeat);
    const change = this.cost - costBefore;
    this.swapSeats(round, courtSeat, otherSeat);
    return change;
  }

  /** For a player who crosses the net to `newSeat`: partner and one opponent trade roles. */
  private estimatePartnerChange(players: Round, seat: number, newSeat: number): number {
    const oldPartnerKey = this.getKey(players, seat, PARTNER);
    const newPartnerKey = this.getKey(players, seat, seat ^ newSeat ^ PARTNER);
    return (
      this.partners.getRemovalCost(oldPartnerKey) +
      this.partners.getAdditionCost(newPartnerKey) +
      this.opponents.getRemovalCost(newPartnerKey) +
      this.opponents.getAdditionCost(oldPartnerKey)
    );
  }

  private estimateReplacement(players: Round, seat: number, newPlayer: number): number {
    const { partners, opponents, playerCount } = this;
    const oldRow = (players[seat] ?? 0) * playerCount;
    const newRow = newPlayer * playerCount;
    const partner = players[seat ^ PARTNER] ?? 0;
    const firstOpponent = players[seat ^ FIRST_OPPONENT] ?? 0;
    const secondOpponent = players[seat ^ SECOND_OPPONENT] ?? 0;
    return (
      partners.getRemovalCost(oldRow + partner) +
      partners.getAdditionCost(newRow + partner) +
      opponents.getRemovalCost(oldRow + firstOpponent) +
      opponents.getAdditionCost(newRow + firstOpponent) +
      opponents.getRemovalCost(oldRow + secondOpponent) +
      opponents.getAdditionCost(newRow + secondOpponent)
    );
  }

  private updatePairs(players: Round, seat: number, sign: 1 | -1): void {
    this.partners.update(this.getKey(players, seat, PARTNER), sign);
    this.opponents.update(this.getKey(players, seat, FIRST_OPPONENT), sign);
    this.opponents.update(this.getKey(players, seat, SECOND_OPPONENT), sign);
  }

  private getKey(players: Round, seat: number, neighborMask: number): number {
    return (players[seat] ?? 0) * this.playerCount + (players[seat ^ neighborMask] ?? 0);
  }
}
