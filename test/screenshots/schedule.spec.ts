import type { Page } from '@playwright/test';

import { getAdminPath, getMatchPath, MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { rosterCommands } from '@/domain/roster/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import { updateSchedule } from '@/functions/schedule/loadSchedule';
import { playMatch } from '@/test/fixtures/matches';
import { enterTeam } from '@/test/fixtures/roster';
import {
  createFilledLeague,
  createScheduledLeague,
  generateDraft,
  listMatches,
  publishDraft,
} from '@/test/fixtures/schedule';
import { captureWithText } from '@/test/support/e2e/captureScreen';
import { test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';
import { addFirstMatch, getMatchRows } from '@/test/support/e2e/scheduleTab';

async function captureSheet(page: Page, name: string, expectedText: string) {
  await captureWithText(page, `schedule/${name}`, expectedText);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('building a schedule', async ({ server, openDevice }) => {
  const settings = { teamFormat: 'doubles', courtCount: 1, endTime: '19:00' } as const;
  const { organizer, event, competition } = await createFilledLeague(server, 7, settings);
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));

  await captureWithText(page, 'schedule/empty', 'No schedule yet');
  await pressButton(page, 'Add a match by hand');
  await captureSheet(page, 'add-match', 'Opponent');
  await pressButton(page, 'Generate schedule');
  await captureWithText(page, 'schedule/generate', 'Play everyone once');
  await pressButton(page, 'Generate');
  await captureWithText(page, 'schedule/shortfall', 'don’t fit');
  await pressButton(page, /^Use 2 courts/);
  await captureWithText(page, 'schedule/draft', 'Hidden from players');
  await pressButton(page, 'More schedule actions');
  await captureSheet(page, 'draft-menu', 'Discard the draft');

  const job = { type: 'publish', batchCount: 11, appliedBatchCount: 7 } as const;
  await runAtomically(server, (unit) => updateSchedule(unit, competition, { job }));
  await captureWithText(page, 'schedule/progress', 'Publishing the schedule');
});

test('a draft built by hand', async ({ server, openDevice }) => {
  const { organizer, event, teams } = await createFilledLeague(server, 3, {
    schedulingMode: 'manual',
  });
  const page = await openDevice(organizer, getAdminPath(event.id, 'schedule'));
  await addFirstMatch(page, teams[0].id, teams[1].id);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureWithText(page, 'schedule/manual-draft', 'no match in this draft');
});

test('running a season', async ({ server, openDevice }) => {
  const league = await createScheduledLeague(server, 6, { teamFormat: 'doubles' });
  const { organizer, event, competition, players, matches } = league;
  const competitionId = competition.id;
  const [player] = players;
  const playedMatch = matches.find(({ playerIds }) => !playerIds.includes(player.id));
  await playMatch(server, playedMatch);
  await server.run(organizer.id, rosterCommands.removeTeam, {
    competitionId,
    teamId: playedMatch.sideA,
  });
  await enterTeam(server, competitionId, await server.createUsers(2), {
    name: 'The South Austin No-Volley Zone Appreciation Society',
  });
  const nextMatch = (await listMatches(server, league)).find(({ playerIds }) =>
    playerIds.includes(player.id),
  );

  const playerPage = await openDevice(player, getMatchPath(nextMatch.id));
  await pressButton(playerPage, 'Can’t make it');
  await captureWithText(playerPage, 'schedule/cant-make-it', 'The whole day');
  await pressButton(playerPage, 'Let them know');
  await captureWithText(playerPage, 'schedule/match-absent', 'I can play after all');
  await playerPage.goto(MY_SCHEDULE_PATH);
  await captureWithText(playerPage, 'schedule/my-schedule', 'You have a bye');

  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await captureWithText(page, 'schedule/overview', 'absence to cover');
  await pressButton(page, /^1 absence to cover/);
  await captureWithText(page, 'schedule/alerts', 'Fill the byes');
  await pressButton(page, /^Substitute for/);
  await captureSheet(page, 'substitute', 'In place of');
  await pressButton(page, 'Count them');
  await page
    .getByRole('button', { name: /^Postpone/ })
    .first()
    .click();
  await captureSheet(page, 'postpone', 'New date');
  await getMatchRows(page).first().click();
  await captureWithText(page, 'schedule/match-menu', 'Delete the match');
  await pressButton(page, 'Change time or court');
  await page.getByRole('combobox', { name: 'Court' }).selectOption({ label: 'Court 3' });
  await pressButton(page, 'Save');
  await captureSheet(page, 'clash', 'is taken by');
  await pressButton(page, 'Fill the byes');
  await captureWithText(page, 'schedule/draft-addition', 'No other match moves');
});

test('a shuffle', async ({ server, openDevice }) => {
  const settings = { teamFormat: 'shuffle', courtCount: 2, endTime: '19:30' } as const;
  const league = await createFilledLeague(server, 10, settings);
  await generateDraft(server, league, { isCompact: true });
  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'schedule'));
  await captureWithText(page, 'schedule/shuffle-draft', 'Round 1');

  const [match] = await publishDraft(server, league);
  await server.run(league.organizer.id, scheduleCommands.reportAbsence, {
    matchId: match.id,
    playerId: match.playerIds[0],
    extent: { type: 'late', arrivalTime: '19:00' },
  });
  await captureWithText(page, 'schedule/shuffle-late-arrival', 'Replan the day');
});
