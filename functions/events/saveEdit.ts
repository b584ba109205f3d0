import { getEventPath } from '@/domain/core/routes';
import type { Competition } from '@/domain/events/competition';
import { describeEventChange } from '@/domain/events/describeEventChange';
import {
  affectsMatches,
  applyEditToMatch,
  assertEditFitsMatches,
  assertEditFitsRoster,
  type SettingsEdit,
} from '@/domain/events/editRules';
import type { SportEvent } from '@/domain/events/event';
import { matchCollection } from '@/domain/matches/match';
import type { CommandCall } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadRoster } from '@/functions/roster/loadRoster';

import { loadCompetition, loadEvent } from './loadEvent';
import { notifyParticipants } from './notifyParticipants';
import { saveEvent } from './saveCompetition';

/**
 * Checks an organizer's edit against the rosters and matches, stages it, and notifies the players
 * of a new date or venue. `competitions` are edited copies of existing competitions.
 */
export async function saveEdit(
  unit: UnitOfWork,
  { callerId, commandId }: CommandCall,
  editedEvent: SportEvent,
  competitions: Competition[],
): Promise<void> {
  const previousEvent = await loadEvent(unit, editedEvent.id);
  await Promise.all(
    competitions.map(async (competition) => {
      const before = await loadCompetition(unit, competition.id);
      const edit = { before, after: { event: editedEvent, competition } };
      assertEditFitsRoster(edit, await loadRoster(unit, competition));
      if (affectsMatches(edit)) await updateMatches(unit, edit);
    }),
  );

  const event = await saveEvent(unit, editedEvent, competitions);
  const body = describeEventChange(previousEvent, event);
  if (body === null) return;
  await notifyParticipants(unit, event, competitions, {
    actorId: callerId,
    kind: 'schedule_change',
    deduplicationKey: `event-edited:${event.id}:${commandId}`,
    title: `${event.name} has changed`,
    body,
    path: getEventPath(event.id),
  });
}

async function updateMatches(unit: UnitOfWork, edit: SettingsEdit): Promise<void> {
  const matches = await unit.query(matchCollection, (reference) =>
    reference.where('competitionId', '==', edit.after.competition.id),
  );
  assertEditFitsMatches(edit, matches);
  for (const match of matches) {
    unit.set(matchCollection.getKey(match.id), applyEditToMatch(edit, match));
  }
}
