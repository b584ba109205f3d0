import { getConfirmedTeams } from '@/domain/roster/roster';
import { scheduleCommands } from '@/domain/schedule/commands';
import { isUpcoming } from '@/domain/schedule/matchTimes';
import { createDraftMatch } from '@/domain/schedule/plannedMatch';
import { planSeason } from '@/domain/schedule/planSeason';
import { buildPreview } from '@/domain/schedule/preview';
import { extendSeason } from '@/domain/schedule/seasonDates';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { saveEvent } from '@/functions/events/saveCompetition';

import { loadSeasonMatches } from './loadMatches';
import { loadAbsences, loadEditableSeason, updateSchedule } from './loadSchedule';
import { startJob } from './scheduleJobs';
import { listDraftDeletions, type Operation } from './scheduleOperations';

export const generateSchedule = defineAtomicHandler(
  scheduleCommands.generateSchedule,
  async (unit, { callerId, input }) => {
    const scope = await loadEditableSeason(unit, callerId, input.seasonId);
    const { event, competition: season, roster } = scope;
    const matches = await loadSeasonMatches(unit, season.id);
    const keptMatches = matches.filter((match) => !isUpcoming(match, unit.now));
    const courtCount = Math.max(event.courtCount, input.courtCount ?? 0);

    const { plan, shortfall } = planSeason({
      season: extendSeason(scope, input.endDate ?? season.endDate, 'endDate'),
      timeZone: event.timeZone,
      courtCount,
      teams: getConfirmedTeams(roster),
      keptMatches,
      absences: await loadAbsences(unit, event.id),
      length: input.length,
      isCompact: input.isCompact,
      now: unit.now,
    });
    if (shortfall) return { shortfall };

    if (courtCount > event.courtCount) await saveEvent(unit, { ...event, courtCount });
    const previewMatches = plan.matches.flatMap(
      (match, index) => createDraftMatch(scope, String(index), match) ?? [],
    );
    await updateSchedule(unit, season, {
      preview: buildPreview(previewMatches, plan.byes),
      generation: { keptMatchCount: keptMatches.length, byes: plan.byes },
    });
    await startJob(unit, season, 'generate', [
      ...listDraftDeletions(matches.filter(({ published }) => !published)),
      ...plan.matches.map((match): Operation => ({ type: 'create_draft', match })),
    ]);
    return { shortfall: null };
  },
);
