import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { getEventKey, leagueCollection } from '@/domain/events/event';
import { rosterCollection } from '@/domain/roster/roster';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { buildLeagueSettings } from '@/test/fixtures/eventSettings';
import { connectPayoutAccount } from '@/test/fixtures/payments';
import { createTestServer } from '@/test/support/testServer';

let server, owner;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser();
});

describe('createLeague', () => {
  test('stores a listed league that its creator owns', async () => {
    const { event, competition } = await createLeague(server, owner.id);
    expect(event).toMatchObject({
      organizerId: owner.id,
      organizerIds: [owner.id],
      organizerName: owner.displayName,
      isListed: true,
      summary: { phase: 'open', competitions: [{ id: competition.id }] },
    });
  });

  test('gives the first season an empty roster', async () => {
    const { competition } = await createLeague(server, owner.id);
    expect(await server.get(rosterCollection.getKey(competition.id))).toMatchObject({ teams: [] });
  });

  test('keeps the invite code out of the event document', async () => {
    const { event, inviteCode } = await createLeague(server, owner.id);
    expect(inviteCode).toHaveLength(6);
    expect(JSON.stringify(event)).not.toContain(inviteCode);
  });

  test('creates one league for a repeated command', async () => {
    const settings = buildLeagueSettings(server.getNow());
    const submitCommand = () =>
      server.run(owner.id, eventCommands.createLeague, settings, 'command-1');
    await Promise.all([submitCommand(), submitCommand()]);
    expect(await server.list(leagueCollection)).toHaveLength(1);
  });

  test('ignores server-assigned fields in the input', async () => {
    const { event } = await createLeague(server, owner.id, { organizerIds: ['other-user'] });
    expect(event.organizerIds).toEqual([owner.id]);
  });

  test('refuses a season that has already ended', async () => {
    const creation = createLeague(server, owner.id, { startDate: '2026-10-01' });
    await expect(creation).rejects.toMatchObject({ field: 'endDate' });
  });
});

describe('createTournament', () => {
  test('keeps the divisions in the order given', async () => {
    const { divisions } = await createTournament(server, owner.id, {
      divisions: [{ name: 'Open' }, { name: 'Doubles 3.5', teamFormat: 'doubles' }],
    });
    expect(divisions).toMatchObject([
      { name: 'Open', format: 'singles', sortIndex: 0, status: 'open' },
      { name: 'Doubles 3.5', format: 'doubles', sortIndex: 1, status: 'open' },
    ]);
  });

  test('refuses a date that has passed', async () => {
    const creation = createTournament(server, owner.id, { date: '2027-02-28' });
    await expect(creation).rejects.toMatchObject({ field: 'date' });
  });
});

test.each([createLeague, createTournament])('%o refuses a signed-out caller', async (create) => {
  await expect(create(server, null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('a fee', () => {
  const FEE_REFUSAL = { code: 'failed-precondition', field: 'feeCents' };

  test('on a season is refused without a payout account', async () => {
    const creation = createLeague(server, owner.id, { feeCents: 4000 });
    await expect(creation).rejects.toMatchObject(FEE_REFUSAL);
  });

  test('on a division is refused without a payout account', async () => {
    const creation = createTournament(server, owner.id, { divisions: [{}, { feeCents: 4000 }] });
    await expect(creation).rejects.toMatchObject(FEE_REFUSAL);
  });

  test('is refused without a payment provider', async () => {
    await connectPayoutAccount(server, owner.id);
    server.paymentProvider = null;
    const creation = createLeague(server, owner.id, { feeCents: 4000 });
    await expect(creation).rejects.toMatchObject(FEE_REFUSAL);
  });

  test('takes the currency of the payout account', async () => {
    await connectPayoutAccount(server, owner.id, 'CAD');
    const { competition } = await createLeague(server, owner.id, { feeCents: 4000 });
    expect(competition).toMatchObject({ feeCents: 4000, currency: 'CAD' });
  });
});

describe('the phase sweep', () => {
  async function loadEventAfterDays(eventId: string, dayCount: number) {
    server.advanceTime(dayCount * DAY_MS);
    await server.runSweeps();
    return server.get(getEventKey(eventId));
  }

  test('keeps a started league listed', async () => {
    const { event } = await createLeague(server, owner.id);
    expect(await loadEventAfterDays(event.id, 8)).toMatchObject({
      isListed: true,
      summary: { phase: 'running' },
    });
  });

  test.each([
    ['league', createLeague],
    ['tournament', createTournament],
  ])('unlists a %s that has ended', async (_, create) => {
    const { event } = await create(server, owner.id);
    expect(await loadEventAfterDays(event.id, 70)).toMatchObject({
      isListed: false,
      phaseChangesAt: null,
      summary: { phase: 'finished' },
    });
  });
});
