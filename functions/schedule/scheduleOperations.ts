import { z } from 'zod';

import { idSchema } from '@/domain/core/fieldSchemas';
import { matchCollection, type Match } from '@/domain/matches/match';
import { notificationPayloadSchema } from '@/domain/notifications/notification';
import type { MatchChange } from '@/domain/schedule/matchChanges';
import { createDraftMatch, type RosterScope } from '@/domain/schedule/plannedMatch';
import { applyReplacement } from '@/domain/schedule/publication';
import { plannedMatchSchema } from '@/domain/schedule/seasonPlan';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

import { stageMatchChanges } from './saveMatchChanges';

/** One step of a schedule job. It holds ids, and is resolved against the state when it runs. */
export const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create_draft'), match: plannedMatchSchema }),
  z.object({ type: z.literal('delete_draft'), draftId: idSchema }),
  z.object({
    type: z.literal('publish'),
    draftId: idSchema.nullable(),
    supersededId: idSchema.nullable(),
  }),
  z.object({
    type: z.literal('notify'),
    userIds: z.array(idSchema),
    payload: notificationPayloadSchema,
  }),
]);
export type Operation = z.infer<typeof operationSchema>;

export function listDraftDeletions(drafts: Match[]): Operation[] {
  return drafts.map(({ id }) => ({ type: 'delete_draft', draftId: id }));
}

export async function applyOperations(
  unit: UnitOfWork,
  scope: RosterScope,
  operations: Operation[],
): Promise<void> {
  const changes = await Promise.all(
    operations.map((operation) => resolveOperation(unit, scope, operation)),
  );
  await stageMatchChanges(unit, scope, changes.flat());
}

/** Stages an operation that needs no current match, or returns its changes for staging. */
async function resolveOperation(
  unit: UnitOfWork,
  scope: RosterScope,
  operation: Operation,
): Promise<MatchChange[]> {
  switch (operation.type) {
    case 'create_draft': {
      const draft = createDraftMatch(scope, generateId(), operation.match);
      return draft ? [{ before: null, after: draft }] : [];
    }
    case 'delete_draft':
      unit.delete(matchCollection.getKey(operation.draftId));
      return [];
    case 'publish': {
      const draft = await findMatch(unit, operation.draftId);
      const superseded = await findMatch(unit, operation.supersededId);
      return applyReplacement({ draft, superseded });
    }
    case 'notify':
      await notifyUsers(unit, {
        ...operation.payload,
        userIds: operation.userIds,
        kind: 'schedule_change',
        deduplicationKey: `schedule:${generateId()}`,
        mentionedUserIds: [],
      });
      return [];
  }
}

async function findMatch(unit: UnitOfWork, matchId: string | null): Promise<Match | null> {
  return matchId === null ? null : unit.get(matchCollection.getKey(matchId));
}
