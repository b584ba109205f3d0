import unionBy from 'lodash/unionBy';

import { CommandError } from '@/domain/core/CommandError';
import { getSideTeamId, isSettled, type Match } from '@/domain/matches/match';
import type { Concession } from '@/domain/results/matchResult';
import { SIDES, type Game, type Side } from '@/domain/scoring/scoringRules';

import type { RecordedTeam, ResultRecord } from './resultRecord';

/** About 9,000 three-game doubles results. Leaves space for the other fields within 1 MiB. */
const MAX_ENCODED_LENGTH = 850_000;

/** A side without a team, as in a shuffle, has a `teamIndex` of -1. */
type EncodedSide = [teamIndex: number, ...playerIndexes: number[]];

// One JSON string of tuples is a fifth of the size of Firestore maps, and a single indexed value.
type EncodedResult = [
  matchId: string,
  isElimination: 0 | 1,
  sideA: EncodedSide,
  sideB: EncodedSide,
  games: [pointsA: number, pointsB: number][],
  concession: Concession | null,
];

interface RecordedSide {
  teamId: string | null;
  playerIds: string[];
}

export interface RecordedResult {
  isElimination: boolean;
  sideA: RecordedSide;
  sideB: RecordedSide;
  games: Game[];
  concession: Concession | null;
}

/** Adds or replaces the result of `match`, or removes it if the match is not settled. */
export function applyMatch(record: ResultRecord, match: Match): ResultRecord {
  const results = parseResults(record).filter(([matchId]) => matchId !== match.id);
  if (!isSettled(match)) return { ...record, encodedResults: JSON.stringify(results) };

  const extendedRecord = addParticipants(record, match);
  const encodedResults = JSON.stringify([...results, encodeResult(extendedRecord, match)]);
  if (encodedResults.length > MAX_ENCODED_LENGTH) {
    throw new CommandError(
      'resource-exhausted',
      'This season can’t hold any more results. The organizer can start a new one.',
    );
  }
  return { ...extendedRecord, encodedResults };
}

export function decodeResults(record: ResultRecord): RecordedResult[] {
  const decodeSide = ([teamIndex, ...playerIndexes]: EncodedSide): RecordedSide => ({
    teamId: record.teams[teamIndex]?.id ?? null,
    playerIds: playerIndexes.flatMap((index) => record.players[index]?.id ?? []),
  });
  return parseResults(record).map(([, isElimination, sideA, sideB, games, concession]) => ({
    isElimination: isElimination === 1,
    sideA: decodeSide(sideA),
    sideB: decodeSide(sideB),
    games: games.map(([pointsA, pointsB]) => ({ pointsA, pointsB })),
    concession,
  }));
}

function parseResults(record: ResultRecord): EncodedResult[] {
  return JSON.parse(record.encodedResults) as EncodedResult[];
}

function encodeResult({ teams, players }: ResultRecord, match: Match): EncodedResult {
  const encodeSide = (side: Side): EncodedSide => [
    teams.findIndex(({ id }) => id === getSideTeamId(match, side)),
    ...match.lineups[side].players.map((player) => players.findIndex(({ id }) => id === player.id)),
  ];
  return [
    match.id,
    match.stage === 'elimination' ? 1 : 0,
    encodeSide('A'),
    encodeSide('B'),
    match.gameScores.map(({ pointsA, pointsB }) => [pointsA, pointsB]),
    match.concession,
  ];
}

/** Adds the teams and players that the roster has not supplied, such as substitutes. */
function addParticipants(record: ResultRecord, match: Match): ResultRecord {
  const teams = SIDES.flatMap((side): RecordedTeam[] => {
    const id = getSideTeamId(match, side);
    const { name } = match.lineups[side];
    return id ? [{ id, name, mode: 'fixed', memberIds: [], seed: null, isActive: false }] : [];
  });
  const players = SIDES.flatMap((side) => match.lineups[side].players);
  return {
    ...record,
    teams: unionBy(record.teams, teams, 'id'),
    players: unionBy(record.players, players, 'id'),
  };
}
