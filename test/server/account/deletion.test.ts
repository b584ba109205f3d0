import { beforeEach, describe, expect, test, vi } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import { getUserAccountKey, userCollection } from '@/domain/account/user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { getEventKey } from '@/domain/events/event';
import { notificationCollection } from '@/domain/notifications/notification';
import { paymentCollection } from '@/domain/payments/payment';
import { payoutCollection } from '@/domain/payments/payout';
import { sweepDeletions } from '@/functions/account/sweepDeletions';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { advanceEventPhases } from '@/functions/events/advanceEventPhases';
import { deleteAccount, makeDeletionDue } from '@/test/fixtures/account';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch, playMatch } from '@/test/fixtures/matches';
import { connectPayoutAccount, payInFull } from '@/test/fixtures/payments';
import { enterSingles, enterTeam, loadTeamOfPlayer } from '@/test/fixtures/roster';
import { findDocumentsContaining } from '@/test/support/searchDocuments';
import { createTestServer, TEST_NOW } from '@/test/support/testServer';

const LATER_SEASON = { startDate: '2027-04-06', endDate: '2027-05-25' };
const ONE_NIGHT_SEASON = { startDate: '2027-03-02', endDate: '2027-03-02' };

let server, user, otherUser;

beforeEach(async () => {
  server = createTestServer();
  [user, otherUser] = await server.createUsers(2);
});

const findProfile = () => server.find(userCollection.getKey(user.id));
const findAccount = () => server.find(getUserAccountKey(user.id));

async function createPaidEntry(owner, player, settings) {
  await connectPayoutAccount(server, owner.id);
  const league = await createLeague(server, owner.id, { feeCents: 2500, ...settings });
  const payment = await payInFull(server, await enterTeam(server, league.competition.id, [player]));
  return { ...league, paymentKey: paymentCollection.getKey(payment.id) };
}

function addCoOrganizer(event, { username }) {
  return server.run(event.organizerId, eventCommands.addCoOrganizer, {
    eventId: event.id,
    username,
  });
}

