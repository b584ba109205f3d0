import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveMatchCard } from '@/components/match/LiveMatchCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { getEventPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { findChallengeRefusal, findSeasonRefusal } from '@/domain/ladder/eligibility';
import type { LadderContext } from '@/domain/ladder/ladder';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import { useLadderContext } from '@/hooks/useLadderContext';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useUserId } from '@/hooks/useSession';
import { useLiveMatches } from '@/slices/matchesApi';
import type { RungItem } from '@/utils/ladder/listRungItems';

import { LadderRules } from './LadderRules';
import { OwnRungHero } from './OwnRungHero';
import { RungList } from './RungList';
import { useSendChallenge } from './useSendChallenge';

/** The rungs on the Standings tab of a ladder season. */
export function LadderView({ viewSwitch }: { viewSwitch: ReactNode }) {
  return (
    <QueryBoundary
      query={useLadderContext(useCompetitionScope())}
      skeleton={<SkeletonList count={6} rowHeight={56} heroHeight={180} />}
    >
      {(context) => <PlayerLadder context={context} viewSwitch={viewSwitch} />}
    </QueryBoundary>
  );
}

function PlayerLadder({ context, viewSwitch }: { context: LadderContext; viewSwitch: ReactNode }) {
  const { event, competition, roster, ladder } = context;
  const liveMatches = useMatchesWithUnsentPoints(
    useLiveMatches({ eventId: event.id, competitionId: competition.id }).data,
  );
  const challengeSender = useSendChallenge(competition.id);
  const ownTeam = findTeamOfPlayer(roster, useUserId());

  function renderStatus() {
    if (ownTeam && ladder.rungs.teamIds.includes(ownTeam.id)) {
      return <OwnRungHero context={context} team={ownTeam} challengeSender={challengeSender} />;
    }
    const seasonRefusal = findSeasonRefusal(context);
    return seasonRefusal && <Notice tone="neutral" message={seasonRefusal} />;
  }

  function renderAction(item: RungItem) {
    if (!ownTeam || findChallengeRefusal(context, ownTeam, item.team)) return null;
    return (
      <Button
        label="Challenge"
        accessibilityLabel={`Challenge ${item.team.name}`}
        variant="outline"
        size="small"
        isDisabled={challengeSender.isSending}
        onPress={() => challengeSender.confirmAndSend(item)}
      />
    );
  }

  const notes = !isCompetitionReadOnly(competition) && (
    <>
      {liveMatches?.map((match) => (
        <LiveMatchCard key={match.id} match={match} />
      ))}
      <LadderRules />
    </>
  );
  const status = renderStatus();
  const header = (viewSwitch || status) && (
    <>
      {viewSwitch}
      {status}
    </>
  );
  const openEvent = () => router.dismissTo(getEventPath(event.id));
  return (
    <RungList
      context={context}
      header={header}
      notes={notes}
      emptyAction={{ label: 'See how to join', onPress: openEvent }}
      renderAction={renderAction}
    />
  );
}
