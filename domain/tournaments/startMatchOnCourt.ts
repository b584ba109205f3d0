import partition from 'lodash/partition';

import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS } from '@/domain/core/durations';
import type { Match } from '@/domain/matches/match';
import { getEndTime, moveMatch } from '@/domain/schedule/matchTimes';

import { canStart, getPlayState } from './courtBoard';
import { createPossiblePlayerLookup } from './possiblePlayers';

interface CourtCall {
  matchId: string;
  court: number;
  now: number;
}

/**
 * Moves a match without points to `court` at `now`, and delays the waiting matches that would then
 * share a court or a player with an earlier one. `matches` are the event's unsettled matches.
 */
export function startMatchOnCourt(
  matches: Match[],
  { matchId, court, now }: CourtCall,
): { startedMatch: Match; delayedMatches: Match[] } {
  const { currentMatches: matchesOnCourt, waitingMatches } = getPlayState(matches, now);
  // When play runs late, an overdue match counts as on its court before its players are called.
  const [overdueMatches, currentMatches] = partition(
    matchesOnCourt,
    (other) => other.id === matchId && other.court === court && other.status === 'scheduled',
  );
  const match = [...overdueMatches, ...waitingMatches].find(({ id }) => id === matchId);
  if (!match) refuseStart('That match has already started.');
  if (currentMatches.some((other) => other.court === court))
    refuseStart(`Court ${court} is in use.`);
  if (!canStart(match, currentMatches, now)) refuseStart('That match isn’t ready to start yet.');

  const startedMatch = moveMatch(match, { scheduledAt: now - (now % MINUTE_MS), court });
  const listPlayerIds = createPossiblePlayerLookup(matches);
  // Keyed by player id or court number.
  const busyUntil = new Map<string | number | null, number>();
  const listResources = (booked: Match) => [booked.court, ...listPlayerIds(booked)];
  const bookResources = (booked: Match) =>
    listResources(booked).forEach((resource) => busyUntil.set(resource, getEndTime(booked)));

  bookResources(startedMatch);
  const delayedMatches: Match[] = [];
  for (const waitingMatch of waitingMatches.filter(({ id }) => id !== matchId)) {
    const freeAt = Math.max(...listResources(waitingMatch).map((key) => busyUntil.get(key) ?? 0));
    if (freeAt <= waitingMatch.scheduledAt) continue;
    const delayedMatch = moveMatch(waitingMatch, {
      scheduledAt: freeAt,
      court: waitingMatch.court,
    });
    bookResources(delayedMatch);
    // Players who were already reminded receive a notice of the delay, and no second reminder.
    delayedMatches.push({ ...delayedMatch, isReminded: waitingMatch.isReminded });
  }
  return { startedMatch, delayedMatches };
}

function refuseStart(message: string): never {
  throw new CommandError('failed-precondition', message);
}
