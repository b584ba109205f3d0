import { describe, expect, test } from 'vitest';

import { getUserAccountKey } from '@/domain/account/user';
import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { paymentCommands } from '@/domain/payments/commands';
import { ledgerCollection } from '@/domain/payments/ledger';
import { paymentCollection } from '@/domain/payments/payment';
import { payoutCollection } from '@/domain/payments/payout';
import { createPaidEntry, listPaymentNoticeTitles } from '@/test/fixtures/paidEntry';
import {
  connectPayoutAccount,
  payInFull,
  payShare,
  updatePayoutAccount,
} from '@/test/fixtures/payments';
import { enterTeam } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

/** A team has paid $40, and the clock stands at its refund date. */
async function setUpDuePayout() {
  const server = createTestServer();
  const entry = await createPaidEntry(server);
  const payment = await payInFull(server, entry.team);
  server.setNow(entry.team.refundUntil);
  const refundPayment = (amountCents) =>
    server.run(entry.organizer.id, paymentCommands.refundPayment, {
      teamId: entry.team.id,
      paymentId: payment.id,
      amountCents,
    });
  return { ...entry, server, records: server.paymentProvider.records, payment, refundPayment };
}

async function setUpFailedPayout() {
  const setup = await setUpDuePayout();
  await updatePayoutAccount(setup.server, setup.organizer.id, { status: 'needs_attention' });
  await setup.server.runSweeps();
  await updatePayoutAccount(setup.server, setup.organizer.id, { status: 'active' });
  return setup;
}

describe('payout accounts', () => {
  test('an account follows the provider through its states', async () => {
    const server = createTestServer();
    const { id } = await server.createUser();
    await server.run(id, paymentCommands.connectPayoutAccount, {});
    expect((await server.get(getUserAccountKey(id))).payoutAccountStatus).toBe('pending');

    for (const status of ['active', 'needs_attention']) {
      await updatePayoutAccount(server, id, { status, currency: 'CAD' });
      expect(await server.get(getUserAccountKey(id))).toMatchObject({
        payoutAccountStatus: status,
        payoutCurrency: 'CAD',
      });
    }
  });

  test('refreshPayoutAccount recovers from a lost webhook', async () => {
    const server = createTestServer();
    const { id } = await server.createUser();
    await connectPayoutAccount(server, id);
    server.paymentProvider.records.accounts[0].status = 'needs_attention';
    await server.run(id, paymentCommands.refreshPayoutAccount, {});
    expect((await server.get(getUserAccountKey(id))).payoutAccountStatus).toBe('needs_attention');
  });

  test('connecting requires a verified e-mail address', async () => {
    const server = createTestServer();
    const { id } = await server.createUser();
    await server.auth.updateUser(id, { emailVerified: false });
    await expect(server.run(id, paymentCommands.connectPayoutAccount, {})).rejects.toThrow(
      'Verify',
    );
  });

  test('fees are unavailable without a provider', async () => {
    const server = createTestServer({ paymentProvider: null });
    const { id } = await server.createUser();
    expect(await server.run(id, paymentCommands.getFeeAvailability, {})).toEqual({
      isAvailable: false,
    });
    await expect(server.run(id, paymentCommands.connectPayoutAccount, {})).rejects.toThrow(
      'aren’t available',
    );
  });
});

