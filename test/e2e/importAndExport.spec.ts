import uniq from 'lodash/uniq';
import Papa from 'papaparse';

import { LIMITS } from '@/domain/core/limits';
import {
  getAdminPath,
  getEventPath,
  getMatchPath,
  getRosterImportPath,
  MY_SCHEDULE_PATH,
} from '@/domain/core/routes';
import { addDays, getVenueDate, getWeekday } from '@/domain/events/venueTime';
import { resultCommands } from '@/domain/results/commands';
import { rosterCollection } from '@/domain/roster/roster';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { createLeague } from '@/test/fixtures/events';
import { VENUE_TIME_ZONE } from '@/test/fixtures/eventSettings';
import { importList } from '@/test/fixtures/guests';
import { buildIrregularRoster } from '@/test/fixtures/irregularRoster';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { createScheduledLeague, listMatches } from '@/test/fixtures/schedule';
import { createFilledTournament, drawPools } from '@/test/fixtures/tournaments';
import { expect, test } from '@/test/support/e2e/fixtures';
import { chooseRosterFile, downloadFile, getPrintFrame } from '@/test/support/e2e/importAndExport';
import { pressButton } from '@/test/support/e2e/pressButton';
import { generateSchedule, publishSchedule } from '@/test/support/e2e/scheduleTab';

test('an irregular 40-row roster becomes a shuffle night with standings', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const [organizer, dana, sam] = await server.createUsers(3);
  const date = addDays(getVenueDate(server.getNow(), VENUE_TIME_ZONE), 1);
  const league = await createLeague(server, organizer.id, {
    teamFormat: 'shuffle',
    visibility: 'invite',
    capacity: 40,
    courtCount: 9,
    startDate: date,
    endDate: date,
    playingDays: [getWeekday(date)],
    endTime: '19:30',
  });
  const page = await openDevice(organizer, getAdminPath(league.event.id, 'roster'));

  await test.step('the preview names the bad rows and writes nothing', async () => {
    await pressButton(page, 'Import a roster');
    await chooseRosterFile(
      page,
      buildIrregularRoster({ username: dana.username, email: sam.email }),
    );
    await expect(page.getByText('36 players ready')).toBeVisible();
    await expect(page.getByText(/^Row 4[1-4]$/)).toHaveCount(4);
    await expect(page.getByText('Dana Reyes is already in row 4.')).toBeVisible();
    expect((await server.get(rosterCollection.getKey(league.competition.id))).teams).toEqual([]);
  });

  await test.step('the organizer accepts it and publishes three rounds', async () => {
    await pressButton(page, 'Add 36 players');
    await expect(page.getByText('36 of 40 players')).toBeVisible();
    await page.getByRole('tab', { name: 'Schedule' }).click();
    await generateSchedule(page);
    await publishSchedule(page);
    await expect.poll(() => listMatches(server, league)).toHaveLength(27);
  });

  await test.step('the night is scored', async () => {
    const [firstMatch, ...otherMatches] = await listMatches(server, league);
    await page.goto(getMatchPath(firstMatch.id));
    await pressButton(page, 'Set final score');
    await page.getByLabel(`Game 1, ${firstMatch.lineups.A.name}`).fill('11');
    await page.getByLabel(`Game 1, ${firstMatch.lineups.B.name}`).fill('6');
    await pressButton(page, 'Save final score');
    await expect(page.getByRole('dialog')).toBeHidden();
    for (const { id: matchId } of otherMatches) {
      await server.run(organizer.id, resultCommands.submitResult, {
        matchId,
        games: buildGames([11, 8]),
      });
    }
  });

  await test.step('a player invited by e-mail accepts from Home', async () => {
    const samPage = await openDevice(sam);
    await pressButton(samPage, `Answer the invite to ${league.event.name}`);
    await pressButton(samPage, 'Accept the spot');
    await expect(samPage.getByText('Your events')).toBeVisible();
    await expect(samPage.getByRole('dialog')).toBeHidden();
  });

  await page.goto(getAdminPath(league.event.id, 'overview'));
  await pressButton(page, 'Print and export');
  const { data: rows } = Papa.parse(await downloadFile(page, 'Export standings'), {
    header: true,
    dynamicTyping: true,
  });
  expect(rows).toHaveLength(36);
  expect(uniq(rows.map((row) => row.Wins + row.Losses))).toEqual([3]);
  expect(rows.map((row) => row.Player)).toEqual(
    expect.arrayContaining([sam.displayName, 'Dana Reyes', 'José Núñez']),
  );
});

