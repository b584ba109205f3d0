import { isSlotAllowed, type CourtProblem, type MatchNode } from './problem';
import { Timetable, UNASSIGNED } from './Timetable';

/** Each entrant's progress, by its index. */
type Progress = { lastSlots: number[]; remainingCounts: number[] };

/** Of the matches that can be played in a slot, the first with the highest priority goes next. */
type PriorityRule = (match: MatchNode, slot: number, progress: Progress) => number;

const NOT_STARTED = -1;
/** Outranks any wait: the session gets longer unless this match is played now. */
const CRITICAL_PRIORITY = 1_000_000;
const BACK_TO_BACK_PRIORITY = -3;
/** Bounds the sorting per match, which matters when thousands of matches share a few courts. */
const MAX_CANDIDATES_PER_COURT = 100;

/** Circle-method order already spaces each team's matches evenly. */
export const INPUT_ORDER_RULE: PriorityRule = () => 0;

/** Prefers matches on the critical path to `minSlots`, then those who have waited longest. */
export function createUrgencyRule(minSlots: number): PriorityRule {
  return (match, slot, { lastSlots, remainingCounts }) => {
    let slotsNeeded = match.tailLength + 1;
    let waitPriority = 0;
    for (const { index, playerCount } of match.entrants) {
      slotsNeeded = Math.max(slotsNeeded, remainingCounts[index] ?? 0);
      const lastSlot = lastSlots[index] ?? NOT_STARTED;
      if (lastSlot === NOT_STARTED) continue;
      const wait = slot - lastSlot - 1;
      waitPriority += playerCount * (wait === 0 ? BACK_TO_BACK_PRIORITY : wait * wait);
    }
    const isCritical = slot + slotsNeeded >= minSlots;
    return waitPriority + slotsNeeded * (isCritical ? CRITICAL_PRIORITY : 1);
  };
}

/** List scheduling: fills one slot after another with the playable matches of highest priority. */
export function fillSlots(problem: CourtProblem, getPriority: PriorityRule): Timetable {
  const timetable = new Timetable(problem);
  const lastSlots = problem.entrants.map(() => NOT_STARTED);
  const remainingCounts = problem.entrants.map(({ matches }) => matches.length);
  const progress = { lastSlots, remainingCounts };
  const isAssigned = (match: MatchNode) => timetable.getSlot(match) !== UNASSIGNED;

  let pendingMatches = problem.matches;
  for (let slot = 0; pendingMatches.length > 0; slot++) {
    const candidates = [];
    for (const match of pendingMatches) {
      if (!isSlotAllowed(match, slot) || !match.prerequisites.every(isAssigned)) continue;
      candidates.push({ match, priority: getPriority(match, slot, progress) });
      if (candidates.length === MAX_CANDIDATES_PER_COURT * problem.courtCount) break;
    }
    for (const { match } of candidates.sort((a, b) => b.priority - a.priority)) {
      if (timetable.countFreeCourts(slot) === 0) break;
      if (match.entrants.some(({ index }) => lastSlots[index] === slot)) continue;
      timetable.setSlot(match, slot);
      for (const { index } of match.entrants) {
        lastSlots[index] = slot;
        remainingCounts[index] = (remainingCounts[index] ?? 0) - 1;
      }
    }
    pendingMatches = pendingMatches.filter((match) => !isAssigned(match));
  }
  return timetable;
}
