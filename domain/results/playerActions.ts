import { CommandError } from '@/domain/core/CommandError';
import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import type { SportEvent } from '@/domain/events/event';
import {
  findPlayerSide,
  findSubmission,
  isSettled,
  type Match,
  type ScoreSubmission,
} from '@/domain/matches/match';
import { getOppositeSide, type Side } from '@/domain/scoring/scoringRules';

import { isSameResult, type MatchResult } from './matchResult';
import {
  appendLogEntry,
  deriveUnsettledFields,
  getLastLogNumber,
  getShownResult,
  recordFinalResult,
  resolveOrRefuse,
  settleMatch,
} from './matchTransitions';

interface PlayerAction {
  actorId: string;
  now: number;
}

export function getAutoConfirmDelayMs(event: SportEvent): number {
  return event.type === 'tournament' ? event.autoConfirmMinutes * MINUTE_MS : DAY_MS;
}

/** The other side's submission, while `playerId` can still confirm it. */
export function findSubmissionToConfirm(match: Match, playerId: string): ScoreSubmission | null {
  const side = findPlayerSide(match, playerId);
  if (side === null || isSettled(match) || match.isCancelled || match.disputedBy !== null) {
    return null;
  }
  return findSubmission(match, getOppositeSide(side));
}

/** Replaces the submission of the actor's side. If it equals the other side's, it confirms. */
export function applySubmission(
  match: Match,
  report: MatchResult,
  action: PlayerAction & { autoConfirmDelayMs: number },
): Match {
  const side = getActorSide(match, action);
  const result = resolvePlayerReport(report, match);
  if (isSettled(match)) return keepMatchingFinal(match, result);

  const opposingSubmission = findSubmissionToConfirm(match, action.actorId);
  if (opposingSubmission && isSameResult(opposingSubmission, result)) {
    return settleMatch(match, result, 'confirmed', action);
  }
  const ownSubmission = findSubmission(match, side);
  if (ownSubmission && isSameResult(ownSubmission, result)) return match;

  const respondBy = action.now + action.autoConfirmDelayMs;
  const submittedMatch = upsertSubmission(match, { ...result, side, respondBy }, action);
  return appendLogEntry(deriveUnsettledFields(submittedMatch), 'submitted', result, action);
}

/** Settles the match for an organizer who kept its score. It never corrects a final. */
export function applyRefereeSubmission(
  match: Match,
  report: MatchResult,
  action: PlayerAction,
): Match {
  if (isSettled(match)) return keepMatchingFinal(match, resolveOrRefuse(report, match));
  return recordFinalResult(match, report, action);
}

export function applyConfirmation(match: Match, submissionId: string, action: PlayerAction): Match {
  const side = getActorSide(match, action);
  const submission = match.submissions.find(({ id }) => id === submissionId);
  if (!submission) throw createScoreChangedError();
  if (submission.side === side) {
    throw new CommandError('permission-denied', 'Only the other side can confirm this score.');
  }
  if (isSettled(match)) return keepMatchingFinal(match, submission);
  if (match.disputedBy !== null) {
    throw new CommandError(
      'failed-precondition',
      'This score was disputed, so the organizer will set the final.',
    );
  }
  return settleMatch(match, submission, 'confirmed', action);
}

export function applyDispute(
  match: Match,
  ownReport: MatchResult | null,
  action: PlayerAction & { note: string; submissionId?: string },
): Match {
  const side = getActorSide(match, action);
  if (isSettled(match)) throw createAlreadyFinalError();

  const opposingSubmission = findSubmission(match, getOppositeSide(side));
  if (!opposingSubmission) {
    throw new CommandError('failed-precondition', 'The other side hasn’t sent a score to dispute.');
  }
  if ((action.submissionId ?? opposingSubmission.id) !== opposingSubmission.id) {
    throw createScoreChangedError();
  }
  const ownResult = ownReport && resolvePlayerReport(ownReport, match);
  const counteredMatch = ownResult
    ? upsertSubmission(match, { ...ownResult, side, respondBy: action.now }, action)
    : match;
  const disputedBy = match.disputedBy ?? action.actorId;
  const disputedMatch = deriveUnsettledFields({ ...counteredMatch, disputedBy });
  return appendLogEntry(disputedMatch, 'disputed', ownResult, action);
}

function getActorSide(match: Match, { actorId }: PlayerAction): Side {
  const side = findPlayerSide(match, actorId);
  if (side === null) {
    throw new CommandError('permission-denied', 'Only a player in this match can do that.');
  }
  return side;
}

function resolvePlayerReport(report: MatchResult, match: Match): MatchResult {
  if (report.concession?.kind === 'double_forfeit') {
    throw new CommandError('permission-denied', 'Only an organizer can record a double forfeit.');
  }
  return resolveOrRefuse(report, match);
}

function upsertSubmission(
  match: Match,
  fields: Omit<ScoreSubmission, 'id' | 'submittedBy' | 'createdAt'>,
  { actorId, now }: PlayerAction,
): Match {
  const id = `submission-${getLastLogNumber(match) + 1}`;
  const otherSubmissions = match.submissions.filter(({ side }) => side !== fields.side);
  const submission = { ...fields, id, submittedBy: actorId, createdAt: now };
  return { ...match, submissions: [...otherSubmissions, submission] };
}

/** A queued action may arrive after the match was settled. It succeeds if it agrees. */
function keepMatchingFinal(match: Match, result: MatchResult): Match {
  if (!isSameResult(getShownResult(match), result)) throw createAlreadyFinalError();
  return match;
}

function createScoreChangedError(): CommandError {
  return new CommandError(
    'failed-precondition',
    'The score changed after you saw it. Open the match and check it again.',
  );
}

function createAlreadyFinalError(): CommandError {
  return new CommandError(
    'failed-precondition',
    'This result is already final. Ask the organizer to correct it.',
  );
}
