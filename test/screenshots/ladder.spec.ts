import { seedLadder } from '@/dev/sampleData/ladder';
import { seedReturningLeague } from '@/dev/sampleData/newSeason';
import type { LocalServer } from '@/dev/LocalServer';
import { DAY_MS } from '@/domain/core/durations';
import { getAdminPath, getCompetitionPath, getEventPath } from '@/domain/core/routes';
import { leagueCollection } from '@/domain/events/event';
import { createRunningLadder, proposeTime, sendChallenge } from '@/test/fixtures/ladder';
import { playMatch, submitScore } from '@/test/fixtures/matches';
import { enterDoubles } from '@/test/fixtures/roster';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { captureWithText } from '@/test/support/e2e/captureScreen';
import { test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

const LONG_NAME = 'The Extraordinarily Patient Dinkers of Greater Travis County';

async function seedLeague(server: LocalServer, seed: typeof seedLadder) {
  const dana = await server.createUser({ displayName: 'Dana Reyes' });
  const [olivia, sam, ...players] = await server.createUsers(42);
  await seed({ server, dana, sam, olivia, players });
  const [event] = await server.list(leagueCollection, { organizerId: olivia.id });
  return { event, dana, olivia };
}

test('a running ladder', async ({ server, openDevice }) => {
  const { event, dana, olivia } = await seedLeague(server, seedLadder);
  const page = await openDevice(dana);
  await captureWithText(page, 'ladder/home', 'challenged you');
  await pressButton(page, /^Answer/);
  await captureWithText(page, 'ladder/challenged', 'Accept challenge');
  await page.getByRole('radio', { name: 'Leaderboard' }).click();
  await captureWithText(page, 'ladder/leaderboard', 'Diff');

  const adminPage = await openDevice(olivia, getAdminPath(event.id, 'schedule'));
  await captureWithText(adminPage, 'ladder/admin', 'Open challenges');
  await adminPage
    .getByRole('button', { name: /^Move / })
    .first()
    .click();
  await captureWithText(adminPage, 'ladder/admin-move', 'New rung');
});

test('arranging a doubles challenge', async ({ server, openDevice }) => {
  const { event, competition } = await createRunningLadder(server, 0, { teamFormat: 'doubles' });
  const players = await server.createUsers(10);
  const page = await openDevice(players[6], getCompetitionPath(event.id, 'standings'));
  await captureWithText(page, 'ladder/empty', 'Nobody is on the ladder yet');

  const names = ['Lob City', LONG_NAME, '', 'Dink Twice', 'Soft Hands'];
  const teams = await enterDoubles(server, competition.id, players, names);
  await captureWithText(page, 'ladder/free', 'Challenge someone');

  const reference = await sendChallenge(server, teams[4], teams[3]);
  await pressButton(page, 'Accept challenge');
  await pressButton(page, 'Suggest a time');
  await captureWithText(page, 'ladder/suggest-time', 'Send suggestion');
  await pressButton(page, 'Send suggestion');
  await page.getByText('Waiting for Soft Hands').waitFor();
  await proposeTime(server, reference, teams[4], { time: '19:30', court: 2 });
  await captureWithText(page, 'ladder/review-time', 'Accept time');
  await pressButton(page, 'Accept time');
  await captureWithText(page, 'ladder/agreed', 'Open match');
});

test('starting a new season', async ({ server, openDevice }) => {
  server.advanceTime(-70 * DAY_MS);
  const { organizer, event, matches } = await createScheduledLeague(server, 4);
  await playMatch(server, matches[0]);
  server.setNow(null);
  await server.runSweeps();
  await submitScore(server, matches[1]);

  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await captureWithText(page, 'ladder/season-ended', 'has ended');
  await pressButton(page, 'Start a new season');
  await captureWithText(page, 'ladder/new-season-dates', 'Step 1 of 3');
  await pressButton(page, 'Next');
  await captureWithText(page, 'ladder/new-season-setup', 'Step 2 of 3');
  await pressButton(page, 'Next');
  await captureWithText(page, 'ladder/new-season-roster', 'unplayed matches');
});

test('an archived season', async ({ server, openDevice }) => {
  const { event, olivia } = await seedLeague(server, seedReturningLeague);
  const page = await openDevice(olivia, getEventPath(event.id));
  const pastSeason = page.getByRole('button', { name: /^(Winter|Spring|Summer|Fall) / });
  await pastSeason.scrollIntoViewIfNeeded();
  await captureWithText(page, 'ladder/past-seasons', 'Past seasons');
  await pastSeason.click();
  await captureWithText(page, 'ladder/archived-standings', 'Kitchen Cabinet');

  await page.goto(getAdminPath(event.id, 'overview'));
  await pressButton(page, /^Season: /);
  await captureWithText(page, 'ladder/season-switcher', 'Archived');
  await page.getByRole('radio').filter({ hasText: 'Archived' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureWithText(page, 'ladder/archived-admin', 'What players see');
});
