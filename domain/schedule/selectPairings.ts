import sortBy from 'lodash/sortBy';

import type { Pairing } from '@/domain/engine/roundRobin';

interface SessionLimits {
  /** The maximum number of pairings to select. */
  quota: number;
  slotCount: number;
  /** The slots of this session and of all later ones. */
  remainingSlotCount: number;
}

/**
 * Selects one session's pairings from `queue`. Each team that is behind first gets its share of its
 * remaining pairings, and the earliest others fill `quota`. A team plays once per slot, so in plain
 * queue order a late joiner's backlog would overflow the last session.
 */
export function selectPairings<P extends Pairing>(
  queue: P[],
  { quota, slotCount, remainingSlotCount }: SessionLimits,
): Set<P> {
  const selection = new Set<P>();
  const selectedCounts = new Map<string, number>();
  const getSelectedCount = (teamId: string) => selectedCounts.get(teamId) ?? 0;
  const selectIfFitting = (pairing: P) => {
    if (selection.size >= quota || selection.has(pairing)) return;
    const teamIds = getTeamIds(pairing);
    if (teamIds.some((teamId) => getSelectedCount(teamId) >= slotCount)) return;
    selection.add(pairing);
    for (const teamId of teamIds) selectedCounts.set(teamId, getSelectedCount(teamId) + 1);
  };

  for (const [teamId, pairingCount] of listBacklogs(queue)) {
    const share = Math.ceil((pairingCount * slotCount) / remainingSlotCount);
    for (const pairing of queue) {
      if (getSelectedCount(teamId) >= share) break;
      if (getTeamIds(pairing).includes(teamId)) selectIfFitting(pairing);
    }
  }
  queue.forEach(selectIfFitting);
  return selection;
}

/** Lists each team that is behind by more than a bye, with its count of `pairings`, highest first. */
function listBacklogs(pairings: Pairing[]): [teamId: string, pairingCount: number][] {
  const counts = new Map<string, number>();
  for (const { sideA, sideB } of pairings) {
    counts.set(sideA, (counts.get(sideA) ?? 0) + 1);
    counts.set(sideB, (counts.get(sideB) ?? 0) + 1);
  }
  const minCount = Math.min(...counts.values());
  const backlogs = [...counts].filter(([, count]) => count > minCount + 1);
  return sortBy(backlogs, ([, count]) => -count);
}

function getTeamIds({ sideA, sideB }: Pairing): string[] {
  return [sideA, sideB];
}
