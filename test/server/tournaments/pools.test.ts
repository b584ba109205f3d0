import { expect, test } from 'vitest';

import { getItem } from '@/domain/engine/getItem';
import { eventCommands } from '@/domain/events/commands';
import { divisionCollection } from '@/domain/events/competition';
import { matchCollection } from '@/domain/matches/match';
import { rosterCommands } from '@/domain/roster/commands';
import { teamCollection } from '@/domain/roster/team';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { listClashMessages } from '@/test/fixtures/bracketDocuments';
import { createTournament } from '@/test/fixtures/events';
import { buildDivisionSettings } from '@/test/fixtures/eventSettings';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { loadStandings } from '@/test/fixtures/standings';
import {
  addTeams,
  advanceDivision,
  drawPools,
  listDivisionMatches,
  playStage,
} from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

import { listRecipientIds, setUpEntries, setUpPools } from './tournamentSetup';

async function setUpSharedPlayers() {
  const server = createTestServer();
  const organizer = await server.createUser();
  const players = await server.createUsers(4);
  const tournament = await createTournament(server, organizer.id, { divisions: [{}, {}] });
  const memberLists = players.map((player) => [player]);
  for (const { id } of tournament.divisions) await addTeams(server, id, memberLists);
  return { ...tournament, server, players };
}

test('hand seeds are dealt snake-wise into the pools', async () => {
  const setup = await setUpEntries(6, { poolSize: 3 });
  const { server, organizer, divisionId, teams } = setup;
  const teamIds = teams.map(({ id }) => id).reverse();
  await server.run(organizer.id, tournamentCommands.setSeeds, { divisionId, teamIds });
  await drawPools(server, setup);

  const { tables } = await loadStandings(server, divisionId);
  const seedsByPool = tables.map(({ rows }) =>
    rows.map(({ teamId }) => teamIds.indexOf(teamId) + 1),
  );
  expect(seedsByPool).toEqual([
    [1, 4, 5],
    [2, 3, 6],
  ]);
});

test('a preview creates no match', async () => {
  const setup = await setUpEntries(4);
  const { server, organizer, eventId, divisionId } = setup;
  const preview = await server.run(organizer.id, tournamentCommands.previewPools, {
    eventId,
    divisionIds: [divisionId],
  });
  expect(preview.matchCount).toBe(6);
  expect(await listDivisionMatches(server, setup)).toEqual([]);
});

test('a draw is refused if the roster changed after its preview', async () => {
  const { server, organizer, players, eventId, divisionId } = await setUpEntries(4);
  const input = { eventId, divisionIds: [divisionId] };
  const { rosterRevision } = await server.run(organizer.id, tournamentCommands.previewPools, input);
  await server.run(getItem(players, 0).id, rosterCommands.leave, { competitionId: divisionId });
  await expect(
    server.run(organizer.id, tournamentCommands.drawPools, { ...input, rosterRevision }),
  ).rejects.toThrow('The roster just changed');
});

test('two simultaneous draws of one division create one set of matches', async () => {
  const setup = await setUpEntries(4);
  await Promise.allSettled([drawPools(setup.server, setup), drawPools(setup.server, setup)]);
  expect(await listDivisionMatches(setup.server, setup)).toHaveLength(6);
});

test('divisions drawn separately at the same moment book no court or player twice', async () => {
  const { server, event, divisions } = await setUpSharedPlayers();
  await Promise.all(
    divisions.map((division) => drawPools(server, { event, divisions: [division] })),
  );
  const matches = await server.list(matchCollection);
  expect([matches.length, listClashMessages(matches)]).toEqual([12, []]);
});

test('a player in two divisions is notified of the draw once', async () => {
  const setup = await setUpSharedPlayers();
  await drawPools(setup.server, setup);
  expect(listRecipientIds(setup.server, 'Pools are set')).toEqual(
    setup.players.map(({ id }) => id).sort(),
  );
});

test('an unpaid team loses its spot at the draw', async () => {
  const server = createTestServer();
  const organizer = await createPaidOrganizer(server);
  const tournament = await createTournament(server, organizer.id, {
    divisions: [{ feeCents: 2000 }],
  });
  const memberLists = (await server.createUsers(3)).map((player) => [player]);
  const teams = await addTeams(server, tournament.competition.id, memberLists);
  for (const team of teams.slice(1)) await payInFull(server, team);
  await drawPools(server, tournament);
  expect(await server.list(teamCollection, { status: 'withdrawn' })).toMatchObject([
    { id: getItem(teams, 0).id },
  ]);
});

test('a team that leaves forfeits its remaining pool matches', async () => {
  const { server, players, divisionId } = await setUpPools(4);
  await server.run(getItem(players, 0).id, rosterCommands.leave, { competitionId: divisionId });

  const { tables } = await loadStandings(server, divisionId);
  expect(getItem(tables, 0).rows.map(({ wins }) => wins)).toEqual([1, 1, 1, 0]);
  expect(listRecipientIds(server, 'Win by forfeit')).toEqual(
    players
      .slice(1)
      .map(({ id }) => id)
      .sort(),
  );
});

test('the line for advancing follows an edit during pool play', async () => {
  const { server, organizer, divisionId } = await setUpPools(4);
  const settings = buildDivisionSettings({ advancePerPool: 3 });
  await server.run(organizer.id, eventCommands.updateDivision, { divisionId, settings });
  expect(await loadStandings(server, divisionId)).toMatchObject({
    advancePerPool: 3,
  });
});

test('advancing is refused until every pool match is final', async () => {
  const setup = await setUpPools(3);
  await expect(advanceDivision(setup.server, setup)).rejects.toThrow(
    '3 pool matches need a final score first.',
  );
});

test('the organizer is told once when the pools are complete', async () => {
  const setup = await setUpPools(3);
  await playStage(setup.server, setup);
  expect(listRecipientIds(setup.server, 'Pools are complete')).toEqual([setup.organizer.id]);
});

test('undoing the pools deletes their matches and reopens the division', async () => {
  const setup = await setUpPools(4);
  const { server, organizer, divisionId } = setup;
  await server.run(organizer.id, tournamentCommands.undoDraw, { divisionId, stage: 'pool' });
  expect(await listDivisionMatches(server, setup)).toEqual([]);
  expect(await server.get(divisionCollection.getKey(divisionId))).toMatchObject({ status: 'open' });
});

test('undoing played pools needs an agreement', async () => {
  const setup = await setUpPools(2);
  const { server, organizer, divisionId } = setup;
  await playStage(server, setup);
  await expect(
    server.run(organizer.id, tournamentCommands.undoDraw, { divisionId, stage: 'pool' }),
  ).rejects.toMatchObject({ field: 'agreement' });
});
