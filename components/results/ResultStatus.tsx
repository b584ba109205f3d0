import { SequenceComparison } from '@/components/scoring/SequenceComparison';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Match } from '@/domain/matches/match';
import { describeOwnResult } from '@/domain/results/describeResult';
import { isAwaitingResponse } from '@/domain/results/matchActions';
import { getOppositeSide } from '@/domain/scoring/scoringRules';
import { useNow } from '@/hooks/useNow';
import { usePlayerResults } from '@/hooks/usePlayerResults';
import { useUserId } from '@/hooks/useSession';
import { describeAutoConfirm } from '@/utils/describeMatch';

import { SubmissionComparison } from './SubmissionComparison';

/** Explains what an unsettled result is waiting for. */
export function ResultStatus({ match }: { match: Match }) {
  const userId = useUserId();
  const now = useNow();
  const { hasQueuedCommand } = usePlayerResults(match);
  const [submission] = match.submissions;

  if (match.isCancelled) {
    return <Notice tone="neutral" message="Play ended before this match had a final score." />;
  }
  if (!match.published) {
    return <Notice message="This is a draft. Players will see it once it’s published." />;
  }
  if (match.status === 'disputed') return <DisputeStatus match={match} />;
  if (match.status !== 'submitted' || !submission) return null;

  const respondingSide = getOppositeSide(submission.side);
  const message = describeAutoConfirm(match, now);
  if (!isAwaitingResponse(match, userId)) {
    const title = `Waiting for ${match.lineups[respondingSide].name} to confirm`;
    return <Notice icon="timer-sand" title={title} message={message} />;
  }
  if (hasQueuedCommand) return null;
  return (
    <Notice
      tone="warning"
      icon="check-decagram-outline"
      title={`${describeOwnResult(submission, respondingSide)}?`}
      message={`${match.lineups[submission.side].name} sent this score. ${message}`}
    />
  );
}

function DisputeStatus({ match }: { match: Match }) {
  return (
    <Card railTone="danger">
      <ListRow icon="scale-balance" tone="danger" {...describeDispute(match)} />
      <SubmissionComparison match={match} />
      {match.hasSequenceConflict && <SequenceComparison match={match} />}
    </Card>
  );
}

function describeDispute({ disputedBy, submissions }: Match) {
  if (disputedBy !== null) {
    return { title: 'With the organizer', subtitle: 'They will set the final score.' };
  }
  return {
    title: submissions.length > 1 ? 'The sides sent different scores' : 'Two phones disagree',
    subtitle: 'It’s settled when both sides agree on a result, or by the organizer.',
  };
}
