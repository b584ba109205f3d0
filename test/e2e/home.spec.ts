import { DAY_MS } from '@/domain/core/durations';
import { createPublishedMatch, publishMatch } from '@/test/fixtures/matches';
import { writeSequence } from '@/test/fixtures/scoring';
import { expect, test } from '@/test/support/e2e/fixtures';

test('acceptance 1: an empty account is prompted to join or create an event', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.createUser());

  await expect(page.getByText('Join or create an event')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Discover' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Organize' })).toBeVisible();
});

test('Home lists the next five matches, and My Schedule lists all', async ({
  server,
  openDevice,
}) => {
  const league = await createPublishedMatch(server, { teamFormat: 'doubles' });
  for (let round = 2; round <= 6; round += 1) {
    const scheduledAt = server.getNow() + DAY_MS + round;
    await publishMatch(server, league, league.teams.A, league.teams.B, { round, scheduledAt });
  }
  const page = await openDevice(league.players.A[0]);

  await expect(page.getByText('vs Net Gains')).toHaveCount(5);
  await page.getByRole('button', { name: 'My schedule' }).click();
  await expect(page.getByRole('button', { name: /Round 6/ })).toBeVisible();
});

test('Scores follows a live match of an event that the user organizes', async ({
  server,
  openDevice,
}) => {
  const { organizer, match } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const page = await openDevice(organizer, '/scores');
  await expect(page.getByText('No scores yet')).toBeVisible();

  await writeSequence(server, match, { entries: 'AAA' });

  await expect(page.getByRole('button', { name: /3–0 · Live/ })).toBeVisible();
});
