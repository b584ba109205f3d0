import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { createLeague } from '@/test/fixtures/events';
import {
  createPublishedMatch,
  playMatch,
  publishMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterDoubles, enterTeam } from '@/test/fixtures/roster';
import { writeSequence } from '@/test/fixtures/scoring';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';

async function createBusyPlayer(server) {
  const league = await createPublishedMatch(server, {
    name: 'Tuesday Night Doubles',
    teamFormat: 'doubles',
  });
  const [softHands, baselineCrew] = await enterDoubles(
    server,
    league.competition.id,
    await server.createUsers(4),
    ['Soft Hands', 'Baseline Crew'],
  );
  const scheduleMatch = (opponent, offsetMs, plan) =>
    publishMatch(server, league, opponent, league.teams.A, {
      scheduledAt: server.getNow() + offsetMs,
      ...plan,
    });

  await playMatch(server, await scheduleMatch(baselineCrew, -7 * DAY_MS, {}));
  await submitScore(server, await scheduleMatch(softHands, -HOUR_MS, { round: 2 }));
  await scheduleMatch(softHands, 2 * HOUR_MS, { round: 5, court: 4 });
  await scheduleMatch(baselineCrew, 7 * DAY_MS, { round: 6, court: 2, lastChange: 'court' });
  const otherMatch = await publishMatch(server, league, softHands, baselineCrew, { court: 3 });
  await writeSequence(server, otherMatch, { entries: 'AAABBAB' });

  const organizer = await createPaidOrganizer(server);
  const paidLeague = await createLeague(server, organizer.id, {
    name: 'Spring Doubles',
    teamFormat: 'doubles',
    feeCents: 4000,
  });
  await enterTeam(server, paidLeague.competition.id, league.players.A);
  return league.players.A[0];
}

test('Home, My Schedule and Scores', async ({ server, openDevice }) => {
  const page = await openDevice(await createBusyPlayer(server));
  await expect(page.getByText('Needs you')).toBeVisible();
  await captureScreen(page, 'home/home');

  await page.goto('/schedule');
  await expect(page.getByText('Round 5')).toBeVisible();
  await captureScreen(page, 'home/my-schedule');

  await page.goto('/scores');
  await expect(page.getByText('Live now')).toBeVisible();
  await captureScreen(page, 'home/scores');
});
