import { router, useLocalSearchParams } from 'expo-router';

import { PaymentForm } from '@/components/payment/PaymentForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getEventPath, RECEIPTS_PATH } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { joinDetails } from '@/domain/format/text';
import type { Registration } from '@/domain/roster/registration';
import { holdsSpot } from '@/domain/roster/team';
import { combineQueries } from '@/hooks/combineQueries';
import { useIsOnline, useUserId } from '@/hooks/useSession';
import { useCompetition, useEvent } from '@/slices/eventsApi';
import { useBalance } from '@/slices/paymentsApi';
import { useRegistration, useTeam } from '@/slices/rosterApi';

const TITLE = 'Entry fee';

export function PaymentScreen() {
  const { registrationId } = useLocalSearchParams<{ registrationId: string }>();
  const userId = useUserId();
  const registrationQuery = useRegistration(registrationId);
  const isOnline = useIsOnline();
  // A saved registration may name a team that the player has since left, with that team's balance.
  const registration = isOnline && !registrationQuery.isSynced ? undefined : registrationQuery.data;

  // A player who has withdrawn may have lost access to the event and its documents.
  const isEntered = registration?.userId === userId && registration.status !== 'withdrawn';
  const entry = isEntered ? registration : null;
  const queries = {
    registration: { ...registrationQuery, data: registration },
    event: useEvent(registration?.eventId ?? null),
    competition: useCompetition(entry?.competitionId ?? null),
    team: useTeam(entry?.teamId ?? null),
    balance: useBalance(entry?.teamId ?? null),
  };
  const subtitle = joinDetails(queries.event.data?.name, queries.competition.data?.name);
  const team = queries.team.data;

  const hasNoFeeDue = team && (!holdsSpot(team) || team.feeCents === 0);
  if (registration && (!isEntered || hasNoFeeDue || queries.balance.data?.closedAt)) {
    return (
      <StackScreen title={TITLE} subtitle={subtitle}>
        {hasNoFeeDue ? (
          <NoFeeDue registration={registration} isFree={team.feeCents === 0} />
        ) : (
          <SpotReleased event={queries.event.data ?? null} />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen title={TITLE} subtitle={subtitle} isScrollable={false}>
      <QueryBoundary
        query={combineQueries(queries)}
        skeleton={<SkeletonList heroHeight={156} count={3} />}
      >
        {(data) => (
          <PaymentForm
            registration={data.registration}
            team={data.team}
            balance={data.balance}
            event={data.event}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

/** `event` is null if the player can no longer read it. */
function SpotReleased({ event }: { event: SportEvent | null }) {
  return (
    <EmptyState
      icon="timer-off-outline"
      title={
        event?.summary.phase === 'cancelled'
          ? 'This event was cancelled'
          : 'This spot is no longer held'
      }
      message="There’s nothing more to pay. Any refund shows in your receipts."
      action={{ label: 'View receipts', onPress: () => router.replace(RECEIPTS_PATH) }}
      secondaryAction={event ? createViewEventAction(event.id) : undefined}
    />
  );
}

function NoFeeDue({ registration, isFree }: { registration: Registration; isFree: boolean }) {
  return (
    <EmptyState
      icon="credit-card-clock-outline"
      title={isFree ? 'Nothing to pay' : 'Nothing to pay yet'}
      message={
        isFree ? 'Your entry is free.' : 'You only pay once you have a spot. We’ll tell you when.'
      }
      action={createViewEventAction(registration.eventId)}
    />
  );
}

function createViewEventAction(eventId: string) {
  return { label: 'View event', onPress: () => router.dismissTo(getEventPath(eventId)) };
}
