import { CommandError } from '@/domain/core/CommandError';
import { createPoolDraw, planPools } from '@/domain/tournaments/planPools';
import type { CommandCall } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEditableTournament } from '@/functions/events/loadCompetitions';
import { loadRoster } from '@/functions/roster/loadRoster';

import { loadUnsettledMatches } from './loadTournament';

/** Plans the pools of the requested divisions for an organizer. Stages no write. */
export async function prepareDraw(
  unit: UnitOfWork,
  { callerId, input }: CommandCall<{ eventId: string; divisionIds: string[] }>,
) {
  const { tournament, divisions } = await loadEditableTournament(unit, callerId, input.eventId);
  const drawnDivisions = divisions.filter(({ id }) => input.divisionIds.includes(id));
  if (drawnDivisions.length < input.divisionIds.length) {
    throw new CommandError('not-found', 'We couldn’t find that division.');
  }
  const draws = await Promise.all(
    drawnDivisions.map(async (division) =>
      createPoolDraw(division, await loadRoster(unit, division)),
    ),
  );
  const bookedMatches = await loadUnsettledMatches(unit, tournament.id);
  const context = { event: tournament, bookedMatches, earliestStartAt: unit.now };
  return { tournament, draws, matches: planPools(context, draws, generateId) };
}
