import sortBy from 'lodash/sortBy';

import { omitRemovedDivisions, type Division, type Season } from './competition';
import {
  competitionSummarySchema,
  type EventPhase,
  type EventSummary,
  type League,
  type SportEvent,
  type Tournament,
} from './event';
import { getVenueDayEnd, getVenueInstant } from './venueTime';

type DerivedField = 'summary' | 'isListed' | 'phaseChangesAt';
type SeasonField = 'currentSeasonId' | 'teamFormat' | 'skillMin' | 'skillMax' | 'capacity';
type Status = Season['status'] | Tournament['status'];

/** Statuses that decide the phase regardless of the clock. */
const PHASES_BY_STATUS: Partial<Record<Status, EventPhase>> = {
  draft: 'draft',
  archived: 'finished',
  finished: 'finished',
  cancelled: 'cancelled',
};

/** Completes a league with every field that derives from its current season and from `now`. */
export function summarizeLeague(
  league: Omit<League, DerivedField | SeasonField>,
  season: Season,
  now: number,
): League {
  const { teamFormat, skillMin, skillMax, capacity } = season;
  const { startDate, endDate, playingDays, startTime, endTime } = season;
  const competitions = [competitionSummarySchema.parse(season)];
  const outline = { startDate, endDate, playingDays, startTime, endTime, competitions };
  return {
    ...league,
    ...deriveFields(league, outline, season, now),
    currentSeasonId: season.id,
    teamFormat,
    skillMin,
    skillMax,
    capacity,
  };
}

/** Completes a tournament with every field that derives from its divisions and from `now`. */
export function summarizeTournament(
  tournament: Omit<Tournament, DerivedField | 'status'>,
  allDivisions: Division[],
  now: number,
): Tournament {
  const { date, startTime, timeZone } = tournament;
  const divisions = sortBy(omitRemovedDivisions(allDivisions), 'sortIndex');
  const status = getTournamentStatus(divisions);
  const startsAt = getVenueInstant(date, startTime, timeZone);
  const outline = {
    startDate: date,
    endDate: date,
    playingDays: [],
    startTime,
    endTime: null,
    competitions: divisions.map((division) => competitionSummarySchema.parse(division)),
  };
  return { ...tournament, ...deriveFields(tournament, outline, { status, startsAt }, now), status };
}

/** A tournament stays in `pools` from the first draw until no division is in or before pools. */
function getTournamentStatus(divisions: Division[]): Tournament['status'] {
  const hasOnlyStatuses = (...statuses: Division['status'][]) =>
    divisions.every(({ status }) => statuses.includes(status));
  if (hasOnlyStatuses('cancelled')) return 'cancelled';
  if (hasOnlyStatuses('finished')) return 'finished';
  if (hasOnlyStatuses('elimination', 'finished')) return 'elimination';
  return hasOnlyStatuses('open') ? 'open' : 'pools';
}

function deriveFields(
  { visibility, timeZone }: Pick<SportEvent, 'visibility' | 'timeZone'>,
  outline: Omit<EventSummary, 'phase'>,
  { status, startsAt }: { status: Status; startsAt: number },
  now: number,
): Pick<SportEvent, DerivedField> {
  const finishesAt = getVenueDayEnd(outline.endDate, timeZone) + 1;
  const phase = PHASES_BY_STATUS[status] ?? getClockPhase(startsAt, finishesAt, now);
  const phaseEnds: Partial<Record<EventPhase, number>> = { open: startsAt, running: finishesAt };
  return {
    summary: { ...outline, phase },
    isListed: visibility === 'public' && isActivePhase(phase),
    phaseChangesAt: phaseEnds[phase] ?? null,
  };
}

function getClockPhase(startsAt: number, finishesAt: number, now: number): EventPhase {
  if (now >= finishesAt) return 'finished';
  return now >= startsAt ? 'running' : 'open';
}

export const ACTIVE_PHASES: EventPhase[] = ['open', 'running'];

export function isActivePhase(phase: EventPhase): boolean {
  return ACTIVE_PHASES.includes(phase);
}
