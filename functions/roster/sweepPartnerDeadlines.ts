import { withdrawPartnerlessTeams } from '@/domain/roster/departures';
import { teamCollection } from '@/domain/roster/team';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';

import { changeRoster } from './changeRoster';
import { loadRosterScope } from './loadRoster';

/** Withdraws each team that lost a partner and has not replaced them in time. */
export function sweepPartnerDeadlines(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    teamCollection,
    (teams) => teams.where('partnerDueAt', '<=', server.getNow()),
    ({ competitionId }) =>
      runAtomically(server, async (unit) =>
        changeRoster(unit, await loadRosterScope(unit, competitionId), {
          cause: 'partner_timeout',
          actorId: null,
          apply: (roster, { now }) => withdrawPartnerlessTeams(roster, now),
        }),
      ),
  );
}
