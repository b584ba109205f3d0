import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/core/durations';
import { getAdminPath, getCompetitionPath, getMatchPath } from '@/domain/core/routes';
import { buildGames } from '@/test/fixtures/matchDocuments';
import {
  createPublishedMatch,
  publishMatch,
  reloadMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

const DOUBLES = { teamFormat: 'doubles' } as const;

async function fillScore(page: Page, lobCityPoints: number, netGainsPoints: number) {
  await page.getByLabel('Game 1, Lob City').fill(String(lobCityPoints));
  await page.getByLabel('Game 1, Net Gains').fill(String(netGainsPoints));
}

function expectRowAfterScrolling(page: Page, rowName: RegExp, stepPixels: number) {
  return expect(async () => {
    await page.mouse.wheel(0, stepPixels);
    await expect(page.getByRole('button', { name: rowName })).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

function getLeaderRow(page: Page) {
  const name = '1st, Lob City, 1 win, 0 losses, 1 game won, point difference +4';
  return page.getByRole('group', { name });
}

test('acceptance 4: the organizer settles a dispute and the standings update', async ({
  server,
  openDevice,
}) => {
  const { organizer, event, match, players } = await createPublishedMatch(server, DOUBLES);
  await submitScore(server, match, buildGames([11, 2]));

  const opponentPage = await openDevice(players.B[0], getMatchPath(match.id));
  await pressButton(opponentPage, 'Dispute');
  await fillScore(opponentPage, 11, 9);
  await opponentPage.getByLabel('Note (optional)').fill('It was much closer.');
  await pressButton(opponentPage, 'Send dispute');
  await expect(opponentPage.getByText('Disputed', { exact: true })).toBeVisible();
  await opponentPage.getByRole('button', { name: /^Standings/ }).click();

  const organizerPage = await openDevice(organizer, getAdminPath(event.id, 'disputes'));
  await expect(organizerPage.getByRole('group', { name: 'From Lob City' })).toContainText('11–2');
  await expect(organizerPage.getByRole('group', { name: 'From Net Gains' })).toContainText('11–9');
  await expect(organizerPage.getByText('The first number is for Lob City.')).toBeVisible();
  await expect(organizerPage.getByText('It was much closer.')).toBeVisible();
  await pressButton(organizerPage, 'Set final score');
  await fillScore(organizerPage, 11, 7);
  await pressButton(organizerPage, 'Save final score');

  await expect(organizerPage.getByText('No disputes')).toBeVisible();
  await expect(getLeaderRow(opponentPage)).toBeVisible();
  expect((await reloadMatch(server, match)).status).toBe('final');
});

test('a result typed offline is sent, confirmed and counted', async ({ server, openDevice }) => {
  const { event, match, players } = await createPublishedMatch(server, DOUBLES);
  const opponentPage = await openDevice(players.B[0], getMatchPath(match.id));
  const page = await openDevice(players.A[0], getCompetitionPath(event.id, 'matches'));
  const matchRow = page.getByRole('button', { name: /^Lob City vs Net Gains/ });
  await matchRow.waitFor();

  await page.context().setOffline(true);
  await matchRow.click();
  await pressButton(page, 'Enter result');
  await fillScore(page, 11, 10);
  await pressButton(page, 'Submit result');
  await expect(page.getByText('11–10 isn’t finished. Play to 11, win by 2.')).toBeVisible();
  await fillScore(page, 11, 7);
  await pressButton(page, 'Submit result');
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(opponentPage.getByText('You lost 7–11?')).toBeVisible();
  await pressButton(opponentPage, 'Confirm');
  await expect(page.getByText(`Confirmed by ${players.B[0].displayName}`)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Standings' }).click();
  await expect(getLeaderRow(page)).toBeVisible();
});

test('an opponent confirms a score from Home', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, DOUBLES);
  await submitScore(server, match);
  const page = await openDevice(players.B[0]);
  await pressButton(page, 'Review the score from Lob City');
  await pressButton(page, 'Confirm');
  await expect.poll(async () => (await reloadMatch(server, match)).status).toBe('final');
});

test('a confirmation queued offline hides the prompt to confirm', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, DOUBLES);
  await submitScore(server, match);
  const page = await openDevice(players.B[0], getMatchPath(match.id));
  await page.getByText('You lost 7–11?').waitFor();

  await page.context().setOffline(true);
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Your confirmation is saved on this phone')).toBeVisible();
  await expect(page.getByText('You lost 7–11?')).toBeHidden();
});

test('a player settles differing scores by matching the other side’s', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, DOUBLES);
  await submitScore(server, match, buildGames([11, 7]), 'A');
  await submitScore(server, match, buildGames([11, 9]), 'B');
  const page = await openDevice(players.B[0], getMatchPath(match.id));

  await pressButton(page, 'Change your score');
  await expect(page.getByText('If yours matches, it’s final.')).toBeVisible();
  await fillScore(page, 11, 7);
  await pressButton(page, 'Submit result');
  await expect(page.getByText(`Confirmed by ${players.B[0].displayName}`)).toBeVisible();
});

test('the organizer confirms the submitted scores, then corrects one', async ({
  server,
  openDevice,
}) => {
  const { organizer, event, match } = await createPublishedMatch(server, DOUBLES);
  await submitScore(server, match);
  const page = await openDevice(organizer, getAdminPath(event.id, 'disputes'));
  await pressButton(page, 'Confirm 1 submitted score');
  await pressButton(page, 'Make final');
  await expect(page.getByText('1 score confirmed')).toBeVisible();

  await page.goto(getMatchPath(match.id));
  await pressButton(page, 'Correct the score');
  await fillScore(page, 9, 11);
  await pressButton(page, 'Save final score');
  await expect(page.getByText('Corrected by the organizer')).toBeVisible();
  await expect(page.getByText('Net Gains beat Lob City 11–9')).toBeVisible();
});

test('the Matches tab loads pages and refreshes earlier ones', async ({ server, openDevice }) => {
  const league = await createPublishedMatch(server, DOUBLES);
  const laterMatches = [];
  // Concurrent commits can exceed the emulator's deadline on a loaded machine.
  for (let round = 2; round <= 70; round += 1) {
    const plan = { round, scheduledAt: league.match.scheduledAt + (round - 1) * HOUR_MS };
    laterMatches.push(await publishMatch(server, league, league.teams.A, league.teams.B, plan));
  }
  const page = await openDevice(league.organizer, getCompetitionPath(league.event.id, 'matches'));
  await page.getByRole('button', { name: /Round 1$/ }).hover();

  await expectRowAfterScrolling(page, /Round 70$/, 3000);
  await submitScore(server, laterMatches[53]);
  await expectRowAfterScrolling(page, /Submitted.*Round 55$/, -300);
});
