import { CommandError } from '@/domain/core/CommandError';
import type { Match } from '@/domain/matches/match';
import { withdrawTeam } from '@/domain/roster/departures';
import { listUnpaidTeamIds } from '@/domain/roster/holds';
import { listChangeNotices } from '@/domain/schedule/changeNotices';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { sumRosterRevisions } from '@/domain/tournaments/drawPreview';
import type { PoolDraw } from '@/domain/tournaments/planPools';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { notifyEachUser } from '@/functions/notifications/notifyUsers';
import { changeRoster } from '@/functions/roster/changeRoster';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';
import { writeMatches } from '@/functions/schedule/writeMatches';
import { setStandingsPools, setTotalMatchCount } from '@/functions/standings/updateStandings';

import { prepareDraw } from './prepareDraw';

export const drawPools = defineAtomicHandler(tournamentCommands.drawPools, async (unit, call) => {
  const { callerId, commandId, input } = call;
  await lockEventSchedule(unit, input.eventId);
  const { tournament, draws, matches } = await prepareDraw(unit, call);
  if (input.rosterRevision !== undefined && input.rosterRevision !== sumRosterRevisions(draws)) {
    throw new CommandError('aborted', 'The roster just changed. Check the new preview first.');
  }
  for (const draw of draws) {
    const divisionMatches = matches.filter(({ divisionId }) => divisionId === draw.division.id);
    await stageDraw(unit, draw, divisionMatches, callerId);
  }
  const changes = diffMatches([], matches);
  await writeMatches(unit, tournament.id, changes);

  // Worded across all divisions, so that a player in two of them receives one notification.
  const notices = listChangeNotices(changes).filter(({ playerId }) => playerId !== callerId);
  await notifyEachUser(
    unit,
    notices.map(({ playerId, ...notice }) => ({
      ...notice,
      title: `Pools are set · ${tournament.name}`,
      userIds: [playerId],
      kind: 'schedule_change',
      deduplicationKey: `pools:${commandId}`,
    })),
  );
});

async function stageDraw(unit: UnitOfWork, draw: PoolDraw, matches: Match[], actorId: string) {
  const { division, pools, advancePerPool } = draw;
  const scope = await saveCompetition(unit, { ...division, status: 'pools' });
  // An unpaid team has no pool, so it must not be able to pay after the draw.
  await changeRoster(unit, scope, {
    cause: 'removed',
    actorId,
    apply: (roster) => listUnpaidTeamIds(roster).reduce(withdrawTeam, roster),
  });
  await setStandingsPools(unit, division.id, pools, advancePerPool);
  await setTotalMatchCount(unit, division.id, matches.length);
}
