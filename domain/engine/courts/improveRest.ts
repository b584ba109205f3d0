import meanBy from 'lodash/meanBy';

import type { SeededRandom } from '@/domain/engine/SeededRandom';

import type { MatchNode } from './problem';
import { getMinRestCost, getRestCost, getRestCostChange } from './restCost';
import type { Timetable } from './Timetable';

/** Matches of two slots that each move to the other slot. */
type Exchange = { firstSlot: number; secondSlot: number; matches: MatchNode[]; costChange: number };

/** Per player of an average entrant, in the units of `getRestCost`. */
const TEMPERATURES = [1.9, 1.5, 1.2, 1, 0.75, 0.3];
/** The budget of each temperature. One step is one match considered for a move. */
const STEPS_PER_MATCH = 120;
const MAX_STEPS = 30_000;
const MAX_MOVE_DISTANCE = 3;

/**
 * Reduces back-to-back matches and long waits by simulated annealing, without adding a slot. A move
 * exchanges Kempe chains between two slots, so the timetable stays free of double bookings.
 */
export function improveRest(initial: Timetable, random: SeededRandom): Timetable {
  const { matches, entrants } = initial.problem;
  const slotCount = initial.countSlots();
  const maxSteps = Math.min(MAX_STEPS, STEPS_PER_MATCH * matches.length);
  const minCost = getMinRestCost(initial);
  const temperatureScale = meanBy(entrants, (entrant) => entrant.playerCount);

  const timetable = initial.clone();
  let cost = getRestCost(initial);
  let best = { timetable: initial, cost };
  for (const temperature of TEMPERATURES) {
    let stepCount = 0;
    while (stepCount < maxSteps && cost > minCost) {
      const exchange = proposeExchange(timetable, slotCount, random);
      stepCount += exchange?.matches.length ?? 1;
      if (!exchange || findOverfullSlot(timetable, exchange) !== null) continue;
      const acceptance = Math.exp(-exchange.costChange / (temperature * temperatureScale));
      if (random.nextFloat() >= acceptance || !isExchangeAllowed(timetable, exchange)) continue;
      for (const match of exchange.matches) {
        timetable.setSlot(match, getDestination(timetable, exchange, match));
      }
      cost += exchange.costChange;
    }
    if (cost < best.cost) best = { timetable: timetable.clone(), cost };
  }
  return best.timetable;
}

/** Sends a random match to a nearby slot. Returns null if that slot is out of range. */
function proposeExchange(
  timetable: Timetable,
  slotCount: number,
  random: SeededRandom,
): Exchange | null {
  const match = random.pick(timetable.problem.matches);
  const firstSlot = timetable.getSlot(match);
  const distance = 1 + random.nextInteger(MAX_MOVE_DISTANCE);
  const secondSlot = random.nextFloat() < 0.5 ? firstSlot - distance : firstSlot + distance;
  if (secondSlot < match.earliestSlot || secondSlot >= slotCount) return null;

  const exchange: Exchange = { firstSlot, secondSlot, matches: [], costChange: 0 };
  addKempeChain(timetable, exchange, match);
  const overfullSlot = findOverfullSlot(timetable, exchange);
  if (overfullSlot === null) return exchange;

  // A second chain, starting in the overfull slot, can free a court.
  const slotMatches = timetable.getMatches(overfullSlot);
  if (slotMatches.length > 0) addKempeChain(timetable, exchange, random.pick(slotMatches));
  return exchange;
}

/** Adds `match`, and recursively each match in its destination that shares a player with it. */
function addKempeChain(timetable: Timetable, exchange: Exchange, match: MatchNode): void {
  if (exchange.matches.includes(match)) return;
  exchange.matches.push(match);
  const fromSlot = timetable.getSlot(match);
  const toSlot = getDestination(timetable, exchange, match);
  for (const entrant of match.entrants) {
    // An entrant with a match in both slots keeps the same playing times.
    const displacedMatch = timetable.findMatch(entrant, toSlot);
    if (displacedMatch) addKempeChain(timetable, exchange, displacedMatch);
    else exchange.costChange += getRestCostChange(timetable, entrant, fromSlot, toSlot);
  }
}

function findOverfullSlot(timetable: Timetable, exchange: Exchange): number | null {
  const { firstSlot, secondSlot, matches } = exchange;
  let netFlow = 0;
  for (const match of matches) netFlow += timetable.getSlot(match) === firstSlot ? 1 : -1;
  if (netFlow > timetable.countFreeCourts(secondSlot)) return secondSlot;
  return -netFlow > timetable.countFreeCourts(firstSlot) ? firstSlot : null;
}

function isExchangeAllowed(timetable: Timetable, exchange: Exchange): boolean {
  return exchange.matches.every((match) =>
    timetable.allowsSlot(match, getDestination(timetable, exchange, match)),
  );
}

function getDestination(timetable: Timetable, exchange: Exchange, match: MatchNode): number {
  return timetable.getSlot(match) === exchange.firstSlot ? exchange.secondSlot : exchange.firstSlot;
}
