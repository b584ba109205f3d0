import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { announcementCollection } from '@/domain/events/announcement';
import { eventCommands } from '@/domain/events/commands';
import { divisionCollection } from '@/domain/events/competition';
import { getEventKey } from '@/domain/events/event';
import { matchCollection } from '@/domain/matches/match';
import { notificationCollection } from '@/domain/notifications/notification';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createPublishedMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

let server, owner;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser();
});

function cancelEvent(callerId: string, eventId: string, message = '') {
  return server.run(callerId, eventCommands.cancelEvent, { eventId, message });
}

test('unlists a league', async () => {
  const { event } = await createLeague(server, owner.id);
  await cancelEvent(owner.id, event.id);
  expect(await server.get(getEventKey(event.id))).toMatchObject({
    isListed: false,
    summary: { phase: 'cancelled' },
  });
});

test('cancels every division of a tournament', async () => {
  const { event } = await createTournament(server, owner.id, { divisions: [{}, {}] });
  await cancelEvent(owner.id, event.id);
  expect(await server.list(divisionCollection, { status: 'cancelled' })).toHaveLength(2);
});

test('notifies confirmed and waitlisted players', async () => {
  const { event, competition } = await createLeague(server, owner.id, { capacity: 2 });
  const players = await server.createUsers(3);
  await enterSingles(server, competition.id, players);
  await cancelEvent(owner.id, event.id);
  const notifications = await server.list(notificationCollection, { kind: 'schedule_change' });
  expect(notifications.map(({ userId }) => userId).sort()).toEqual(
    players.map(({ id }) => id).sort(),
  );
});

test('keeps the owner’s message as an announcement', async () => {
  const { event } = await createLeague(server, owner.id);
  await cancelEvent(owner.id, event.id, 'The courts are closed.');
  expect(await server.list(announcementCollection)).toMatchObject([
    { eventId: event.id, message: 'The courts are closed.' },
  ]);
});

test('cancels the unplayed matches', async () => {
  const { organizer, event, match } = await createPublishedMatch(server);
  await cancelEvent(organizer.id, event.id);
  expect(await server.get(matchCollection.getKey(match.id))).toMatchObject({ isCancelled: true });
});

test('refuses an event that has finished', async () => {
  const { event } = await createTournament(server, owner.id);
  server.advanceTime(9 * DAY_MS);
  await server.runSweeps();
  await expect(cancelEvent(owner.id, event.id)).rejects.toThrow('already finished');
});

test('refuses a co-organizer', async () => {
  const { event } = await createLeague(server, owner.id);
  const { id, username } = await server.createUser();
  await server.run(owner.id, eventCommands.addCoOrganizer, { eventId: event.id, username });
  await expect(cancelEvent(id, event.id)).rejects.toMatchObject({ code: 'permission-denied' });
});
