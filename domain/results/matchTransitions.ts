import { CommandError } from '@/domain/core/CommandError';
import {
  getSideTeamId,
  isSettled,
  UNPLAYED_FIELDS,
  type Match,
  type ResultLogEntry,
} from '@/domain/matches/match';
import type { Game } from '@/domain/scoring/scoringRules';

import { getResultWinner, isSameResult, resolveResult, type MatchResult } from './matchResult';

const MAX_LOG_ENTRIES = 40;

/** Who changes a result, and when. `actorId` is null for a timed rule. */
export interface ChangeSource {
  actorId: string | null;
  now: number;
  note?: string;
}

/** What the point sequences of a match amount to. */
interface LiveScore {
  games: Game[];
  hasConflict: boolean;
}

/** Applies reconciled point sequences. They never change a settled match or a submitted score. */
export function applyLiveScore(match: Match, { games, hasConflict }: LiveScore): Match {
  if (isSettled(match) || match.isCancelled) return match;

  const hasPoints = games.some(({ pointsA, pointsB }) => pointsA + pointsB > 0);
  return deriveUnsettledFields({
    ...match,
    gameScores: hasPoints ? games : [],
    hasSequenceConflict: hasConflict,
  });
}

/** Sets or corrects the final result without the players' confirmation. */
export function recordFinalResult(match: Match, report: MatchResult, source: ChangeSource): Match {
  const result = resolveOrRefuse(report, match);
  if (isSettled(match)) {
    const isUnchanged = isSameResult(getShownResult(match), result);
    return isUnchanged ? match : settleMatch(match, result, 'corrected', source);
  }
  const wasSubmitted = match.status === 'submitted' && isSameResult(getShownResult(match), result);
  return settleMatch(match, result, wasSubmitted ? 'organizer_confirmed' : 'recorded', source);
}

/** Makes the submitted result final. A match in any other status is returned unchanged. */
export function acceptSubmittedResult(match: Match, source: ChangeSource): Match {
  if (match.status !== 'submitted') return match;
  const action = source.actorId === null ? 'auto_confirmed' : 'organizer_confirmed';
  return settleMatch(match, getShownResult(match), action, source);
}

/** Discards every score of the match, so that it can be played again. The log is kept. */
export function voidMatchResult(match: Match, source: ChangeSource): Match {
  if (match.status === 'scheduled') return match;
  const unplayedMatch = { ...match, ...UNPLAYED_FIELDS, attempt: match.attempt + 1 };
  return appendLogEntry(unplayedMatch, 'voided', null, source);
}

/** Closes an unsettled match whose competition has become read-only. */
export function cancelMatch(match: Match): Match {
  return { ...match, isCancelled: true, autoConfirmAt: null };
}

/** The live, submitted or final result. */
export function getShownResult(match: Match): MatchResult {
  return { games: match.gameScores, concession: match.concession };
}

export function resolveOrRefuse(report: MatchResult, match: Match): MatchResult {
  const resolution = resolveResult(report, match);
  if (!resolution.ok) throw new CommandError('invalid-argument', resolution.reason, 'games');
  return resolution.result;
}

export function settleMatch(
  match: Match,
  { games, concession }: MatchResult,
  action: ResultLogEntry['action'],
  source: ChangeSource,
): Match {
  const result = { games, concession };
  const winnerSide = getResultWinner(result);
  const settledMatch: Match = {
    ...match,
    status: games.length === 0 ? 'forfeit' : 'final',
    gameScores: games,
    concession,
    autoConfirmAt: null,
    winnerSide,
    winnerTeamId: winnerSide && getSideTeamId(match, winnerSide),
    settledAt: match.settledAt ?? source.now,
  };
  return appendLogEntry(settledMatch, action, result, source);
}

/** Derives the status, the displayed score and the auto-confirm time of an unsettled match. */
export function deriveUnsettledFields(match: Match): Match {
  const [submission, counterSubmission] = match.submissions;
  const isDisputed =
    match.disputedBy !== null || match.hasSequenceConflict || counterSubmission !== undefined;

  if (!submission) {
    const playStatus = match.gameScores.length > 0 ? 'live' : 'scheduled';
    return { ...match, status: isDisputed ? 'disputed' : playStatus };
  }
  return {
    ...match,
    status: isDisputed ? 'disputed' : 'submitted',
    gameScores: submission.games,
    concession: submission.concession,
    autoConfirmAt: isDisputed ? null : submission.respondBy,
  };
}

export function appendLogEntry(
  match: Match,
  action: ResultLogEntry['action'],
  result: MatchResult | null,
  { actorId, now, note = '' }: ChangeSource,
): Match {
  const number = getLastLogNumber(match) + 1;
  const entry = { number, action, actorId, result, note, createdAt: now };
  return { ...match, resultLog: [...match.resultLog, entry].slice(-MAX_LOG_ENTRIES) };
}

export function getLastLogNumber(match: Match): number {
  return match.resultLog.at(-1)?.number ?? 0;
}
