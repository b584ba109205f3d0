import sortBy from 'lodash/sortBy';

import { DAY_MS } from '@/domain/core/durations';
import { createTournament } from '@/test/fixtures/events';
import { createPublishedMatch, publishMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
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

test('a spot in one division takes precedence over the waitlist of another', async ({
  server,
  openDevice,
}) => {
  const [organizer, player, ...otherPlayers] = await server.createUsers(6);
  const { divisions } = await createTournament(server, organizer.id, {
    divisions: [{ capacity: 4 }, { capacity: 4 }],
  });
  // Registrations are returned in the order of their ids, so the waitlisted one comes first.
  const [fullDivision, openDivision] = sortBy(divisions, 'id');
  await enterSingles(server, fullDivision.id, [...otherPlayers, player]);
  await enterSingles(server, openDivision.id, [player]);

  const page = await openDevice(player);

  await expect(page.getByRole('button', { name: 'Spring Open' })).toContainText('You’re in');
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
