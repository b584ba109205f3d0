import without from 'lodash/without';

import { getEventOutcome, shouldLeaveRoster } from '@/domain/account/deletion';
import { getAdminPath } from '@/domain/core/routes';
import { getEventKey, type SportEvent } from '@/domain/events/event';
import { removePlayer } from '@/domain/roster/departures';
import type { Roster } from '@/domain/roster/roster';
import { setInvitees } from '@/domain/roster/team';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { stageEventCancellation } from '@/functions/events/cancellation';
import { loadEvent } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { changeRoster } from '@/functions/roster/changeRoster';
import { loadRosterScope } from '@/functions/roster/loadRoster';

import { hasUnsettledPayout } from './hasUnsettledPayout';
import { loadUser } from './loadUser';
import { listCompetitionIds, loadOrganizedEvents, loadPlayerMatches } from './loadUserActivity';

/** Ends a deleted user's part in current events. The usual observers request any refunds. */
export async function withdrawFromEvents(server: ServerContext, userId: string): Promise<void> {
  for (const { id: eventId } of await loadOrganizedEvents(server, userId)) {
    await runAtomically(server, (unit) => removeOrganizer(unit, eventId, userId));
  }
  for (const competitionId of await listCompetitionIds(server, userId)) {
    await runAtomically(server, (unit) => leaveCompetition(unit, competitionId, userId));
  }
}

async function removeOrganizer(unit: UnitOfWork, eventId: string, userId: string): Promise<void> {
  const event = await loadEvent(unit, eventId);
  if (event.organizerId !== userId) {
    unit.update(getEventKey(eventId), { organizerIds: without(event.organizerIds, userId) });
    return;
  }
  const outcome = getEventOutcome(event, userId);
  if (outcome.type === 'cancel') {
    await stageEventCancellation(unit, event, 'The organizer has closed their account.');
  }
  // Payouts go to the current owner, so the fees of an earlier season delay the transfer.
  if (outcome.type === 'transfer' && !(await hasUnsettledPayout(unit, eventId))) {
    await transferEvent(unit, event, outcome.successorId);
  }
}

async function transferEvent(unit: UnitOfWork, event: SportEvent, successorId: string) {
  const successor = await loadUser(unit, successorId);
  unit.update(getEventKey(event.id), {
    organizerId: successorId,
    organizerName: successor.displayName,
    organizerIds: without(event.organizerIds, event.organizerId),
  });
  await notifyUsers(unit, {
    userIds: [successorId],
    kind: 'invite',
    deduplicationKey: `ownership:${event.id}`,
    title: `You now run ${event.name}`,
    body: 'Its owner has closed their account, so it has passed to you.',
    path: getAdminPath(event.id, 'overview'),
    mentionedUserIds: [],
  });
}

async function leaveCompetition(unit: UnitOfWork, competitionId: string, userId: string) {
  const scope = await loadRosterScope(unit, competitionId);
  const isLeaving = shouldLeaveRoster(scope, await loadPlayerMatches(unit, competitionId, userId));
  await changeRoster(unit, scope, {
    cause: 'left',
    actorId: userId,
    apply: (roster) => removeInvitee(isLeaving ? removePlayer(roster, userId) : roster, userId),
  });
}

function removeInvitee(roster: Roster, userId: string): Roster {
  const teams = roster.teams.map((team) => {
    const invitees = team.invitees.filter(({ id }) => id !== userId);
    return setInvitees(team, invitees);
  });
  return { ...roster, teams };
}
