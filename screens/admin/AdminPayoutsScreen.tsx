import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PayoutAccountCard } from '@/components/payouts/PayoutAccountCard';
import { PayoutHistory } from '@/components/payouts/PayoutHistory';
import { PayoutOverview } from '@/components/payouts/PayoutOverview';
import { RemindButton } from '@/components/payouts/RemindButton';
import { TeamFeeSheet } from '@/components/payouts/TeamFeeSheet';
import { Avatar } from '@/components/ui/Avatar';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/layout';
import { useAdminScope } from '@/context/AdminScopeContext';
import type { Balance } from '@/domain/payments/balance';
import { createPaymentsCsv } from '@/domain/payments/paymentsCsv';
import type { Payout } from '@/domain/payments/payout';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import { getRemindablePlayerIds } from '@/domain/payments/reminders';
import { summarizeBalances } from '@/domain/payments/summarizeBalances';
import type { Team } from '@/domain/roster/team';
import { combineQueries } from '@/hooks/combineQueries';
import { useNow } from '@/hooks/useNow';
import { usePayerNames } from '@/hooks/usePayerNames';
import { useUserId } from '@/hooks/useSession';
import { shareCsv } from '@/services/shareCsv';
import { useAllTeams, useBalances, usePayouts } from '@/slices/paymentsApi';
import { describeBalance, getOrganizerBadge } from '@/utils/describeBalance';

/** The money of a whole tournament, or of a league's selected season. */
export function AdminPayoutsScreen() {
  const { event, competition } = useAdminScope();
  const scope = {
    eventId: event.id,
    competitionId: event.type === 'league' ? competition.id : null,
  };
  const query = combineQueries({
    balances: useBalances(scope),
    teams: useAllTeams(scope),
    payouts: usePayouts(event.id),
  });
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList heroHeight={148} />}>
      {(data) => (data.balances.length > 0 ? <PayoutsContent {...data} /> : <NoPayments />)}
    </QueryBoundary>
  );
}

interface PayoutsContentProps {
  balances: Balance[];
  teams: Team[];
  payouts: Payout[];
}

function PayoutsContent({ balances, teams, payouts }: PayoutsContentProps) {
  const { event, competition, competitions } = useAdminScope();
  const { timeZone } = event;
  const now = useNow();
  const getPlayerName = usePayerNames(balances, teams);
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);

  const teamsById = keyBy(teams, 'id');
  const competitionsById = keyBy(competitions, 'id');
  const rows = sortBy(
    balances.map((balance) => ({
      balance,
      teamName: teamsById[balance.id]?.name ?? '',
      competitionName: competitionsById[balance.competitionId]?.name ?? '',
    })),
    [
      ({ balance }) => getReturnableCashCents(balance) === 0,
      ({ balance }) => balance.holdExpiresAt,
      ({ balance }) => balance.closedAt !== null,
      'teamName',
    ],
  );
  const hasDivisions = event.type === 'tournament' && competitions.length > 1;
  const remindableCount = sumBy(balances, (balance) => getRemindablePlayerIds(balance, now).length);
  const exportAction = {
    label: 'Export CSV',
    onPress: () =>
      shareCsv(`${event.name} payments`, createPaymentsCsv(rows, getPlayerName, timeZone)),
  };

  return (
    <>
      <ScreenList
        data={rows}
        gap="none"
        keyExtractor={({ balance }) => balance.id}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <PayoutOverview
              event={event}
              summary={summarizeBalances(balances)}
              currency={balances[0]?.currency ?? competition.currency}
            />
            <SectionHeader title="Payments" action={exportAction} />
          </>
        }
        renderItem={({ item: { balance, teamName, competitionName }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              left={<Avatar name={teamName} />}
              title={teamName}
              subtitle={compact([
                describeBalance(balance, timeZone, now),
                hasDivisions && competitionName,
              ]).join('\n')}
              right={<Pill {...getOrganizerBadge(balance)} />}
              onPress={() => setSelectedTeamId(balance.id)}
            />
          </CardSegment>
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <PayoutHistory
            payouts={payouts.filter(({ teamIds }) => teamIds.some((id) => id in teamsById))}
            timeZone={timeZone}
          />
        }
        footer={
          remindableCount > 0 && <RemindButton eventId={event.id} playerCount={remindableCount} />
        }
      />
      <TeamFeeSheet
        team={teams.find(({ id }) => id === selectedTeamId) ?? null}
        onClose={() => setSelectedTeamId(null)}
      />
    </>
  );
}

function NoPayments() {
  const { event, competition, competitions } = useAdminScope();
  const isOwner = useUserId() === event.organizerId;
  const shownCompetitions = event.type === 'league' ? [competition] : competitions;
  const hasFee = shownCompetitions.some(({ feeCents }) => feeCents > 0);
  return (
    <ScreenBody>
      <EmptyState
        icon="cash-multiple"
        title={hasFee ? 'No payments yet' : 'This event is free'}
        message={
          hasFee
            ? 'Share your invite code. Players pay as soon as they have a spot.'
            : 'With a payout account, you can add a fee in the event’s settings.'
        }
      />
      {isOwner && <PayoutAccountCard />}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
