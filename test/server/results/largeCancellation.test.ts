import { afterEach, expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import {
  cancellationJobCollection,
  CANCELLATIONS_PER_COMMIT,
} from '@/functions/results/cancelMatches';
import { createFilledLeague, generateDraft, listMatches } from '@/test/fixtures/schedule';
import { failCommitAfter } from '@/test/support/failCommitAfter';
import { createTestServer } from '@/test/support/testServer';

const TEAM_COUNT = 21;
const MATCH_COUNT = 210;

afterEach(() => vi.restoreAllMocks());

async function createLargeLeague() {
  const server = createTestServer();
  const league = await createFilledLeague(server, TEAM_COUNT, {
    courtCount: 10,
    playingDays: [2, 4],
  });
  await generateDraft(server, league);
  return {
    server,
    cancelEvent: () =>
      server.run(league.event.organizerId, eventCommands.cancelEvent, {
        eventId: league.event.id,
        message: '',
      }),
    countCancelled: async () => (await listMatches(server, league, { isCancelled: true })).length,
  };
}

test('cancelling an event cancels more matches than one commit holds', async () => {
  const { server, cancelEvent, countCancelled } = await createLargeLeague();
  await cancelEvent();
  expect(await countCancelled()).toBe(MATCH_COUNT);
  expect(await server.list(cancellationJobCollection)).toEqual([]);
});

test('the sweep completes an interrupted cancellation', async () => {
  const { server, cancelEvent, countCancelled } = await createLargeLeague();
  failCommitAfter(1);
  await cancelEvent();
  expect(await countCancelled()).toBe(CANCELLATIONS_PER_COMMIT);

  server.advanceTime(MINUTE_MS);
  await server.runSweeps();
  expect(await countCancelled()).toBe(MATCH_COUNT);
});