describe('the request', () => {
  test.each(['requestDeletion', 'cancelDeletion'])(
    '%s refuses a signed-out caller',
    async (name) => {
      await expect(server.run(null, accountCommands[name], {})).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );

  test('deletes nothing within 7 days', async () => {
    await server.run(user.id, accountCommands.requestDeletion, {});
    server.advanceTime(7 * DAY_MS - 1);
    await server.runSweeps();
    expect(await findProfile()).not.toBeNull();
  });

  test('keeps its first date when repeated', async () => {
    await server.run(user.id, accountCommands.requestDeletion, {});
    server.advanceTime(DAY_MS);
    await server.run(user.id, accountCommands.requestDeletion, {});
    expect(await findAccount()).toMatchObject({ deletionRequestedAt: TEST_NOW });
  });

  test('can be cancelled', async () => {
    await makeDeletionDue(server, user.id);
    await server.run(user.id, accountCommands.cancelDeletion, {});
    await server.runSweeps();
    expect(await findProfile()).not.toBeNull();
    expect(await findAccount()).toMatchObject({ deletionRequestedAt: null });
  });

  test('is not cancelled by another user', async () => {
    await makeDeletionDue(server, user.id);
    await server.run(otherUser.id, accountCommands.cancelDeletion, {});
    await server.runSweeps();
    expect(await findProfile()).toBeNull();
  });

  test.each(['cancelDeletion', 'createProfile'])('once carried out, refuses %s', async (name) => {
    await makeDeletionDue(server, user.id);
    await server.runSweeps();
    await expect(server.run(user.id, accountCommands[name], user)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('a deleted organizer', () => {
  test('passes a free event to its co-organizer', async () => {
    const { event } = await createLeague(server, user.id);
    await addCoOrganizer(event, otherUser);
    await deleteAccount(server, user.id);
    expect(await server.get(getEventKey(event.id))).toMatchObject({
      organizerId: otherUser.id,
      organizerName: otherUser.displayName,
      organizerIds: [otherUser.id],
      isListed: true,
    });
  });

  test('has a free event without a co-organizer cancelled', async () => {
    const { event } = await createLeague(server, user.id);
    await deleteAccount(server, user.id);
    expect((await server.get(getEventKey(event.id))).summary.phase).toBe('cancelled');
  });

  test('has a paid event refunded, even with a co-organizer', async () => {
    const { event, paymentKey } = await createPaidEntry(user, otherUser, LATER_SEASON);
    await addCoOrganizer(event, await server.createUser());
    await deleteAccount(server, user.id);
    expect(await server.get(paymentKey)).toMatchObject({ status: 'refunded' });
  });

  test('is removed from an event that they co-organize', async () => {
    const { event } = await createLeague(server, otherUser.id);
    await addCoOrganizer(event, user);
    await deleteAccount(server, user.id);
    expect((await server.get(getEventKey(event.id))).organizerIds).toEqual([otherUser.id]);
  });

  test('is paid for a finished event before the payout account is removed', async () => {
    await createPaidEntry(user, otherUser, ONE_NIGHT_SEASON);
    server.advanceTime(3 * DAY_MS);
    await advanceEventPhases(server);
    await deleteAccount(server, user.id);
    expect(await findAccount()).toMatchObject({ payoutAccountStatus: 'active' });

    await server.runSweeps();
    server.advanceTime(6 * HOUR_MS);
    await server.runSweeps();

    expect(await server.list(payoutCollection)).toMatchObject([
      { status: 'succeeded', amountCents: 2500 },
    ]);
    expect(await findAccount()).toBeNull();
  });

  test('loses the payout account within 30 days, even if a payout never settles', async () => {
    await createPaidEntry(user, otherUser, ONE_NIGHT_SEASON);
    await makeDeletionDue(server, user.id);
    await advanceEventPhases(server);
    await sweepDeletions(server);
    server.setNow(TEST_NOW + 29 * DAY_MS);
    await sweepDeletions(server);
    expect(await findAccount()).toBeNull();
  });
});

describe('a deleted player', () => {
  test('is refunded before the refund date', async () => {
    const { paymentKey } = await createPaidEntry(otherUser, user, LATER_SEASON);
    await deleteAccount(server, user.id);
    expect(await server.get(paymentKey)).toMatchObject({ status: 'refunded' });
  });

  test('frees their spot for the waitlist', async () => {
    const { competition } = await createLeague(server, otherUser.id, { capacity: 2 });
    await enterSingles(server, competition.id, [user, await server.createUser(), otherUser]);
    await deleteAccount(server, user.id);
    expect((await loadTeamOfPlayer(server, competition.id, otherUser.id)).status).toBe('confirmed');
  });

  test('leaves their partner a notice that does not name them', async () => {
    const { competition } = await createLeague(server, otherUser.id, { teamFormat: 'doubles' });
    await enterTeam(server, competition.id, [user, otherUser]);
    await deleteAccount(server, user.id);
    expect(await server.list(notificationCollection)).toMatchObject([
      { userId: otherUser.id, payload: { title: 'Deleted player is no longer on your team' } },
    ]);
  });
});

test.each([2, 3, 4, 5, 6, 7])('a deletion resumes after commit %i fails', async (commitNumber) => {
  const { match, players } = await createPublishedMatch(server);
  const [{ id, displayName, username }] = players.A;
  await playMatch(server, match);
  await makeDeletionDue(server, id);
  const { commit } = UnitOfWork.prototype;
  const commitSpy = vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(function () {
    if (commitSpy.mock.calls.length === commitNumber) throw new Error('Injected failure');
    return commit.call(this);
  });
  await expect(sweepDeletions(server).finally(() => commitSpy.mockRestore())).rejects.toThrow();

  server.advanceTime(10 * MINUTE_MS);
  await sweepDeletions(server);

  expect(await findDocumentsContaining(server, [displayName, username])).toEqual([]);
});
