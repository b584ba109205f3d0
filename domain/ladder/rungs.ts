import difference from 'lodash/difference';
import without from 'lodash/without';
import { z } from 'zod';

import { idSchema } from '@/domain/core/fieldSchemas';

/** Bounds the ladder document. A result that has left the history can no longer be revised. */
export const MAX_HISTORY_LENGTH = 200;

const rungChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('roster'), joinedIds: z.array(idSchema), leftIds: z.array(idSchema) }),
  z.object({ type: z.literal('move'), teamId: idSchema, rung: z.int() }),
  z.object({
    type: z.literal('result'),
    matchId: idSchema,
    challengerId: idSchema,
    defenderId: idSchema,
    hasChallengerWon: z.boolean(),
  }),
]);
export type RungChange = z.infer<typeof rungChangeSchema>;

/** Invariant: replaying `history` on `initialTeamIds` yields `teamIds`. */
export const rungsSchema = z.object({
  /** The current order, top rung first. */
  teamIds: z.array(idSchema),
  initialTeamIds: z.array(idSchema),
  history: z.array(rungChangeSchema),
});
export type Rungs = z.infer<typeof rungsSchema>;

export const EMPTY_RUNGS: Rungs = { teamIds: [], initialTeamIds: [], history: [] };

/** Returns the team's rung, counted from 1 at the top, or 0 if it is not on the ladder. */
export function getRung({ teamIds }: Rungs, teamId: string): number {
  return teamIds.indexOf(teamId) + 1;
}

export function appendRungChange(rungs: Rungs, change: RungChange): Rungs {
  const history = [...rungs.history, change];
  const droppedChanges = history.slice(0, -MAX_HISTORY_LENGTH);
  return {
    teamIds: applyRungChange(rungs.teamIds, change),
    initialTeamIds: droppedChanges.reduce(applyRungChange, rungs.initialTeamIds),
    history: history.slice(-MAX_HISTORY_LENGTH),
  };
}

/** Appends the new teams of `rosterTeamIds` in that order, and removes the missing ones. */
export function syncRungs(rungs: Rungs, rosterTeamIds: string[]): Rungs {
  const joinedIds = difference(rosterTeamIds, rungs.teamIds);
  const leftIds = difference(rungs.teamIds, rosterTeamIds);
  if (joinedIds.length + leftIds.length === 0) return rungs;
  return appendRungChange(rungs, { type: 'roster', joinedIds, leftIds });
}

export function canReviseResult({ history }: Rungs, matchId: string): boolean {
  return history.some((change) => change.type === 'result' && change.matchId === matchId);
}

/** Replays the history with another outcome of a match. A null outcome removes the result. */
export function reviseResult(
  { initialTeamIds, history: previousHistory }: Rungs,
  matchId: string,
  hasChallengerWon: boolean | null,
): Rungs {
  const history = previousHistory.flatMap((change) => {
    if (change.type !== 'result' || change.matchId !== matchId) return change;
    return hasChallengerWon === null ? [] : { ...change, hasChallengerWon };
  });
  return { initialTeamIds, history, teamIds: history.reduce(applyRungChange, initialTeamIds) };
}

/** Lists the teams of `after` that are on another rung than in `before`. */
export function listMovedTeamIds(before: Rungs, after: Rungs): string[] {
  return after.teamIds.filter((teamId, index) => before.teamIds[index] !== teamId);
}

function applyRungChange(teamIds: string[], change: RungChange): string[] {
  switch (change.type) {
    case 'roster':
      return [...difference(teamIds, change.leftIds), ...change.joinedIds];
    case 'move': {
      const otherIds = without(teamIds, change.teamId);
      const index = change.rung - 1;
      return [...otherIds.slice(0, index), change.teamId, ...otherIds.slice(index)];
    }
    case 'result':
      return change.hasChallengerWon
        ? promoteChallenger(teamIds, change.challengerId, change.defenderId)
        : teamIds;
  }
}

/** Swaps the two teams, unless one has left or the challenger is already the higher one. */
function promoteChallenger(teamIds: string[], challengerId: string, defenderId: string): string[] {
  const defenderIndex = teamIds.indexOf(defenderId);
  const challengerIndex = teamIds.indexOf(challengerId);
  if (defenderIndex < 0 || challengerIndex < defenderIndex) return teamIds;

  const swappedIds = [...teamIds];
  swappedIds[defenderIndex] = challengerId;
  swappedIds[challengerIndex] = defenderId;
  return swappedIds;
}
