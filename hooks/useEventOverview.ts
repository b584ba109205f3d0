import sumBy from 'lodash/sumBy';

import { useAdminScope } from '@/context/AdminScopeContext';
import type { EventOverview } from '@/domain/events/eventOverview';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useDisputedMatches, useSubmittedMatches } from '@/slices/matchesApi';
import { useHasMatches, useMatchCounts } from '@/slices/organizerApi';
import { useReturnableCashBalances } from '@/slices/paymentsApi';
import { useRosters } from '@/slices/rosterApi';
import { useSchedule, useUncoveredAbsences } from '@/slices/scheduleApi';

import { combineQueries } from './combineQueries';

/** Follows the selected season of a league, or all divisions of a tournament. */
export function useEventOverview(): LiveQueryResult<EventOverview | null> {
  const { event, competition, competitions: allCompetitions } = useAdminScope();
  const competitions = event.type === 'league' ? [competition] : allCompetitions;
  const competitionIds = competitions.map(({ id }) => id);
  const matchFilter = { eventId: event.id, competitionId: competition.id };
  const uncoveredAbsences = useUncoveredAbsences(event.id);
  const query = combineQueries({
    schedule: useSchedule({ id: competition.id, eventId: event.id }),
    rosters: useRosters(competitionIds),
    matchCounts: useMatchCounts(competitionIds),
    disputedMatches: useDisputedMatches(event.id),
    submittedMatches: useSubmittedMatches(event.id),
    cashBalances: useReturnableCashBalances(event.id),
    hasDraftMatches: useHasMatches({ ...matchFilter, published: false }),
    hasPublishedMatches: useHasMatches({ ...matchFilter, published: true }),
  });
  if (!query.data) return { ...query, data: query.data };

  const { matchCounts, disputedMatches, submittedMatches, cashBalances, ...loadedFields } =
    query.data;
  const overview = {
    ...loadedFields,
    event,
    competitions,
    disputedCount: disputedMatches.length,
    submittedCount: submittedMatches.length,
    uncoveredAbsenceCount: uncoveredAbsences.length,
    cashReturnCount: cashBalances.length,
    cashReturnCompetitions: allCompetitions.filter(({ id }) =>
      cashBalances.some(({ competitionId }) => competitionId === id),
    ),
    playedMatchCount: sumBy(matchCounts, 'playedCount'),
    totalMatchCount: sumBy(matchCounts, 'totalCount'),
    fullyPlayedIds: matchCounts
      .filter(({ playedCount, totalCount }) => playedCount === totalCount)
      .map(({ id }) => id),
  };
  return { ...query, data: overview };
}
