import { describe, expect, test, vi } from 'vitest';

import { getUserSettingsKey } from '@/domain/account/user';
import { HOUR_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import {
  notificationCollection,
  notificationKindSchema,
} from '@/domain/notifications/notification';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague } from '@/test/fixtures/events';
import { createRunningLadder, sendChallenge } from '@/test/fixtures/ladder';
import { reloadMatch, submitScore } from '@/test/fixtures/matches';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterDoubles } from '@/test/fixtures/roster';
import {
  createFilledLeague,
  createScheduledLeague,
  rescheduleMatch,
} from '@/test/fixtures/schedule';
import { createTestServer } from '@/test/support/testServer';

const getIds = (users) => users.map(({ id }) => id);

/** One team of the three has a bye in each round. */
const createThreeTeamLeague = (server) =>
  createScheduledLeague(server, 3, { teamFormat: 'doubles' });

/** Each scenario also has users who are not concerned. `triggerNotification` causes the notification. */
const SCENARIOS_BY_KIND = {
  async match_soon(server) {
    const [match] = (await createThreeTeamLeague(server)).matches;
    server.setNow(match.scheduledAt - HOUR_MS);
    return { expectedIds: match.playerIds, triggerNotification: () => server.runSweeps() };
  },
  async schedule_change(server) {
    const { organizer, matches } = await createThreeTeamLeague(server);
    const triggerNotification = () =>
      rescheduleMatch(server, organizer.id, matches[0], { court: 3 });
    return { expectedIds: matches[0].playerIds, triggerNotification };
  },
  async result(server) {
    const [match] = (await createThreeTeamLeague(server)).matches;
    return {
      expectedIds: getIds(match.lineups.B.players),
      triggerNotification: () => submitScore(server, match),
    };
  },
  async invite(server) {
    const { competition } = await createFilledLeague(server, 1, { teamFormat: 'doubles' });
    const [inviter, { id, username }] = await server.createUsers(2);
    const team = {
      competitionId: competition.id,
      name: '',
      mode: 'fixed',
      partnerUsername: username,
    };
    return {
      expectedIds: [id],
      triggerNotification: () => server.run(inviter.id, rosterCommands.createTeam, team),
    };
  },
  async payment(server) {
    const organizer = await createPaidOrganizer(server);
    const { competition } = await createLeague(server, organizer.id, {
      teamFormat: 'doubles',
      feeCents: 4000,
    });
    const [paidTeam, owingTeam] = await enterDoubles(
      server,
      competition.id,
      await server.createUsers(4),
    );
    await payInFull(server, paidTeam);
    server.advanceTime(47 * HOUR_MS);
    return { expectedIds: owingTeam.memberIds, triggerNotification: () => server.runSweeps() };
  },
  async announcement(server) {
    const { organizer, event, players } = await createFilledLeague(server, 3);
    await createFilledLeague(server, 2);
    const input = { eventId: event.id, message: 'Bring water.' };
    return {
      expectedIds: getIds(players),
      triggerNotification: () => server.run(organizer.id, eventCommands.postAnnouncement, input),
    };
  },
  async challenge(server) {
    const [, defender, challenger] = (await createRunningLadder(server, 3)).teams;
    return {
      expectedIds: defender.memberIds,
      triggerNotification: () => sendChallenge(server, challenger, defender),
    };
  },
  async registration(server) {
    const { competition, players } = await createFilledLeague(server, 4, { capacity: 2 });
    const input = { competitionId: competition.id };
    return {
      expectedIds: [players[2].id],
      triggerNotification: () => server.run(players[0].id, rosterCommands.leave, input),
    };
  },
};

async function listPushRecipients(server, kind, triggerNotification): Promise<string[]> {
  const { sentPushes } = server.pushSender;
  sentPushes.length = 0;
  await triggerNotification();
  return sentPushes.flatMap((push) => (push.kind === kind ? push.userId : [])).sort();
}

describe.each(notificationKindSchema.options)('%s', (kind) => {
  const createScenario = SCENARIOS_BY_KIND[kind];

  test('reaches exactly the people concerned', async () => {
    const server = createTestServer();
    const { expectedIds, triggerNotification } = await createScenario(server);
    expect(await listPushRecipients(server, kind, triggerNotification)).toEqual(
      expectedIds.toSorted(),
    );
  });

  test('is listed but not pushed for a user who turned it off', async () => {
    const server = createTestServer();
    const { expectedIds, triggerNotification } = await createScenario(server);
    const [mutedId, ...otherIds] = expectedIds;
    await server.firestore.doc(getUserSettingsKey(mutedId).path).update({ mutedKinds: [kind] });
    server.advanceTime(1);

    expect(await listPushRecipients(server, kind, triggerNotification)).toEqual(
      otherIds.toSorted(),
    );
    const filter = { userId: mutedId, kind, createdAt: server.getNow() };
    expect(await server.list(notificationCollection, filter)).toHaveLength(1);
  });
});

test('a push failure does not fail the action behind it', async () => {
  const server = createTestServer();
  const { organizer, matches } = await createScheduledLeague(server, 2);
  vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Injected push failure'));
  await rescheduleMatch(server, organizer.id, matches[0], { court: 3 });
  expect((await reloadMatch(server, matches[0])).court).toBe(3);
});
