import { getItem } from '@/domain/engine/getItem';

import { Agenda } from './Agenda';
import {
  getCapacity,
  isSlotAllowed,
  type CourtProblem,
  type Entrant,
  type MatchNode,
} from './problem';

export const UNASSIGNED = -1;

/** The slot of each match, indexed by match, slot and entrant. Callers check the constraints. */
export class Timetable {
  private readonly slots: Int32Array;
  private readonly matchesBySlot: MatchNode[][] = [];
  private readonly agendas: Agenda[];

  constructor(readonly problem: CourtProblem) {
    this.slots = new Int32Array(problem.matches.length).fill(UNASSIGNED);
    this.agendas = problem.entrants.map(({ bookedSlots }) => new Agenda(bookedSlots));
  }

  countSlots(): number {
    return this.slots.reduce((slotCount, slot) => Math.max(slotCount, slot + 1), 0);
  }

  countFreeCourts(slot: number): number {
    return getCapacity(this.problem, slot) - this.getMatches(slot).length;
  }

  getSlot(match: MatchNode): number {
    return this.slots[match.index] ?? UNASSIGNED;
  }

  getMatches(slot: number): readonly MatchNode[] {
    return this.matchesBySlot[slot] ?? [];
  }

  getAgenda(entrant: Entrant): Agenda {
    return getItem(this.agendas, entrant.index);
  }

  findMatch(entrant: Entrant, slot: number): MatchNode | null {
    return this.getAgenda(entrant).findMatch(slot);
  }

  /** Checks all but free courts and shared players. Every match must have a slot. */
  allowsSlot(match: MatchNode, slot: number): boolean {
    return (
      isSlotAllowed(match, slot) &&
      match.prerequisites.every((other) => this.getSlot(other) < slot) &&
      match.dependents.every((other) => this.getSlot(other) > slot)
    );
  }

  setSlot(match: MatchNode, slot: number): void {
    const oldSlot = this.getSlot(match);
    if (oldSlot !== UNASSIGNED) {
      this.matchesBySlot[oldSlot] = this.getMatches(oldSlot).filter((other) => other !== match);
    }
    if (slot !== UNASSIGNED) (this.matchesBySlot[slot] ??= []).push(match);
    this.slots[match.index] = slot;

    for (const entrant of match.entrants) {
      const agenda = this.getAgenda(entrant);
      if (oldSlot !== UNASSIGNED) agenda.remove(oldSlot, match);
      if (slot !== UNASSIGNED) agenda.add(slot, match);
    }
  }

  clone(): Timetable {
    const copy = new Timetable(this.problem);
    for (const match of this.problem.matches) copy.setSlot(match, this.getSlot(match));
    return copy;
  }
}
