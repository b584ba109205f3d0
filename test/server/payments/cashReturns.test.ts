import { describe, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getOwedCents } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { startNewSeason } from '@/test/fixtures/newSeason';
import {
  createPaidEntry,
  listPaymentNoticeTitles,
  loadTeamStatus,
} from '@/test/fixtures/paidEntry';
import { loadTeamBalance, settleWithCredit } from '@/test/fixtures/payments';
import { enterTeam } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

/** Dana and Sam have paid their $40 in cash. */
async function setUpCashEntry() {
  const server = createTestServer();
  const entry = await createPaidEntry(server);
  await settleWithCredit(server, entry.organizer.id, entry.team, 'cash');
  return { ...entry, server };
}

async function enterHalfPaidTeam({ server, organizer, competition }) {
  const team = await enterTeam(server, competition.id, await server.createUsers(2));
  const input = { teamId: team.id, kind: 'cash', playerId: team.memberIds[0], amountCents: 2000 };
  await server.run(organizer.id, paymentCommands.recordCredit, input);
}

function cancelEvent({ server, organizer, event }) {
  return server.run(organizer.id, eventCommands.cancelEvent, { eventId: event.id, message: '' });
}

async function markCashReturned({ server, team }, callerId: string) {
  const { credits } = await loadTeamBalance(server, team);
  const creditId = credits.find(({ isReturnable }) => isReturnable).id;
  await server.run(callerId, paymentCommands.undoCredit, { teamId: team.id, creditId });
}

describe('after one partner leaves in time', () => {
  async function setUpDeparture() {
    const entry = await setUpCashEntry();
    const competitionId = entry.competition.id;
    await entry.server.run(entry.dana.id, rosterCommands.leave, { competitionId });
    return entry;
  }

  test('the team must pay again', async () => {
    const { server, team } = await setUpDeparture();
    expect(await loadTeamStatus(server, team)).toBe('awaiting_payment');
  });

  test('returning the cash keeps the other partner’s half', async () => {
    const entry = await setUpDeparture();
    await markCashReturned(entry, entry.organizer.id);
    expect(getOwedCents(await loadTeamBalance(entry.server, entry.team))).toBe(2000);
  });
});

describe('cancelling an event', () => {
  test('tells the organizer once to return the cash of every team', async () => {
    const entry = await setUpCashEntry();
    await enterHalfPaidTeam(entry);
    await cancelEvent(entry);
    expect(await listPaymentNoticeTitles(entry.server, entry.organizer.id)).toEqual([
      'Return $60 in cash',
    ]);
  });

  test('lets the organizer mark the cash as returned', async () => {
    const entry = await setUpCashEntry();
    await cancelEvent(entry);
    await markCashReturned(entry, entry.organizer.id);
    expect(await loadTeamBalance(entry.server, entry.team)).toMatchObject({
      credits: [],
      returnedCredits: [{ amountCents: 4000, returnedAt: entry.server.getNow() }],
    });
  });

  test('does not let a player mark the cash as returned', async () => {
    const entry = await setUpCashEntry();
    await cancelEvent(entry);
    await expect(markCashReturned(entry, entry.dana.id)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

test('archiving a season tells the organizer to return only the cash of partly paid teams', async () => {
  const entry = await setUpCashEntry();
  await enterHalfPaidTeam(entry);
  await startNewSeason(entry.server, entry);
  expect(await listPaymentNoticeTitles(entry.server, entry.organizer.id)).toEqual([
    'Return $20 in cash',
  ]);
});
