import { assertNoClashes } from '@/domain/schedule/clashes';
import { scheduleCommands } from '@/domain/schedule/commands';
import { diffMatches, listChangedMatches } from '@/domain/schedule/matchChanges';
import { omitFilledByes } from '@/domain/schedule/publication';
import { replanDate } from '@/domain/schedule/replanDate';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';

import { loadSeasonMatches } from './loadMatches';
import { loadAbsences, loadEditableSeason, updateByes } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const replanDay = defineAtomicHandler(
  scheduleCommands.replanDay,
  async (unit, { callerId, input: { seasonId, date } }) => {
    const scope = await loadEditableSeason(unit, callerId, seasonId);
    const matches = (await loadSeasonMatches(unit, seasonId)).filter(({ published }) => published);
    const replannedMatches = replanDate(scope, {
      date,
      matches,
      absences: await loadAbsences(unit, scope.event.id),
      now: unit.now,
      createMatchId: generateId,
    });

    const changes = diffMatches(matches, replannedMatches);
    assertNoClashes(listChangedMatches(changes), replannedMatches);
    await updateByes(unit, scope, (byes) =>
      omitFilledByes(byes, scope.roster.teams, replannedMatches),
    );
    await saveMatchChanges(unit, scope, changes, {
      actorId: callerId,
      reason: 'The line-ups were replanned.',
    });
    return { changedCount: changes.length };
  },
);
