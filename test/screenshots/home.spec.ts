import type { Page } from '@playwright/test';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { createLeague } from '@/test/fixtures/events';
import {
  createPublishedMatch,
  playMatch,
  publishMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles, enterTeam } from '@/test/fixtures/roster';
import { writeSequence } from '@/test/fixtures/scoring';
import { captureScreen, captureWithText } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';
import { stallFirestore } from '@/test/support/e2e/network';
import { pressButton } from '@/test/support/e2e/pressButton';

const LONG_EVENT_NAME = 'Greater Travis County Tuesday Evening Doubles League for 60+';
const LONG_TEAM_NAME = 'The Unreasonably Competitive Kitchen Line Appreciation Club';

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

/** Redirects each new query for matches to a collection that the security rules deny. */
async function denyMatchQueries(page: Page) {
  await page.route(`${getServiceUrl(getRunningStack(), 'firestore')}/**`, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll('%22matches%22', '%22denied%22'),
    }),
  );
}

test('Home, My Schedule and Scores', async ({ server, openDevice }) => {
  const page = await openDevice(await createBusyPlayer(server));
  await expect(page.getByText('Needs you')).toBeVisible();
  await captureScreen(page, 'home/home');
  await pressButton(page, 'Not now');
  await page.getByText('Spring Doubles', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home/home-end');

  await page.goto('/schedule');
  await expect(page.getByText('Round 5')).toBeVisible();
  await captureScreen(page, 'home/my-schedule');

  await page.goto('/scores');
  await expect(page.getByText('Live now')).toBeVisible();
  await captureScreen(page, 'home/scores');
  await page.getByText('Final', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home/scores-end');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.context().setOffline(true);
  await captureWithText(page, 'home/home-offline', 'Offline');
  await pressButton(page, 'My schedule');
  await captureWithText(page, 'home/my-schedule-offline', 'New court');
});

test('Home with long names, on a phone and in a wide window', async ({ server, openDevice }) => {
  const league = await createPublishedMatch(server, {
    name: LONG_EVENT_NAME,
    teamFormat: 'doubles',
  });
  const opponent = await enterTeam(server, league.competition.id, await server.createUsers(2), {
    name: LONG_TEAM_NAME,
  });
  for (const offsetMs of [HOUR_MS / 4, DAY_MS]) {
    await publishMatch(server, league, opponent, league.teams.A, {
      scheduledAt: server.getNow() + offsetMs,
      court: 2,
    });
  }
  const page = await openDevice(league.players.A[0]);
  await pressButton(page, 'Not now');
  await captureWithText(page, 'home/home-long-names', LONG_TEAM_NAME);

  await page.setViewportSize({ width: 900, height: 700 });
  await captureScreen(page, 'home/home-wide');
});

test('Home, My Schedule and Scores before the first match', async ({ server, openDevice }) => {
  const [organizer, player] = await server.createUsers(2);
  const { competition } = await createLeague(server, organizer.id);
  await enterSingles(server, competition.id, [player]);

  const page = await openDevice(player);
  await captureWithText(page, 'home/home-no-matches', 'You’re in');
  await page.goto('/schedule');
  await captureWithText(page, 'home/my-schedule-empty', 'No matches scheduled');
  await page.goto('/scores');
  await captureWithText(page, 'home/scores-empty', 'No scores yet');
});

test('Home while loading, and offline with nothing saved', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/profile');
  await expect(page.getByText('0–0')).toBeVisible();
  await stallFirestore(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home/home-loading');

  await page.context().setOffline(true);
  await captureWithText(page, 'home/home-not-saved', 'Not saved on this phone yet');
});

test('Home, My Schedule and Scores after a failed query', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/profile');
  await denyMatchQueries(page);

  const pathsByScreenName = { home: '/', scores: '/scores', 'my-schedule': '/schedule' };
  for (const [screenName, path] of Object.entries(pathsByScreenName)) {
    await page.goto(path);
    await captureWithText(page, `home/${screenName}-error`, 'We couldn’t load this');
  }
});
