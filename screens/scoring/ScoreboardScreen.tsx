import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { OutboxNotice } from '@/components/scoring/OutboxNotice';
import { Scoreboard } from '@/components/scoring/Scoreboard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';
import { getMatchPath } from '@/domain/core/routes';
import { isOrganizer } from '@/domain/events/event';
import { resultCommands } from '@/domain/results/commands';
import { isAwaitingResponse } from '@/domain/results/matchActions';
import { findClosedReason } from '@/domain/scoring/findClosedReason';
import { useIsCommandPending, useRefusedQueue } from '@/hooks/useMatchOutbox';
import { useUserId } from '@/hooks/useSession';
import { useEvent } from '@/slices/eventsApi';
import { useMatch } from '@/slices/matchesApi';
import { selectIsOutboxRestored } from '@/slices/outboxSlice';

export function ScoreboardScreen() {
  const { id: matchId } = useLocalSearchParams<{ id: string }>();
  const userId = useUserId();
  const matchQuery = useMatch(matchId);
  const match = matchQuery.data;
  const isPlayer = match?.playerIds.includes(userId) ?? false;
  const { data: event } = useEvent(match && !isPlayer ? match.eventId : null);
  const isOutboxRestored = useSelector(selectIsOutboxRestored);
  const isResultQueued = useIsCommandPending(matchId, resultCommands.submitResult);
  const isRefused = useRefusedQueue(matchId) !== undefined;
  const closedReason = match && findClosedReason(match, isResultQueued);

  if (match && isOutboxRestored && !closedReason) {
    const canScore = isPlayer || (event ? isOrganizer(event, userId) : false);
    return (
      <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
        <Scoreboard match={match} canScore={canScore} />
      </FontScaleLimit>
    );
  }

  const skeleton = <SkeletonList count={2} rowHeight={220} />;
  const label = match && isAwaitingResponse(match, userId) ? 'Confirm or dispute' : 'View match';
  const action = { label, onPress: () => router.dismissTo(getMatchPath(matchId)) };
  return (
    <StackScreen title="Scoreboard">
      <OutboxNotice match={{ id: matchId }} />
      <QueryBoundary query={matchQuery} skeleton={skeleton} missing={isRefused ? null : undefined}>
        {() =>
          closedReason ? (
            <EmptyState icon="scoreboard-outline" {...closedReason} action={action} />
          ) : (
            skeleton
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
