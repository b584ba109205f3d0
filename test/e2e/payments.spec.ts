import { readFile } from 'node:fs/promises';

import { TEST_CARDS } from '@/dev/payments/testCards';
import { signWebhook } from '@/dev/payments/webhookSignature';
import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getFunctionUrl } from '@/dev/stackAddress';
import { DAY_MS } from '@/domain/core/durations';
import { getAdminPath, getEventPath, RECEIPTS_PATH } from '@/domain/core/routes';
import { paymentCollection } from '@/domain/payments/payment';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createPaidEntry } from '@/test/fixtures/paidEntry';
import {
  createPaidOrganizer,
  openCheckout,
  payInFull,
  payShare,
  settleWithCredit,
  submitCard,
  updatePayoutAccount,
} from '@/test/fixtures/payments';
import { enterTeam, loadRegistration } from '@/test/fixtures/roster';
import { expect, test } from '@/test/support/e2e/fixtures';
import {
  getHostedPage,
  getPlayerPaymentPath,
  payOnHostedPage,
} from '@/test/support/e2e/hostedCheckout';

const FEE_SETTINGS = { teamFormat: 'doubles', feeCents: 4000 };

const EVENT_FACTORIES = {
  'tournament division': (server, ownerId) =>
    createTournament(server, ownerId, { divisions: [FEE_SETTINGS] }),
  league: (server, ownerId) => createLeague(server, ownerId, FEE_SETTINGS),
};

for (const [eventKind, createEvent] of Object.entries(EVENT_FACTORIES)) {
  test(`acceptance 6: partners split the $40 fee of a doubles ${eventKind}`, async ({
    server,
    openDevice,
  }) => {
    const { competition } = await createEvent(server, (await createPaidOrganizer(server)).id);
    const [first, second] = await server.createUsers(2);
    const team = await enterTeam(server, competition.id, [first, second]);

    const firstPage = await openDevice(first, getPlayerPaymentPath(competition, first));
    await firstPage.getByRole('radio', { name: 'Split 50/50' }).click();
    await payOnHostedPage(firstPage, '$20.00');
    await expect(firstPage.getByText('Partial · $20 of $40 paid')).toBeVisible();
    expect(await loadRegistration(server, team.competitionId, first.id)).toMatchObject({
      status: 'pending',
      paymentStatus: 'partial',
    });

    const secondPage = await openDevice(second);
    await expect(secondPage.getByText('Your half: $20')).toBeVisible();
    await secondPage.getByRole('button', { name: 'Pay the fee' }).click();
    await payOnHostedPage(secondPage, '$20.00');
    for (const page of [secondPage, firstPage]) {
      await expect(page.getByText('Your spot is confirmed.')).toBeVisible();
    }
    expect(await loadRegistration(server, team.competitionId, first.id)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
    });
  });
}

test('a declined card shows an error, and the retry pays once', async ({ server, openDevice }) => {
  const { dana, competition } = await createPaidEntry(server);
  const page = await openDevice(dana, getPlayerPaymentPath(competition, dana));
  await page.getByRole('radio', { name: 'Pay the full fee' }).click();
  await payOnHostedPage(page, '$40.00', TEST_CARDS.declines);
  await expect(page.getByText('Your card was declined')).toBeVisible();

  await payOnHostedPage(page, '$40.00');
  await page.getByRole('button', { name: 'View receipt' }).click();
  await expect(page.getByRole('group', { name: 'Tuesday Night League' })).toHaveText(
    /\$40\.00Paid/,
  );
});

test('after paying a share, Done skips the Team Picker’s request to pay', async ({
  server,
  openDevice,
}) => {
  const { dana, event } = await createPaidEntry(server);
  const page = await openDevice(dana, getEventPath(event.id));
  await page.getByRole('button', { name: 'Manage team' }).click();
  await page.getByRole('button', { name: 'Go to payment' }).click();
  await payOnHostedPage(page, '$20.00');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page).toHaveURL(getEventPath(event.id));
});

