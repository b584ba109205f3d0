import { CommandError } from '@/domain/core/CommandError';
import { eventCommands } from '@/domain/events/commands';
import type { Season } from '@/domain/events/competition';
import { createNewSeasonNotice } from '@/domain/roster/rosterCopy';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyEachUser } from '@/functions/notifications/notifyUsers';
import { copyRoster } from '@/functions/roster/copyRoster';
import { loadRoster } from '@/functions/roster/loadRoster';
import { loadEditableSchedule } from '@/functions/schedule/loadSchedule';

import type { CompetitionScope } from './loadEvent';
import { prepareSeason } from './prepareCompetition';
import { saveEvent } from './saveCompetition';

export const startNewSeason = defineAtomicHandler(
  eventCommands.startNewSeason,
  async (unit, { callerId, input: { seasonId, settings } }) => {
    // The schedule lock prevents a match from being added to the season while it is archived.
    const { event, competition: previous } = await loadEditableSchedule(unit, callerId, seasonId);
    if (event.type !== 'league' || previous.type !== 'season') {
      throw new CommandError('invalid-argument', 'That event isn’t a league.');
    }

    const { format, schedulingMode, copiesRoster } = settings;
    const season = await prepareSeason(unit, event, settings);
    const league = { ...event, format, schedulingMode, currentSeasonId: season.id };
    const scope = {
      event: await saveEvent(unit, league, [{ ...previous, status: 'archived' }, season]),
      competition: season,
    };
    if (copiesRoster) await copyRoster(unit, previous, scope, callerId);
    await notifyPreviousPlayers(unit, previous, scope, callerId);
    return { seasonId: season.id };
  },
);

async function notifyPreviousPlayers(
  unit: UnitOfWork,
  previous: Season,
  scope: CompetitionScope,
  actorId: string,
): Promise<void> {
  const { teams } = await loadRoster(unit, previous);
  const roster = await loadRoster(unit, scope.competition);
  const playerIds = teams.flatMap(({ memberIds }) => memberIds).filter((id) => id !== actorId);
  await notifyEachUser(
    unit,
    playerIds.map((playerId) => ({
      ...createNewSeasonNotice(scope, roster, playerId),
      kind: 'registration',
      userIds: [playerId],
      mentionedUserIds: [],
      deduplicationKey: `new-season:${scope.competition.id}`,
    })),
  );
}
