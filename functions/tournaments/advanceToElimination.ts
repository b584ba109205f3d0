import { CommandError } from '@/domain/core/CommandError';
import type { Division } from '@/domain/events/competition';
import { formatCount } from '@/domain/format/text';
import { isSettled, type Match } from '@/domain/matches/match';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { getEndTime } from '@/domain/schedule/matchTimes';
import { buildStandings } from '@/domain/standings/buildStandings';
import { bracketCollection, type Bracket } from '@/domain/tournaments/bracket';
import { seedQualifiers } from '@/domain/tournaments/bracketSeeds';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { planBracket } from '@/domain/tournaments/planBracket';
import { MIN_DRAW_SIZE } from '@/domain/tournaments/pools';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { loadRoster } from '@/functions/roster/loadRoster';
import { saveMatchChanges } from '@/functions/schedule/saveMatchChanges';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';
import { setTotalMatchCount } from '@/functions/standings/updateStandings';

import {
  loadOrganizedDivision,
  loadResultRecord,
  loadStageMatches,
  loadUnsettledMatches,
} from './loadTournament';

export const advanceToElimination = defineAtomicHandler(
  tournamentCommands.advanceToElimination,
  async (unit, { callerId, input: { divisionId } }) => {
    const { event, competition: division } = await loadOrganizedDivision(
      unit,
      callerId,
      divisionId,
    );
    await lockEventSchedule(unit, event.id);
    const poolMatches = await loadStageMatches(unit, divisionId, 'pool');
    assertPoolsComplete(division, poolMatches);

    const bracket = await createBracket(unit, division);
    const { teams } = await loadRoster(unit, division);
    const bookedMatches = await loadUnsettledMatches(unit, event.id);
    const earliestStartAt = Math.max(unit.now, ...poolMatches.map(getEndTime));
    const context = { event, bracket, teams, bookedMatches, earliestStartAt, now: unit.now };
    const matches = planBracket(context, division);

    unit.set(bracketCollection.getKey(divisionId), bracket);
    const scope = await saveCompetition(unit, { ...division, status: 'elimination' });
    const reason = `You made the ${division.name} bracket.`;
    await saveMatchChanges(unit, scope, diffMatches([], matches), { actorId: callerId, reason });
    await setTotalMatchCount(unit, divisionId, poolMatches.length + matches.length);
  },
);

function assertPoolsComplete({ status }: Division, poolMatches: Match[]): void {
  if (status !== 'pools') {
    const message = status === 'open' ? 'Draw the pools first.' : 'The bracket is already drawn.';
    throw new CommandError('failed-precondition', message);
  }
  const unsettledCount = poolMatches.filter((match) => !isSettled(match)).length;
  if (unsettledCount > 0) {
    const subject = formatCount(unsettledCount, 'pool match needs', 'pool matches need');
    throw new CommandError('failed-precondition', `${subject} a final score first.`);
  }
}

async function createBracket(unit: UnitOfWork, division: Division): Promise<Bracket> {
  const { id, eventId, hasBronzeMatch } = division;
  const seeds = seedQualifiers(buildStandings(await loadResultRecord(unit, id)));
  if (seeds.length < MIN_DRAW_SIZE) {
    throw new CommandError('failed-precondition', 'Too few are left to play a bracket.');
  }
  return {
    id,
    eventId,
    drawId: generateId(),
    revision: 0,
    seeds,
    isSeededByHand: false,
    hasBronzeMatch,
  };
}
