import { TEST_CARDS } from '@/dev/payments/testCards';
import { DAY_MS } from '@/domain/core/durations';
import { getAdminPath, RECEIPTS_PATH } from '@/domain/core/routes';
import { paymentCommands } from '@/domain/payments/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createPaidEntry } from '@/test/fixtures/paidEntry';
import {
  createPaidOrganizer,
  payInFull,
  payShare,
  settleWithCredit,
  updatePayoutAccount,
} from '@/test/fixtures/payments';
import { enterDoubles, enterTeam } from '@/test/fixtures/roster';
import { captureScreen, captureWithText } from '@/test/support/e2e/captureScreen';
import { test } from '@/test/support/e2e/fixtures';
import {
  getHostedPage,
  getPlayerPaymentPath,
  payOnHostedPage,
} from '@/test/support/e2e/hostedCheckout';

const LONG_NAME = 'The Unreasonably Competitive Kitchen Line Appreciation Club';

test('payments: paying a split fee', async ({ server, openDevice }) => {
  const { dana, sam, team, competition } = await createPaidEntry(server);
  const page = await openDevice(dana, getPlayerPaymentPath(competition, dana));
  await captureWithText(page, 'payments/pay', 'Split 50/50');
  await page.context().setOffline(true);
  await captureWithText(page, 'payments/pay-offline', 'Paying needs a connection');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Pay $20.00' }).click();
  await getHostedPage(page).getByRole('button', { name: 'Declines' }).click();
  await captureScreen(page, 'payments/hosted-checkout');
  await getHostedPage(page).getByRole('button', { name: 'Pay' }).click();
  await captureWithText(page, 'payments/pay-declined', 'Your card was declined');

  await payOnHostedPage(page, '$20.00');
  await captureWithText(page, 'payments/pay-partial', 'Partial');
  await payShare(server, team, sam.id);
  await captureWithText(page, 'payments/pay-done', 'You’re in');
});

test('payments: a rotating team with a processing card', async ({ server, openDevice }) => {
  const { competition } = await createPaidEntry(server, { name: LONG_NAME, feeCents: 100_000 });
  const players = [
    await server.createUser(),
    await server.createUser({ displayName: LONG_NAME }),
    await server.createUser(),
  ];
  await enterTeam(server, competition.id, players, { name: LONG_NAME });
  const page = await openDevice(players[0], getPlayerPaymentPath(competition, players[0]));
  await payOnHostedPage(page, '$333.34', TEST_CARDS.staysProcessing);
  await captureWithText(page, 'payments/pay-processing', 'no need to pay again');
  await page.goto(RECEIPTS_PATH);
  await captureWithText(page, 'payments/receipts-empty', 'No receipts yet');
});

test('payments: the Payouts tab', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const { event, competition } = await createTournament(server, organizer.id, {
    divisions: [{ teamFormat: 'doubles', feeCents: 4000 }],
  });
  const teamNames = ['Dink Twice', 'Lob City', 'Soft Hands', 'Paddle Pals', LONG_NAME];
  const teams = await enterDoubles(server, competition.id, await server.createUsers(10), teamNames);
  await payShare(server, teams[0], teams[0].memberIds[0]);
  await settleWithCredit(server, organizer.id, teams[2], 'cash');
  for (const index of [1, 3, 4]) await payInFull(server, teams[index]);
  await server.run(organizer.id, rosterCommands.removeTeam, {
    competitionId: competition.id,
    teamId: teams[3].id,
  });

  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await captureWithText(page, 'payments/payouts', 'Dink Twice');
  await page.getByRole('button', { name: 'Dink Twice' }).click();
  await captureWithText(page, 'payments/team-fee-sheet', 'Extend the hold');
  await page.getByRole('dialog').getByRole('button', { name: 'Refund' }).click();
  await captureWithText(page, 'payments/refund-sheet', 'Amount to refund');
});

test('payments: cash to return', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const { event, competition } = await createTournament(server, organizer.id, {
    divisions: [{ name: 'Doubles 3.5–4.0', teamFormat: 'doubles', feeCents: 4000 }, {}],
  });
  const players = await server.createUsers(4);
  const teams = await enterDoubles(server, competition.id, players, ['Dink Twice', 'Soft Hands']);
  for (const team of teams) await settleWithCredit(server, organizer.id, team, 'cash');
  await server.run(organizer.id, rosterCommands.removeTeam, {
    competitionId: competition.id,
    teamId: teams[1].id,
  });

  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await captureWithText(page, 'payments/cash-return-overview', '1 cash fee to return');
  await page.getByRole('button', { name: '1 cash fee to return' }).click();
  await captureWithText(page, 'payments/cash-return-total', 'Return $40.00 in cash');
  const cashRow = page.getByRole('button', { name: 'Soft Hands' });
  // The row is below the fold at 320 px and with 200% text, both of which resize it.
  await cashRow.evaluate((row) => new ResizeObserver(() => row.scrollIntoView()).observe(row));
  await captureScreen(page, 'payments/cash-return-rows');
  await cashRow.click();
  await captureWithText(page, 'payments/cash-return-sheet', '$40.00 cash to return');
  await page.getByRole('button', { name: /^Returned/ }).click();
  await page.getByRole('button', { name: 'I have' }).click();
  await captureWithText(page, 'payments/cash-returned-sheet', '$40.00 cash returned');
});

test('payments: a refund that the organizer owes', async ({ server, openDevice }) => {
  const { organizer, dana, team: upcomingTeam } = await createPaidEntry(server);
  await payShare(server, upcomingTeam, dana.id);
  await server.run(dana.id, rosterCommands.leave, { competitionId: upcomingTeam.competitionId });
  server.setNow(Date.now() - 10 * DAY_MS);
  const { event, competition } = await createLeague(server, organizer.id, {
    name: LONG_NAME,
    feeCents: 2500,
  });
  server.setNow(null);
  const { id: paymentId, teamId } = await payInFull(
    server,
    await enterTeam(server, competition.id, [dana]),
  );
  await server.runSweeps();
  await updatePayoutAccount(server, organizer.id, { status: 'needs_attention', hasFunds: false });
  await server.run(organizer.id, paymentCommands.refundPayment, {
    teamId,
    paymentId,
    amountCents: 1000,
  });
  await payInFull(server, await enterTeam(server, competition.id, await server.createUsers(1)));
  await server.runSweeps();

  await captureWithText(
    await openDevice(dana, RECEIPTS_PATH),
    'payments/receipts',
    'owed by the organizer',
  );
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await captureWithText(page, 'payments/payouts-attention', 'The last payout failed');
  await page.getByText('Sent', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'payments/payouts-history');
});

test('payments: a free event without a payout account', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  await server.auth.updateUser(organizer.id, { emailVerified: false });
  const { event } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getAdminPath(event.id, 'payouts'));
  await captureWithText(page, 'payments/payouts-free', 'Verify your e-mail first');
});
