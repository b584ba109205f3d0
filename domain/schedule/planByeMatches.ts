import difference from 'lodash/difference';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getVenueDate } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';

import type { AbsencePeriod } from './absence';
import type { Bye } from './byes';
import { listSimultaneousMatches } from './clashes';
import { findTeamSide } from './lineups';
import { createDraftMatch, createSidePlanner, type RosterScope } from './plannedMatch';
import { listSlotTimes } from './sessions';

interface ByeMatchRequest {
  teamId: string;
  byes: Bye[];
  /** All matches of the season. */
  matches: Match[];
  absences: AbsencePeriod[];
  now: number;
  createMatchId(): string;
}

/**
 * Drafts a match for `teamId` against each team with an upcoming bye, at most one a round, and
 * moves no other match. A bye whose date has no free slot is skipped.
 */
export function planByeMatches(scope: RosterScope, request: ByeMatchRequest): Match[] {
  const { teamId, matches, absences, now } = request;
  const planSide = createSidePlanner({ teams: scope.roster.teams, keptMatches: matches, absences });
  const upcomingByes = request.byes.filter((bye) => bye.teamId !== teamId && bye.scheduledAt > now);

  const drafts: Match[] = [];
  for (const { round, scheduledAt, teamId: opponentId } of sortBy(upcomingByes, 'scheduledAt')) {
    const otherMatches = [...matches, ...drafts];
    if (otherMatches.some((match) => match.round === round && findTeamSide(match, teamId)))
      continue;

    const draft = createDraftMatch(scope, request.createMatchId(), {
      round,
      scheduledAt,
      court: 1,
      sideA: planSide(opponentId, scheduledAt),
      sideB: planSide(teamId, scheduledAt),
    });
    const placedDraft = draft && moveToFreeSlot(scope, draft, otherMatches, now);
    if (placedDraft) drafts.push(placedDraft);
  }
  return drafts;
}

/** Finds the free slot on the date of `match` that is closest to its time. */
function moveToFreeSlot(
  { event, competition }: RosterScope,
  match: Match,
  otherMatches: Match[],
  now: number,
): Match | undefined {
  const date = getVenueDate(match.scheduledAt, event.timeZone);
  const slotTimes = listSlotTimes(competition, date, event.timeZone).filter((time) => time > now);
  for (const scheduledAt of sortBy(slotTimes, (time) => Math.abs(time - match.scheduledAt))) {
    const movedMatch = { ...match, scheduledAt };
    const bookings = listSimultaneousMatches(movedMatch, otherMatches);
    const [court] = difference(
      range(1, event.courtCount + 1),
      bookings.map((other) => other.court),
    );
    const busyPlayerIds = bookings.flatMap(({ playerIds }) => playerIds);
    const arePlayersFree = match.playerIds.every((id) => !busyPlayerIds.includes(id));
    if (court && arePlayersFree) return { ...movedMatch, court };
  }
  return undefined;
}
