import type { Page } from '@playwright/test';

import type { LocalServer } from '@/dev/LocalServer';
import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { userCollection } from '@/domain/account/user';
import {
  getAdminPath,
  getMatchPath,
  getScoreboardPath,
  NOTIFICATION_SETTINGS_PATH,
  RECEIPTS_PATH,
} from '@/domain/core/routes';
import { announcementCollection } from '@/domain/events/announcement';
import { leagueCollection } from '@/domain/events/event';
import type { Match } from '@/domain/matches/match';
import { getSequenceCollection } from '@/domain/scoring/sequence';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch, reloadMatch, submitScore } from '@/test/fixtures/matches';
import { createDevice, signIn, signOut } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';
import { expectScore, tapPoints } from '@/test/support/e2e/scoreboard';

const LEAGUE_SETTINGS = {
  name: 'Backyard League',
  teamFormat: 'doubles',
} as const;

const FIRESTORE_WRITE_PATTERN = /documents:commit|Firestore\/Write/;

function getServicePattern(service: 'functions' | 'firestore'): string {
  return `${getServiceUrl(getRunningStack(), service)}/**`;
}

/** Fails each new request that matches `urlPattern`. Resolves to the function that ends this. */
async function failRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, (route) => route.abort('connectionrefused'));
  return () => page.unroute(urlPattern);
}

/** From Home, scores 2–0 while Firestore takes no writes, and leaves the points in the outbox. */
async function queuePoints(page: Page) {
  await pressButton(page, 'Keep score');
  const restoreWrites = await failRequests(page, FIRESTORE_WRITE_PATTERN);
  await tapPoints(page, 'AA');
  await expect(page.getByText('2 saved here')).toBeVisible();
  return restoreWrites;
}

async function listStoredEntries(server: LocalServer, match: Match): Promise<string[]> {
  return (await server.list(getSequenceCollection(match.id))).map(({ entries }) => entries);
}

function readCache(page: Page): Promise<string> {
  return page.evaluate(() => localStorage['persist:cache']);
}

test('with Functions down, a form says so and keeps its text for the retry', async ({
  server,
  openDevice,
}) => {
  const organizer = await server.createUser();
  const { event } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await pressButton(page, 'Send an announcement');
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring water.');

  const restoreFunctions = await failRequests(page, getServicePattern('functions'));
  await pressButton(page, 'Send to everyone');
  await expect(page.getByText('We can’t reach Dinkwell right now.')).toBeVisible();

  await restoreFunctions();
  await pressButton(page, 'Send to everyone');
  await expect
    .poll(() => server.list(announcementCollection, { eventId: event.id }))
    .toMatchObject([{ message: 'Bring water.' }]);
});

test('with Functions down, a confirmation waits on the phone', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  await submitScore(server, match);
  const page = await openDevice(players.B[0], getMatchPath(match.id));

  const restoreFunctions = await failRequests(page, getServicePattern('functions'));
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Your confirmation is saved on this phone')).toBeVisible();

  await restoreFunctions();
  await expect.poll(async () => (await reloadMatch(server, match)).status).toBe('final');
});

test('a confirmation that arrives without its ID token is sent again', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  await submitScore(server, match);
  const page = await openDevice(players.B[0], getMatchPath(match.id));
  await page.route(
    `${getServicePattern('functions')}/results`,
    (route) => route.continue({ headers: { 'content-type': 'application/json' } }),
    { times: 1 },
  );

  const refusal = page.waitForResponse((response) => response.status() === 401);
  await pressButton(page, 'Confirm');
  await refusal;

  await expect.poll(async () => (await reloadMatch(server, match)).status).toBe('final');
});

test('with Firestore down, the app starts on saved data and keeps score', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  const page = await openDevice(players.A[0]);
  await expect.poll(() => readCache(page)).toContain(match.id);

  const restoreFirestore = await failRequests(page, getServicePattern('firestore'));
  await page.reload();
  await expect(page.getByText('Showing what was last saved')).toBeVisible();
  await pressButton(page, 'Keep score');
  await tapPoints(page, 'AA');
  await expectScore(page, 2, 0);

  await restoreFirestore();
  await expect.poll(() => listStoredEntries(server, match)).toEqual(['AA']);
});

