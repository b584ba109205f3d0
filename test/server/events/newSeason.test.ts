import { describe, expect, test } from 'vitest';

import type { LocalServer } from '@/dev/LocalServer';
import { DAY_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { seasonCollection } from '@/domain/events/competition';
import { notificationCollection } from '@/domain/notifications/notification';
import { payoutCollection } from '@/domain/payments/payout';
import { rosterCollection } from '@/domain/roster/roster';
import type { SeasonScope } from '@/domain/schedule/schedule';
import { createLeague } from '@/test/fixtures/events';
import {
  createRunningLadder,
  reloadLadder,
  scheduleChallenge,
  sendChallenge,
} from '@/test/fixtures/ladder';
import { playMatch, reloadMatch, submitScore } from '@/test/fixtures/matches';
import { buildNewSeasonInput, startNewSeason } from '@/test/fixtures/newSeason';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';
import { createFilledLeague, createScheduledLeague } from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

async function loadTeams(server: LocalServer, { competition }: SeasonScope) {
  return (await server.get(rosterCollection.getKey(competition.id))).teams;
}

describe('the previous season', () => {
  test('is archived, and the league moves on', async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 2);
    const { event, competition } = await startNewSeason(server, league);

    const previous = await server.get(seasonCollection.getKey(league.competition.id));
    expect(previous.status).toBe('archived');
    expect(event.currentSeasonId).toBe(competition.id);
    expect(event.spotsTaken[competition.id]).toBe(2);
  });

  test('keeps its finals, accepts submitted scores and cancels unplayed matches', async () => {
    const server = createTestServer();
    const league = await createScheduledLeague(server, 3);
    await playMatch(server, league.matches[0]);
    await submitScore(server, league.matches[1]);
    await startNewSeason(server, league);

    expect((await loadStandings(server, league.competition.id)).playedCount).toBe(2);
    expect((await reloadMatch(server, league.matches[2])).isCancelled).toBe(true);
  });

  test('has one successor when two organizers start one at once', async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 2);
    await Promise.allSettled([startNewSeason(server, league), startNewSeason(server, league)]);
    expect(await server.list(seasonCollection)).toHaveLength(2);
  });

  test('cannot be archived by a player', async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 1);
    const input = buildNewSeasonInput(server, league);
    const call = server.run(league.players[0].id, eventCommands.startNewSeason, input);
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('the roster', () => {
  test('is copied with its names and partners, at 0–0', async () => {
    const server = createTestServer();
    const league = await createScheduledLeague(server, 2, { teamFormat: 'doubles' });
    await playMatch(server, league.matches[0]);
    await enterDoubles(server, league.competition.id, await server.createUsers(2), ['Lob City']);
    const next = await startNewSeason(server, league);
    const { tables } = await loadStandings(server, next.competition.id);

    const previousTeams = await loadTeams(server, league);
    expect(tables[0].rows).toMatchObject(
      previousTeams.map(({ name, memberIds }) => ({ name, memberIds, wins: 0, losses: 0 })),
    );
  });

  test('is copied without its waitlist, and needs no new approval', async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 3, { capacity: 2 });
    const next = await startNewSeason(server, league, { skillMin: 4.5 });
    expect((await loadTeams(server, next)).map(({ status }) => status)).toEqual([
      'confirmed',
      'confirmed',
    ]);
  });

  test('is left behind on request, and its players are invited back', async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 1);
    const next = await startNewSeason(server, league, { copiesRoster: false });

    expect(await loadTeams(server, next)).toEqual([]);
    const [notice] = await server.list(notificationCollection, { userId: league.players[0].id });
    expect(notice.payload.body).toContain('Sign up to play.');
  });

  test.each([
    ['a smaller capacity', { capacity: 2 }, 'capacity'],
    ['doubles', { teamFormat: 'doubles' }, 'copiesRoster'],
  ] as const)('of singles is not copied into %s', async (_name, overrides, field) => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 3);
    await expect(startNewSeason(server, league, overrides)).rejects.toMatchObject({ field });
    expect(await server.list(seasonCollection)).toMatchObject([{ status: 'open' }]);
  });
});

describe('a paid league', () => {
  async function setUpPaidLeague() {
    const server = createTestServer();
    const organizer = await createPaidOrganizer(server);
    const league = await createLeague(server, organizer.id, { feeCents: 2000 });
    const [team] = await enterSingles(server, league.competition.id, await server.createUsers(1));
    await payInFull(server, team);
    return { server, league, next: await startNewSeason(server, league, { feeCents: 2500 }) };
  }

  test('holds each copied spot, for the new fee, until the start', async () => {
    const { server, next } = await setUpPaidLeague();
    server.advanceTime(3 * DAY_MS);
    await server.runSweeps();

    expect(await loadTeams(server, next)).toMatchObject([
      { status: 'awaiting_payment', feeCents: 2500, holdExpiresAt: next.competition.startsAt },
    ]);
  });

  test('confirms a copied team once it pays', async () => {
    const { server, next } = await setUpPaidLeague();
    await payInFull(server, (await loadTeams(server, next))[0]);
    expect(await loadTeams(server, next)).toMatchObject([{ status: 'confirmed' }]);
  });

  test('releases an unpaid spot at the start', async () => {
    const { server, next } = await setUpPaidLeague();
    server.setNow(next.competition.startsAt);
    await server.runSweeps();
    expect(await loadTeams(server, next)).toEqual([]);
  });

  test('still pays out the archived season’s fees', async () => {
    const { server, league } = await setUpPaidLeague();
    server.setNow(league.competition.refundUntil + DAY_MS);
    await server.runSweeps();

    expect(await server.list(payoutCollection)).toMatchObject([
      { amountCents: 2000, status: 'succeeded' },
    ]);
  });
});

describe('a ladder', () => {
  test('starts its next season in the finishing order, last submitted score included', async () => {
    const server = createTestServer();
    const league = await createRunningLadder(server, 3);
    const [first, second, third] = league.teams;
    await submitScore(server, await scheduleChallenge(server, third, first));
    const next = await startNewSeason(server, league);

    const teams = await loadTeams(server, next);
    const { rungs } = await reloadLadder(server, next.competition.id);
    const names = rungs.teamIds.map((teamId) => teams.find(({ id }) => id === teamId)?.name);
    expect(names).toEqual([third.name, second.name, first.name]);
  });

  test('drops its open challenges, so that no deadline changes the archived rungs', async () => {
    const server = createTestServer();
    const league = await createRunningLadder(server, 2);
    await sendChallenge(server, league.teams[1], league.teams[0]);
    await startNewSeason(server, league);

    expect(await reloadLadder(server, league.competition.id)).toMatchObject({
      challenges: [],
      awaitedPlayerIds: [],
      dueAt: null,
    });
  });
});
