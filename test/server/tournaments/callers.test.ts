import { beforeAll, expect, test } from 'vitest';

import type { Command } from '@/domain/core/commands';
import { getItem } from '@/domain/engine/getItem';
import { tournamentCommands } from '@/domain/tournaments/commands';
import {
  createFilledTournament,
  drawPools,
  listDivisionMatches,
} from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

const COMMANDS: Command[] = Object.values(tournamentCommands);

const server = createTestServer();
let playerId: string;
let strangerId: string;
/** Satisfies every command's schema. */
let input: object;

beforeAll(async () => {
  const tournament = await createFilledTournament(server, 2, {}, { visibility: 'invite' });
  const { event, competition, players, teams } = tournament;
  await drawPools(server, tournament);
  playerId = getItem(players, 0).id;
  strangerId = (await server.createUser()).id;
  input = {
    eventId: event.id,
    divisionId: competition.id,
    divisionIds: [competition.id],
    teamIds: [],
    teamId: getItem(teams, 0).id,
    otherTeamId: getItem(teams, 1).id,
    stage: 'pool',
    matchId: getItem(await listDivisionMatches(server, tournament), 0).id,
    court: 1,
    playerId: getItem(players, 1).id,
    isCheckedIn: true,
  };
});

test.each(COMMANDS)('$name refuses a player who is not an organizer', async (command) => {
  await expect(server.run(playerId, command, input)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each(COMMANDS)('$name hides an invite-only tournament from a stranger', async (command) => {
  await expect(server.run(strangerId, command, input)).rejects.toMatchObject({ code: 'not-found' });
});
