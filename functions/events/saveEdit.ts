import isEqual from 'lodash/isEqual';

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
import { matchCollection, type Match } from '@/domain/matches/match';
import type { CommandCall } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadRoster } from '@/functions/roster/loadRoster';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';
import { defineMatchJob, runMatchJob } from '@/functions/schedule/writeMatches';

import { loadCompetition, loadEvent } from './loadEvent';
import { notifyParticipants } from './notifyParticipants';
import { saveEvent } from './saveCompetition';

/** Applies the current settings, so that a late batch cannot undo a newer edit. */
export const editMatchesJob = defineMatchJob('editMatches', async (match, unit) =>
  applyEditToMatch({ after: await loadCompetition(unit, match.competitionId) }, match),
);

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
  const edits = await Promise.all(
    competitions.map(async (competition) => {
      const before = await loadCompetition(unit, competition.id);
      const edit = { before, after: { event: editedEvent, competition } };
      assertEditFitsRoster(edit, await loadRoster(unit, competition));
      return edit;
    }),
  );
  const outdatedMatches = await loadOutdatedMatches(
    unit,
    editedEvent.id,
    edits.filter(affectsMatches),
  );

  const event = await saveEvent(unit, editedEvent, competitions);
  await runMatchJob(unit, editMatchesJob, outdatedMatches);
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

/** Returns the matches that `edits` change. Refuses an edit that contradicts a match. */
async function loadOutdatedMatches(
  unit: UnitOfWork,
  eventId: string,
  edits: SettingsEdit[],
): Promise<Match[]> {
  if (edits.length === 0) return [];
  await lockEventSchedule(unit, eventId);
  const matchesByEdit = await Promise.all(
    edits.map(async (edit) => {
      const matches = await unit.query(matchCollection, (reference) =>
        reference.where('competitionId', '==', edit.after.competition.id),
      );
      assertEditFitsMatches(edit, matches);
      return matches.filter((match) => !isEqual(match, applyEditToMatch(edit, match)));
    }),
  );
  return matchesByEdit.flat();
}
