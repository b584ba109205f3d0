import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MatchDetails } from '@/components/match/MatchDetails';
import { MatchLineups } from '@/components/match/MatchLineups';
import { MatchScore } from '@/components/match/MatchScore';
import { MatchActionButtons, MatchActionList } from '@/components/results/MatchActionControls';
import { MatchActionSheet, type FormAction } from '@/components/results/MatchActionSheet';
import { ResultLog } from '@/components/results/ResultLog';
import { ResultStatus } from '@/components/results/ResultStatus';
import { MatchArrangements } from '@/components/schedule/MatchArrangements';
import { OutboxNotice } from '@/components/scoring/OutboxNotice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getScoreboardPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { isOrganizer } from '@/domain/events/event';
import type { Match } from '@/domain/matches/match';
import { getMatchActions, type MatchAction } from '@/domain/results/matchActions';
import { getShownResult } from '@/domain/results/matchTransitions';
import { useInterruptedQueues } from '@/hooks/useMatchOutbox';
import { useOrganizerResults } from '@/hooks/useOrganizerResults';
import { usePlayerResults } from '@/hooks/usePlayerResults';
import { useUserId } from '@/hooks/useSession';
import { applyUnsentScore } from '@/services/scoreSync/applyUnsentScore';
import { useCompetition, useEvent } from '@/slices/eventsApi';
import { useMatch } from '@/slices/matchesApi';

export function MatchScreen() {
  const { id: matchId } = useLocalSearchParams<{ id: string }>();
  const matchQuery = useMatch(matchId);
  return (
    <StackScreen
      title={matchQuery.data?.roundLabel ?? 'Match'}
      subtitle={matchQuery.data?.eventName}
      isScrollable={false}
    >
      <QueryBoundary query={matchQuery} skeleton={<SkeletonList count={3} heroHeight={170} />}>
        {(match) => <MatchContent match={match} />}
      </QueryBoundary>
    </StackScreen>
  );
}

function MatchContent({ match }: { match: Match }) {
  const userId = useUserId();
  const event = useEvent(match.eventId).data ?? null;
  const isEventOrganizer = event !== null && isOrganizer(event, userId);
  const competition = useCompetition(isEventOrganizer ? match.competitionId : null).data ?? null;
  const { queuedResult, hasQueuedCommand, queueConfirmation } = usePlayerResults(match);
  const { saveFinal, confirmAndVoid, isSaving } = useOrganizerResults(match);
  const interruptedQueues = useInterruptedQueues();
  const [sheet, setSheet] = useState<{ action: FormAction; isOpen: boolean } | null>(null);

  const canOrganize = competition !== null && !isCompetitionReadOnly(competition);
  const actions = getMatchActions(applyUnsentScore(match, interruptedQueues), {
    userId,
    canOrganize,
    hasQueuedResult: queuedResult !== null,
  });

  function startAction(action: MatchAction) {
    if (action === 'keep_score') router.push(getScoreboardPath(match.id));
    else if (action === 'confirm') queueConfirmation();
    else if (action === 'accept') void saveFinal(getShownResult(match));
    else if (action === 'void') void confirmAndVoid();
    else setSheet({ action, isOpen: true });
  }

  const footer = actions.primary.length > 0 && (
    <MatchActionButtons
      actions={actions.primary}
      isBusy={isSaving || (hasQueuedCommand && queuedResult === null)}
      onSelect={startAction}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <MatchScore match={match} />
      <OutboxNotice match={match} />
      <ResultStatus match={match} />
      <MatchDetails match={match} event={event} />
      {event && <MatchArrangements match={match} event={event} canOrganize={canOrganize} />}
      <MatchLineups match={match} />
      <MatchActionList actions={actions.secondary} onSelect={startAction} />
      <ResultLog match={match} />
      {sheet && (
        <MatchActionSheet
          key={sheet.action}
          {...sheet}
          match={match}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </ScreenBody>
  );
}
