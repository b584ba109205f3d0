import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import type { MatchResult } from '@/domain/results/matchResult';
import { findSubmissionToConfirm } from '@/domain/results/playerActions';

import { useMatchOutbox } from './useMatchOutbox';
import { useUserId } from './useSession';

/** A player's result commands for one match. They wait in the outbox, so they work offline. */
export function usePlayerResults(match: Match) {
  const outbox = useMatchOutbox(match);
  const opposingSubmission = findSubmissionToConfirm(match, useUserId());
  const queuedInput = outbox.findPendingInput(resultCommands.submitResult);
  const { id: matchId, attempt } = match;

  function queueSubmission(result: MatchResult) {
    outbox.queueCommand(resultCommands.submitResult, { ...result, matchId, attempt });
  }

  function queueConfirmation() {
    if (!opposingSubmission) return;
    const submissionId = opposingSubmission.id;
    outbox.queueCommand(resultCommands.confirmResult, { matchId, submissionId });
  }

  function queueDispute(ownResult: MatchResult | null, note: string) {
    const submissionId = opposingSubmission?.id;
    outbox.queueCommand(resultCommands.disputeResult, { matchId, submissionId, ownResult, note });
  }

  return {
    opposingSubmission,
    /** The result that this device submitted and the server has not answered. */
    queuedResult: queuedInput && {
      games: queuedInput.games,
      concession: queuedInput.concession ?? null,
    },
    hasQueuedCommand: outbox.hasPendingCommand,
    queueSubmission,
    queueConfirmation,
    queueDispute,
  };
}
