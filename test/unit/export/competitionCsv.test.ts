import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { buildStandings } from '@/domain/standings/buildStandings';
import { applyMatch } from '@/domain/standings/recordedResults';
import { createResultRecord } from '@/domain/standings/resultRecord';
import { buildGames, buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import {
  createLadderCsv,
  createScheduleCsv,
  createStandingsCsv,
} from '@/utils/export/competitionCsv';

const FINAL_MATCH = buildMatch({
  status: 'final',
  winnerSide: 'A',
  gameScores: buildGames([11, 7]),
});

function parseCsv(csv: string) {
  return Papa.parse(csv, { header: true }).data;
}

function buildStandingsRows(teamFormat, pools = []) {
  const record = createResultRecord({ id: 'season-1', eventId: 'league-1', teamFormat });
  return parseCsv(
    createStandingsCsv(buildStandings(applyMatch({ ...record, pools }, FINAL_MATCH))),
  );
}

test('a schedule uses the venue’s date and time', () => {
  const match = buildMatch({ scheduledAt: Date.UTC(2027, 2, 10, 0, 30) });
  expect(parseCsv(createScheduleCsv([match]))).toMatchObject([
    { Date: '2027-03-09', Time: '18:30' },
  ]);
});

test('a schedule holds final scores but no live ones', () => {
  const liveMatch = buildMatch({ status: 'live', gameScores: buildGames([3, 1]) });
  expect(parseCsv(createScheduleCsv([FINAL_MATCH, liveMatch]))).toMatchObject([
    { Winner: 'Lob City', 'Game 1 A': '11', 'Game 1 B': '7' },
    { Winner: '', 'Game 1 A': '', Status: 'Live' },
  ]);
});

test('a team name cannot run as a formula', () => {
  const lineups = { A: buildLineup('=1+1', ['a']), B: buildLineup('B', ['b']) };
  expect(parseCsv(createScheduleCsv([buildMatch({ lineups })]))).toMatchObject([
    { 'Side A': "'=1+1" },
  ]);
});

test('pool standings name each team’s pool', () => {
  expect(
    buildStandingsRows('doubles', [{ label: 'A', teamIds: ['team-a', 'team-b'] }]),
  ).toMatchObject([
    { Pool: 'A', Rank: '1', Team: 'Lob City', Wins: '1', 'Point difference': '4' },
    { Pool: 'A', Rank: '2', Team: 'Net Gains', Wins: '0', 'Point difference': '-4' },
  ]);
});

test('a shuffle’s standings list players', () => {
  expect(buildStandingsRows('shuffle').map((row) => row.Player)).toEqual([
    'Player a1',
    'Player a2',
    'Player b1',
    'Player b2',
  ]);
});

test('a ladder is ranked by rung, not by wins', () => {
  const record = createResultRecord({ id: 'season-1', eventId: 'league-1', teamFormat: 'doubles' });
  const standings = buildStandings(applyMatch(record, FINAL_MATCH));
  expect(parseCsv(createLadderCsv(standings, ['team-b', 'team-a']))).toMatchObject([
    { Rung: '1', Wins: '0' },
    { Rung: '2', Wins: '1' },
  ]);
});
