import { describe, expect, test } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/testCards';
import { MINUTE_MS } from '@/domain/core/durations';
import { balanceCollection } from '@/domain/payments/balance';
import { RESERVATION_MS } from '@/domain/payments/checkout';
import { paymentCommands } from '@/domain/payments/commands';
import { getRegistrationId } from '@/domain/roster/registration';
import {
  createPaidEntry,
  listPaymentNoticeTitles,
  loadTeamStatus,
} from '@/test/fixtures/paidEntry';
import {
  deliverWebhook,
  openCheckout,
  payInFull,
  payShare,
  submitCard,
} from '@/test/fixtures/payments';
import { enterTeam, loadRegistration } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

async function setUpEntry(overrides = {}) {
  const server = createTestServer();
  const entry = await createPaidEntry(server, overrides);
  const createPayment = (caller, shareCents, owner = caller) =>
    server.run(caller.id, paymentCommands.createPayment, {
      registrationId: getRegistrationId(entry.competition.id, owner.id),
      shareCents,
    });
  return { ...entry, server, provider: server.paymentProvider, createPayment };
}

describe('paying', () => {
  test('one half makes both registrations partial', async () => {
    const { server, team, dana, sam } = await setUpEntry();
    const payment = await payShare(server, team, dana.id);

    expect(payment).toMatchObject({ status: 'succeeded', amountCents: 2000 });
    for (const { id } of [dana, sam]) {
      expect(await loadRegistration(server, team.competitionId, id)).toMatchObject({
        status: 'pending',
        paymentStatus: 'partial',
      });
    }
  });

  test('the second half confirms both registrations', async () => {
    const { server, team, dana, sam } = await setUpEntry();
    await payShare(server, team, dana.id);
    await payShare(server, team, sam.id);

    for (const { id } of [dana, sam]) {
      expect(await loadRegistration(server, team.competitionId, id)).toMatchObject({
        status: 'confirmed',
        paymentStatus: 'paid',
      });
    }
  });

  test('the partner is notified that their share is next', async () => {
    const { server, team, dana, sam } = await setUpEntry();
    await payShare(server, team, dana.id);
    expect(await listPaymentNoticeTitles(server, sam.id)).toEqual(['Your share is next']);
  });

  test('the first payer may pay the rest', async () => {
    const { server, team, dana } = await setUpEntry();
    await payShare(server, team, dana.id);
    await payShare(server, team, dana.id, 'rest');
    expect(await loadTeamStatus(server, team)).toBe('confirmed');
  });

  test('whoever opens checkout first pays the odd cent', async () => {
    const { server, team, dana, sam } = await setUpEntry({ feeCents: 4001 });
    expect((await openCheckout(server, team, sam.id)).amountCents).toBe(2001);
    expect((await openCheckout(server, team, dana.id)).amountCents).toBe(2000);
  });

  test('of two partners who choose the full fee at once, one gets a checkout', async () => {
    const { provider, createPayment, dana, sam } = await setUpEntry();
    await Promise.allSettled([createPayment(dana, 4000), createPayment(sam, 4000)]);
    expect(provider.records.payments).toHaveLength(1);
  });

  test('of two teams that race for the last spot, the waitlisted one cannot be charged', async () => {
    const { server, competition, createPayment } = await setUpEntry({ capacity: 2 });
    const pairs = [await server.createUsers(2), await server.createUsers(2)];
    const teams = await Promise.all(pairs.map((pair) => enterTeam(server, competition.id, pair)));
    const outcomes = await Promise.allSettled(pairs.map(([payer]) => createPayment(payer, 4000)));

    expect(teams.map(({ status }, index) => [status, outcomes[index].status]).sort()).toEqual([
      ['awaiting_payment', 'fulfilled'],
      ['waitlist', 'rejected'],
    ]);
  });

  test('a free event creates no balance', async () => {
    const { server } = await setUpEntry({ feeCents: 0 });
    expect(await server.list(balanceCollection)).toEqual([]);
  });
});

