import { beforeEach, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { playMatch } from '@/test/fixtures/matches';
import {
  createFilledLeague,
  generateAndPublish,
  generateDraft,
  rescheduleMatch,
} from '@/test/fixtures/schedule';
import { createTestServer } from '@/test/support/testServer';

let server, league;

beforeEach(async () => {
  server = createTestServer();
  league = await createFilledLeague(server, 2, { teamFormat: 'doubles' });
});

/** Runs the sweeps at `now`, and returns the titles of one player's reminders so far. */
async function runSweepsAt(now: number): Promise<string[]> {
  server.setNow(now);
  await server.runSweeps();
  return server.pushSender.sentPushes
    .filter(({ kind, userId }) => kind === 'match_soon' && userId === league.players[0].id)
    .map(({ payload }) => payload.title);
}

test('a match is reminded 60 minutes before, and no earlier', async () => {
  const [match] = await generateAndPublish(server, league);
  expect(await runSweepsAt(match.scheduledAt - HOUR_MS - 1)).toEqual([]);
  expect(await runSweepsAt(match.scheduledAt - HOUR_MS)).toEqual(['You play at 6:00 PM · Court 1']);
});

test('overlapping and repeated sweeps remind once', async () => {
  const [match] = await generateAndPublish(server, league);
  await Promise.all([runSweepsAt(match.scheduledAt - HOUR_MS), server.runSweeps()]);
  expect(await runSweepsAt(match.scheduledAt - MINUTE_MS)).toHaveLength(1);
});

test('a moved match is not reminded at its old time', async () => {
  const [match] = await generateAndPublish(server, league);
  await rescheduleMatch(server, league.organizer.id, match, {
    scheduledAt: match.scheduledAt + DAY_MS,
  });
  expect(await runSweepsAt(match.scheduledAt - HOUR_MS)).toEqual([]);
});

test('a match that moves after its reminder is reminded again', async () => {
  const [match] = await generateAndPublish(server, league);
  await runSweepsAt(match.scheduledAt - HOUR_MS);
  const scheduledAt = match.scheduledAt + 2 * HOUR_MS;
  await rescheduleMatch(server, league.organizer.id, match, { scheduledAt });
  expect(await runSweepsAt(scheduledAt - HOUR_MS)).toEqual([
    'You play at 6:00 PM · Court 1',
    'You play at 8:00 PM · Court 1',
  ]);
});

test('a change of court does not repeat the reminder', async () => {
  const [match] = await generateAndPublish(server, league);
  await runSweepsAt(match.scheduledAt - HOUR_MS);
  await rescheduleMatch(server, league.organizer.id, match, { court: 2 });
  expect(await runSweepsAt(match.scheduledAt - MINUTE_MS)).toHaveLength(1);
});

test('a draft is not reminded', async () => {
  const [draft] = await generateDraft(server, league);
  expect(await runSweepsAt(draft.scheduledAt - HOUR_MS)).toEqual([]);
});

test('a cancelled match is not reminded', async () => {
  const [match] = await generateAndPublish(server, league);
  await server.run(league.organizer.id, eventCommands.cancelEvent, {
    eventId: match.eventId,
    message: '',
  });
  expect(await runSweepsAt(match.scheduledAt - HOUR_MS)).toEqual([]);
});

test('a match that was played early is not reminded', async () => {
  const [match] = await generateAndPublish(server, league);
  await playMatch(server, match);
  expect(await runSweepsAt(match.scheduledAt - HOUR_MS)).toEqual([]);
});

test('a match is not reminded after its start', async () => {
  const [match] = await generateAndPublish(server, league);
  expect(await runSweepsAt(match.scheduledAt)).toEqual([]);
});
