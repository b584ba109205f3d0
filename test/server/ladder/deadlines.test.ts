import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { matchCollection } from '@/domain/matches/match';
import { scheduleCommands } from '@/domain/schedule/commands';
import {
  buildSlot,
  createAcceptedChallenge,
  proposeTime,
  scheduleChallenge,
  sendChallenge,
} from '@/test/fixtures/ladder';

import { setUpLadder } from './ladderSetup';

test('a silent defender is reminded once, a day before the deadline', async () => {
  const { server, teams, loadNotices, runSweepsAfter } = await setUpLadder(2);
  await sendChallenge(server, teams[1], teams[0]);
  await runSweepsAfter(2 * DAY_MS);
  await runSweepsAfter(1);

  const [, ...reminders] = await loadNotices(teams[0]);
  expect(reminders).toMatchObject([{ body: 'Answer by Thu, Mar 4, 9:00 AM CST, or you forfeit.' }]);
});

test('a silent defender forfeits after exactly three days', async () => {
  const { server, teams, loadOrder, runSweepsAfter } = await setUpLadder(2);
  await sendChallenge(server, teams[1], teams[0]);

  await runSweepsAfter(3 * DAY_MS - 1);
  expect(await loadOrder()).toEqual([0, 1]);
  await runSweepsAfter(1);
  expect(await loadOrder()).toEqual([1, 0]);
});

test('concurrent sweeps record one forfeit', async () => {
  const { server, teams } = await setUpLadder(2);
  await sendChallenge(server, teams[1], teams[0]);
  server.advanceTime(3 * DAY_MS);
  await Promise.all([server.runSweeps(), server.runSweeps()]);

  expect(await server.list(matchCollection)).toMatchObject([{ resultLog: [{ number: 1 }] }]);
});

test.each([0, 1])('an unanswered proposal by team %i wins after seven days', async (index) => {
  const { server, teams, runSweepsAfter } = await setUpLadder(2);
  const reference = await createAcceptedChallenge(server, teams[1], teams[0]);
  await proposeTime(server, reference, teams[index]);
  await runSweepsAfter(7 * DAY_MS);

  expect(await server.list(matchCollection)).toMatchObject([
    { status: 'forfeit', winnerTeamId: teams[index].id },
  ]);
});

test('an agreed match without a score expires, and nobody moves', async () => {
  const { server, teams, loadOrder, loadChallenges, runSweepsAfter } = await setUpLadder(2);
  await scheduleChallenge(server, teams[1], teams[0]);
  await runSweepsAfter(7 * DAY_MS);

  expect(await loadChallenges()).toEqual([]);
  expect(await server.list(matchCollection)).toEqual([]);
  expect(await loadOrder()).toEqual([0, 1]);
});

test('a match that an organizer moved past the deadline keeps its challenge open', async () => {
  const { server, organizer, teams, loadChallenges, runSweepsAfter } = await setUpLadder(2);
  const match = await scheduleChallenge(server, teams[1], teams[0]);
  const slot = buildSlot(server, { date: '2027-03-12' });
  await server.run(organizer.id, scheduleCommands.rescheduleMatch, { matchId: match.id, ...slot });
  await runSweepsAfter(9 * DAY_MS);

  expect(await loadChallenges()).toHaveLength(1);
});
