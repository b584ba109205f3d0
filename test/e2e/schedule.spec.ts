import type { Page } from '@playwright/test';
import uniq from 'lodash/uniq';

import { getAdminPath, getMatchPath, MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { formatMatchTitle } from '@/domain/results/describeResult';
import type { Team } from '@/domain/roster/team';
import { createFilledLeague, createScheduledLeague, listMatches } from '@/test/fixtures/schedule';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';
import {
  addFirstMatch,
  generateSchedule,
  getMatchRows,
  publishSchedule,
} from '@/test/support/e2e/scheduleTab';

/** Tall enough that the virtualized list renders ten matches at once. */
const TALL_VIEWPORT = { width: 390, height: 2600 };

function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('acceptance 2: five teams on two courts get ten matches, one bye each and no clash', async ({
  server,
  openDevice,
}) => {
  const league = await createFilledLeague(server, 5, { teamFormat: 'doubles', courtCount: 2 });
  const path = getAdminPath(league.event.id, 'schedule');
  const page = await openDevice(league.organizer, path, { viewport: TALL_VIEWPORT });

  await generateSchedule(page);

  await expect(getMatchRows(page)).toHaveCount(10);
  await expectText(page, 'Each team has 1 bye.');
  const drafts = await listMatches(server, league, { published: false });
  for (const { id } of league.teams) {
    const teamMatches = drafts.filter(({ sideA, sideB }) => [sideA, sideB].includes(id));
    expect(uniq(teamMatches.map(({ round }) => round))).toHaveLength(4);
    expect(uniq(teamMatches.map(({ scheduledAt }) => scheduledAt))).toHaveLength(4);
  }

  const playerPage = await openDevice(league.players[0], MY_SCHEDULE_PATH, {
    viewport: TALL_VIEWPORT,
  });
  await expectText(playerPage, 'No matches scheduled');
  await publishSchedule(page);
  await expect(getMatchRows(playerPage)).toHaveCount(4);
  await expect(playerPage.getByText('You have a bye')).toHaveCount(1);
});

test('a schedule that does not fit is fixed in one tap', async ({ server, openDevice }) => {
  const league = await createFilledLeague(server, 6, { courtCount: 1, endTime: '18:30' });
  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'schedule'));

  await generateSchedule(page);
  await expectText(page, '7 matches don’t fit');
  await pressButton(page, /^Use 2 courts/);

  await expect(page.getByText('15 matches', { exact: true })).toBeVisible();
});

test('a move onto a taken court is refused by name, and a free court is accepted', async ({
  server,
  openDevice,
}) => {
  const { organizer, event, matches } = await createScheduledLeague(server, 4);
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));
  const courtField = page.getByRole('combobox', { name: 'Court' });

  await getMatchRows(page).first().click();
  await pressButton(page, 'Change time or court');
  await courtField.selectOption({ label: 'Court 2' });
  await pressButton(page, 'Save');
  await expectText(page, `Court 2 is taken by ${formatMatchTitle(matches[1])}`);

  await courtField.selectOption({ label: 'Court 4' });
  await pressButton(page, 'Save');
  await expect(getMatchRows(page).filter({ hasText: 'Court 4' })).toContainText('New court');
});

test('a new time clears the refusal of a taken court', async ({ server, openDevice }) => {
  const { organizer, event } = await createScheduledLeague(server, 4);
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));
  await getMatchRows(page).first().click();
  await pressButton(page, 'Change time or court');
  await page.getByRole('combobox', { name: 'Court' }).selectOption({ label: 'Court 2' });
  await pressButton(page, 'Save');
  await expectText(page, 'is taken by');

  await page.getByRole('textbox', { name: 'Start time' }).fill('19:30');

  await expect(page.getByText('is taken by')).toBeHidden();
});

test('an organizer builds a night by hand, publishes it and postpones it', async ({
  server,
  openDevice,
}) => {
  const league = await createFilledLeague(server, 4, { schedulingMode: 'manual' });
  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'schedule'));
  const playerField = page.getByRole('combobox', { name: 'Player' });
  async function addMatch([teamA, teamB]: Team[], buttonName: string) {
    await expect(playerField).toHaveValue('');
    await playerField.selectOption(teamA.id);
    await page.getByRole('combobox', { name: 'Opponent' }).selectOption(teamB.id);
    await pressButton(page, buttonName);
  }

  await pressButton(page, 'Add a match by hand');
  await addMatch(league.teams.slice(0, 2), 'Add and start another');
  await addMatch(league.teams.slice(2), 'Add match');
  await publishSchedule(page);
  await pressButton(page, /^Postpone Tue/);
  await pressButton(page, 'Postpone');

  await expect(getMatchRows(page)).toContainText([/Court\s1.*New time/, /Court\s2.*New time/]);
});

test('a manual league offers to add a match for a player who has none', async ({
  server,
  openDevice,
}) => {
  const { organizer, event, teams } = await createFilledLeague(server, 3, {
    schedulingMode: 'manual',
  });
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));
  await addFirstMatch(page, teams[0].id, teams[1].id);
  await expectText(page, '1 player has no match in this draft.');
  await publishSchedule(page);

  await pressButton(page, 'Add their match');

  await expect(page.getByRole('dialog', { name: 'Add a match' })).toBeVisible();
});

test('“Can’t make it” reaches the organizer, who brings in a guest', async ({
  server,
  openDevice,
}) => {
  const league = await createScheduledLeague(server, 2, { teamFormat: 'doubles' });
  const [player] = league.players;
  const playerPage = await openDevice(player, getMatchPath(league.matches[0].id));
  await pressButton(playerPage, 'Can’t make it');
  await pressButton(playerPage, 'Let them know');
  await expectText(playerPage, 'You can’t make it');

  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'overview'));
  await pressButton(page, /^1 absence to cover/);
  await pressButton(page, `Substitute for ${player.displayName}`);
  await page.getByRole('radio', { name: 'A guest' }).click();
  await page.getByLabel('Guest’s name').fill('Pat Neighbor');
  await pressButton(page, 'Save substitute');

  await expectText(playerPage, 'Pat Neighbor');
  await expect(page.getByText('can’t make it')).toBeHidden();
});
