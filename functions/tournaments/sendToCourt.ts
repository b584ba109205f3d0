import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import { CommandError } from '@/domain/core/CommandError';
import { getMatchPath } from '@/domain/core/routes';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { startMatchOnCourt } from '@/domain/tournaments/startMatchOnCourt';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { loadMatch } from '@/functions/results/loadMatch';
import { saveMatchChanges, stageMatchChanges } from '@/functions/schedule/saveMatchChanges';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';

import { loadOrganizedDivision, loadUnsettledMatches } from './loadTournament';

export const sendToCourt = defineAtomicHandler(
  tournamentCommands.sendToCourt,
  async (unit, { callerId, commandId, input }) => {
    const { competitionId } = await loadMatch(unit, input.matchId);
    const scope = await loadOrganizedDivision(unit, callerId, competitionId);
    if (input.court > scope.event.courtCount) {
      throw new CommandError('invalid-argument', `There is no Court ${input.court}.`, 'court');
    }
    await lockEventSchedule(unit, scope.event.id);
    const matches = await loadUnsettledMatches(unit, scope.event.id);
    const { startedMatch, delayedMatches } = startMatchOnCourt(matches, {
      ...input,
      now: unit.now,
    });

    const [startChanges, delays] = partition(
      diffMatches(matches, unionBy([startedMatch], delayedMatches, matches, 'id')),
      ({ after }) => after?.id === startedMatch.id,
    );
    const { playerIds } = startedMatch;
    await stageMatchChanges(unit, scope, startChanges);
    await saveMatchChanges(unit, scope, delays, { actorId: callerId });
    await notifyUsers(unit, {
      userIds: playerIds.filter((id) => id !== callerId),
      kind: 'schedule_change',
      title: `You’re up on Court ${input.court}`,
      body: `${formatMatchTitle(startedMatch)} starts now.`,
      path: getMatchPath(startedMatch.id),
      deduplicationKey: `court-call:${commandId}`,
      mentionedUserIds: playerIds,
    });
  },
);
