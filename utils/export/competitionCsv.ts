import keyBy from 'lodash/keyBy';
import range from 'lodash/range';

import { getVenueTime } from '@/domain/events/venueTime';
import { createCsv, type CsvCell } from '@/domain/format/csv';
import { formatRating } from '@/domain/format/rating';
import { isSettled, type Lineup, type Match } from '@/domain/matches/match';
import type { Roster } from '@/domain/roster/roster';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { SIDES } from '@/domain/scoring/scoringRules';
import type { Placing, Standings } from '@/domain/standings/standings';
import { getStatusBadge } from '@/utils/describeMatch';
import { describeTeamStatus } from '@/utils/roster/describeTeam';

const PLACING_HEADER = [
  'Wins',
  'Losses',
  'Games won',
  'Games lost',
  'Points for',
  'Point difference',
];

/** One row per player, in a layout that the roster import reads back. */
export function createRosterCsv(roster: Roster): string {
  const rows = roster.teams.flatMap((team) => {
    const status = describeTeamStatus(roster, team).label;
    return team.members.map(({ displayName, skillRating, username }) => [
      displayName,
      skillRating === null ? null : formatRating(skillRating),
      username,
      team.name,
      status,
    ]);
  });
  return createCsv(['Name', 'Rating', 'Username', 'Team', 'Status'], rows);
}

/** Each side's points have their own column, because a spreadsheet reads "11-7" as a date. */
export function createScheduleCsv(matches: Match[]): string {
  const gameIndexes = range(Math.max(1, ...matches.map(({ bestOf }) => bestOf)));
  const header = [
    ...['Date', 'Time', 'Court', 'Round'],
    ...SIDES.flatMap((side) => [`Side ${side}`, `Side ${side} players`]),
    ...['Status', 'Winner'],
    ...gameIndexes.flatMap((index) => SIDES.map((side) => `Game ${index + 1} ${side}`)),
  ];
  const rows = matches.map((match) => {
    const games = isSettled(match) ? match.gameScores : [];
    return [
      getMatchDate(match),
      getVenueTime(match.scheduledAt, match.timeZone),
      match.court,
      match.roundLabel,
      ...SIDES.flatMap((side) => listLineupCells(match.lineups[side])),
      getStatusBadge({ ...match, lastChange: null }).label,
      match.winnerSide && match.lineups[match.winnerSide].name,
      ...gameIndexes.flatMap((index) => [
        games[index]?.pointsA ?? null,
        games[index]?.pointsB ?? null,
      ]),
    ];
  });
  return createCsv(header, rows);
}

/** The official ranking: players where partners rotate, and otherwise teams, pool by pool. */
export function createStandingsCsv({ rankedBy, tables, playerRows }: Standings): string {
  if (rankedBy === 'player') {
    return createCsv(['Rank', 'Player', ...PLACING_HEADER], playerRows.map(listPlacingCells));
  }
  const hasPools = tables.some(({ poolLabel }) => poolLabel !== null);
  const rows = tables.flatMap((table) =>
    table.rows.map((row) => [...(hasPools ? [table.poolLabel] : []), ...listPlacingCells(row)]),
  );
  return createCsv([...(hasPools ? ['Pool'] : []), 'Rank', 'Team', ...PLACING_HEADER], rows);
}

/** A ladder ranks by rung, whatever the records are. `teamIds` run from the top rung down. */
export function createLadderCsv({ tables }: Standings, teamIds: string[]): string {
  const rowsByTeamId = keyBy(tables[0]?.rows, 'teamId');
  const rows = teamIds.flatMap((teamId, index) => {
    const row = rowsByTeamId[teamId];
    return row ? [listPlacingCells({ ...row, rank: index + 1 })] : [];
  });
  return createCsv(['Rung', 'Team', ...PLACING_HEADER], rows);
}

function listLineupCells({ name, players }: Lineup): CsvCell[] {
  return [name, players.map(({ displayName }) => displayName).join(' & ')];
}

function listPlacingCells(row: Placing & { name: string }): CsvCell[] {
  const { rank, name, wins, losses, gamesWon, gamesLost, pointsFor, pointDiff } = row;
  return [rank, name, wins, losses, gamesWon, gamesLost, pointsFor, pointDiff];
}
