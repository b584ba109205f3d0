import {
  findPlayerSide,
  findSubmission,
  hasBothLineups,
  isSettled,
  type Match,
} from '@/domain/matches/match';
import { checkResult } from '@/domain/scoring/checkResult';

import { findSubmissionToConfirm } from './playerActions';

type PlayerMatchAction =
  'submit' | 'submit_live_score' | 'resubmit' | 'report_concession' | 'confirm' | 'dispute';
type OrganizerMatchAction = 'accept' | 'set_final' | 'record_concession' | 'correct' | 'void';
export type MatchAction = 'keep_score' | PlayerMatchAction | OrganizerMatchAction;

interface MatchActions {
  /** At most two. The last is the main action. */
  primary: MatchAction[];
  secondary: MatchAction[];
}

export interface MatchViewer {
  userId: string;
  /** True for an organizer, unless the competition is read-only. */
  canOrganize: boolean;
  /** True while the viewer's own result waits in the outbox. */
  hasQueuedResult: boolean;
}

const NO_ACTIONS: MatchActions = { primary: [], secondary: [] };

/** What the Match page offers. An organizer who plays in the match acts as a player first. */
export function getMatchActions(match: Match, viewer: MatchViewer): MatchActions {
  if (!match.published || match.isCancelled || !hasBothLineups(match)) return NO_ACTIONS;

  const asPlayer = getPlayerActions(match, viewer);
  const asOrganizer = viewer.canOrganize ? getOrganizerActions(match) : NO_ACTIONS;
  if (asPlayer.primary.length === 0) return asOrganizer;

  const organizerExtras = [...asOrganizer.primary, ...asOrganizer.secondary].filter(
    (action) => action === 'set_final' || action === 'void',
  );
  return { primary: asPlayer.primary, secondary: [...asPlayer.secondary, ...organizerExtras] };
}

/** True while the other side's submission has had no response from the side of `playerId`. */
export function isAwaitingResponse(match: Match, playerId: string): boolean {
  return match.submissions.length === 1 && findSubmissionToConfirm(match, playerId) !== null;
}

function getPlayerActions(match: Match, { userId, hasQueuedResult }: MatchViewer): MatchActions {
  const side = findPlayerSide(match, userId);
  if (side === null || isSettled(match) || match.disputedBy !== null) return NO_ACTIONS;
  if (hasQueuedResult || findSubmission(match, side)) {
    return { primary: ['resubmit'], secondary: [] };
  }
  if (isAwaitingResponse(match, userId)) return { primary: ['dispute', 'confirm'], secondary: [] };

  const isLiveScoreComplete = match.status === 'live' && checkResult(match.gameScores, match).ok;
  return {
    primary: isLiveScoreComplete ? ['keep_score', 'submit_live_score'] : ['submit', 'keep_score'],
    secondary: ['report_concession'],
  };
}

function getOrganizerActions(match: Match): MatchActions {
  if (isSettled(match)) return { primary: ['correct'], secondary: ['void'] };
  if (match.status === 'submitted')
    return { primary: ['accept'], secondary: ['set_final', 'void'] };
  if (match.status === 'disputed') {
    const isInPlay = match.submissions.length === 0;
    return { primary: ['set_final'], secondary: isInPlay ? ['keep_score', 'void'] : ['void'] };
  }
  return {
    primary: ['keep_score', 'set_final'],
    secondary: match.status === 'live' ? ['record_concession', 'void'] : ['record_concession'],
  };
}