test('an oversized file is refused and the pasted list stays', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event, competition } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getRosterImportPath(event.id, competition.id));
  await page.getByLabel('Paste your list').fill('Pat Lee');

  await chooseRosterFile(page, 'x'.repeat(LIMITS.importBytes + 1));

  await expect(page.getByText('That’s more than 1 MB.')).toBeVisible();
  await expect(page.getByLabel('Paste your list')).toHaveValue('Pat Lee');
});

test('a guest is added and offered to an account, which declines on Event Detail', async ({
  server,
  openDevice,
}) => {
  const [organizer, player] = await server.createUsers(2);
  const { event } = await createLeague(server, organizer.id, { visibility: 'invite' });
  const page = await openDevice(organizer, getAdminPath(event.id, 'roster'));
  await pressButton(page, 'Add guest');
  await page.getByLabel('Guest’s name').fill('Pat Lee');
  await pressButton(page, 'Add to roster');
  await pressButton(page, /^Manage Pat Lee/);
  await pressButton(page, /^Invite Pat Lee/);
  await page.getByLabel('Username or e-mail', { exact: true }).fill(player.username);
  await pressButton(page, 'Send invite');
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();

  const playerPage = await openDevice(player, getEventPath(event.id));
  await expect(playerPage.getByText('The organizer listed you as Pat Lee')).toBeVisible();
  await pressButton(playerPage, 'Decline the spot');
  await pressButton(playerPage, 'Decline');

  await expect(playerPage.getByText('Join or create an event')).toBeVisible();
  await expect(page.getByText('Invited', { exact: true })).toBeHidden();
});

test('a printed pool sheet shows a name with markup as text', async ({ server, openDevice }) => {
  const tournament = await createFilledTournament(server, 3, {
    capacity: 4,
    teamFormat: 'singles',
  });
  await importList(server, tournament, 'Name\n<marquee>Pat');
  await drawPools(server, tournament);
  const page = await openDevice(tournament.organizer, getAdminPath(tournament.event.id, 'roster'));

  await pressButton(page, 'Print and export');
  await pressButton(page, 'Print pool sheets');

  const printedBody = getPrintFrame(page).contentFrame().locator('body');
  await expect(printedBody).toContainText('Pool A');
  await expect(printedBody).toContainText('<marquee>Pat');
});

test('a second calendar export updates a moved match', async ({ server, openDevice }) => {
  const {
    organizer,
    players,
    matches: [match],
  } = await createScheduledLeague(server, 2);
  const page = await openDevice(players[0], MY_SCHEDULE_PATH);
  const firstCalendar = await downloadFile(page, 'Add to my calendar');

  await server.run(organizer.id, scheduleCommands.rescheduleMatch, {
    matchId: match.id,
    date: getMatchDate(match),
    time: '19:00',
    court: 3,
  });
  await page.getByText('Court 3').waitFor();
  const secondCalendar = await downloadFile(page, 'Update my calendar');

  expect(secondCalendar).toContain('Court 3');
  for (const calendar of [firstCalendar, secondCalendar]) {
    expect(calendar.match(/^UID:.*/gm)).toEqual([`UID:${match.id}@dinkwell`]);
  }
});

test('the cash of an imported roster is recorded in one step', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const league = await createLeague(server, organizer.id, { feeCents: 4000 });
  await importList(server, league, 'Pat Lee\nKim Ito\nBo Diaz');
  const page = await openDevice(organizer, getAdminPath(league.event.id, 'roster'));

  await pressButton(page, 'Settle their fees');
  await pressButton(page, /^Mark as paid in cash/);
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('3 confirmed players')).toBeVisible();
});
