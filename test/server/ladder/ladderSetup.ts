import sortBy from 'lodash/sortBy';

import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { notificationCollection } from '@/domain/notifications/notification';
import type { Team } from '@/domain/roster/team';
import { createRunningLadder, getCaptainId, reloadLadder } from '@/test/fixtures/ladder';
import { createTestServer } from '@/test/support/testServer';

/** Creates a running ladder on a server of its own, with functions that inspect it. */
export async function setUpLadder(teamCount: number, overrides: Partial<LeagueSettings> = {}) {
  const server = createTestServer();
  const league = await createRunningLadder(server, teamCount, overrides);
  const seasonId = league.competition.id;

  /** Returns each rung's index in `league.teams`, from the top. A later entrant is -1. */
  async function loadOrder(): Promise<number[]> {
    const { rungs } = await reloadLadder(server, seasonId);
    return rungs.teamIds.map((teamId) => league.teams.findIndex(({ id }) => id === teamId));
  }

  async function loadChallenges() {
    return (await reloadLadder(server, seasonId)).challenges;
  }

  async function loadNotices(team: Team) {
    const filter = { userId: getCaptainId(team), kind: 'challenge' } as const;
    const notifications = await server.list(notificationCollection, filter);
    return sortBy(notifications, 'createdAt').map(({ payload }) => payload);
  }

  async function runSweepsAfter(durationMs: number): Promise<void> {
    server.advanceTime(durationMs);
    await server.runSweeps();
  }

  return { ...league, server, seasonId, loadOrder, loadChallenges, loadNotices, runSweepsAfter };
}
