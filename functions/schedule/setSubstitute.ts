import { usernameCollection } from '@/domain/account/username';
import { CommandError } from '@/domain/core/CommandError';
import type { Competition } from '@/domain/events/competition';
import type { Match } from '@/domain/matches/match';
import { isGuestId } from '@/domain/roster/team';
import { getAbsenceInterval, isAffectedByAbsence } from '@/domain/schedule/absence';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getPlayerOrRefuse, substitutePlayer, type LineupPlayer } from '@/domain/schedule/lineups';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { assertNotStarted } from '@/domain/schedule/matchTimes';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { deriveId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadMatch } from '@/functions/results/loadMatch';
import { loadPlayer } from '@/functions/roster/loadPlayer';
import { loadRoster } from '@/functions/roster/loadRoster';

import { assertSlotsFree, loadMatchesBetween } from './loadMatches';
import { loadEditableSchedule } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const setSubstitute = defineAtomicHandler(
  scheduleCommands.setSubstitute,
  async (unit, { callerId, input }) => {
    const { playerId, substitute: choice } = input;
    const match = await loadMatch(unit, input.matchId);
    const scope = await loadEditableSchedule(unit, callerId, match.competitionId);
    assertNotStarted(match);
    getPlayerOrRefuse(match, playerId);

    const field = choice.type === 'user' ? 'substitute.username' : 'substitute.name';
    const substitute =
      choice.type === 'user'
        ? await loadPlayerByUsername(unit, choice.username, field)
        : await resolveGuest(unit, scope.competition, choice.name);
    const matches = input.isForWholeDay ? await loadDayMatches(unit, match, playerId) : [match];
    const changedMatches = matches.map((each) =>
      substitutePlayer(each, playerId, substitute, field),
    );

    await assertSlotsFree(unit, scope, changedMatches, field);
    await saveMatchChanges(unit, scope, diffMatches(matches, changedMatches), {
      actorId: callerId,
      reason: 'The organizer brought in a substitute.',
    });
    return { matchCount: matches.length };
  },
);

async function loadPlayerByUsername(unit: UnitOfWork, username: string, field: string) {
  const owner = await unit.get(usernameCollection.getKey(username));
  if (!owner) throw new CommandError('not-found', `Nobody has the username @${username}.`, field);
  return loadPlayer(unit, owner.userId);
}

/** Within a competition, guests who have the same name are one player. */
async function resolveGuest(
  unit: UnitOfWork,
  competition: Competition,
  name: string,
): Promise<LineupPlayer> {
  const normalizedName = name.toLowerCase();
  const { teams } = await loadRoster(unit, competition);
  const rosterGuest = teams
    .flatMap(({ members }) => members)
    .find(({ id, displayName }) => isGuestId(id) && displayName.toLowerCase() === normalizedName);
  return (
    rosterGuest ?? { id: `guest-${deriveId(competition.id, normalizedName)}`, displayName: name }
  );
}

/** Loads the player's remaining matches on the date of `match`, in the same schedule. */
async function loadDayMatches(unit: UnitOfWork, match: Match, playerId: string): Promise<Match[]> {
  const interval = getAbsenceInterval(match, { type: 'day' }, unit.now);
  const dayMatches = await loadMatchesBetween(unit, match.eventId, interval);
  return dayMatches.filter(
    (other) =>
      other.competitionId === match.competitionId &&
      other.published === match.published &&
      isAffectedByAbsence(other, { playerId, ...interval }),
  );
}
