import type { Page } from '@playwright/test';

import { fillVenue } from '@/test/support/e2e/eventWizard';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';
import { generateSchedule, getMatchRows, publishSchedule } from '@/test/support/e2e/scheduleTab';
import { completeFirstRun, signUp } from '@/test/support/e2e/signUp';

const LEAGUE_NAME = 'High Desert Singles';
const SCORER_NAME = 'Wren Calloway';
const OPPONENT_NAME = 'Ivo Petrakis';

const TOWN = 'Bend, OR';
const DEVICE_IN_TOWN = {
  permissions: ['geolocation'],
  geolocation: { latitude: 44.06, longitude: -121.31 },
  timezoneId: 'America/Los_Angeles',
};

async function createLeague(page: Page) {
  await page.getByRole('tab', { name: 'Organize' }).click();
  await pressButton(page, 'Create event');
  await page.getByLabel('Event name').fill(LEAGUE_NAME);
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Singles', exact: true }).click();
  await fillVenue(page, 'Pine Nursery Park', TOWN);
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await pressButton(page, 'Create league');
  await expect(page.getByRole('heading', { name: 'Your league is ready' })).toBeVisible();
}

async function findAndJoinLeague(page: Page) {
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button').filter({ hasText: LEAGUE_NAME }).click();
  await pressButton(page, 'Join league');
  await expect(page.getByText('You’re in').filter({ visible: true }).first()).toBeVisible();
  await page.goBack();
}

async function openMatch(page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'My schedule');
  await getMatchRows(page).click();
}

async function scorePoints(page: Page, playerName: string, pointCount: number) {
  for (let point = 0; point < pointCount; point++)
    await pressButton(page, `Point for ${playerName}`);
}

test('a league runs from sign-up to standings, on three devices', async ({ openDevice }) => {
  test.slow();
  async function createAccount(displayName: string) {
    const page = await openDevice(null, '/', DEVICE_IN_TOWN);
    await signUp(page);
    await completeFirstRun(page, displayName);
    return page;
  }

  const organizer = await createAccount('Odette Marsh');
  await test.step('the organizer creates a public league', () => createLeague(organizer));

  const scorer = await createAccount(SCORER_NAME);
  const opponent = await createAccount(OPPONENT_NAME);
  await test.step('two players find it and join', async () => {
    await findAndJoinLeague(scorer);
    await findAndJoinLeague(opponent);
  });

  await test.step('the organizer generates and publishes the schedule', async () => {
    await pressButton(organizer, /^Manage/);
    await organizer.getByRole('tab', { name: 'Schedule' }).click();
    await generateSchedule(organizer);
    await publishSchedule(organizer);
    await expect(organizer.getByText('Schedule published.')).toBeVisible();
    await organizer.getByRole('tab', { name: 'Overview' }).click();
    await pressButton(organizer, 'Standings');
    await expect(organizer.getByText('0 of 1 played')).toBeVisible();
  });

  await test.step('one player keeps score while the other follows', async () => {
    await openMatch(opponent);
    await openMatch(scorer);
    await pressButton(scorer, 'Keep score');
    await scorePoints(scorer, OPPONENT_NAME, 3);
    await expect(opponent.getByRole('img', { name: `${OPPONENT_NAME}: 3 points` })).toBeVisible();
    await scorePoints(scorer, SCORER_NAME, 11);
    await expect(opponent.getByRole('img', { name: `${SCORER_NAME}: 11 points` })).toBeVisible();
    await pressButton(scorer, 'Submit');
    await pressButton(scorer, 'Submit result');
    await pressButton(scorer, /^Standings/);
  });

  await test.step('the opponent confirms, and the standings move on every device', async () => {
    await pressButton(opponent, 'Confirm');
    await pressButton(opponent, /^Standings/);
    for (const page of [organizer, scorer, opponent]) {
      const name = `1st, ${SCORER_NAME}, 1 win, 0 losses, 1 game won, point difference +8`;
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
  });
});
