import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS } from '@/domain/core/durations';
import { getVenueDayEnd, getVenueInstant } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';
import { getConfirmedTeams } from '@/domain/roster/roster';

import type { AbsencePeriod } from './absence';
import { pairShuffleRounds } from './layOutShuffle';
import { hasReserves, rotateLineups } from './lineups';
import { createDraftMatch, type RosterScope } from './plannedMatch';

/** A no-show is noticed only at the start time, so a round stays editable for this long. */
const GRACE_PERIOD_MS = 10 * MINUTE_MS;

interface ReplanRequest {
  date: string;
  /** All published matches of the season. */
  matches: Match[];
  absences: AbsencePeriod[];
  now: number;
  createMatchId(): string;
}

/** Returns the season's matches, with the players of the rest of `date` picked again. */
export function replanDate(scope: RosterScope, request: ReplanRequest): Match[] {
  const { date, matches, absences, now } = request;
  const { timeZone } = scope.event;
  const earliestStart = Math.max(getVenueInstant(date, '00:00', timeZone), now - GRACE_PERIOD_MS);
  const latestStart = getVenueDayEnd(date, timeZone);
  const isEditable = ({ status, scheduledAt }: Match) =>
    status === 'scheduled' && earliestStart <= scheduledAt && scheduledAt <= latestStart;
  if (!matches.some(isEditable)) {
    throw new CommandError('failed-precondition', 'Every match of that day has started.');
  }

  if (scope.competition.teamFormat === 'shuffle') return replanShuffle(scope, request, isEditable);
  return scope.roster.teams
    .filter(hasReserves)
    .reduce((replanned, team) => rotateLineups(replanned, team, absences, isEditable), matches);
}

/** Pairs whole rounds again. The other dates count as history, to avoid their partnerships. */
function replanShuffle(
  scope: RosterScope,
  { matches, absences, createMatchId }: ReplanRequest,
  isEditable: (match: Match) => boolean,
): Match[] {
  const { courtCount } = scope.event;
  const editableRounds = Object.values(groupBy(matches, 'round')).filter((round) =>
    round.every(isEditable),
  );
  const editableMatches = sortBy(editableRounds.flat(), ['scheduledAt', 'court']);
  const keptMatches = difference(matches, editableMatches);
  const plannedMatches = pairShuffleRounds(
    { teams: getConfirmedTeams(scope.roster), keptMatches, absences, courtCount },
    uniqBy(editableMatches, 'round'),
  );

  const replannedMatches = plannedMatches.flatMap((planned) => {
    const draft = createDraftMatch(scope, createMatchId(), planned);
    if (!draft) return [];
    const roundMatches = editableMatches.filter(({ round }) => round === planned.round);
    const matchIndex = planned.court - 1;
    const existing = roundMatches[matchIndex];
    if (existing) return { ...existing, lineups: draft.lineups, playerIds: draft.playerIds };

    const usedCourts = roundMatches.map(({ court }) => court);
    const freeCourts = difference(range(1, courtCount + 1), usedCourts);
    const court = freeCourts[matchIndex - roundMatches.length] ?? null;
    return { ...draft, court, published: true };
  });
  return [...keptMatches, ...replannedMatches];
}
