import { getAdminPath, getNewSeasonPath } from '@/domain/core/routes';
import { seasonCollection } from '@/domain/events/competition';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague } from '@/test/fixtures/events';
import { playMatch } from '@/test/fixtures/matches';
import { startNewSeason } from '@/test/fixtures/newSeason';
import { createPaidEntry } from '@/test/fixtures/paidEntry';
import { settleWithCredit } from '@/test/fixtures/payments';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

test('acceptance 12: New Season archives the old one and lists the same teams at zero', async ({
  server,
  openDevice,
}) => {
  const league = await createScheduledLeague(server, 3, { teamFormat: 'doubles' });
  const { lineups } = await playMatch(server, league.matches[0]);
  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'overview'));

  await pressButton(page, /^New season/);
  await page.getByLabel('Season name').fill('Season 2');
  await pressButton(page, 'Next');
  await page.getByText('Step 2 of 3').waitFor();
  await pressButton(page, 'Next');
  await expect(page.getByRole('switch', { name: 'Copy the roster' })).toBeChecked();
  await expect(page.getByText('2 unplayed matches are cancelled')).toBeVisible();
  await pressButton(page, 'Start new season');
  await pressButton(page, 'Archive and start');

  await expect(page.getByRole('button', { name: 'Season: Season 2' })).toBeVisible();
  await pressButton(page, 'Standings');
  for (const { name } of league.teams) {
    const row = page.getByRole('group', { name: `${name}, 0 wins, 0 losses, 0 games won` });
    await expect(row).toBeVisible();
  }

  await pressButton(page, 'Season: Season 2');
  await page.getByRole('radio', { name: /^Season 1/ }).click();
  await expect(page.getByText('Archived', { exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: `${lineups.A.name}, 1 win` })).toBeVisible();
  const previousSeason = await server.get(seasonCollection.getKey(league.competition.id));
  expect(previousSeason.status).toBe('archived');
});

test('the suggested name follows the first day and repeats no season’s name', async ({
  server,
  openDevice,
}) => {
  const year = new Date().getFullYear() + 1;
  const organizer = await server.createUser();
  const { event } = await createLeague(server, organizer.id, { seasonName: `Spring ${year}` });
  const page = await openDevice(organizer, getNewSeasonPath(event.id));

  await page.getByLabel('First day').fill(`${year}-04-06`);
  await expect(page.getByLabel('Season name')).toHaveValue(`Spring ${year} (2)`);
  await page.getByLabel('First day').fill(`${year}-07-06`);
  await expect(page.getByLabel('Season name')).toHaveValue(`Summer ${year}`);
});

test('the Overview leads to the cash to return in an archived season', async ({
  server,
  openDevice,
}) => {
  const { organizer, dana, event, competition, team } = await createPaidEntry(server);
  await settleWithCredit(server, organizer.id, team, 'cash');
  await server.run(dana.id, rosterCommands.leave, { competitionId: competition.id });
  await startNewSeason(server, { event, competition }, { copiesRoster: false });
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));

  await pressButton(page, /^1\scash fee to return/);

  // Archiving also returns Sam's half, because the team is no longer paid in full.
  await expect(page.getByText('Return $40.00 in cash')).toBeVisible();
});
