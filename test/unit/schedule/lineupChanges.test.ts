import { describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { setMembers } from '@/domain/roster/team';
import { getAbsenceInterval, isAffectedByAbsence } from '@/domain/schedule/absence';
import { removeShufflePlayer } from '@/domain/schedule/dropouts';
import { applyTeamToMatch, substitutePlayer } from '@/domain/schedule/lineups';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { replanDate } from '@/domain/schedule/replanDate';
import { EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';

import { buildSeasonScope, listClashes, planMatches } from './planFixtures';

const FIRST_DATE = '2027-03-09';

function planShuffle(playerCount: number) {
  const settings = { teamFormat: 'shuffle', courtCount: 2, endTime: '20:00' } as const;
  const scope = buildSeasonScope(playerCount, settings);
  return { scope, ...planMatches(scope, { isCompact: true }) };
}

function replanFirstDate(scope, matches, absences, now = EVENT_CREATED_AT) {
  const createMatchId = () => crypto.randomUUID();
  return replanDate(scope, { date: FIRST_DATE, matches, absences, now, createMatchId });
}

function buildAbsence(match, extent, now = EVENT_CREATED_AT) {
  return { playerId: 't0p0', ...getAbsenceInterval(match, extent, now) };
}

function listFirstDateRounds(matches, playerId: string): number[] {
  return matches
    .filter((match) => getMatchDate(match) === FIRST_DATE && match.playerIds.includes(playerId))
    .map(({ round }) => round);
}

describe('replanning a shuffle date', () => {
  test('leaves a late arrival out until they arrive', () => {
    const { scope, matches } = planShuffle(9);
    const absence = buildAbsence(matches[0], { type: 'late', arrivalTime: '19:00' });
    expect(listFirstDateRounds(replanFirstDate(scope, matches, [absence]), 't0p0')).toEqual([3, 4]);
  });

  test('changes neither a round that has begun nor another date', () => {
    const { scope, matches } = planShuffle(9);
    const now = matches[0].scheduledAt + 45 * MINUTE_MS;
    const absence = buildAbsence(matches[4], { type: 'day' }, now);
    const changes = diffMatches(matches, replanFirstDate(scope, matches, [absence], now));
    expect(new Set(changes.map(({ before }) => before.round))).toEqual(new Set([3, 4]));
  });

  test('keeps the whole of a round in which one match is live', () => {
    const { scope, matches } = planShuffle(9);
    const startedMatches = matches.with(0, { ...matches[0], status: 'live' });
    const replanned = replanFirstDate(scope, startedMatches, [
      buildAbsence(matches[0], { type: 'day' }),
    ]);
    expect(replanned).toEqual(expect.arrayContaining(startedMatches.slice(0, 2)));
  });

  test('closes a court when too few are left, and reopens it when they return', () => {
    const { scope, matches } = planShuffle(8);
    const reduced = replanFirstDate(scope, matches, [buildAbsence(matches[0], { type: 'day' })]);
    const restored = replanFirstDate(scope, reduced, []);
    expect([reduced.length, restored.length]).toEqual([matches.length - 4, matches.length]);
    expect(listClashes(restored)).toEqual([]);
  });

  test('is refused once the date is over', () => {
    const { scope, matches } = planShuffle(8);
    const now = matches[0].scheduledAt + 3 * HOUR_MS;
    expect(() => replanFirstDate(scope, matches, [], now)).toThrow('has started');
  });
});

test('replanning a rotating team fields its other members', () => {
  const scope = buildSeasonScope(4, { teamSize: 3 });
  const { matches } = planMatches(scope, { isCompact: true });
  const replanned = replanFirstDate(scope, matches, [buildAbsence(matches[0], { type: 'day' })]);
  const gameCounts = ['t0p0', 't0p1', 't0p2'].map(
    (id) => listFirstDateRounds(replanned, id).length,
  );
  expect(gameCounts).toEqual([0, 3, 3]);
});

test('an absence reported during play spares the earlier matches', () => {
  const { matches } = planShuffle(4);
  const absence = buildAbsence(matches[1], { type: 'day' }, matches[1].scheduledAt - MINUTE_MS);
  expect(matches.map((match) => isAffectedByAbsence(match, absence))).toEqual([false, true, true]);
});

describe('a player who leaves a shuffle', () => {
  function removeFirstPlayer(playerCount: number) {
    const { scope, matches } = planShuffle(playerCount);
    const context = { teams: scope.roster.teams.slice(1), absences: [], now: EVENT_CREATED_AT };
    const unaffected = matches.filter(({ playerIds }) => !playerIds.includes('t0p0'));
    return { matches, unaffected, remaining: removeShufflePlayer(matches, 't0p0', context) };
  }

  test('is replaced by whoever sits out', () => {
    const { matches, unaffected, remaining } = removeFirstPlayer(9);
    expect(remaining).toHaveLength(matches.length);
    expect(remaining).toEqual(expect.arrayContaining(unaffected));
    expect(remaining.flatMap(({ playerIds }) => playerIds)).not.toContain('t0p0');
    expect(listClashes(remaining)).toEqual([]);
  });

  test('takes their matches along if nobody sits out', () => {
    const { unaffected, remaining } = removeFirstPlayer(8);
    expect(remaining).toEqual(unaffected);
  });
});

describe('a doubles line-up', () => {
  const scope = buildSeasonScope(2, { teamSize: 2 });
  const [team] = scope.roster.teams;
  const [match] = planMatches(scope).matches;
  const substitutedMatch = substitutePlayer(match, 't0p0', buildPlayer('sub'));

  test('renames itself after a substitute, and keeps its team', () => {
    expect(substitutedMatch).toMatchObject({ sideA: 't0', lineups: { A: { name: 'sub & t0p1' } } });
  });

  test('keeps its substitute when the other partner is replaced', () => {
    const changedTeam = setMembers(team, [buildPlayer('t0p0'), buildPlayer('new')]);
    const { playerIds } = applyTeamToMatch(substitutedMatch, team, changedTeam);
    expect(playerIds).toEqual(['sub', 'new', 't1p0', 't1p1']);
  });

  test('refuses an opponent as a substitute', () => {
    expect(() => substitutePlayer(match, 't0p0', buildPlayer('t1p0'))).toThrow('already plays');
  });
});
