import { describe, expect, test } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/testCards';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { getOwedCents } from '@/domain/payments/balance';
import { paymentCollection } from '@/domain/payments/payment';
import { rosterCommands } from '@/domain/roster/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { createTournament } from '@/test/fixtures/events';
import {
  createPaidEntry,
  listPaymentNoticeTitles,
  loadTeamStatus,
} from '@/test/fixtures/paidEntry';
import {
  createPaidOrganizer,
  deliverWebhook,
  loadTeamBalance,
  openCheckout,
  payInFull,
  payShare,
  settleWithCredit,
  submitCard,
} from '@/test/fixtures/payments';
import { enterDoubles, enterTeam, loadRegistration } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

async function setUpEntry(overrides = {}) {
  const server = createTestServer();
  const entry = await createPaidEntry(server, overrides);
  return { ...entry, server, competitionId: entry.competition.id };
}

async function runSweepsAfter(server, durationMs: number) {
  server.advanceTime(durationMs);
  await server.runSweeps();
}

function getRefundedCents(server) {
  return server.paymentProvider.records.getTotals().refundedCents;
}

async function approveProcessingCard(server, { id, providerPaymentId }) {
  await deliverWebhook(
    server,
    await server.paymentProvider.finishProcessing(providerPaymentId, 'succeeded'),
  );
  return server.get(paymentCollection.getKey(id));
}

describe('the 48 h hold', () => {
  test('lasts until its final millisecond', async () => {
    const { server, team } = await setUpEntry();
    await runSweepsAfter(server, 48 * HOUR_MS - 1);
    expect(await loadTeamStatus(server, team)).toBe('awaiting_payment');
  });

  test('reminds the members once at 24 h', async () => {
    const { server, sam } = await setUpEntry();
    await runSweepsAfter(server, 24 * HOUR_MS);
    await runSweepsAfter(server, HOUR_MS);
    expect(await listPaymentNoticeTitles(server, sam.id)).toEqual(['Don’t lose your spot']);
  });

  test('ends in a release that refunds the paid share', async () => {
    const { server, team, dana } = await setUpEntry();
    await payShare(server, team, dana.id);
    await runSweepsAfter(server, 48 * HOUR_MS);

    expect(await loadRegistration(server, team.competitionId, dana.id)).toMatchObject({
      status: 'withdrawn',
      paymentStatus: 'refunded',
    });
    expect(getRefundedCents(server)).toBe(2000);
  });

  test('starts anew for the team that a release promotes', async () => {
    const { server, competitionId } = await setUpEntry({ capacity: 2 });
    await payInFull(server, await enterTeam(server, competitionId, await server.createUsers(2)));
    const waitingTeam = await enterTeam(server, competitionId, await server.createUsers(2));
    await runSweepsAfter(server, 48 * HOUR_MS);

    const { holdExpiresAt } = await loadTeamBalance(server, waitingTeam);
    expect(holdExpiresAt).toBe(server.getNow() + 48 * HOUR_MS);
  });

  test('does not release a team whose last-minute webhook was lost', async () => {
    const { server, team, dana } = await setUpEntry();
    server.advanceTime(48 * HOUR_MS - 1);
    await submitCard(server, await openCheckout(server, team, dana.id, 'rest'));
    await runSweepsAfter(server, 1);
    expect(await loadTeamStatus(server, team)).toBe('confirmed');
  });
});

describe('unwanted money', () => {
  test('a payment that completes after the release is refunded', async () => {
    const { server, team, dana } = await setUpEntry();
    const payment = await openCheckout(server, team, dana.id);
    await submitCard(server, payment, TEST_CARDS.staysProcessing);
    await runSweepsAfter(server, 48 * HOUR_MS);

    expect(await approveProcessingCard(server, payment)).toMatchObject({
      status: 'refunded',
      refunds: [{ reason: 'late' }],
    });
  });

  test('a payment beyond the fee is refunded, not the earlier one', async () => {
    const { server, team, dana, sam } = await setUpEntry();
    const payment = await openCheckout(server, team, dana.id);
    await submitCard(server, payment, TEST_CARDS.staysProcessing);
    server.advanceTime(HOUR_MS);
    await payShare(server, team, sam.id, 'rest');

    expect((await approveProcessingCard(server, payment)).status).toBe('refunded');
    expect(getRefundedCents(server)).toBe(2000);
  });
});

