import { beforeEach, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getEventKey, MAX_CO_ORGANIZERS } from '@/domain/events/event';
import { notificationCollection } from '@/domain/notifications/notification';
import { createLeague } from '@/test/fixtures/events';
import { createTestServer } from '@/test/support/testServer';

let server, owner, coOrganizer, otherUser, eventId;

beforeEach(async () => {
  server = createTestServer();
  [owner, coOrganizer, otherUser] = await server.createUsers(3);
  eventId = (await createLeague(server, owner.id)).event.id;
  await addCoOrganizer(owner.id, coOrganizer.username);
});

function addCoOrganizer(callerId: string, username: string) {
  return server.run(callerId, eventCommands.addCoOrganizer, { eventId, username });
}

function removeCoOrganizer(callerId: string, userId: string) {
  return server.run(callerId, eventCommands.removeCoOrganizer, { eventId, userId });
}

async function loadOrganizerIds() {
  return (await server.get(getEventKey(eventId))).organizerIds;
}

test('finds a username in any case, with a leading @', async () => {
  await addCoOrganizer(owner.id, `@${otherUser.username.toUpperCase()}`);
  expect(await loadOrganizerIds()).toEqual([owner.id, coOrganizer.id, otherUser.id]);
});

test('notifies a new co-organizer', async () => {
  expect(await server.list(notificationCollection)).toMatchObject([{ userId: coOrganizer.id }]);
});

test('refuses an unknown username', async () => {
  await expect(addCoOrganizer(owner.id, 'nobody')).rejects.toMatchObject({
    code: 'not-found',
    field: 'username',
  });
});

test('refuses someone who already organizes the event', async () => {
  await expect(addCoOrganizer(owner.id, coOrganizer.username)).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test('refuses more co-organizers than the limit', async () => {
  for (const { username } of await server.createUsers(MAX_CO_ORGANIZERS - 1)) {
    await addCoOrganizer(owner.id, username);
  }
  await expect(addCoOrganizer(owner.id, otherUser.username)).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('a co-organizer cannot add another', async () => {
  await expect(addCoOrganizer(coOrganizer.id, otherUser.username)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a co-organizer cannot remove another', async () => {
  await addCoOrganizer(owner.id, otherUser.username);
  await expect(removeCoOrganizer(coOrganizer.id, otherUser.id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the owner removes a co-organizer', async () => {
  await removeCoOrganizer(owner.id, coOrganizer.id);
  expect(await loadOrganizerIds()).toEqual([owner.id]);
});

test('a co-organizer removes themselves', async () => {
  await removeCoOrganizer(coOrganizer.id, coOrganizer.id);
  expect(await loadOrganizerIds()).toEqual([owner.id]);
});

test('the owner cannot be removed', async () => {
  await expect(removeCoOrganizer(owner.id, owner.id)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});
