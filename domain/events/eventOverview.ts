import sumBy from 'lodash/sumBy';

import {
  countSpotsTaken,
  getTeamsNeedingApproval,
  getTeamsNeedingPartner,
  getWaitlist,
  type Roster,
} from '@/domain/roster/roster';
import { listLateJoiners, listUndecidedDropouts, type Schedule } from '@/domain/schedule/schedule';

import { isCompetitionReadOnly, type Competition } from './competition';
import { isLadder, type SportEvent } from './event';
import { isActivePhase } from './summarizeEvent';

/** The state of the competitions that an organizer is looking at. */
export interface EventOverview {
  event: SportEvent;
  competitions: Competition[];
  rosters: Roster[];
  disputedCount: number;
  submittedCount: number;
  playedMatchCount: number;
  totalMatchCount: number;
  /** The competitions in which every match is settled. */
  fullyPlayedIds: string[];
  hasDraftMatches: boolean;
  hasPublishedMatches: boolean;
  uncoveredAbsenceCount: number;
  /** The number of teams that the organizer owes cash, in any competition of the event. */
  cashReturnCount: number;
  /** The competitions of those teams. */
  cashReturnCompetitions: Competition[];
  /** Of the selected competition. It is empty unless that is a scheduled season. */
  schedule: Schedule;
}

export type AttentionKind =
  | 'disputes'
  | 'approvals'
  | 'confirmations'
  | 'completed_pools'
  | 'absences'
  | 'dropouts'
  | 'late_joiners'
  | 'partners'
  | 'unpaid'
  | 'cash_returns'
  | 'unpublished_schedule'
  | 'missing_schedule'
  | 'undrawn_pools';

export interface AttentionItem {
  kind: AttentionKind;
  count: number;
  /** The competitions concerned. Empty for an item that is handled across the event. */
  competitions: Competition[];
}

/** Lists what awaits an organizer, most urgent first. */
export function listAttentionItems(overview: EventOverview): AttentionItem[] {
  const cashItem: AttentionItem = {
    kind: 'cash_returns',
    count: overview.cashReturnCount,
    competitions: overview.cashReturnCompetitions,
  };
  return [...listCompetitionItems(overview), cashItem].filter(({ count }) => count > 0);
}

/** Lists the items that lapse when a competition is archived or cancelled. A count may be 0. */
function listCompetitionItems(overview: EventOverview): AttentionItem[] {
  const { event, rosters, schedule, hasDraftMatches, hasPublishedMatches } = overview;
  const writableCompetitions = overview.competitions.filter(
    (competition) => !isCompetitionReadOnly(competition),
  );
  if (writableCompetitions.length === 0) return [];

  function createItem(kind: AttentionKind, getCount: (competition: Competition) => number) {
    const competitions = writableCompetitions.filter((competition) => getCount(competition) > 0);
    return { kind, count: sumBy(competitions, getCount), competitions };
  }
  function createRosterItem(kind: AttentionKind, selectTeams: (roster: Roster) => unknown[]) {
    return createItem(
      kind,
      ({ id }) => rosters.filter((roster) => roster.id === id).flatMap(selectTeams).length,
    );
  }

  const resultItems: AttentionItem[] = [
    { kind: 'disputes', count: overview.disputedCount, competitions: [] },
    { kind: 'confirmations', count: overview.submittedCount, competitions: [] },
  ];
  const isScheduled = event.type === 'league' && !isLadder(event);
  const setupItems: AttentionItem[] = [
    createItem('completed_pools', ({ id, status }) =>
      Number(status === 'pools' && overview.fullyPlayedIds.includes(id)),
    ),
    { kind: 'absences', count: overview.uncoveredAbsenceCount, competitions: [] },
    createItem('dropouts', () => listUndecidedDropouts(schedule).length),
    createRosterItem('late_joiners', (roster) => listLateJoiners(schedule, roster)),
    createRosterItem('approvals', getTeamsNeedingApproval),
    createRosterItem('partners', getTeamsNeedingPartner),
    createRosterItem('unpaid', ({ teams }) =>
      teams.filter(({ status }) => status === 'awaiting_payment'),
    ),
    createItem('unpublished_schedule', () => Number(isScheduled && hasDraftMatches)),
    createItem('missing_schedule', () =>
      Number(isScheduled && !hasDraftMatches && !hasPublishedMatches),
    ),
    createItem('undrawn_pools', ({ id, type, status }) => {
      const hasEntries = rosters.some((roster) => roster.id === id && roster.teams.length > 0);
      return Number(type === 'division' && status === 'open' && hasEntries);
    }),
  ];
  return isActivePhase(event.summary.phase) ? [...resultItems, ...setupItems] : resultItems;
}

export function getRosterTotals({
  competitions,
  rosters,
}: Pick<EventOverview, 'competitions' | 'rosters'>) {
  const playerIds = rosters.flatMap(({ teams }) => teams.flatMap((team) => team.memberIds));
  return {
    capacity: sumBy(competitions, 'capacity'),
    spotsTaken: sumBy(rosters, countSpotsTaken),
    waitlistCount: sumBy(rosters, (roster) => getWaitlist(roster).length),
    /** A player who entered several divisions counts once. */
    playerCount: new Set(playerIds).size,
  };
}
