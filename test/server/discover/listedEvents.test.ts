import { assertFails } from '@firebase/rules-unit-testing';
import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { fetchListedEvents, offsetNorth } from '@/test/fixtures/discover';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const AUSTIN_AREA = { lat: 30.27, lng: -97.74, radiusMiles: 25 };

let server, getClient, organizer, player;

beforeEach(async () => {
  server = createTestServer();
  getClient = await createRulesClients(server);
  [organizer, player] = await server.createUsers(2);
});

async function listEventNames() {
  const events = await fetchListedEvents(getClient(player.id), AUSTIN_AREA);
  return events.map(({ name }) => name);
}

test('lists public leagues and tournaments', async () => {
  await createLeague(server, organizer.id, { name: 'League' });
  await createTournament(server, organizer.id, { name: 'Tournament' });
  expect(await listEventNames()).toEqual(['League', 'Tournament']);
});

test('reads no event beyond the radius in latitude or longitude', async () => {
  await createLeague(server, organizer.id, { name: 'Inside', ...offsetNorth(AUSTIN_AREA, 24.9) });
  await createLeague(server, organizer.id, { name: 'North', ...offsetNorth(AUSTIN_AREA, 25.1) });
  await createLeague(server, organizer.id, { name: 'East', lng: -97.3 });
  expect(await listEventNames()).toEqual(['Inside']);
});

test('omits an invite-only event', async () => {
  await createLeague(server, organizer.id, { visibility: 'invite' });
  expect(await listEventNames()).toEqual([]);
});

test('omits a cancelled event', async () => {
  const { event } = await createLeague(server, organizer.id);
  await server.run(organizer.id, eventCommands.cancelEvent, { eventId: event.id, message: '' });
  expect(await listEventNames()).toEqual([]);
});

test('omits a finished event and keeps a running one', async () => {
  await createLeague(server, organizer.id, { name: 'Running' });
  await createTournament(server, organizer.id, { name: 'Finished' });
  server.advanceTime(14 * DAY_MS);
  await server.runSweeps();
  expect(await listEventNames()).toEqual(['Running']);
});

test('refuses a signed-out client', async () => {
  await assertFails(fetchListedEvents(getClient(null), AUSTIN_AREA));
});
