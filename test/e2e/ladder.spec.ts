import type { Page } from '@playwright/test';

import { getAdminPath, getCompetitionPath, getEventPath } from '@/domain/core/routes';
import { createRunningLadder, playChallenge, sendChallenge } from '@/test/fixtures/ladder';
import { submitScore } from '@/test/fixtures/matches';
import { listMatches } from '@/test/fixtures/schedule';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

function expectRung(page: Page, rung: number, teamName: string) {
  return expect(page.getByRole('group', { name: `Rung ${rung}, ${teamName}` })).toBeVisible();
}

async function suggestTime(page: Page, buttonName: string, time: string) {
  await pressButton(page, buttonName);
  await page.getByLabel('Start time').fill(time);
  await pressButton(page, 'Send suggestion');
}

test('a challenge goes from its start, through a counter-proposal, to the swap', async ({
  server,
  openDevice,
}) => {
  const league = await createRunningLadder(server, 5);
  const [defender, challenger] = [league.players[1], league.players[4]];
  const challengerPage = await openDevice(
    challenger,
    getCompetitionPath(league.event.id, 'standings'),
  );
  const defenderPage = await openDevice(defender);

  await pressButton(challengerPage, `Challenge ${defender.displayName}`);
  await pressButton(challengerPage, 'Send challenge');
  await pressButton(defenderPage, `Answer: ${challenger.displayName} challenged you`);
  await pressButton(defenderPage, 'Accept challenge');

  await suggestTime(defenderPage, 'Suggest a time', '08:00');
  await suggestTime(challengerPage, 'Suggest another', '19:30');
  await expect(defenderPage.getByText('7:30 PM · Court 1')).toBeVisible();
  await pressButton(defenderPage, 'Accept time');
  await pressButton(defenderPage, 'Open match');

  const [match] = await listMatches(server, league);
  await submitScore(server, match);
  await pressButton(defenderPage, /^Confirm/);

  await expectRung(challengerPage, 2, challenger.displayName);
  await expectRung(challengerPage, 5, defender.displayName);
});

test('an organizer cancels a challenge and moves a rung', async ({ server, openDevice }) => {
  const { organizer, event, teams } = await createRunningLadder(server, 3);
  await sendChallenge(server, teams[1], teams[0]);
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));

  await pressButton(page, `Cancel ${teams[1].name} vs ${teams[0].name}`);
  await pressButton(page, 'Cancel challenge');
  await expect(page.getByText('None right now')).toBeVisible();

  await pressButton(page, `Move ${teams[2].name}`);
  await page.getByRole('combobox', { name: 'New rung' }).selectOption('1');
  await pressButton(page, 'Move');
  await expectRung(page, 1, teams[2].name);
});

test('a doubles ladder has a player leaderboard', async ({ server, openDevice }) => {
  const { organizer, event, teams } = await createRunningLadder(server, 2, {
    teamFormat: 'doubles',
  });
  await playChallenge(server, teams[1], teams[0], [{ pointsA: 11, pointsB: 5 }]);
  const page = await openDevice(organizer, getCompetitionPath(event.id, 'standings'));

  await page.getByRole('radio', { name: 'By player' }).click();
  const name = `${teams[1].members[0].displayName}, 1 win, 0 losses, 1 game won, point difference +6`;
  await expect(page.getByRole('group', { name })).toBeVisible();
});

test('an empty ladder leads to its event page', async ({ server, openDevice }) => {
  const { event } = await createRunningLadder(server, 0);
  const page = await openDevice(
    await server.createUser(),
    getCompetitionPath(event.id, 'standings'),
  );

  await pressButton(page, 'See how to join');
  await expect(page).toHaveURL(getEventPath(event.id));
});
