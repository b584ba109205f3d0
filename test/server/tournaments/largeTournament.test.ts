import { WriteBatch } from 'firebase-admin/firestore';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { getTournamentSettings } from '@/domain/events/currentSettings';
import { addDays } from '@/domain/events/venueTime';
import { matchCollection } from '@/domain/matches/match';
import { notificationCollection } from '@/domain/notifications/notification';
import { registrationCollection } from '@/domain/roster/registration';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { JOB_TIMEOUT_MS, jobBatchCollection } from '@/functions/core/jobs';
import { createTournament } from '@/test/fixtures/events';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { addTeams } from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

// Two divisions of 104 in pools of four exceed one batch of matches and one of notifications.
const PLAYERS_PER_DIVISION = 208;
const PLAYER_COUNT = 416;
const MATCH_COUNT = 312;
const TIMEOUT_MS = 3 * MINUTE_MS;

const server = createTestServer();
let tournament, event;

beforeAll(async () => {
  const organizer = await server.createUser();
  const division = { teamFormat: 'doubles', capacity: 104, poolSize: 4 };
  tournament = await createTournament(server, organizer.id, {
    courtCount: 64,
    divisions: ['Open', 'Seniors'].map((name) => ({ ...division, name })),
  });
  event = tournament.event;
  for (const { id, name } of tournament.divisions) {
    const pairs = range(0, PLAYERS_PER_DIVISION, 2).map((index) =>
      [index, index + 1].map((playerIndex) => buildPlayer(`${name}${playerIndex}`)),
    );
    await addTeams(server, id, pairs);
  }
}, TIMEOUT_MS);

/** Lets only the command's own commit through, as if the request died after it. */
async function interruptCommand(command, input) {
  const { commit } = WriteBatch.prototype;
  const commitSpy = vi
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValue(new Error('Simulated outage'));
  await server.run(event.organizerId, command, input).finally(() => commitSpy.mockRestore());
}

async function resumeJobs() {
  expect(await server.list(jobBatchCollection)).not.toEqual([]);
  server.advanceTime(JOB_TIMEOUT_MS);
  await server.runSweeps();
}

async function countNotifications(title: string) {
  const notifications = await server.list(notificationCollection);
  return notifications.filter(({ payload }) => payload.title === title).length;
}

// The tests share one tournament, and run in order.
describe('an interrupted command on a large tournament', { timeout: TIMEOUT_MS }, () => {
  test('a draw blocks other changes to the matches until it completes', async () => {
    const divisionIds = tournament.divisions.map(({ id }) => id);
    await interruptCommand(tournamentCommands.drawPools, { eventId: event.id, divisionIds });
    const input = { eventId: event.id, message: '' };
    await expect(server.run(event.organizerId, eventCommands.cancelEvent, input)).rejects.toThrow(
      'The schedule is being updated',
    );
  });

  test('a draw creates every match', async () => {
    await resumeJobs();
    expect(await server.list(matchCollection)).toHaveLength(MATCH_COUNT);
  });

  test('a draw notifies every player once', async () => {
    expect(await countNotifications(`Pools are set · ${event.name}`)).toBe(PLAYER_COUNT);
  });

  test('a rename reaches every match', async () => {
    const settings = { ...getTournamentSettings(event, tournament.competition), name: 'Big Dink' };
    await interruptCommand(eventCommands.updateTournament, { eventId: event.id, settings });
    await resumeJobs();
    const matches = await server.list(matchCollection);
    expect(uniq(matches.map(({ eventName }) => eventName))).toEqual(['Big Dink']);
  });

  test('a postponement moves every match', async () => {
    const newDate = addDays(event.date, 1);
    const input = { competitionId: tournament.competition.id, date: event.date, newDate };
    await interruptCommand(scheduleCommands.postponeDay, input);
    await resumeJobs();
    expect(uniq((await server.list(matchCollection)).map(getMatchDate))).toEqual([newDate]);
  });

  test('a cancellation cancels every match', async () => {
    await interruptCommand(eventCommands.cancelEvent, { eventId: event.id, message: '' });
    await resumeJobs();
    expect(await server.list(matchCollection, { isCancelled: true })).toHaveLength(MATCH_COUNT);
  });

  test('a cancellation ends every registration', async () => {
    expect(await server.list(registrationCollection, { isActive: false })).toHaveLength(
      PLAYER_COUNT,
    );
  });

  test('a cancellation notifies every player once', async () => {
    expect(await countNotifications('Big Dink is cancelled')).toBe(PLAYER_COUNT);
  });
});
