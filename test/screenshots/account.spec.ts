import { DELETE_ACCOUNT_PATH, NOTIFICATIONS_PATH } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import { sendMatchReminders } from '@/functions/notifications/sendMatchReminders';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch, playMatch, publishMatch } from '@/test/fixtures/matches';
import { connectPayoutAccount } from '@/test/fixtures/payments';
import { rescheduleMatch } from '@/test/fixtures/schedule';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ortega';

test('Notifications', async ({ server, openDevice }) => {
  const league = await createPublishedMatch(server, {
    name: 'Tuesday Night Doubles',
    teamFormat: 'doubles',
  });
  const { organizer, event, teams } = league;
  await playMatch(server, await publishMatch(server, league, teams.A, teams.B, { court: 2 }));
  const message = 'The east gate is closed tonight. Park by the pool and walk in.';
  await server.run(organizer.id, eventCommands.postAnnouncement, { eventId: event.id, message });
  await sendMatchReminders(server);

  const page = await openDevice(league.players.A[0]);
  await expect(page.getByText('Never miss a match')).toBeVisible();
  await captureScreen(page, 'account/home-push-offer');

  await pressButton(page, 'Notify me');
  await expect(page.getByText('Notifications are on')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('1–0')).toBeVisible();
  await rescheduleMatch(server, organizer.id, league.match, { court: 3 });
  await expect(page.getByRole('alert')).toContainText('Court 3');
  await captureScreen(page, 'account/profile-with-push');

  await page.goto(NOTIFICATIONS_PATH);
  await pressButton(page, 'Mark as read: Final score');
  await captureScreen(page, 'account/notifications');

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Results' }).click();
  await captureScreen(page, 'account/notification-settings');
});

test('Profile and deletion', async ({ server, openDevice }) => {
  const home = { name: 'Austin, TX', lat: 30.27, lng: -97.74 };
  const user = await server.createUser({ displayName: LONG_NAME, home });
  await connectPayoutAccount(server, user.id);
  await createLeague(server, user.id, { name: 'Spring Doubles', feeCents: 4000 });
  const { event } = await createLeague(server, user.id, { name: 'Sunrise Singles' });
  const { username } = await server.createUser();
  await server.run(user.id, eventCommands.addCoOrganizer, { eventId: event.id, username });

  const page = await openDevice(user, NOTIFICATIONS_PATH);
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'account/notifications-empty');

  await page.goto('/profile');
  await expect(page.getByText('0–0')).toBeVisible();
  await captureScreen(page, 'account/profile');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'account/edit-profile');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/profile-end');

  await page.goto(DELETE_ACCOUNT_PATH);
  await expect(page.getByText('Events you run')).toBeVisible();
  await captureScreen(page, 'account/delete-account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete in 7 days');
  await expect(page.getByText('Deletion is scheduled')).toBeVisible();
  await captureScreen(page, 'account/deletion-scheduled');
});
