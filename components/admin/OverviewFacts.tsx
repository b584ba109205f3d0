import { router } from 'expo-router';
import compact from 'lodash/compact';

import { FactGrid, type Fact } from '@/components/ui/FactGrid';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getAdminPath, getCompetitionPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { getRosterTotals, type EventOverview } from '@/domain/events/eventOverview';
import { formatExactMoney } from '@/domain/format/money';
import { summarizeBalances } from '@/domain/payments/summarizeBalances';
import { useLiveMatches } from '@/slices/matchesApi';
import { useBalances } from '@/slices/paymentsApi';

export function OverviewFacts({ overview }: { overview: EventOverview }) {
  const { event, competition } = useAdminScope();
  const feeFacts = useFeeFacts(overview);
  const liveCount = useLiveMatches({ eventId: event.id }).data?.length;
  const { playerCount, waitlistCount } = getRosterTotals(overview);
  const { playedMatchCount, totalMatchCount } = overview;
  const isOngoing = !isCompetitionReadOnly(competition);
  const openRoster = () => router.replace(getAdminPath(event.id, 'roster', competition.id));
  const openMatches = () => router.push(getCompetitionPath(event.id, 'matches', competition.id));

  const facts = compact<Fact>([
    { label: 'Players', value: String(playerCount), onPress: openRoster },
    isOngoing && { label: 'On the waitlist', value: String(waitlistCount), onPress: openRoster },
    {
      label: 'Matches played',
      value: totalMatchCount ? `${playedMatchCount} of ${totalMatchCount}` : `${playedMatchCount}`,
      onPress: openMatches,
    },
    isOngoing && {
      label: 'Live now',
      value: String(liveCount ?? '–'),
      tone: liveCount ? 'warning' : 'neutral',
      onPress: openMatches,
    },
    ...feeFacts,
  ]);
  return <FactGrid facts={facts} />;
}

/** Returns no facts for a free event, or until the balances have loaded. */
function useFeeFacts({ event, competitions }: EventOverview): Fact[] {
  const paidCompetition = competitions.find(({ feeCents }) => feeCents > 0);
  const competitionId = paidCompetition?.type === 'season' ? paidCompetition.id : null;
  const balances = useBalances(paidCompetition ? { eventId: event.id, competitionId } : null).data;
  if (!paidCompetition || !balances) return [];

  const { id, currency } = paidCompetition;
  const { collectedCents, owedByTeamsCents } = summarizeBalances(balances);
  const openPayouts = () => router.replace(getAdminPath(event.id, 'payouts', id));
  return [
    { label: 'Collected', value: formatExactMoney(collectedCents, currency), onPress: openPayouts },
    {
      label: 'Still owed',
      value: formatExactMoney(owedByTeamsCents, currency),
      onPress: openPayouts,
    },
  ];
}
