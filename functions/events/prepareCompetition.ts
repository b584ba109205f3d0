import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import {
  buildDivision,
  buildSeason,
  type CompetitionTimes,
} from '@/domain/events/buildCompetition';
import type { Division, Season } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { SeasonSettings } from '@/domain/events/leagueSettings';
import type { DivisionSettings } from '@/domain/events/tournamentSettings';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { resolveFeeCurrency } from './resolveFeeCurrency';

type ParentEvent = Pick<SportEvent, 'id' | 'organizerId' | 'timeZone'>;

/** Checks the dates and the fee, and builds an open season. The caller saves it. */
export async function prepareSeason(
  unit: UnitOfWork,
  league: ParentEvent,
  settings: SeasonSettings,
): Promise<Season> {
  assertDateNotPast('endDate', settings.endDate, league.timeZone, unit.now);
  const assigned = await assignFields(unit, 'season', league, settings.feeCents);
  return buildSeason(assigned, settings, league.timeZone);
}

/** Checks the fee, and builds an open division. The caller saves it. */
export async function prepareDivision(
  unit: UnitOfWork,
  tournament: ParentEvent,
  settings: DivisionSettings,
  placement: CompetitionTimes & Pick<Division, 'sortIndex'>,
): Promise<Division> {
  const assigned = await assignFields(unit, 'division', tournament, settings.feeCents);
  return buildDivision({ ...assigned, ...placement }, settings);
}

async function assignFields(
  unit: UnitOfWork,
  type: 'season' | 'division',
  event: ParentEvent,
  feeCents: number,
) {
  return {
    id: `${type}-${generateId()}`,
    eventId: event.id,
    status: 'open' as const,
    currency: await resolveFeeCurrency(unit, event.organizerId, feeCents),
    createdAt: unit.now,
  };
}
