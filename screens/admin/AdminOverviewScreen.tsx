import { router } from 'expo-router';
import { Fragment } from 'react';

import { AttentionList } from '@/components/admin/AttentionList';
import { OverviewFacts } from '@/components/admin/OverviewFacts';
import { OverviewHero } from '@/components/admin/OverviewHero';
import { AnnounceButton } from '@/components/announcements/AnnounceButton';
import { MatchDayLinks } from '@/components/courts/MatchDayLinks';
import { InviteShareCard } from '@/components/invites/InviteShareCard';
import { NewSeasonRow, SeasonEndedNotice } from '@/components/newSeason/NewSeasonLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getCompetitionPath, getEventPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import {
  getRosterTotals,
  listAttentionItems,
  type EventOverview,
} from '@/domain/events/eventOverview';
import { useEventOverview } from '@/hooks/useEventOverview';

export function AdminOverviewScreen() {
  const { event, competition } = useAdminScope();
  const overviewQuery = useEventOverview();
  return (
    <ScreenBody footer={competition.status !== 'archived' && <AnnounceButton event={event} />}>
      <QueryBoundary query={overviewQuery} skeleton={<SkeletonList count={3} heroHeight={140} />}>
        {(overview) => <OverviewSections overview={overview} />}
      </QueryBoundary>
    </ScreenBody>
  );
}

function OverviewSections({ overview }: { overview: EventOverview }) {
  const { event, competition } = useAdminScope();
  const isReadOnly = isCompetitionReadOnly(competition);
  const canStartSeason = event.type === 'league' && !isReadOnly;
  const hasPlayers = getRosterTotals(overview).playerCount > 0;
  const attentionItems = listAttentionItems(overview);
  const isTournamentFinished = event.type === 'tournament' && event.status === 'finished';
  const inviteSection = !isReadOnly && !isTournamentFinished && (
    <Fragment key="invite">
      <SectionHeader title="Invite players" />
      <InviteShareCard event={event} />
    </Fragment>
  );
  const statusSection = (
    <Fragment key="status">
      {(!isReadOnly || attentionItems.length > 0) && (
        <AttentionList eventId={event.id} items={attentionItems} />
      )}
      {!isReadOnly && event.type === 'tournament' && <MatchDayLinks eventId={event.id} />}
      <OverviewFacts overview={overview} />
    </Fragment>
  );

  return (
    <>
      <OverviewHero overview={overview} />
      {canStartSeason && event.summary.phase === 'finished' && (
        <SeasonEndedNotice eventId={event.id} seasonName={competition.name} />
      )}
      {competition.status === 'cancelled' && (
        <Notice
          tone="neutral"
          message="This event is cancelled, and its players have been told. Any refunds are listed under Payouts."
        />
      )}
      {/* The keys keep the QR card open when the first sign-up reorders the sections. */}
      {hasPlayers ? [statusSection, inviteSection] : [inviteSection, statusSection]}
      <PlayerPageLinks />
      {canStartSeason && (
        <>
          <SectionHeader title="What’s next" />
          <Card>
            <NewSeasonRow eventId={event.id} />
          </Card>
        </>
      )}
    </>
  );
}

function PlayerPageLinks() {
  const { event, competition } = useAdminScope();
  return (
    <>
      <SectionHeader title="What players see" />
      <Card>
        <ListRow
          icon="card-text-outline"
          title="Event page"
          onPress={() => router.push(getEventPath(event.id))}
        />
        <ListRow
          icon="podium"
          title="Standings"
          onPress={() => router.push(getCompetitionPath(event.id, 'standings', competition.id))}
        />
        <ListRow
          icon="bullhorn-outline"
          title="News"
          onPress={() => router.push(getCompetitionPath(event.id, 'news', competition.id))}
        />
      </Card>
    </>
  );
}
