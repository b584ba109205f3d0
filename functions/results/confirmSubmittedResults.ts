import { matchCollection } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { acceptSubmittedResult } from '@/domain/results/matchTransitions';
import { defineHandler } from '@/functions/core/commandHandler';
import { runAtomically } from '@/functions/core/runAtomically';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEventAs, loadWritableCompetitionAs } from '@/functions/events/loadEvent';

import { saveMatchResult } from './saveMatchResult';

/** Commits each match separately, so that players' concurrent results cannot starve the batch. */
export const confirmSubmittedResults = defineHandler(
  resultCommands.confirmSubmittedResults,
  async (server, { callerId, input }) => {
    await loadEventAs(new UnitOfWork(server), 'organizer', callerId, input.eventId);

    let confirmedCount = 0;
    for (const { matchId, submissionId } of input.submissions) {
      const wasConfirmed = await runAtomically(server, async (unit) => {
        const match = await unit.get(matchCollection.getKey(matchId));
        if (match?.eventId !== input.eventId || match.status !== 'submitted') return false;
        if (match.submissions[0]?.id !== submissionId) return false;

        await loadWritableCompetitionAs(unit, 'organizer', callerId, match.competitionId);
        const source = { actorId: callerId, now: unit.now };
        await saveMatchResult(unit, acceptSubmittedResult(match, source));
        return true;
      });
      if (wasConfirmed) confirmedCount += 1;
    }
    return { confirmedCount };
  },
);
