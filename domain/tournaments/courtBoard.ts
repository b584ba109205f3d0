import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import { hasBothLineups, type Match } from '@/domain/matches/match';

/** A match planned further ahead than this belongs to another day of play. */
const MAX_EARLY_START_MS = 12 * HOUR_MS;
const MIN_LATE_START_MS = 5 * MINUTE_MS;

export interface CourtStatus {
  court: number;
  currentMatch: Match | null;
  /** The next match planned for this court. */
  nextMatch: Match | null;
  /** For a free court, the match that should start on it now. No two courts share a player. */
  suggestedMatch: Match | null;
}

interface PlayState {
  currentMatches: Match[];
  /** The other matches without a result, earliest first. */
  waitingMatches: Match[];
}

/**
 * Most players enter only a final score, so a match counts as on court from its start time, once
 * its court and its players are free, until a score is submitted.
 */
export function getPlayState(matches: Match[], now: number): PlayState {
  const currentMatches: Match[] = [];
  const waitingMatches: Match[] = [];
  for (const match of listMatchesToPlay(matches, now)) {
    const isDue =
      match.scheduledAt <= now &&
      canStart(match, currentMatches, now) &&
      currentMatches.every(({ court }) => court !== match.court);
    (match.status !== 'scheduled' || isDue ? currentMatches : waitingMatches).push(match);
  }
  return { currentMatches, waitingMatches: sortBy(waitingMatches, ['scheduledAt', 'court']) };
}

export function canStart(match: Match, currentMatches: Match[], now: number): boolean {
  return (
    hasBothLineups(match) &&
    match.scheduledAt - now < MAX_EARLY_START_MS &&
    currentMatches.every(({ playerIds }) => playerIds.every((id) => !match.playerIds.includes(id)))
  );
}

/** True if the start time of `match` has passed with no point scored, so it may not have begun. */
export function isOverdue({ status, scheduledAt }: Match, now: number): boolean {
  return status === 'scheduled' && now - scheduledAt >= MIN_LATE_START_MS;
}

interface BoardOptions {
  courtCount: number;
  checkedInIds: string[];
  now: number;
}

export function buildCourtBoard(matches: Match[], options: BoardOptions): CourtStatus[] {
  const state = getPlayState(matches, options.now);
  const courts = range(1, options.courtCount + 1);
  const freeCourts = courts.filter((court) => !findOnCourt(state.currentMatches, court));
  const suggestions = assignFreeCourts(selectReadyMatches(state, freeCourts, options), freeCourts);
  return courts.map((court) => ({
    court,
    currentMatch: findOnCourt(state.currentMatches, court),
    nextMatch: findOnCourt(state.waitingMatches, court),
    suggestedMatch: suggestions.get(court) ?? null,
  }));
}

function findOnCourt(matches: Match[], court: number): Match | null {
  return matches.find((match) => match.court === court) ?? null;
}

/** Selects up to one match per free court. Fully checked-in matches go first, then the earliest. */
function selectReadyMatches(
  state: PlayState,
  freeCourts: number[],
  options: BoardOptions,
): Match[] {
  const checkedInIds = new Set(options.checkedInIds);
  const candidates = sortBy(state.waitingMatches, [
    ({ playerIds }) => !playerIds.every((id) => checkedInIds.has(id)),
    'scheduledAt',
    (match) => !freeCourts.some((court) => court === match.court),
  ]);
  const readyMatches: Match[] = [];
  for (const match of candidates) {
    if (readyMatches.length === freeCourts.length) break;
    if (canStart(match, [...state.currentMatches, ...readyMatches], options.now)) {
      readyMatches.push(match);
    }
  }
  return readyMatches;
}

/** A match keeps its planned court if that court is free. */
function assignFreeCourts(matches: Match[], freeCourts: number[]): Map<number, Match | undefined> {
  const stayingMatches = freeCourts.map((court) => findOnCourt(matches, court));
  const movingMatches = matches.filter((match) => !stayingMatches.includes(match));
  return new Map(
    freeCourts.map((court, index) => [court, stayingMatches[index] ?? movingMatches.shift()]),
  );
}