test('with Firestore down, a screen without saved data says so and loads later', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  const page = await openDevice(user);
  await expect.poll(() => readCache(page)).toContain(user.displayName);

  const restoreFirestore = await failRequests(page, getServicePattern('firestore'));
  await page.goto(RECEIPTS_PATH);
  await expect(page.getByText('Not saved on this phone yet')).toBeVisible();

  await restoreFirestore();
  await expect(page.getByText('No receipts yet')).toBeVisible();
});

test('with Firestore down, a profile edit says so and keeps its text for the retry', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  const page = await openDevice(user, '/profile');
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zelda Quartermaine');

  const restoreWrites = await failRequests(page, FIRESTORE_WRITE_PATTERN);
  await pressButton(page, 'Save');
  await expect(page.getByText('We can’t reach Dinkwell right now.')).toBeVisible();

  await restoreWrites();
  await pressButton(page, 'Save');
  await expect
    .poll(() => server.get(userCollection.getKey(user.id)))
    .toMatchObject({ displayName: 'Zelda Quartermaine' });
});

test('with Firestore down, a notification toggle says so and reverts', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.createUser(), NOTIFICATION_SETTINGS_PATH);
  const toggle = page.getByRole('switch', { name: 'Results' });

  await failRequests(page, FIRESTORE_WRITE_PATTERN);
  await toggle.click();

  await expect(page.getByText('We can’t reach Dinkwell right now.')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('an expired session is explained, and its points are sent after sign-in', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  const [player] = players.A;
  const page = await openDevice(player);
  const restoreWrites = await queuePoints(page);

  await server.auth.updateUser(player.id, { disabled: true });
  await page.reload();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect.poll(() => readCache(page)).not.toContain(player.id);

  await server.auth.updateUser(player.id, { disabled: false });
  await restoreWrites();
  await signIn(page, player);
  await expect.poll(() => listStoredEntries(server, match)).toEqual(['AA']);
});

test('a truncated cache costs neither the session nor unsent points', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  const page = await openDevice(players.A[0]);
  const restoreWrites = await queuePoints(page);

  await page.addInitScript(() => {
    localStorage['persist:cache'] = localStorage['persist:cache'].slice(0, 200);
  });
  await page.reload();
  await expectScore(page, 2, 0);

  await restoreWrites();
  await expect.poll(() => listStoredEntries(server, match)).toEqual(['AA']);
});

test('a damaged outbox entry is reported', async ({ server, browser }) => {
  const user = await server.createUser();
  // `openDevice` would fail the test for the logged parse error.
  const page = await createDevice(browser);
  await page.addInitScript((userId) => {
    localStorage[`outbox/v1/${userId}/match-1`] = '{"matchId":';
  }, user.id);

  await signIn(page, user);

  await expect(page.getByText('This phone couldn’t read a saved score.')).toBeVisible();
  await page.context().close();
});

test('Retry recovers from a saved value that crashes a screen', async ({ server, browser }) => {
  const user = await server.createUser({ displayName: 'Dana Reyes' });
  // `openDevice` would fail the test for the logged render error.
  const page = await createDevice(browser);
  await signIn(page, user);
  await expect.poll(() => readCache(page)).toContain('Dana Reyes');

  await page.addInitScript(() => {
    localStorage['persist:cache'] = localStorage['persist:cache'].replaceAll('displayName', 'x');
  });
  await page.reload();
  await expect(page.getByText('Dinkwell couldn’t show this screen.')).toBeVisible();
  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Hi, Dana' })).toBeVisible();
  await page.context().close();
});

test('a second account on the phone neither sees nor sends the first one’s data', async ({
  server,
  openDevice,
}) => {
  const { event, match, players } = await createPublishedMatch(server, LEAGUE_SETTINGS);
  await server.firestore
    .doc(leagueCollection.getKey(event.id).path)
    .update({ visibility: 'invite' });
  const page = await openDevice(players.A[0]);
  const restoreWrites = await queuePoints(page);
  await page.goto('/profile');
  await signOut(page);
  await expect(page.getByText('Your session has ended.')).toBeHidden();
  await restoreWrites();

  await signIn(page, await server.createUser(), getScoreboardPath(match.id));
  await expect(page.getByText('You don’t have access to this.')).toBeVisible();
  await expect(page.getByText('Lob City')).toHaveCount(0);
  expect(await readCache(page)).not.toContain(LEAGUE_SETTINGS.name);
  await page.goto('/profile');
  await signOut(page);
  expect(await listStoredEntries(server, match)).toEqual([]);

  await signIn(page, players.A[0]);
  await expect.poll(() => listStoredEntries(server, match)).toEqual(['AA']);
});
