import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { getSampleName } from '@/dev/sampleData/sampleNames';
import { getAdminPath, getCheckInPath, getCompetitionPath } from '@/domain/core/routes';
import { getItem } from '@/domain/engine/getItem';
import { createTournament } from '@/test/fixtures/events';
import { createLargeBracket } from '@/test/fixtures/largeBracket';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { createTournamentInPlay, TOURNAMENT_PLAYER_COUNT } from '@/test/fixtures/tournamentInPlay';
import { addTeams } from '@/test/fixtures/tournaments';
import { captureScreen, captureWithText } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

const LONG_TEAM_NAME = 'The Greater Lake Travis Sunrise Dinking and Breakfast League';
const WIDE_VIEWPORT = { width: 1024, height: 844 };

test('a tournament in play', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const players = await server.createUsers(TOURNAMENT_PLAYER_COUNT);
  const { event, inElimination, inPools, finished } = await createTournamentInPlay(
    server,
    organizer,
    players,
  );

  const page = await openDevice(getItem(players, 0), getCompetitionPath(event.id, 'bracket'));
  await captureWithText(page, 'tournaments/bracket', 'Winner of 3 v 6');
  await pressButton(page, 'Fit to screen');
  await captureWithText(page, 'tournaments/bracket-fitted', 'Bronze match');
  await page.getByRole('radio', { name: 'List' }).click();
  await captureWithText(page, 'tournaments/bracket-list', 'Quarterfinals');
  await page.goto(getCompetitionPath(event.id, 'bracket', finished.id));
  await captureWithText(page, 'tournaments/podium', 'Gold');
  const phoneViewport = page.viewportSize();
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.getByRole('radio', { name: 'Chart' }).click();
  await captureWithText(page, 'tournaments/bracket-wide', 'Semifinals');
  await page.setViewportSize(phoneViewport);
  await page.goto(getCompetitionPath(event.id, 'bracket', inPools.id));
  await captureWithText(page, 'tournaments/bracket-empty', 'Pools come first');
  await page.getByRole('tab', { name: 'Courts' }).click();
  await captureWithText(page, 'tournaments/courts-player', 'At the courts?');

  const adminPage = await openDevice(organizer, getAdminPath(event.id, 'bracket', inPools.id));
  await captureWithText(adminPage, 'tournaments/admin-pools', '4 of 12 played');
  await adminPage.getByRole('tab', { name: 'Schedule' }).click();
  await captureWithText(adminPage, 'tournaments/admin-schedule', 'Postpone');
  await adminPage.goto(getAdminPath(event.id, 'bracket', inElimination.id));
  await captureWithText(adminPage, 'tournaments/admin-elimination', 'Bracket seeds');
  await pressButton(adminPage, /^Seed 1/);
  await captureWithText(adminPage, 'tournaments/admin-swap', 'Swap with');
  await adminPage.goto(getCheckInPath(event.id));
  await captureWithText(adminPage, 'tournaments/check-in', '35 of 38 here');
  await adminPage.getByRole('radio', { name: 'Not here yet' }).click();
  await captureScreen(adminPage, 'tournaments/check-in-missing');
  await adminPage.goto(getCompetitionPath(event.id, 'courts'));
  await captureWithText(adminPage, 'tournaments/courts-organizer', '35 of 38 here');
  await adminPage.setViewportSize(WIDE_VIEWPORT);
  await captureScreen(adminPage, 'tournaments/courts-wide');
});

test('seeding and the pool preview', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event, divisions } = await createTournament(server, organizer.id, {
    divisions: [{ teamFormat: 'doubles' }, { teamFormat: 'doubles' }, {}],
  });
  for (const [divisionIndex, { id }] of divisions.slice(0, 2).entries()) {
    const guests = range(divisionIndex * 22, (divisionIndex + 1) * 22).map((index) =>
      buildPlayer(`guest-${index}`, {
        displayName: getSampleName(index),
        skillRating: 4 - (index % 3) / 2,
      }),
    );
    await addTeams(server, id, chunk(guests, 2), [LONG_TEAM_NAME]);
  }

  const page = await openDevice(organizer, getAdminPath(event.id, 'bracket'));
  await captureWithText(page, 'tournaments/admin-seeding', 'Seeded by rating');
  await pressButton(page, /^Seed 2/);
  await pressButton(page, 'Move');
  await expect(page.getByRole('button', { name: `Seed 2 · ${LONG_TEAM_NAME}` })).toBeVisible();
  await pressButton(page, 'Preview pools');
  await captureWithText(page, 'tournaments/admin-preview', 'Expect medals');
  await page.getByRole('switch').click();
  await captureWithText(page, 'tournaments/admin-preview-all', '30 matches');
  await page.goto(getAdminPath(event.id, 'bracket', getItem(divisions, 2).id));
  await captureWithText(page, 'tournaments/admin-empty', 'Waiting for players');
});

test('a bracket of 256 opens on the viewer’s match and pans', async ({ server, openDevice }) => {
  const player = await server.createUser({ displayName: 'Dana Reyes' });
  const { event } = await createLargeBracket(server, player);
  const page = await openDevice(player, getCompetitionPath(event.id, 'bracket'));
  const chart = page.getByRole('group', { name: 'Bracket chart' });
  const ownCard = chart.getByRole('button', { name: 'Your match' });
  await expect(ownCard).toBeInViewport({ ratio: 0.9 });
  expect(await chart.getByRole('button').count()).toBeLessThan(40);
  await captureScreen(page, 'tournaments/bracket-256');

  await ownCard.hover();
  await page.mouse.down();
  await page.mouse.move(100, 10, { steps: 12 });
  await page.mouse.up();
  await expect(ownCard).not.toBeInViewport();
  await pressButton(page, 'Show my match');
  await expect(ownCard).toBeInViewport({ ratio: 0.9 });
  await ownCard.click();
  await expect(page).toHaveURL(/\/match\//);
});
