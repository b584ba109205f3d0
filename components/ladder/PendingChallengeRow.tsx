import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getCompetitionPath } from '@/domain/core/routes';
import { formatTimeLeft } from '@/domain/format/duration';
import { joinDetails } from '@/domain/format/text';
import type { ChallengeTurn } from '@/domain/ladder/challengeTurn';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/slices/rosterApi';
import { getChallengeHeadline } from '@/utils/ladder/describeChallenge';

/** One result of `useAwaitedChallenges`, for a list that spans events. */
export function PendingChallengeRow({ turn }: { turn: ChallengeTurn }) {
  const { eventId, seasonId, challenge, step, opponentId } = turn;
  const timeLeft = formatTimeLeft(challenge.deadline, useNow());
  const opponent = useTeam(opponentId).data;
  const title = opponent ? getChallengeHeadline(step, opponent.name) : 'Your ladder challenge';
  const label = step === 'propose_time' ? 'Suggest' : 'Answer';
  return (
    <ListRow
      icon="stairs-up"
      tone="warning"
      title={title}
      subtitle={joinDetails('Ladder', timeLeft)}
      action={
        <Button
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          variant="outline"
          size="small"
          onPress={() => router.push(getCompetitionPath(eventId, 'standings', seasonId))}
        />
      }
    />
  );
}