describe('refusals', () => {
  test('shareCents must equal an amount that the server computed', async () => {
    const { createPayment, dana } = await setUpEntry();
    for (const shareCents of [1, 1999, 2001, 4001, 0, -2000, 20.5, '2000']) {
      await expect(createPayment(dana, shareCents)).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    }
  });

  test('a caller cannot pay through another player’s registration', async () => {
    const { createPayment, dana, sam } = await setUpEntry();
    await expect(createPayment(sam, 2000, dana)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a caller cannot cancel another player’s checkout', async () => {
    const { server, createPayment, dana, sam } = await setUpEntry();
    const { paymentId } = await createPayment(dana, 2000);
    await expect(
      server.run(sam.id, paymentCommands.cancelPayment, { paymentId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a paid fee cannot be paid again', async () => {
    const { server, team, createPayment, sam } = await setUpEntry();
    await payInFull(server, team);
    await expect(createPayment(sam, 2000)).rejects.toThrow('already paid');
  });
});

describe('retries', () => {
  test('repeated requests share one checkout', async () => {
    const { createPayment, dana } = await setUpEntry();
    const [first, second] = await Promise.all([
      createPayment(dana, 2000),
      createPayment(dana, 2000),
    ]);
    expect([second, await createPayment(dana, 2000)]).toEqual([first, first]);
  });

  test('a retry after a provider timeout reuses the provider’s payment', async () => {
    const { provider, createPayment, dana } = await setUpEntry();
    await provider.queueFault('createPayment', 'timeout');
    await expect(createPayment(dana, 2000)).rejects.toMatchObject({ code: 'unavailable' });
    await createPayment(dana, 2000);
    expect(provider.records.payments).toHaveLength(1);
  });

  test('choosing another amount cancels the earlier checkout', async () => {
    const { provider, createPayment, dana } = await setUpEntry();
    await createPayment(dana, 2000);
    await createPayment(dana, 4000);
    expect(provider.records.payments.map(({ status }) => status)).toEqual(['cancelled', 'open']);
  });

  test('a retry finds a payment whose webhook has not arrived', async () => {
    const { server, team, createPayment, dana } = await setUpEntry();
    await submitCard(server, await openCheckout(server, team, dana.id));

    await expect(createPayment(dana, 2000)).rejects.toMatchObject({ code: 'already-exists' });
    expect((await loadRegistration(server, team.competitionId, dana.id)).paymentStatus).toBe(
      'partial',
    );
  });

  test('a retry is refused while the earlier card is processing', async () => {
    const { server, team, createPayment, dana } = await setUpEntry();
    await submitCard(server, await openCheckout(server, team, dana.id), TEST_CARDS.staysProcessing);
    await expect(createPayment(dana, 2000)).rejects.toThrow('still going through');
  });

  test('a declined card can be followed by another', async () => {
    const { server, provider, team, dana } = await setUpEntry();
    const declinedPayment = await openCheckout(server, team, dana.id);
    await deliverWebhook(server, await submitCard(server, declinedPayment, TEST_CARDS.declines));
    await payShare(server, team, dana.id);
    expect(provider.records.getTotals().collectedCents).toBe(2000);
  });

  test('closing checkout frees the share for the partner', async () => {
    const { server, team, createPayment, dana, sam } = await setUpEntry();
    const { paymentId } = await createPayment(dana, 4000);
    await expect(createPayment(sam, 2000)).rejects.toThrow('A teammate is paying');

    await server.run(dana.id, paymentCommands.cancelPayment, { paymentId });
    expect((await payShare(server, team, sam.id)).status).toBe('succeeded');
  });
});

describe('the payment sweep', () => {
  test('records a payment whose webhook was lost', async () => {
    const { server, team, dana } = await setUpEntry();
    await submitCard(server, await openCheckout(server, team, dana.id, 'rest'));
    server.advanceTime(MINUTE_MS);
    await server.runSweeps();
    expect(await loadTeamStatus(server, team)).toBe('confirmed');
  });

  test('cancels an abandoned checkout', async () => {
    const { server, provider, team, dana } = await setUpEntry();
    await openCheckout(server, team, dana.id);
    server.advanceTime(RESERVATION_MS);
    await server.runSweeps();
    expect(provider.records.payments[0].status).toBe('cancelled');
  });
});
