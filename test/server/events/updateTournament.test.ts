import { beforeEach, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { divisionCollection } from '@/domain/events/competition';
import { getTournamentSettings } from '@/domain/events/currentSettings';
import { getEventKey } from '@/domain/events/event';
import { notificationCollection } from '@/domain/notifications/notification';
import { createTournament } from '@/test/fixtures/events';
import { buildDivisionSettings } from '@/test/fixtures/eventSettings';
import { enterSingles } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

let server, owner, event, openDivision, seniorDivision;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser();
  const created = await createTournament(server, owner.id, {
    divisions: [{ name: 'Open' }, { name: 'Seniors' }],
  });
  event = created.event;
  [openDivision, seniorDivision] = created.divisions;
});

function updateTournament(callerId: string, overrides = {}) {
  const settings = { ...getTournamentSettings(event, openDivision), ...overrides };
  return server.run(callerId, eventCommands.updateTournament, { eventId: event.id, settings });
}

function addDivision(callerId: string, overrides = {}) {
  const settings = buildDivisionSettings(overrides);
  return server.run(callerId, eventCommands.addDivision, { eventId: event.id, settings });
}

function updateDivision(callerId: string, overrides = {}) {
  const input = { divisionId: openDivision.id, settings: buildDivisionSettings(overrides) };
  return server.run(callerId, eventCommands.updateDivision, input);
}

function removeDivision(callerId: string, divisionId = openDivision.id) {
  return server.run(callerId, eventCommands.removeDivision, { divisionId });
}

async function loadDivisionNames() {
  const { summary } = await server.get(getEventKey(event.id));
  return summary.competitions.map(({ name }) => name);
}

test('a new date moves the start and the default deadlines of every division', async () => {
  await updateTournament(owner.id, { date: '2027-04-10' });
  const startsAt = Date.parse('2027-04-10T09:00-05:00');
  const times = { startsAt, registrationClosesAt: startsAt, refundUntil: startsAt };
  expect(await server.list(divisionCollection)).toMatchObject([times, times]);
});

test('an added division is listed last', async () => {
  await addDivision(owner.id, { name: 'Juniors' });
  expect(await loadDivisionNames()).toEqual(['Open', 'Seniors', 'Juniors']);
});

test('two divisions added concurrently are both listed', async () => {
  await Promise.all(['Juniors', 'Mixed'].map((name) => addDivision(owner.id, { name })));
  expect(await loadDivisionNames()).toHaveLength(4);
});

test('refuses a 33rd division', async () => {
  ({ event } = await createTournament(server, owner.id, { divisions: Array(32).fill({}) }));
  await expect(addDivision(owner.id)).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('a renamed division keeps its position', async () => {
  await updateDivision(owner.id, { name: 'Pro' });
  expect(await loadDivisionNames()).toEqual(['Pro', 'Seniors']);
});

test.each([addDivision, updateDivision])('%o refuses another division’s name', async (save) => {
  await expect(save(owner.id, { name: 'seniors' })).rejects.toMatchObject({ field: 'name' });
});

test('refuses a new team format once a player has joined', async () => {
  await enterSingles(server, openDivision.id, await server.createUsers(1));
  await expect(updateDivision(owner.id, { teamFormat: 'doubles' })).rejects.toMatchObject({
    field: 'teamFormat',
  });
});

test('a removed division is no longer listed', async () => {
  await removeDivision(owner.id);
  expect(await loadDivisionNames()).toEqual(['Seniors']);
});

test('removing a division notifies only its players', async () => {
  const [openPlayer, seniorPlayer] = await server.createUsers(2);
  await enterSingles(server, openDivision.id, [openPlayer]);
  await enterSingles(server, seniorDivision.id, [seniorPlayer]);
  await removeDivision(owner.id);
  expect(await server.list(notificationCollection, { kind: 'schedule_change' })).toMatchObject([
    { userId: openPlayer.id, payload: { title: 'Open is cancelled' } },
  ]);
});

test('refuses to remove the last division', async () => {
  await removeDivision(owner.id);
  await expect(removeDivision(owner.id, seniorDivision.id)).rejects.toThrow('only division');
});

test.each([updateTournament, addDivision, updateDivision, removeDivision])(
  '%o refuses a caller who is not an organizer',
  async (runCommand) => {
    const stranger = await server.createUser();
    await expect(runCommand(stranger.id)).rejects.toMatchObject({ code: 'permission-denied' });
  },
);
