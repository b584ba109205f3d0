import { createEvents, type EventAttributes } from 'ics';
import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import { SECOND_MS } from '@/domain/core/durations';
import type { SportEvent } from '@/domain/events/event';
import { formatList, joinDetails } from '@/domain/format/text';
import { findPlayerSide, type Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { getEndTime } from '@/domain/schedule/matchTimes';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import { getOppositeSide, SIDES } from '@/domain/scoring/scoringRules';
import { formatCourt } from '@/utils/describeMatch';

export type ExportedMatch = Pick<Match, 'id' | 'scheduledAt' | 'durationMinutes'>;

export interface CalendarInput {
  userId: string;
  matches: Match[];
  events: SportEvent[];
  /** The `exportedMatches` of the previous export. */
  previousMatches: ExportedMatch[];
  now: number;
}

/** SEQUENCE is a signed 32-bit integer, which holds the seconds from this instant until 2093. */
const SEQUENCE_EPOCH = Date.UTC(2025, 0);

/**
 * Creates an iCalendar file. A match keeps its UID and every export has a higher SEQUENCE, so a
 * calendar updates its entry. A future match that has left the schedule is marked as cancelled.
 */
export function createMatchCalendar({
  userId,
  matches,
  events,
  previousMatches,
  now,
}: CalendarInput) {
  const removedMatches = differenceBy(previousMatches, matches, 'id').filter(
    ({ scheduledAt }) => scheduledAt > now,
  );
  const createEntry = (match: ExportedMatch) => ({
    uid: `${match.id}@dinkwell`,
    sequence: Math.floor((now - SEQUENCE_EPOCH) / SECOND_MS),
    start: match.scheduledAt,
    end: getEndTime(match),
    startInputType: 'utc' as const,
    endInputType: 'utc' as const,
  });
  const entries: EventAttributes[] = [
    ...matches.map((match) => ({
      ...createEntry(match),
      status: 'CONFIRMED' as const,
      title: joinDetails(formatTitle(match, userId), formatCourt(match)),
      description: formatDescription(match),
      location: formatLocation(events.find(({ id }) => id === match.eventId)),
    })),
    ...removedMatches.map((match) => ({
      ...createEntry(match),
      status: 'CANCELLED' as const,
      title: 'Cancelled: pickleball match',
    })),
  ];

  const { error, value: content } = createEvents(entries, {
    productId: '-//Dinkwell//Schedule//EN',
  });
  if (!content) throw new Error('createEvents rejected the entries', { cause: error });
  const exportedMatches = [...matches, ...removedMatches].map(
    ({ id, scheduledAt, durationMinutes }) => ({ id, scheduledAt, durationMinutes }),
  );
  return { content, exportedMatches };
}

function formatTitle(match: Match, userId: string): string {
  const side = findPlayerSide(match, userId);
  return side
    ? `Pickleball vs ${match.lineups[getOppositeSide(side)].name}`
    : formatMatchTitle(match);
}

function formatDescription(match: Match): string {
  const sideNames = SIDES.map((side) => {
    const { name, players } = match.lineups[side];
    return formatList(players.map(({ displayName }) => displayName)) || name;
  });
  return [
    joinDetails(match.eventName, match.competitionName, match.roundLabel),
    sideNames.join(' vs '),
    formatScoringRules(match),
  ].join('\n');
}

function formatLocation(event: SportEvent | undefined): string | undefined {
  return event && compact([event.venueName, event.address, event.placeName]).join(', ');
}