describe('departures', () => {
  test('leaving before the refund date refunds that player’s half and starts a hold', async () => {
    const { server, team, sam, competitionId } = await setUpEntry();
    await payInFull(server, team);
    await server.run(sam.id, rosterCommands.leave, { competitionId });

    expect(getRefundedCents(server)).toBe(2000);
    expect(await loadTeamStatus(server, team)).toBe('awaiting_payment');
  });

  test('a replacement partner owes the refunded half', async () => {
    const { server, team, dana, sam, competitionId } = await setUpEntry();
    await payInFull(server, team);
    await server.run(dana.id, rosterCommands.leave, { competitionId });
    const { id, username: partnerUsername } = await server.createUser();
    await server.run(sam.id, rosterCommands.invitePartner, { competitionId, partnerUsername });
    await server.run(id, rosterCommands.acceptInvite, { competitionId, teamId: team.id });

    expect((await payShare(server, team, id)).amountCents).toBe(2000);
    expect(await loadTeamStatus(server, team)).toBe('confirmed');
  });

  test('leaving after the refund date leaves the decision to the organizer', async () => {
    const { server, team, dana, sam, organizer, competitionId } = await setUpEntry();
    await payInFull(server, team);
    server.setNow(team.refundUntil);
    for (const { id } of [dana, sam]) await server.run(id, rosterCommands.leave, { competitionId });

    expect(getRefundedCents(server)).toBe(0);
    expect(await listPaymentNoticeTitles(server, organizer.id)).toEqual(['Late withdrawal']);
  });

  test('leaving in time after paying cash tells the organizer to return it', async () => {
    const { server, team, dana, organizer, competitionId } = await setUpEntry();
    await settleWithCredit(server, organizer.id, team, 'cash');
    await server.run(dana.id, rosterCommands.leave, { competitionId });

    expect(await listPaymentNoticeTitles(server, organizer.id)).toEqual(['Return $20 in cash']);
  });

  test('removal refunds even after the refund date', async () => {
    const { server, team, organizer, competitionId } = await setUpEntry();
    await payInFull(server, team);
    server.setNow(team.refundUntil);
    await server.run(organizer.id, rosterCommands.removeTeam, { competitionId, teamId: team.id });
    expect(getRefundedCents(server)).toBe(4000);
  });

  test.each(['error', 'timeout', 'reject', 'delay'])(
    'a refund is sent exactly once after a provider %s',
    async (fault) => {
      const { server, team, dana, competitionId } = await setUpEntry();
      const payment = await payShare(server, team, dana.id);
      await server.paymentProvider.queueFault('refundPayment', fault);
      await server.run(dana.id, rosterCommands.leave, { competitionId });
      await runSweepsAfter(server, MINUTE_MS);

      expect((await server.get(paymentCollection.getKey(payment.id))).status).toBe('refunded');
      expect(getRefundedCents(server)).toBe(2000);
    },
  );
});

describe('the end of a competition', () => {
  test('cancellation refunds everyone, even after the payout', async () => {
    const { server, team, organizer, event, competitionId } = await setUpEntry();
    await payInFull(server, team);
    await runSweepsAfter(server, team.refundUntil - server.getNow());
    const lateTeam = await enterTeam(server, competitionId, await server.createUsers(2));
    await payShare(server, lateTeam, lateTeam.memberIds[0]);
    await server.run(organizer.id, eventCommands.cancelEvent, { eventId: event.id, message: '' });

    expect(server.paymentProvider.records.getTotals()).toEqual({
      collectedCents: 6000,
      refundedCents: 6000,
      paidOutCents: 0,
      heldCents: 0,
    });
  });

  test('the sweep finishes the refunds of a large cancellation', async () => {
    const { server, organizer, event, competitionId } = await setUpEntry({ capacity: 32 });
    for (const team of await enterDoubles(server, competitionId, await server.createUsers(36))) {
      await payInFull(server, team);
    }
    await server.run(organizer.id, eventCommands.cancelEvent, { eventId: event.id, message: '' });
    await server.runSweeps();
    expect(getRefundedCents(server)).toBe(18 * 4000);
  });

  test('archiving refunds only the teams that had not finished paying', async () => {
    const { server, team, dana, competition } = await setUpEntry();
    await payShare(server, team, dana.id);
    await payInFull(server, await enterTeam(server, competition.id, await server.createUsers(2)));
    await runAtomically(server, (unit) =>
      saveCompetition(unit, { ...competition, status: 'archived' }),
    );
    expect(getRefundedCents(server)).toBe(2000);
  });
});

describe('moving a team that paid $40', () => {
  async function moveToDivision(feeCents: number) {
    const server = createTestServer();
    const organizer = await createPaidOrganizer(server);
    const { divisions } = await createTournament(server, organizer.id, {
      divisions: [{ feeCents: 4000 }, { feeCents }],
    });
    const [competitionId, targetCompetitionId] = divisions.map(({ id }) => id);
    const team = await enterTeam(server, competitionId, await server.createUsers(1));
    await payInFull(server, team);
    await server.run(organizer.id, rosterCommands.moveTeam, {
      competitionId,
      targetCompetitionId,
      teamId: team.id,
    });
    return {
      status: await loadTeamStatus(server, team),
      refundedCents: getRefundedCents(server),
      owedCents: getOwedCents(await loadTeamBalance(server, team)),
    };
  }

  test.each([
    [2500, { status: 'confirmed', refundedCents: 1500, owedCents: 0 }],
    [0, { status: 'confirmed', refundedCents: 4000, owedCents: 0 }],
    [6000, { status: 'awaiting_payment', refundedCents: 0, owedCents: 2000 }],
  ])('to a fee of %i cents settles the difference', async (feeCents, expected) => {
    expect(await moveToDivision(feeCents)).toEqual(expected);
  });
});
