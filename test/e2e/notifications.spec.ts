import type { Page } from '@playwright/test';

import { getUserSettingsKey } from '@/domain/account/user';
import {
  getAdminPath,
  getMatchPath,
  MY_SCHEDULE_PATH,
  NOTIFICATION_SETTINGS_PATH,
  NOTIFICATIONS_PATH,
} from '@/domain/core/routes';
import { notificationCollection } from '@/domain/notifications/notification';
import { sendNotification } from '@/test/fixtures/notifications';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { signIn, signOut } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';
import { enablePush, listPushes, tapLastPush } from '@/test/support/e2e/push';
import { getMatchRows } from '@/test/support/e2e/scheduleTab';

const getUnreadDots = (page: Page) => page.getByRole('button', { name: /^Mark as read/ });

function pollSettings(server, user) {
  return expect.poll(() => server.get(getUserSettingsKey(user.id)));
}

function pollUnread(server, user) {
  return expect.poll(() => server.list(notificationCollection, { userId: user.id, readAt: null }));
}

test('acceptance 10: changing the court of a published match sends its players a push', async ({
  server,
  openDevice,
}) => {
  const league = await createScheduledLeague(server, 3, { teamFormat: 'doubles' });
  const [match] = league.matches;
  const playerPage = await openDevice(league.players.find(({ id }) => id === match.playerIds[0]));
  await pressButton(playerPage, 'Notify me');
  await expect(playerPage.getByText('Notifications are on')).toBeVisible();

  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'schedule'));
  await getMatchRows(page).first().click();
  await pressButton(page, 'Change time or court');
  await page.getByRole('combobox', { name: 'Court' }).selectOption({ label: 'Court 4' });
  await pressButton(page, 'Save');

  await pressButton(playerPage, /^New court .* on Court 4\.$/);
  await expect(playerPage).toHaveURL(getMatchPath(match.id));
  const listRecipientIds = async () =>
    (await listPushes())
      .filter(({ kind, payload }) => kind === 'schedule_change' && payload.path.endsWith(match.id))
      .map(({ userId }) => userId)
      .sort();
  await expect.poll(listRecipientIds).toEqual(match.playerIds.toSorted());
});

test('a push that is tapped while the app is closed opens its screen', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  const page = await openDevice(user);
  await enablePush(page);
  await page.goto('about:blank');

  await sendNotification(server, user.id, { path: MY_SCHEDULE_PATH });
  await tapLastPush(user.id);
  await page.goto('/');

  await expect(page).toHaveURL(MY_SCHEDULE_PATH);
  await pollUnread(server, user).toEqual([]);
});

test('a shared phone passes its token to the next account, after an offline sign-out too', async ({
  server,
  openDevice,
}) => {
  const [firstUser, nextUser] = await server.createUsers(2);
  const page = await openDevice(firstUser);
  await enablePush(page);
  const { pushTokens } = await server.get(getUserSettingsKey(firstUser.id));
  expect(pushTokens).toHaveLength(1);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('0–0')).toBeVisible();

  await page.context().setOffline(true);
  await signOut(page);
  await page.context().setOffline(false);
  await pollSettings(server, firstUser).toMatchObject({ pushTokens: [] });

  await signIn(page, nextUser);
  await pollSettings(server, nextUser).toMatchObject({ pushTokens });
});

test('a toggle is saved to the account', async ({ server, openDevice }) => {
  const user = await server.createUser();
  const page = await openDevice(user, NOTIFICATION_SETTINGS_PATH);
  await page.getByRole('switch', { name: 'Results' }).click();
  await expect(page.getByRole('switch', { name: 'Results' })).not.toBeChecked();
  await pollSettings(server, user).toMatchObject({ mutedKinds: ['result'], pushTokens: [] });
});

test('a swipe, the unread dot and a tap each mark a notification read', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  for (const title of ['To open', 'To press', 'To swipe']) {
    await sendNotification(server, user.id, { title });
  }
  const page = await openDevice(user);
  await pressButton(page, 'Notifications, 3 new');

  await page.getByText('To swipe').hover();
  const { y } = await page.getByText('To swipe').boundingBox();
  await page.mouse.down();
  await page.mouse.move(30, y, { steps: 12 });
  await page.mouse.up();
  await expect(getUnreadDots(page)).toHaveCount(2);

  await pressButton(page, 'Mark as read: To press');
  await expect(getUnreadDots(page)).toHaveCount(1);

  await pressButton(page, /^To open/);
  await expect(page).toHaveURL(MY_SCHEDULE_PATH);
  await page.goBack();
  await expect(page.getByText('All caught up')).toBeVisible();
});

test('the list loads older pages, and "Mark all read" covers them', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  await sendNotification(server, user.id, { title: 'The oldest' });
  await Promise.all(Array.from({ length: 30 }, () => sendNotification(server, user.id)));
  const page = await openDevice(user, NOTIFICATIONS_PATH);

  await pressButton(page, 'Mark all read');
  await pollUnread(server, user).toEqual([]);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('The oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
});
