import { getEventKey } from '@/domain/events/event';
import { getDeactivationTime } from '@/domain/roster/registration';
import { countSpotsTaken, rosterCollection } from '@/domain/roster/roster';
import { listRosterNotices } from '@/domain/roster/rosterNotices';
import { diffRosters, type RosterChange, type RosterUpdate } from '@/domain/roster/rosterUpdate';
import { settleRoster } from '@/domain/roster/settleRoster';
import { teamCollection } from '@/domain/roster/team';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

import { loadRoster } from './loadRoster';
import { ROSTER_OBSERVERS } from './rosterObservers';
import { syncAccessGrants } from './syncAccessGrants';
import { syncRegistrations } from './syncRegistrations';

/** The only writer of rosters: applies `change`, settles it, and stages all that follows from it. */
export async function changeRoster(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
  { cause, actorId, apply }: RosterChange,
): Promise<RosterUpdate> {
  const context = { event, competition, now: unit.now };
  const before = await loadRoster(unit, competition);
  const after = {
    ...settleRoster(apply(before, context), context),
    revision: before.revision + 1,
    deactivatesAt: getDeactivationTime(context),
  };
  const teamChanges = diffRosters(before, after);
  const update = { event, competition, before, after, cause, actorId, teamChanges };

  unit.set(rosterCollection.getKey(competition.id), after);
  if (teamChanges.length === 0) return update;

  for (const { after: team } of teamChanges) unit.set(teamCollection.getKey(team.id), team);
  syncSpotsTaken(unit, update);
  syncAccessGrants(unit, update);
  await Promise.all([syncRegistrations(unit, update), sendNotices(unit, update)]);
  await runObservers(unit, update);
  return update;
}

/** The roster's precondition serializes this write, so divisions do not contend on their event. */
function syncSpotsTaken(unit: UnitOfWork, { event, before, after }: RosterUpdate): void {
  const spotCount = countSpotsTaken(after);
  if (spotCount === countSpotsTaken(before)) return;
  unit.merge(getEventKey(event.id), { spotsTaken: { [after.id]: spotCount } });
}

async function sendNotices(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  const { id, revision } = update.after;
  await Promise.all(
    listRosterNotices(update).map((notice, index) =>
      notifyUsers(unit, { ...notice, deduplicationKey: `roster:${id}:${revision}:${index}` }),
    ),
  );
}

async function runObservers(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  const followUps: RosterChange[] = [];
  for (const observe of ROSTER_OBSERVERS) {
    const followUp = await observe(unit, update);
    if (followUp) followUps.push(followUp);
  }
  for (const followUp of followUps) await changeRoster(unit, update, followUp);
}
