import uniq from 'lodash/uniq';

import { CommandError } from '@/domain/core/CommandError';
import { getItem } from '@/domain/engine/getItem';
import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { getEntrantNoun } from '@/domain/events/labels';
import { scheduleCommands } from '@/domain/schedule/commands';
import { hasReserves } from '@/domain/schedule/lineups';
import { resolveSlot } from '@/domain/schedule/matchTimes';
import {
  createDraftMatch,
  createSidePlanner,
  getConfirmedTeamOrRefuse,
  type RosterScope,
} from '@/domain/schedule/plannedMatch';
import { assertWithinSeasonLimit } from '@/domain/schedule/seasonDates';
import type { PlannedSide } from '@/domain/schedule/seasonPlan';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { assertSlotsFree, loadTeamMatches } from './loadMatches';
import { loadAbsences, loadEditableSeason } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const addMatch = defineAtomicHandler(
  scheduleCommands.addMatch,
  async (unit, { callerId, input }) => {
    const scope = await loadEditableSeason(unit, callerId, input.seasonId);
    assertDateNotPast('date', input.date, scope.event.timeZone, unit.now);
    assertWithinSeasonLimit(scope.competition, input.date, 'date');
    assertSidesValid(scope, input.sideA, input.sideB);

    const slot = resolveSlot(scope.event, input);
    const match = createDraftMatch(scope, generateId(), {
      ...slot,
      round: input.round,
      sideA: await planSide(unit, scope, input.sideA, slot.scheduledAt),
      sideB: await planSide(unit, scope, input.sideB, slot.scheduledAt),
    });
    if (!match) throw new Error('createDraftMatch rejected sides that are on the roster');

    await assertSlotsFree(unit, scope, [match]);
    await saveMatchChanges(unit, scope, [{ before: null, after: match }], { actorId: callerId });
    return { matchId: match.id };
  },
);

function assertSidesValid({ competition }: RosterScope, sideA: string[], sideB: string[]): void {
  const sideSize = competition.teamFormat === 'shuffle' ? 2 : 1;
  const hasFullSides = sideA.length === sideSize && sideB.length === sideSize;
  if (hasFullSides && uniq([...sideA, ...sideB]).length === 2 * sideSize) return;
  const message = `Choose ${2 * sideSize} different ${getEntrantNoun(competition.teamFormat)}s.`;
  throw new CommandError('invalid-argument', message, `sideB.${sideSize - 1}`);
}

async function planSide(
  unit: UnitOfWork,
  { event, competition, roster }: RosterScope,
  teamIds: string[],
  scheduledAt: number,
): Promise<PlannedSide> {
  const teams = teamIds.map((teamId) => getConfirmedTeamOrRefuse(roster, teamId));
  if (competition.teamFormat === 'shuffle') {
    return { teamId: null, playerIds: teams.flatMap(({ memberIds }) => memberIds) };
  }
  const team = getItem(teams, 0);
  if (!hasReserves(team)) return { teamId: team.id, playerIds: team.memberIds };

  const keptMatches = await loadTeamMatches(unit, team);
  const absences = await loadAbsences(unit, event.id);
  return createSidePlanner({ teams, keptMatches, absences })(team.id, scheduledAt);
}