test('leaving the hosted page cancels its checkout', async ({ server, openDevice }) => {
  const { dana, competition } = await createPaidEntry(server);
  const page = await openDevice(dana, getPlayerPaymentPath(competition, dana));
  await page.getByRole('button', { name: 'Pay $20.00' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();

  await expect
    .poll(() => server.list(paymentCollection, { payerId: dana.id }))
    .toMatchObject([{ status: 'failed', failureReason: 'cancelled' }]);
});

test('a singles player joins, pays, and is quoted the refund before leaving', async ({
  server,
  openDevice,
}) => {
  const organizer = await createPaidOrganizer(server);
  const { event } = await createLeague(server, organizer.id, { feeCents: 2500 });
  const player = await server.createUser();
  const page = await openDevice(player, getEventPath(event.id));
  await page.getByRole('button', { name: 'Join league' }).click();
  await payOnHostedPage(page, '$25.00');
  await expect(page.getByText('Your spot is confirmed.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Leave' }).click();
  await expect(page.getByRole('dialog')).toContainText('$25 goes back to your card.');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect
    .poll(() => server.list(paymentCollection, { payerId: player.id }))
    .toMatchObject([{ status: 'refunded' }]);
});

test('a player whose partner left is asked for a partner before the partner’s half', async ({
  server,
  openDevice,
}) => {
  const { dana, sam, competition, team } = await createPaidEntry(server);
  await payInFull(server, team);
  await server.run(sam.id, rosterCommands.leave, { competitionId: competition.id });

  const page = await openDevice(dana);
  await expect(page.getByText('Find a new partner')).toBeVisible();
  await page.getByRole('button', { name: 'Pay the fee' }).click();
  await expect(page.getByText('Paying alone doesn’t keep the spot.')).toBeVisible();
  await page.getByRole('button', { name: 'Find a partner' }).click();
  await expect(page.getByRole('textbox', { name: 'Partner’s username' })).toBeVisible();
});

test('an organizer’s partial refund reaches the player’s receipt', async ({
  server,
  openDevice,
}) => {
  const { organizer, dana, event, team } = await createPaidEntry(server);
  await payInFull(server, team);
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await page.getByRole('button', { name: 'Dink Twice' }).click();
  await page.getByRole('button', { name: 'Refund Dana Reyes' }).click();
  await page.getByLabel('Amount to refund').fill('12.50');
  await page.getByRole('button', { name: 'Refund $12.50' }).click();

  const playerPage = await openDevice(dana, RECEIPTS_PATH);
  await expect(playerPage.getByText('$12.50 refunded')).toBeVisible();
});

test('an organizer records cash and finds it in the CSV', async ({ server, openDevice }) => {
  const { organizer, dana, event, team } = await createPaidEntry(server);
  await payShare(server, team, dana.id);
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await page.getByRole('button', { name: 'Dink Twice' }).click();
  await page.getByRole('button', { name: 'Mark as paid in cash' }).click();
  await page.getByRole('button', { name: 'Sam Okafor' }).click();
  await expect(page.getByText('$20.00 in cash')).toBeVisible();
  await page
    .getByRole('dialog', { name: 'Dink Twice' })
    .getByRole('button', { name: 'Close' })
    .click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Cash payment,Season 1,Dink Twice,Sam Okafor,,20.00,,USD');
});

test('an organizer returns the cash of a player who left', async ({ server, openDevice }) => {
  const { organizer, dana, event, team } = await createPaidEntry(server);
  await settleWithCredit(server, organizer.id, team, 'cash');
  await server.run(dana.id, rosterCommands.leave, { competitionId: team.competitionId });
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await expect(page.getByText('Return $20.00 in cash')).toBeVisible();
  await page.getByRole('button', { name: 'Dink Twice' }).click();
  const history = page.getByLabel('Payment history');
  await expect(history).toContainText(/\$20\.00 cash to return.*Dana Reyes/);

  await page.getByRole('button', { name: 'Returned' }).click();
  await page.getByRole('button', { name: 'I have' }).click();
  await expect(history).toContainText(/\$20\.00 cash returned.*Dana Reyes/);
});

test('an organizer reminds a team and extends its hold', async ({ server, openDevice }) => {
  const { organizer, event } = await createPaidEntry(server);
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await page.getByRole('button', { name: 'Remind 2 players who owe' }).click();
  await expect(page.getByText('Reminded 2 players')).toBeVisible();

  await page.getByRole('button', { name: 'Dink Twice' }).click();
  await page.getByRole('button', { name: 'Extend the hold' }).click();
  await page.getByRole('button', { name: '1 more week' }).click();
  await expect(page.getByRole('dialog', { name: 'Dink Twice' })).toContainText(/[89] days left/);
});

test('a failed payout is shown, and its retry pays the organizer', async ({
  server,
  openDevice,
}) => {
  const organizer = await createPaidOrganizer(server);
  server.setNow(Date.now() - 10 * DAY_MS);
  const { event, competition } = await createLeague(server, organizer.id, { feeCents: 4000 });
  server.setNow(null);
  await updatePayoutAccount(server, organizer.id, { status: 'needs_attention' });
  await payInFull(server, await enterTeam(server, competition.id, await server.createUsers(1)));
  await server.runSweeps();

  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await expect(page.getByText('The last payout failed')).toBeVisible();
  await page.getByRole('button', { name: 'Update details' }).click();
  await getHostedPage(page, 'Payout setup').getByRole('button', { name: 'Agree' }).click();
  await expect(page.getByText('Account connected')).toBeVisible();
  await page.getByRole('button', { name: 'Retry now' }).click();
  await expect(page.getByRole('group', { name: 'Payout history' })).toHaveText(
    /\$40\.00.*Sent.*Failed/,
  );
});

test('connecting a payout account waits for a verified e-mail', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  await server.auth.updateUser(organizer.id, { emailVerified: false });
  const { event } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await page.getByRole('button', { name: 'Resend link' }).click();
  await expect(page.getByText('We sent you a new link')).toBeVisible();

  await server.auth.updateUser(organizer.id, { emailVerified: true });
  await page.getByRole('button', { name: 'I’ve verified it' }).click();
  await page.getByRole('button', { name: 'Connect payout account' }).click();
  await getHostedPage(page, 'Payout setup').getByRole('button', { name: 'Agree' }).click();
  await expect(page.getByText('Payout account connected')).toBeVisible();
});

test('the webhook function answers 400 to a forged signature', async ({ server }) => {
  const { dana, team } = await createPaidEntry(server);
  const event = await submitCard(
    server,
    await openCheckout(server, team, dana.id),
    TEST_CARDS.staysProcessing,
  );
  const forgedEvent = { ...event, payment: { ...event.payment, status: 'succeeded' } };
  const { rawBody, headers } = signWebhook(forgedEvent, { secret: 'guessed' });
  const response = await fetch(getFunctionUrl(getRunningStack(), 'paymentWebhook'), {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: rawBody,
  });

  expect(response.status).toBe(400);
  expect((await loadRegistration(server, team.competitionId, dana.id)).paymentStatus).toBe(
    'unpaid',
  );
});
