import { describe, expect, test } from 'vitest';

import type { Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';
import { createLineup } from '@/domain/schedule/lineups';
import { buildStandings } from '@/domain/standings/buildStandings';
import { applyMatch } from '@/domain/standings/recordedResults';
import {
  applyRoster,
  createResultRecord,
  type ResultRecord,
} from '@/domain/standings/resultRecord';
import { buildGames, buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import { buildPlayer, buildTeam } from '@/test/fixtures/rosterDocuments';

function buildPair(id: string): Team {
  return buildTeam(id, [buildPlayer(`${id}1`), buildPlayer(`${id}2`)], { name: id });
}

const [teamA, teamB, teamC, teamD] = [
  buildPair('a'),
  buildPair('b'),
  buildPair('c'),
  buildPair('d'),
];
const emptyRecord = createResultRecord({
  id: 'season-1',
  eventId: 'league-1',
  teamFormat: 'doubles',
});
const unplayedRecord = applyRoster(emptyRecord, [teamA, teamB, teamC, teamD]);

function buildFinal(winner: Team, loser: Team, overrides: Partial<Match> = {}): Match {
  return buildMatch({
    id: `${winner.id}-${loser.id}`,
    sideA: winner.id,
    sideB: loser.id,
    lineups: { A: createLineup(winner, winner.members), B: createLineup(loser, loser.members) },
    status: 'final',
    gameScores: buildGames([11, 7]),
    ...overrides,
  });
}

function summarizeTables(record: ResultRecord): string[] {
  return buildStandings(record).tables.map(({ rows }) =>
    rows.map(({ name, wins, losses }) => `${name} ${wins}–${losses}`).join(', '),
  );
}

const playedRecord = applyMatch(unplayedRecord, buildFinal(teamA, teamB));

test('lists only confirmed teams', () => {
  const record = applyRoster(emptyRecord, [teamA, { ...teamB, status: 'awaiting_payment' }]);
  expect(summarizeTables(record)).toEqual(['a 0–0']);
});

test('level teams are listed by seed', () => {
  const record = applyRoster(emptyRecord, [teamA, { ...teamB, seed: 2 }, { ...teamC, seed: 1 }]);
  expect(summarizeTables(record)).toEqual(['c 0–0, b 0–0, a 0–0']);
});

test('a correction replaces the result', () => {
  const correction = buildFinal(teamA, teamB, { gameScores: buildGames([7, 11]) });
  expect(summarizeTables(applyMatch(playedRecord, correction))).toEqual([
    'b 1–0, c 0–0, d 0–0, a 0–1',
  ]);
});

test('a voided match is removed', () => {
  const voided = buildFinal(teamA, teamB, { status: 'scheduled' });
  expect(applyMatch(playedRecord, voided)).toEqual(unplayedRecord);
});

test('a renamed team keeps its results in a reordered roster', () => {
  const record = applyRoster(playedRecord, [teamB, { ...teamA, name: 'Aces' }]);
  expect(summarizeTables(record)).toEqual(['Aces 1–0, b 0–1']);
});

describe('a team that dropped out', () => {
  const record = applyRoster(playedRecord, [teamB, teamC]);

  test('is listed last while its results stand', () => {
    expect(summarizeTables(record)).toEqual(['c 0–0, b 0–1, a 1–0']);
  });

  test('counts for nobody once its results are voided', () => {
    expect(summarizeTables({ ...record, voidedTeamIds: ['a'] })).toEqual(['b 0–0, c 0–0']);
  });
});

test('each pool has its own table, which ignores elimination matches', () => {
  const pools = [
    { label: 'A', teamIds: ['b', 'a'] },
    { label: 'B', teamIds: ['d', 'c'] },
  ];
  const semifinal = buildFinal(teamC, teamA, { stage: 'elimination' });
  expect(summarizeTables(applyMatch({ ...playedRecord, pools }, semifinal))).toEqual([
    'a 1–0, b 0–1',
    'd 0–0, c 0–0',
  ]);
});

test('a substitute is credited in place of the absent player', () => {
  const lineups = { A: buildLineup('a', ['a1', 'sub']), B: createLineup(teamB, teamB.members) };
  const record = applyMatch(unplayedRecord, buildFinal(teamA, teamB, { lineups }));
  const winners = buildStandings(record).playerRows.filter(({ wins }) => wins === 1);
  expect(winners.map(({ playerId }) => playerId)).toEqual(['a1', 'sub']);
});

test.each<[string, string, ResultRecord]>([
  ['fixed partners', 'team', unplayedRecord],
  ['rotating partners', 'player', applyRoster(emptyRecord, [{ ...teamA, mode: 'rotating' }])],
  ['a shuffle', 'player', { ...emptyRecord, teamFormat: 'shuffle' }],
])('a league with %s is ranked by %s', (_, expected, record) => {
  expect(buildStandings(record).rankedBy).toBe(expected);
});

describe('document size', () => {
  const longFinal = buildFinal(teamA, teamB, {
    id: 'm'.repeat(64),
    gameScores: buildGames([21, 19], [19, 21], [21, 19]),
  });

  function buildRecordWithResults(resultCount: number): ResultRecord {
    const encodedResult = applyMatch(unplayedRecord, longFinal).encodedResults.slice(1, -1);
    return { ...unplayedRecord, encodedResults: `[${Array(resultCount).fill(encodedResult)}]` };
  }

  test('4,032 three-game results take under half of the 1 MiB limit', () => {
    expect(JSON.stringify(buildRecordWithResults(4032)).length).toBeLessThan(2 ** 19);
  });

  test('a result that would outgrow the document is refused', () => {
    expect(() => applyMatch(buildRecordWithResults(8000), buildFinal(teamC, teamD))).toThrow(
      'can’t hold any more results',
    );
  });
});
