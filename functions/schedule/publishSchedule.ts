import partition from 'lodash/partition';

import { CommandError } from '@/domain/core/CommandError';
import { MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { getVenueDate } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';
import type { NotificationPayload } from '@/domain/notifications/notification';
import { listAffectedPlayerIds } from '@/domain/schedule/changeNotices';
import { findClash } from '@/domain/schedule/clashes';
import { scheduleCommands } from '@/domain/schedule/commands';
import { isMovable, isUpcoming } from '@/domain/schedule/matchTimes';
import {
  applyReplacement,
  listScheduledTeams,
  omitFilledByes,
  pairReplacements,
} from '@/domain/schedule/publication';
import { hasBeenPublished, type Schedule } from '@/domain/schedule/schedule';
import { extendSeason } from '@/domain/schedule/seasonDates';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { saveCompetition } from '@/functions/events/saveCompetition';

import { loadSeasonMatches } from './loadMatches';
import { loadEditableSeason, updateByes, updateSchedule } from './loadSchedule';
import { startJob } from './scheduleJobs';
import type { Operation } from './scheduleOperations';

export const publishSchedule = defineAtomicHandler(
  scheduleCommands.publishSchedule,
  async (unit, { callerId, input }) => {
    const scope = await loadEditableSeason(unit, callerId, input.seasonId);
    const { event, competition: season, roster, schedule } = scope;
    const { generation } = schedule;
    const matches = await loadSeasonMatches(unit, season.id);
    const { drafts, supersededMatches, keptMatches } = classifyMatches(matches, schedule, unit.now);

    const lastStart = Math.max(...drafts.map(({ scheduledAt }) => scheduledAt));
    const extendedSeason = extendSeason(scope, getVenueDate(lastStart, event.timeZone), 'seasonId');
    await saveCompetition(unit, { ...extendedSeason, status: 'active' });
    await updateByes(unit, scope, (byes) =>
      omitFilledByes(generation?.byes ?? byes, roster.teams, drafts),
    );
    const scheduledTeams = listScheduledTeams(roster.teams, [...keptMatches, ...drafts]);
    const scheduledTeamIds = scheduledTeams.map(({ id }) => id);
    await updateSchedule(unit, season, { preview: null, generation: null, scheduledTeamIds });

    const replacements = pairReplacements(drafts, supersededMatches);
    const affectedIds = listAffectedPlayerIds(replacements.flatMap(applyReplacement));
    await startJob(unit, season, 'publish', [
      ...replacements.map(({ draft, superseded }): Operation => ({
        type: 'publish',
        draftId: draft?.id ?? null,
        supersededId: superseded?.id ?? null,
      })),
      {
        type: 'notify',
        userIds: affectedIds.filter((userId) => userId !== callerId),
        payload: describePublication(event.name, schedule),
      },
    ]);
  },
);

/** Refuses if there is no draft, or if the matches that it was generated around have changed. */
function classifyMatches(matches: Match[], { generation }: Schedule, now: number) {
  const [publishedMatches, drafts] = partition(matches, 'published');
  if (drafts.length === 0) {
    throw new CommandError('failed-precondition', 'There’s no draft to publish.');
  }
  const [supersededMatches, keptMatches] = partition(
    publishedMatches,
    (match) => generation !== null && isUpcoming(match, now),
  );
  const clashesWithDraft = (match: Match) => isMovable(match) && findClash(match, drafts) !== null;
  const isStale =
    generation !== null &&
    (generation.keptMatchCount !== keptMatches.length || keptMatches.some(clashesWithDraft));
  if (isStale) {
    const message = 'Play has moved on since this draft was made. Generate it again.';
    throw new CommandError('failed-precondition', message);
  }
  return { drafts, supersededMatches, keptMatches };
}

function describePublication(eventName: string, schedule: Schedule): NotificationPayload {
  const path = MY_SCHEDULE_PATH;
  return hasBeenPublished(schedule)
    ? { title: `Schedule change · ${eventName}`, body: 'Your upcoming matches have changed.', path }
    : { title: `The schedule is out · ${eventName}`, body: 'See when and where you play.', path };
}
