import range from 'lodash/range';

import { seedBracket } from '@/domain/engine/seedBracket';
import { SIDES, type Side } from '@/domain/scoring/scoringRules';

// Slots are numbered as in a binary heap: slots 2n and 2n + 1 feed slot n.
export const FINAL_SLOT = 1;
export const BRONZE_SLOT = 0;

export type SideSource =
  { type: 'seed'; seed: number } | { type: 'winner' | 'loser'; slot: number };

/** One match of a bracket, independent of who plays it. A bye has no node. */
export interface BracketNode {
  /** The match's `bracketSlot`. */
  slot: number;
  round: number;
  sources: Record<Side, SideSource>;
}

interface BracketShape {
  seeds: readonly unknown[];
  hasBronzeMatch: boolean;
}

const MIN_SEEDS_FOR_BRONZE = 4;
const LAST_ROUND_LABELS = ['Final', 'Semifinal', 'Quarterfinal'];

/** Lists the matches in playing order: by round, top to bottom, with the final last. */
export function listBracketNodes({ seeds, hasBronzeMatch }: BracketShape): BracketNode[] {
  const lines = seedBracket(seeds.map((_, index) => String(index + 1)));
  const roundCount = Math.log2(lines.length);

  // Line i counts as slot `lines.length + i`. A bye is always the second line of its pair.
  const isBye = (slot: number) => lines[2 * slot + 1 - lines.length] === null;
  function getSource(slot: number): SideSource {
    if (slot >= lines.length) return { type: 'seed', seed: Number(lines[slot - lines.length]) };
    return isBye(slot) ? getSource(2 * slot) : { type: 'winner', slot };
  }

  const nodes = range(1, roundCount + 1).flatMap((round) => {
    const firstSlot = 2 ** (roundCount - round);
    return range(firstSlot, 2 * firstSlot)
      .filter((slot) => !isBye(slot))
      .map((slot): BracketNode => {
        return { slot, round, sources: { A: getSource(2 * slot), B: getSource(2 * slot + 1) } };
      });
  });
  if (!hasBronzeMatch || seeds.length < MIN_SEEDS_FOR_BRONZE) return nodes;

  const bronzeNode: BracketNode = {
    slot: BRONZE_SLOT,
    round: roundCount,
    sources: { A: { type: 'loser', slot: 2 }, B: { type: 'loser', slot: 3 } },
  };
  return [...nodes.slice(0, -1), bronzeNode, ...nodes.slice(-1)];
}

/** The byes go to seeds 1 through the returned count. */
export function countByes(seedCount: number): number {
  return 2 ** Math.ceil(Math.log2(seedCount)) - seedCount;
}

export function listFeederSlots({ sources }: BracketNode): number[] {
  return SIDES.map((side) => sources[side]).flatMap((source) =>
    source.type === 'seed' ? [] : source.slot,
  );
}

/** Returns the two slots that can feed `slot`, whether or not they have a match. */
export function getChildSlots(slot: number): number[] {
  const parentSlot = Math.max(slot, FINAL_SLOT);
  return [2 * parentSlot, 2 * parentSlot + 1];
}

/** Returns `slot`, the slots that its teams can go on to, and both medal matches. */
export function listPathSlots(slot: number): number[] {
  if (slot <= FINAL_SLOT) return [BRONZE_SLOT, FINAL_SLOT];
  return [slot, ...listPathSlots(Math.floor(slot / 2))];
}

export function getRoundLabel(slot: number): string {
  if (slot === BRONZE_SLOT) return 'Bronze match';
  const depth = Math.floor(Math.log2(slot));
  return LAST_ROUND_LABELS[depth] ?? `Round of ${2 ** (depth + 1)}`;
}

/** The heading over all matches of the round of `slot`, such as "Semifinals". */
export function getRoundHeading(slot: number): string {
  const label = getRoundLabel(slot);
  return LAST_ROUND_LABELS.indexOf(label) > 0 ? `${label}s` : label;
}

/** Names the undecided side that the winner or the loser of `feeder` will fill. */
export function describeOpenSide(feeder: BracketNode, outcome: 'winner' | 'loser'): string {
  const { A, B } = feeder.sources;
  if (A.type === 'seed' && B.type === 'seed') {
    return `${outcome === 'winner' ? 'Winner' : 'Loser'} of ${A.seed} v ${B.seed}`;
  }
  const semifinalNumber = getChildSlots(FINAL_SLOT).indexOf(feeder.slot) + 1;
  const label = getRoundLabel(feeder.slot);
  return semifinalNumber > 0 ? `${label} ${semifinalNumber} ${outcome}` : `${label} ${outcome}`;
}
