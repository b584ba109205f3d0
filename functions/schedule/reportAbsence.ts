import union from 'lodash/union';

import { CommandError } from '@/domain/core/CommandError';
import { getMatchPath } from '@/domain/core/routes';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import { absenceCollection, describeAbsence, getAbsenceInterval } from '@/domain/schedule/absence';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getPlayerOrRefuse, listPartnerIds } from '@/domain/schedule/lineups';
import { assertNotStarted } from '@/domain/schedule/matchTimes';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { deriveId } from '@/functions/core/ids';
import { loadWritableCompetitionAs } from '@/functions/events/loadEvent';
import { loadMatch } from '@/functions/results/loadMatch';
import { loadRoster } from '@/functions/roster/loadRoster';

import { loadMatchesBetween } from './loadMatches';
import { notifyAbsence } from './notifyAbsence';

export const reportAbsence = defineAtomicHandler(
  scheduleCommands.reportAbsence,
  async (unit, call) => {
    const { callerId, input } = call;
    const { playerId, extent } = input;
    const match = await loadMatch(unit, input.matchId);
    const role = playerId === callerId ? 'viewer' : 'organizer';
    const scope = await loadWritableCompetitionAs(unit, role, callerId, match.competitionId);
    const { event, competition } = scope;
    if (!match.published) {
      throw new CommandError('failed-precondition', 'This match isn’t published yet.');
    }
    const player = getPlayerOrRefuse(match, playerId);
    assertNotStarted(match);
    const interval = getAbsenceInterval(match, extent, unit.now);
    if (interval.endsAt <= unit.now) {
      throw new CommandError('failed-precondition', 'That time has already passed.');
    }

    const missedMatches = await loadMatchesBetween(unit, event.id, interval);
    const partnerIds = missedMatches
      .filter(({ published }) => published)
      .flatMap((missedMatch) => listPartnerIds(missedMatch, playerId));
    const team = findTeamOfPlayer(await loadRoster(unit, competition), playerId);
    const absence = {
      id: deriveId(match.id, playerId),
      eventId: event.id,
      competitionId: competition.id,
      playerId,
      viewerIds: union([playerId], partnerIds, team?.memberIds),
      type: extent.type,
      timeZone: event.timeZone,
      ...interval,
    };
    unit.set(absenceCollection.getKey(absence.id), absence);

    const { predicate, day } = describeAbsence(absence);
    const body = `${player.displayName} ${predicate} on ${day}.`;
    await notifyAbsence(unit, call, { event, absence, body, viewerPath: getMatchPath(match.id) });
    return { absenceId: absence.id };
  },
);
