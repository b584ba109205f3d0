import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';

import type { Season } from '@/domain/events/competition';
import { isGuestId } from '@/domain/roster/team';
import { listChangeNotices } from '@/domain/schedule/changeNotices';
import { listChangedMatches, type MatchChange } from '@/domain/schedule/matchChanges';
import { buildPreview } from '@/domain/schedule/preview';
import { isScheduledSeason } from '@/domain/schedule/schedule';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { grantEventAccess, revokeEventAccess } from '@/functions/events/eventAccess';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { notifyEachUser } from '@/functions/notifications/notifyUsers';
import { loadRoster } from '@/functions/roster/loadRoster';
import { updateStandings } from '@/functions/standings/updateStandings';

import { loadDrafts } from './loadMatches';
import { loadSchedule, updateSchedule } from './loadSchedule';
import { writeMatches } from './writeMatches';

interface ChangeCause {
  /** The user who made the change and is not notified. Null for a sweep. */
  actorId: string | null;
  /** A sentence that opens each notice. It must not contain a player's name. */
  reason?: string;
  /** Players who receive another notification about the change instead. */
  informedIds?: string[];
}

/** Stages `changes` with all that follows from them, and one notice for each affected player. */
export async function saveMatchChanges(
  unit: UnitOfWork,
  scope: CompetitionScope,
  changes: MatchChange[],
  cause: ChangeCause,
): Promise<void> {
  await stageMatchChanges(unit, scope, changes);
  await sendChangeNotices(unit, changes, cause);
  const affectsDraft = changes.some(({ before, after }) => !(after ?? before)?.published);
  if (affectsDraft && isScheduledSeason(scope)) {
    await refreshPreview(unit, scope.competition, changes);
  }
}

/** Stages the matches, their substitutes' access and a scheduled season's total match count. */
export async function stageMatchChanges(
  unit: UnitOfWork,
  scope: CompetitionScope,
  changes: MatchChange[],
): Promise<void> {
  const { teams } = await loadRoster(unit, scope.competition);
  const memberIds = teams.flatMap((team) => team.memberIds);
  for (const change of changes) syncSubstituteAccess(unit, change, memberIds);
  await writeMatches(unit, scope.event.id, changes);

  const addedCount = sumBy(
    changes,
    ({ before, after }) => Number(after?.published ?? false) - Number(before?.published ?? false),
  );
  if (addedCount === 0 || !isScheduledSeason(scope)) return;
  await updateStandings(unit, scope.competition.id, (record) => ({
    ...record,
    totalCount: Math.max(0, (record.totalCount ?? 0) + addedCount),
  }));
}

/** A player from outside the roster needs a grant to see an invite-only event. */
function syncSubstituteAccess(unit: UnitOfWork, change: MatchChange, memberIds: string[]): void {
  const { id, eventId } = change.after === null ? change.before : change.after;
  const grant = `match:${id}` as const;
  const previousIds = change.before?.published ? change.before.playerIds : [];
  const currentIds = change.after?.published ? change.after.playerIds : [];
  for (const userId of difference(currentIds, previousIds, memberIds)) {
    if (!isGuestId(userId)) grantEventAccess(unit, { eventId, userId, grant });
  }
  for (const userId of difference(previousIds, currentIds, memberIds)) {
    if (!isGuestId(userId)) revokeEventAccess(unit, { eventId, userId, grant });
  }
}

async function sendChangeNotices(
  unit: UnitOfWork,
  changes: MatchChange[],
  { actorId, reason, informedIds = [] }: ChangeCause,
): Promise<void> {
  // The notices commit with the change, so a repeat finds nothing to change and sends none.
  const deduplicationKey = `schedule:${generateId()}`;
  const notices = listChangeNotices(changes).filter(
    ({ playerId }) => playerId !== actorId && !informedIds.includes(playerId),
  );
  await notifyEachUser(
    unit,
    notices.map(({ playerId, body, ...notice }) => ({
      ...notice,
      body: reason ? `${reason} ${body}` : body,
      userIds: [playerId],
      kind: 'schedule_change',
      deduplicationKey,
    })),
  );
}

async function refreshPreview(unit: UnitOfWork, season: Season, changes: MatchChange[]) {
  const { job, generation } = await loadSchedule(unit, season);
  // During a job, the stored drafts are incomplete.
  if (job) return;
  const changedDrafts = listChangedMatches(changes).filter(({ published }) => !published);
  const replacedMatches = changes.flatMap(({ before }) => before ?? []);
  const otherDrafts = differenceBy(await loadDrafts(unit, season.id), replacedMatches, 'id');
  const drafts = [...changedDrafts, ...otherDrafts];
  const preview = buildPreview(drafts, generation?.byes ?? []);
  await updateSchedule(unit, season, { preview, generation: preview ? generation : null });
}
