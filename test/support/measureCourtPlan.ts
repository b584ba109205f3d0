type CourtPlanMeasures = {
  /** Slots from slot 0 through the last one used. */
  slotCount: number;
  /** The most idle slots that any player has between two consecutive matches. */
  longestWait: number;
  /** How many times a player is on court in two consecutive slots, summed over players. */
  backToBackCount: number;
};

/** Measures one continuous session of play, such as a league night or a tournament day. */
export function measureCourtPlan(
  matches: readonly { playerIds: readonly string[]; slot: number }[],
): CourtPlanMeasures {
  const measures = { slotCount: 0, longestWait: 0, backToBackCount: 0 };
  const previousSlots = new Map<string, number>();
  for (const { playerIds, slot } of [...matches].sort((a, b) => a.slot - b.slot)) {
    measures.slotCount = slot + 1;
    for (const playerId of playerIds) {
      const previousSlot = previousSlots.get(playerId);
      previousSlots.set(playerId, slot);
      if (previousSlot === undefined) continue;
      const wait = slot - previousSlot - 1;
      if (wait === 0) measures.backToBackCount++;
      measures.longestWait = Math.max(measures.longestWait, wait);
    }
  }
  return measures;
}
