import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { paymentCommands } from '@/domain/payments/commands';
import { ledgerCollection } from '@/domain/payments/ledger';
import { addTeam } from '@/domain/roster/addTeam';
import { runAtomically } from '@/functions/core/runAtomically';
import { changeRoster } from '@/functions/roster/changeRoster';
import {
  createPaidEntry,
  listPaymentNoticeTitles,
  loadTeamStatus,
} from '@/test/fixtures/paidEntry';
import { loadTeamBalance, payInFull, payShare, settleWithCredit } from '@/test/fixtures/payments';
import { loadRegistration } from '@/test/fixtures/roster';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { createTestServer } from '@/test/support/testServer';

async function setUpEntry() {
  const server = createTestServer();
  const entry = await createPaidEntry(server);
  const ids = { teamId: entry.team.id, eventId: entry.event.id };
  const runCommand = (name, input = {}, { callerId = entry.organizer.id, commandId } = {}) =>
    server.run(callerId, paymentCommands[name], { ...ids, ...input }, commandId);
  return { ...entry, server, records: server.paymentProvider.records, runCommand };
}

test('a player cannot run any organizer command', async () => {
  const { server, team, dana, runCommand } = await setUpEntry();
  const payment = await payShare(server, team, dana.id);
  const inputsByName = {
    refundPayment: { paymentId: payment.id, amountCents: 2000 },
    recordCredit: { kind: 'cash', playerId: null, amountCents: 2000 },
    undoCredit: { creditId: 'credit' },
    extendPaymentHold: { holdExpiresAt: team.holdExpiresAt + DAY_MS },
    remindOwingPlayers: {},
    retryPayout: {},
  };
  for (const [name, input] of Object.entries(inputsByName)) {
    await expect(runCommand(name, input, { callerId: dana.id }), name).rejects.toMatchObject({
      code: 'permission-denied',
    });
  }
});

describe('refundPayment', () => {
  test('a partial refund leaves the team confirmed and paid', async () => {
    const { server, records, team, dana, runCommand } = await setUpEntry();
    const { id: paymentId } = await payInFull(server, team);
    await runCommand('refundPayment', { paymentId, amountCents: 1250 });

    expect(records.getTotals().refundedCents).toBe(1250);
    expect(await loadRegistration(server, team.competitionId, dana.id)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
    });
  });

  test('a repeated command refunds once', async () => {
    const { server, records, team, runCommand } = await setUpEntry();
    const input = { paymentId: (await payInFull(server, team)).id, amountCents: 1000 };
    await Promise.all([1, 2].map(() => runCommand('refundPayment', input, { commandId: 'same' })));
    expect(records.getTotals().refundedCents).toBe(1000);
  });

  test('concurrent refunds cannot exceed the payment', async () => {
    const { server, team, runCommand } = await setUpEntry();
    const input = { paymentId: (await payInFull(server, team)).id, amountCents: 3000 };
    const outcomes = await Promise.allSettled([1, 2].map(() => runCommand('refundPayment', input)));
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('credits', () => {
  test.each(['cash', 'waiver'])(
    '%s confirms the team and stays out of the ledger',
    async (kind) => {
      const { server, team, organizer } = await setUpEntry();
      await settleWithCredit(server, organizer.id, team, kind);
      server.setNow(team.refundUntil);
      await server.runSweeps();

      expect(await loadTeamStatus(server, team)).toBe('confirmed');
      expect(await server.list(ledgerCollection)).toEqual([]);
    },
  );

  test('one partner pays cash and the other by card', async () => {
    const { server, team, dana, sam, runCommand } = await setUpEntry();
    await runCommand('recordCredit', { kind: 'cash', playerId: sam.id, amountCents: 2000 });
    await payShare(server, team, dana.id);
    expect(await loadTeamStatus(server, team)).toBe('confirmed');
  });

  test('guests are confirmed by cash', async () => {
    const { server, organizer, event, competition } = await setUpEntry();
    const members = ['guest-1', 'guest-2'].map((id) => buildPlayer(id, { username: null }));
    const guestTeam = { id: 'guest-team', members };
    const addGuestTeam = (roster, context) => addTeam(roster, context, guestTeam);
    await runAtomically(server, (unit) =>
      changeRoster(
        unit,
        { event, competition },
        { cause: 'joined', actorId: null, apply: addGuestTeam },
      ),
    );

    await settleWithCredit(server, organizer.id, guestTeam, 'cash');
    expect(await loadTeamStatus(server, guestTeam)).toBe('confirmed');
  });

  test('an amount that is no longer owed is refused', async () => {
    const { server, team, dana, runCommand } = await setUpEntry();
    await payShare(server, team, dana.id);
    await expect(
      runCommand('recordCredit', { kind: 'cash', playerId: null, amountCents: 4000 }),
    ).rejects.toThrow('has changed');
  });

  test('undoing a credit starts a new hold', async () => {
    const { server, team, organizer, runCommand } = await setUpEntry();
    await settleWithCredit(server, organizer.id, team, 'cash');
    server.advanceTime(DAY_MS);
    const [credit] = (await loadTeamBalance(server, team)).credits;
    await runCommand('undoCredit', { creditId: credit.id });
    expect((await loadTeamBalance(server, team)).holdExpiresAt).toBe(server.getNow() + 2 * DAY_MS);
  });
});

describe('extendPaymentHold', () => {
  test('postpones the release', async () => {
    const { server, team, runCommand } = await setUpEntry();
    await runCommand('extendPaymentHold', { holdExpiresAt: team.holdExpiresAt + DAY_MS });
    server.setNow(team.holdExpiresAt);
    await server.runSweeps();
    expect(await loadTeamStatus(server, team)).toBe('awaiting_payment');
  });

  test('refuses an earlier deadline', async () => {
    const { team, runCommand } = await setUpEntry();
    await expect(
      runCommand('extendPaymentHold', { holdExpiresAt: team.holdExpiresAt - 1 }),
    ).rejects.toMatchObject({ field: 'holdExpiresAt' });
  });
});

describe('remindOwingPlayers', () => {
  test('notifies only those who owe', async () => {
    const { server, team, dana, sam, runCommand } = await setUpEntry();
    await payShare(server, team, dana.id);
    await runCommand('remindOwingPlayers');

    expect(await listPaymentNoticeTitles(server, dana.id)).toEqual([]);
    expect(await listPaymentNoticeTitles(server, sam.id)).toContain(
      'A reminder from your organizer',
    );
  });

  test('skips a team that was just reminded', async () => {
    const { runCommand } = await setUpEntry();
    expect(await runCommand('remindOwingPlayers')).toEqual({ playerCount: 2 });
    expect(await runCommand('remindOwingPlayers')).toEqual({ playerCount: 0 });
  });
});
