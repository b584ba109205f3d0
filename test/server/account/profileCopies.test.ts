import { expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getEventKey } from '@/domain/events/event';
import { editProfile } from '@/test/fixtures/account';
import { createPublishedMatch, playMatch, reloadMatch } from '@/test/fixtures/matches';
import { loadTeamOfPlayer } from '@/test/fixtures/roster';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { findDocumentsContaining } from '@/test/support/searchDocuments';
import { createTestServer } from '@/test/support/testServer';

const RENAME = { displayName: 'Zelda Quartermaine' };

const server = createTestServer();

test('a new name reaches a finished match and the standings', async () => {
  const { match, players, competition } = await createPublishedMatch(server);
  await playMatch(server, match);
  await editProfile(server, players.A[0].id, RENAME);

  const { tables, playerRows } = await loadStandings(server, competition.id);
  const { lineups } = await reloadMatch(server, match);
  for (const { name } of [lineups.A, tables[0].rows[0], playerRows[0]]) {
    expect(name).toBe(RENAME.displayName);
  }
});

test('a new name reaches a cancelled season', async () => {
  const { organizer, event, competition, players } = await createPublishedMatch(server);
  await server.run(organizer.id, eventCommands.cancelEvent, { eventId: event.id, message: '' });
  await editProfile(server, players.A[0].id, RENAME);
  expect((await loadTeamOfPlayer(server, competition.id, players.A[0].id)).name).toBe(
    RENAME.displayName,
  );
});

test('a new name reaches the events that the user owns', async () => {
  const { organizer, event } = await createPublishedMatch(server);
  await editProfile(server, organizer.id, RENAME);
  expect((await server.get(getEventKey(event.id))).organizerName).toBe(RENAME.displayName);
});

test('a new rating reaches the roster', async () => {
  const { competition, players } = await createPublishedMatch(server);
  await editProfile(server, players.A[0].id, { skillRating: 4.5 });
  const team = await loadTeamOfPlayer(server, competition.id, players.A[0].id);
  expect(team).toMatchObject({ status: 'confirmed', members: [{ skillRating: 4.5 }] });
});

test('a rename notifies nobody', async () => {
  const { players } = await createScheduledLeague(server, 3, { teamFormat: 'doubles' });
  const pushCount = server.pushSender.sentPushes.length;
  await editProfile(server, players[0].id, RENAME);
  expect(server.pushSender.sentPushes).toHaveLength(pushCount);
});

test('concurrent renames in a partner shuffle leave only one of the names', async () => {
  const emptyServer = createTestServer();
  const { players } = await createScheduledLeague(emptyServer, 5, { teamFormat: 'shuffle' });
  const names = ['Xanthe', 'Yevgenia', 'Zelda'];
  await Promise.all(
    names.map((displayName) => editProfile(emptyServer, players[0].id, { displayName })),
  );

  const pathLists = await Promise.all(
    names.map((name) => findDocumentsContaining(emptyServer, [name])),
  );
  expect(pathLists.filter((paths) => paths.length > 0)).toHaveLength(1);
});
