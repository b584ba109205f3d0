import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { getSampleName } from '@/dev/sampleData/sampleNames';
import { getAdminPath, getEventPath, MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { importList } from '@/test/fixtures/guests';
import { buildIrregularRoster } from '@/test/fixtures/irregularRoster';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { generateAndPublish } from '@/test/fixtures/schedule';
import {
  advanceDivision,
  drawPools,
  playReadyMatches,
  playStage,
} from '@/test/fixtures/tournaments';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { test } from '@/test/support/e2e/fixtures';
import { chooseRosterFile, getPrintFrame } from '@/test/support/e2e/importAndExport';
import { pressButton } from '@/test/support/e2e/pressButton';

function buildPairList(teamCount: number): string {
  return range(teamCount)
    .map((index) => `${getSampleName(2 * index + 4)} & ${getSampleName(2 * index + 5)}`)
    .join('\n');
}

/** Prints from the open Print and export sheet, and saves the document as a PDF. */
async function capturePrint(page: Page, documentName: string) {
  await pressButton(page, `Print ${documentName}`);
  const printPage = await page.context().browser().newPage();
  await printPage.setContent(await getPrintFrame(page).getAttribute('srcdoc'));
  await printPage.pdf({ path: `screenshots/print/${documentName.replaceAll(' ', '-')}.pdf` });
  await printPage.close();
}

test('roster import and guests', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const player = await server.createUser();
  const settings = {
    name: 'Thursday Partner Shuffle',
    teamFormat: 'shuffle',
    capacity: 32,
    feeCents: 2000,
  };
  const { event } = await createLeague(server, organizer.id, settings);
  const page = await openDevice(organizer, getAdminPath(event.id, 'roster'));

  await pressButton(page, 'Add guest');
  await captureScreen(page, 'import/add-guest');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Import a roster');
  await page.getByLabel('Paste your list').waitFor();
  await captureScreen(page, 'import/form');
  await chooseRosterFile(
    page,
    buildIrregularRoster({ username: player.username, email: 'sam@example.com' }),
  );
  await page.getByText('36 players ready').waitFor();
  await page.setViewportSize({ width: 390, height: 1500 });
  await captureScreen(page, 'import/preview');
  await page.setViewportSize({ width: 390, height: 844 });

  await pressButton(page, 'Add 36 players');
  await page.getByText('32 of 32 players').waitFor();
  await captureScreen(page, 'import/roster');
  await pressButton(page, /^Manage Dana Reyes/);
  await pressButton(page, /^Invite Dana Reyes/);
  await page.getByText('An invite is waiting').waitFor();
  await captureScreen(page, 'import/hand-over');
});

test('a guest invite and the calendar', async ({ server, openDevice }) => {
  const [organizer, player] = await server.createUsers(2);
  const league = await createLeague(server, organizer.id, { teamFormat: 'doubles' });
  await importList(
    server,
    league,
    `${player.displayName} ${player.email} & Sam Okafor\n${buildPairList(5)}`,
  );
  await generateAndPublish(server, league);
  const page = await openDevice(player);

  await pressButton(page, `Answer the invite to ${league.event.name}`);
  await page.getByText('The organizer listed you').waitFor();
  await captureScreen(page, 'import/invite-home');
  await page.goto(getEventPath(league.event.id));
  await page.getByText('The organizer listed you').waitFor();
  await captureScreen(page, 'import/invite-event');

  await pressButton(page, 'Accept the spot');
  await page.getByText('The spot is yours.').waitFor();
  await page.goto(MY_SCHEDULE_PATH);
  await page.getByText('Add to my calendar').waitFor();
  await captureScreen(page, 'export/calendar');
});

test('print and export', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const tournament = await createTournament(server, organizer.id, {
    divisions: [
      { name: 'Doubles 3.5', teamFormat: 'doubles', hasBronzeMatch: true },
      { name: 'Singles' },
    ],
  });
  await importList(server, tournament, buildPairList(12));
  await drawPools(server, { ...tournament, divisions: [tournament.competition] });
  const page = await openDevice(organizer, getAdminPath(tournament.event.id, 'roster'));

  await pressButton(page, 'Print and export');
  await page.getByText('A page for each pool').waitFor();
  await captureScreen(page, 'export/options');
  await capturePrint(page, 'pool sheets');

  await playStage(server, tournament);
  await advanceDivision(server, tournament);
  await playReadyMatches(server, tournament);
  await page.reload();
  await pressButton(page, 'Print and export');
  await capturePrint(page, 'bracket');
  await capturePrint(page, 'schedule');
});
