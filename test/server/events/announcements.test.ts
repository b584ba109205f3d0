import { beforeEach, expect, test } from 'vitest';

import { announcementCollection } from '@/domain/events/announcement';
import { eventCommands } from '@/domain/events/commands';
import { notificationCollection } from '@/domain/notifications/notification';
import { createTournament } from '@/test/fixtures/events';
import { enterSingles } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

let server, owner, players, eventId;

beforeEach(async () => {
  server = createTestServer();
  [owner, ...players] = await server.createUsers(3);
  const { event, divisions } = await createTournament(server, owner.id, { divisions: [{}, {}] });
  eventId = event.id;
  await enterSingles(server, divisions[0].id, [players[0]]);
  await enterSingles(server, divisions[1].id, players);
});

function postAnnouncement(callerId: string, message = 'Park in the north lot.') {
  return server.run(callerId, eventCommands.postAnnouncement, { eventId, message });
}

function listNotifications() {
  return server.list(notificationCollection, { kind: 'announcement' });
}

test('notifies the players of every division once each', async () => {
  await postAnnouncement(owner.id);
  const recipientIds = (await listNotifications()).map(({ userId }) => userId);
  expect(recipientIds.sort()).toEqual(players.map(({ id }) => id).sort());
});

test('stores a long message whole and truncates its notification', async () => {
  const message = 'a'.repeat(2000);
  await postAnnouncement(owner.id, message);
  expect(await server.list(announcementCollection)).toMatchObject([{ message }]);
  expect((await listNotifications())[0].payload.body).toHaveLength(300);
});

test('refuses a blank message', async () => {
  await expect(postAnnouncement(owner.id, ' \n')).rejects.toMatchObject({ field: 'message' });
});

test('a player cannot post', async () => {
  await expect(postAnnouncement(players[0].id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('an organizer deletes an announcement', async () => {
  await server.run(owner.id, eventCommands.deleteAnnouncement, await postAnnouncement(owner.id));
  expect(await server.list(announcementCollection)).toEqual([]);
});

test('a player cannot delete an announcement', async () => {
  const reference = await postAnnouncement(owner.id);
  await expect(
    server.run(players[0].id, eventCommands.deleteAnnouncement, reference),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