describe('payouts', () => {
  test('nothing is paid out before the refund date', async () => {
    const { server, records } = await setUpDuePayout();
    server.advanceTime(-1);
    await server.runSweeps();
    expect(records.getTotals().paidOutCents).toBe(0);
  });

  test('one payout covers the fully paid teams only', async () => {
    const { server, competition } = await setUpDuePayout();
    await payInFull(server, await enterTeam(server, competition.id, await server.createUsers(2)));
    const partialTeam = await enterTeam(server, competition.id, await server.createUsers(2));
    await payShare(server, partialTeam, partialTeam.memberIds[0]);
    await server.runSweeps();
    expect(await server.list(payoutCollection)).toMatchObject([
      { status: 'succeeded', amountCents: 8000 },
    ]);
  });

  test('the owner is paid, not a co-organizer', async () => {
    const { server, records, organizer, event } = await setUpDuePayout();
    const { id, username } = await server.createUser();
    await connectPayoutAccount(server, id);
    await server.run(organizer.id, eventCommands.addCoOrganizer, { eventId: event.id, username });
    await server.runSweeps();

    const { payoutAccountId } = await server.get(getUserAccountKey(organizer.id));
    expect(records.transfers).toMatchObject([{ kind: 'payout', targetId: payoutAccountId }]);
  });

  test('concurrent sweeps pay once', async () => {
    const { server, records } = await setUpDuePayout();
    await Promise.all([server.runSweeps(), server.runSweeps(), server.runSweeps()]);
    expect(records.getTotals().paidOutCents).toBe(4000);
  });

  test('a payout that timed out is completed, not repeated', async () => {
    const { server, records } = await setUpDuePayout();
    await server.paymentProvider.queueFault('createPayout', 'timeout');
    await server.runSweeps();
    server.advanceTime(MINUTE_MS);
    await server.runSweeps();

    expect(await server.list(payoutCollection)).toMatchObject([{ status: 'succeeded' }]);
    expect(records.getTotals().paidOutCents).toBe(4000);
  });

  test('the owner is notified of a failed payout', async () => {
    const { server, organizer } = await setUpFailedPayout();
    expect(await listPaymentNoticeTitles(server, organizer.id)).toEqual(['Payout of $40 failed']);
  });

  test('a failed payout is retried after a day', async () => {
    const { server, records } = await setUpFailedPayout();
    server.advanceTime(DAY_MS);
    await server.runSweeps();
    expect(records.getTotals().paidOutCents).toBe(4000);
  });

  test('retryPayout retries at once', async () => {
    const { server, records, organizer, event } = await setUpFailedPayout();
    await server.run(organizer.id, paymentCommands.retryPayout, { eventId: event.id });
    expect(records.getTotals().paidOutCents).toBe(4000);
  });
});

describe('a refund after the payout', () => {
  test('is taken back from the organizer first', async () => {
    const { server, records, refundPayment } = await setUpDuePayout();
    await server.runSweeps();
    await refundPayment(1500);

    expect(records.transfers).toMatchObject([
      { kind: 'payout', amountCents: 4000 },
      { kind: 'reversal', amountCents: 1500 },
      { kind: 'refund', amountCents: 1500 },
    ]);
  });

  test('appends to the ledger without changing earlier entries', async () => {
    const { server, refundPayment } = await setUpDuePayout();
    await server.runSweeps();
    const earlierEntries = await server.list(ledgerCollection);
    server.advanceTime(MINUTE_MS);
    await refundPayment(1500);

    const entries = await server.list(ledgerCollection);
    expect(entries).toEqual(expect.arrayContaining(earlierEntries));
    expect(entries.map(({ kind }) => kind).sort()).toEqual([
      'payment',
      'payout',
      'refund',
      'reversal',
    ]);
  });

  test('stays owed by the organizer until their account has funds', async () => {
    const { server, records, organizer, dana, payment, refundPayment } = await setUpDuePayout();
    await server.runSweeps();
    await updatePayoutAccount(server, organizer.id, { hasFunds: false });
    await refundPayment(4000);

    expect((await server.get(paymentCollection.getKey(payment.id))).refunds).toMatchObject([
      { status: 'unfunded' },
    ]);
    expect(await listPaymentNoticeTitles(server, dana.id)).toContain('Your refund is delayed');
    expect(records.getTotals().refundedCents).toBe(0);

    await updatePayoutAccount(server, organizer.id, { hasFunds: true });
    server.advanceTime(MINUTE_MS);
    await server.runSweeps();
    expect(records.getTotals().refundedCents).toBe(4000);
  });
});
