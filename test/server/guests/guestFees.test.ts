import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { paymentCommands } from '@/domain/payments/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { rosterCollection } from '@/domain/roster/roster';
import { createLeague } from '@/test/fixtures/events';
import { importList } from '@/test/fixtures/guests';
import { createPaidOrganizer, loadTeamBalance, settleWithCredit } from '@/test/fixtures/payments';
import { createTestServer } from '@/test/support/testServer';

async function setUpUnpaidGuests(settings = {}) {
  const server = createTestServer();
  const organizer = await createPaidOrganizer(server);
  const league = await createLeague(server, organizer.id, { feeCents: 4000, ...settings });
  const { id: competitionId, startsAt } = league.competition;
  const { teams } = await importList(server, league, 'Pat Lee\nKim Ito\nBo Diaz');
  return {
    server,
    organizer,
    competitionId,
    startsAt,
    teams,
    recordCash: (paidTeams = teams, callerId = organizer.id) =>
      server.run(callerId, paymentCommands.recordTeamCredits, {
        competitionId,
        teamIds: paidTeams.map(({ id }) => id),
        kind: 'cash',
      }),
    loadTeams: async () => (await server.get(rosterCollection.getKey(competitionId))).teams,
    listPushTitles: () => server.pushSender.sentPushes.map(({ payload }) => payload.title),
  };
}

test('recording cash for several teams confirms exactly those teams', async () => {
  const { teams, recordCash, loadTeams } = await setUpUnpaidGuests();
  await recordCash(teams.slice(0, 2));
  const statuses = (await loadTeams()).map(({ status }) => status);
  expect(statuses).toEqual(['confirmed', 'confirmed', 'awaiting_payment']);
});

test('a team that is already settled gets no second credit', async () => {
  const { server, organizer, teams, recordCash } = await setUpUnpaidGuests();
  await settleWithCredit(server, organizer.id, teams[0], 'waiver');
  await recordCash();
  const balances = await Promise.all(teams.map((team) => loadTeamBalance(server, team)));
  expect(balances.flatMap(({ credits }) => credits)).toMatchObject([
    { kind: 'waiver', amountCents: 4000 },
    { kind: 'cash', amountCents: 4000 },
    { kind: 'cash', amountCents: 4000 },
  ]);
});

test('a player cannot record cash for several teams', async () => {
  const { server, teams, recordCash } = await setUpUnpaidGuests();
  const player = await server.createUser();
  await expect(recordCash(teams, player.id)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('two guests who are paired later keep their spot until play starts', async () => {
  const { server, organizer, competitionId, startsAt, teams, loadTeams } = await setUpUnpaidGuests({
    teamFormat: 'doubles',
  });
  const input = { competitionId, teamId: teams[0].id, otherTeamId: teams[1].id };
  await server.run(organizer.id, rosterCommands.pairPlayers, input);
  const pairedTeam = (await loadTeams()).find(({ members }) => members.length === 2);
  expect(pairedTeam?.holdExpiresAt).toBe(startsAt);
});

test.each([
  [-23, 'Guests still owe their fee'],
  [0, 'Unpaid guests were released'],
])('%i hours from the start, the organizer is told once: %s', async (hours, title) => {
  const { server, startsAt, listPushTitles } = await setUpUnpaidGuests();
  server.setNow(startsAt + hours * HOUR_MS);
  await server.runSweeps();
  expect(listPushTitles()).toEqual([title]);
});
