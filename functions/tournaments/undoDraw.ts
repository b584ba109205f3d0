import { CommandError } from '@/domain/core/CommandError';
import type { Division } from '@/domain/events/competition';
import type { Match } from '@/domain/matches/match';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { bracketCollection } from '@/domain/tournaments/bracket';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { assertErasureAgreed } from '@/domain/tournaments/erasedResults';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';
import { updateStandings } from '@/functions/standings/updateStandings';

import { loadOrganizedDivision, loadStageMatches } from './loadTournament';
import { saveDivisionMatches } from './saveDivisionMatches';

const LATEST_STAGES: Partial<Record<Division['status'], Match['stage']>> = {
  pools: 'pool',
  elimination: 'elimination',
  finished: 'elimination',
};

export const undoDraw = defineAtomicHandler(
  tournamentCommands.undoDraw,
  async (unit, { callerId, input: { divisionId, stage, agreement } }) => {
    const scope = await loadOrganizedDivision(unit, callerId, divisionId);
    if (LATEST_STAGES[scope.competition.status] !== stage) {
      throw new CommandError('failed-precondition', 'Only the latest draw can be undone.');
    }
    await lockEventSchedule(unit, scope.event.id);
    const deletions = diffMatches(await loadStageMatches(unit, divisionId, stage), []);
    assertErasureAgreed(deletions, agreement);
    await saveDivisionMatches(unit, scope, deletions);

    const isBracket = stage === 'elimination';
    if (isBracket) unit.delete(bracketCollection.getKey(divisionId));
    await updateStandings(unit, divisionId, (record) =>
      isBracket
        ? { ...record, totalCount: (record.totalCount ?? 0) - deletions.length }
        : { ...record, pools: [], advancePerPool: null, totalCount: null },
    );
    await saveCompetition(unit, { ...scope.competition, status: isBracket ? 'pools' : 'open' });
  },
);
