import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import { BRONZE_SLOT, type BracketNode, type SideSource } from '@/domain/tournaments/bracketNodes';

/** Sixteen teams: eight cards high and four wide. */
const ROUNDS_PER_PAGE = 4;

/** The layout draws no connector for a seeded side, and does not read the seed. */
const OFF_PAGE_SOURCE: SideSource = { type: 'seed', seed: 0 };

/** One page of a bracket, renumbered as a bracket of its own so that it can be laid out. */
export interface BracketPart {
  title: string;
  nodes: BracketNode[];
  /** Maps a slot of `nodes` back to its slot in the whole bracket. */
  getBracketSlot(partSlot: number): number;
}

/** Splits a bracket into parts of up to 16 teams, and a last part in which their winners meet. */
export function splitBracket(nodes: BracketNode[]): BracketPart[] {
  const rootDepth = Math.max(...nodes.map(({ round }) => round)) - ROUNDS_PER_PAGE;
  if (rootDepth <= 0) return [{ title: 'Bracket', nodes, getBracketSlot: (slot) => slot }];

  const partCount = 2 ** rootDepth;
  const parts = range(partCount).map((index) => ({
    title: `Bracket, part ${index + 1} of ${partCount}`,
    ...extractSubtree(nodes, partCount + index),
  }));
  const finalNodes = nodes
    .filter(({ round }) => round > ROUNDS_PER_PAGE)
    .map(({ slot, round, sources }) => ({
      slot,
      round: round - ROUNDS_PER_PAGE,
      sources: round === ROUNDS_PER_PAGE + 1 ? { A: OFF_PAGE_SOURCE, B: OFF_PAGE_SOURCE } : sources,
    }));
  return [
    ...parts,
    {
      title: `Winners of parts 1–${partCount}, in order`,
      nodes: finalNodes,
      getBracketSlot: (slot) => slot,
    },
  ];
}

function extractSubtree(nodes: BracketNode[], rootSlot: number): Omit<BracketPart, 'title'> {
  const getLevel = (slot: number) => getDepth(slot) - getDepth(rootSlot);
  const getPartSlot = (slot: number) => slot - (rootSlot - 1) * 2 ** getLevel(slot);
  const subtreeNodes = nodes
    .filter(({ slot }) => slot !== BRONZE_SLOT && getLevel(slot) >= 0)
    .filter(({ slot }) => Math.floor(slot / 2 ** getLevel(slot)) === rootSlot)
    .map(({ slot, round, sources }) => ({
      slot: getPartSlot(slot),
      round,
      sources: mapValues(sources, (source) =>
        source.type === 'seed' ? source : { ...source, slot: getPartSlot(source.slot) },
      ),
    }));
  return {
    nodes: subtreeNodes,
    getBracketSlot: (partSlot) => partSlot + (rootSlot - 1) * 2 ** getDepth(partSlot),
  };
}

/** The final has depth 0. */
function getDepth(slot: number): number {
  return Math.floor(Math.log2(slot));
}
