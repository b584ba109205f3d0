import type { Page } from '@playwright/test';

import { getAdminPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import { resultCommands } from '@/domain/results/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { publishMatch, submitScore } from '@/test/fixtures/matches';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';
import { captureScreen, captureWithText } from '@/test/support/e2e/captureScreen';
import { fillVenue } from '@/test/support/e2e/eventWizard';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

const LONG_NAME = 'The Greater Hill Country Invitational Pickleball Tournament';

/** Captures the screen with `text` scrolled to the top. */
async function captureScrolledScreen(page: Page, text: string, name: string) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView());
  await captureScreen(page, `organizing/${name}`);
}

test('the Create Event wizard', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/organize');
  await captureWithText(page, 'organizing/organize-empty', 'Run your own league');

  await pressButton(page, 'Create event');
  await captureWithText(page, 'organizing/wizard-basics', 'What are you running?');
  await page.getByLabel('Event name').fill('Tuesday Night Doubles');
  await pressButton(page, 'Next');
  await captureWithText(page, 'organizing/wizard-setup', 'How you play');
  await pressButton(page, 'Next');
  await captureScrolledScreen(page, 'Where you play', 'wizard-errors');
  await fillVenue(page, 'Riverside Park', 'Austin, TX');
  await captureScrolledScreen(page, 'Who can join', 'wizard-entry');
  await pressButton(page, 'Next');
  await captureWithText(page, 'organizing/wizard-season', 'Season name');
  await page.getByLabel('Skip a date').selectOption({ index: 3 });
  await captureScrolledScreen(page, 'When you play', 'wizard-scoring');
  await pressButton(page, 'Create league');
  await captureWithText(page, 'organizing/wizard-created', 'Invite code');
  await pressButton(page, 'Manage league');
  await captureWithText(page, 'organizing/overview-new', 'No schedule yet');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create event');
  await page.getByRole('radio', { name: /^Tournament/ }).click();
  await page.getByLabel('Event name').fill('Spring Open');
  await pressButton(page, 'Next');
  await captureWithText(page, 'organizing/wizard-tournament-setup', 'Austin, TX');
  await pressButton(page, 'Next');
  await captureWithText(page, 'organizing/wizard-divisions', 'Match day');
  await pressButton(page, 'Add division');
  await captureWithText(page, 'organizing/wizard-division', 'Division name');
  await captureScrolledScreen(page, 'Pool play', 'wizard-division-pools');
});

test('a league’s admin screens', async ({ server, openDevice }) => {
  const [organizer, ...players] = await server.createUsers(12);
  const league = await createLeague(server, organizer.id, { teamFormat: 'doubles' });
  const teams = await enterDoubles(server, league.competition.id, players.slice(0, 8));
  await enterSingles(server, league.competition.id, players.slice(8));
  await submitScore(server, await publishMatch(server, league, teams[0], teams[1]));
  const match = await submitScore(server, await publishMatch(server, league, teams[2], teams[3]));
  await server.run(teams[3].memberIds[0], resultCommands.disputeResult, { matchId: match.id });
  await createTournament(server, organizer.id, { name: LONG_NAME, visibility: 'invite' });

  const page = await openDevice(organizer, '/organize');
  await captureWithText(page, 'organizing/organize', LONG_NAME);
  await pressButton(page, /Tuesday Night League/);
  await captureWithText(page, 'organizing/overview', '1 disputed score');
  await captureScrolledScreen(page, 'Invite players', 'overview-invite');

  await pressButton(page, 'News');
  await captureWithText(page, 'organizing/news-empty', 'No news yet');
  await pressButton(page, 'Send an announcement');
  const message = 'The lights on court 3 are out, so we play on 1, 2 and 4 tonight.';
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await captureWithText(page, 'organizing/announcement', 'Send to everyone');
  await pressButton(page, 'Send to everyone');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, 'organizing/news', organizer.displayName);

  await pressButton(page, 'Back');
  await pressButton(page, 'Event settings');
  await captureWithText(page, 'organizing/settings-league', 'Cancel league');
  await pressButton(page, /^Edit league/);
  await captureWithText(page, 'organizing/edit', 'Event name');
  await pressButton(page, 'Back');
  await pressButton(page, /^Cancel league/);
  await captureWithText(page, 'organizing/cancel', 'This can’t be undone');
  await pressButton(page, 'Cancel for everyone');
  await captureWithText(page, 'organizing/overview-cancelled', 'its players have been told');
});

test('a tournament’s admin screens', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const [coOrganizer, ...players] = await server.createUsers(6);
  const { event, divisions } = await createTournament(server, organizer.id, {
    name: LONG_NAME,
    divisions: [
      { name: 'Doubles 3.5', teamFormat: 'doubles', feeCents: 4000 },
      { name: 'Senior Singles for Experienced Tournament Players over Sixty', skillMin: 4 },
    ],
  });
  await enterDoubles(server, divisions[0].id, players.slice(0, 4));
  await enterSingles(server, divisions[1].id, players.slice(4));
  const coOrganizerInput = { eventId: event.id, username: coOrganizer.username };
  await server.run(organizer.id, eventCommands.addCoOrganizer, coOrganizerInput);

  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await captureWithText(page, 'organizing/overview-tournament', '2 unpaid entry fees');
  await pressButton(page, 'Event settings');
  await captureWithText(page, 'organizing/settings', coOrganizer.displayName);
  await pressButton(page, /^Edit tournament/);
  await page.getByRole('tab', { name: 'Match day' }).click();
  await captureWithText(page, 'organizing/edit-tournament', 'Set a refund date');
  await pressButton(page, 'Back');
  await pressButton(page, /^Doubles 3.5/);
  await captureWithText(page, 'organizing/edit-paid-division', 'Fee per team');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Add a co-organizer');
  await page.getByLabel('Username').fill('nobody');
  await pressButton(page, 'Add co-organizer');
  await captureWithText(page, 'organizing/co-organizer', 'Nobody has that username.');

  const playerPage = await openDevice(players[0], getAdminPath(event.id, 'overview'));
  await captureWithText(playerPage, 'organizing/organizers-only', 'Organizers only');
});
