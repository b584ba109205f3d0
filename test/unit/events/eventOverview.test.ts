import { expect, test } from 'vitest';

import { getRosterTotals, listAttentionItems } from '@/domain/events/eventOverview';
import { createEmptySchedule } from '@/domain/schedule/schedule';
import {
  buildLeagueScope,
  buildTournamentScope,
  EVENT_CREATED_AT,
} from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';

/** Builds an overview in which each of `playerIds` has entered every competition alone. */
function buildOverview(
  { event, competition, divisions = [competition] },
  playerIds: string[] = [],
) {
  const teams = playerIds.map((id) => ({ id, members: [buildPlayer(id)] }));
  return {
    event,
    competitions: divisions,
    rosters: divisions.map((division) =>
      buildRoster({ event, competition: division, now: EVENT_CREATED_AT }, teams),
    ),
    disputedCount: 0,
    submittedCount: 0,
    fullyPlayedIds: [],
    hasDraftMatches: false,
    hasPublishedMatches: true,
    uncoveredAbsenceCount: 0,
    cashReturnCount: 0,
    cashReturnCompetitions: [],
    schedule: createEmptySchedule(competition),
  };
}

function listCounts(overview) {
  return listAttentionItems(overview).map(({ kind, count }) => [kind, count]);
}

test('a published season with confirmed players needs no attention', () => {
  expect(listCounts(buildOverview(buildLeagueScope(), ['a', 'b']))).toEqual([]);
});

test.each([
  [{ requiresApproval: true }, 'approvals'],
  [{ teamFormat: 'doubles' }, 'partners'],
  [{ feeCents: 2000 }, 'unpaid'],
])('two lone players in a league with %o count as %s', (overrides, kind) => {
  expect(listCounts(buildOverview(buildLeagueScope(overrides), ['a', 'b']))).toEqual([[kind, 2]]);
});

test.each([
  [false, 'missing_schedule'],
  [true, 'unpublished_schedule'],
])('with nothing published and hasDraftMatches %s, lists %s', (hasDraftMatches, kind) => {
  const overview = buildOverview(buildLeagueScope());
  const counts = listCounts({ ...overview, hasDraftMatches, hasPublishedMatches: false });
  expect(counts).toEqual([[kind, 1]]);
});

test('a ladder needs no schedule', () => {
  const overview = buildOverview(buildLeagueScope({ format: 'ladder' }));
  expect(listCounts({ ...overview, hasPublishedMatches: false })).toEqual([]);
});

test('disputes come first', () => {
  const overview = buildOverview(buildLeagueScope({ requiresApproval: true }), ['a']);
  expect(listCounts({ ...overview, disputedCount: 3, submittedCount: 1 })[0]).toEqual([
    'disputes',
    3,
  ]);
});

test('an archived season needs no attention', () => {
  const scope = buildLeagueScope({ requiresApproval: true });
  const competitions = [{ ...scope.competition, status: 'archived' }];
  expect(listCounts({ ...buildOverview(scope, ['a']), competitions })).toEqual([]);
});

test.each(['open', 'archived', 'cancelled'])(
  'a season that is %s lists cash to return',
  (status) => {
    const scope = buildLeagueScope();
    const competitions = [{ ...scope.competition, status }];
    const overview = { ...buildOverview(scope), competitions, cashReturnCount: 2 };
    expect(listCounts(overview)).toEqual([['cash_returns', 2]]);
  },
);

test('a tournament adds up its divisions', () => {
  const scope = buildTournamentScope({ requiresApproval: true, divisions: [{}, {}] });
  expect(listCounts(buildOverview(scope, ['a', 'b']))).toEqual([
    ['approvals', 4],
    ['undrawn_pools', 2],
  ]);
});

test('a division without entries needs no pools', () => {
  expect(listCounts(buildOverview(buildTournamentScope()))).toEqual([]);
});

test('totals count a player in two divisions once', () => {
  const scope = buildTournamentScope({ divisions: [{ capacity: 2 }, { capacity: 8 }] });
  expect(getRosterTotals(buildOverview(scope, ['a', 'b', 'c']))).toEqual({
    capacity: 10,
    spotsTaken: 5,
    waitlistCount: 1,
    playerCount: 3,
  });
});

test.each([
  [{ scheduledTeamIds: ['a'] }, [['late_joiners', 1]]],
  [{ dropouts: [{ teamId: 'c', areResultsKept: null }] }, [['dropouts', 1]]],
  [{ dropouts: [{ teamId: 'c', areResultsKept: true }] }, []],
])('a schedule with %j lists %j', (scheduleFields, expectedCounts) => {
  const overview = buildOverview(buildLeagueScope(), ['a', 'b']);
  const schedule = { ...overview.schedule, ...scheduleFields };
  expect(listCounts({ ...overview, schedule })).toEqual(expectedCounts);
});

test.each([
  ['pools', ['division-1'], [['completed_pools', 1]]],
  ['pools', [], []],
  ['finished', ['division-1'], []],
])('a division in %s with %j fully played lists %j', (status, fullyPlayedIds, expected) => {
  const { event, competition } = buildTournamentScope();
  const overview = buildOverview({ event, competition: { ...competition, status } });
  expect(listCounts({ ...overview, fullyPlayedIds })).toEqual(expected);
});
