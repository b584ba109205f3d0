import type { LocalServer } from '@/dev/LocalServer';
import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { notificationCollection } from '@/domain/notifications/notification';
import { createLeague } from '@/test/fixtures/events';
import { createTestServer } from '@/test/support/testServer';

/** Creates a server with a league, its organizer, and three players who have not registered. */
export async function setUpLeague(settings: Partial<LeagueSettings> = {}) {
  const server = createTestServer();
  const [organizer, dana, sam, lee] = await Promise.all([
    server.createUser(),
    server.createUser({ displayName: 'Dana Reyes', username: 'dana' }),
    server.createUser({ displayName: 'Sam Okafor', username: 'sam' }),
    server.createUser({ displayName: 'Lee Moran', username: 'lee' }),
  ]);
  const league = await createLeague(server, organizer.id, settings);
  return { server, organizer, dana, sam, lee, ...league, competitionId: league.competition.id };
}

export async function listNoticeTitles(server: LocalServer, userId: string): Promise<string[]> {
  const notifications = await server.list(notificationCollection, { userId });
  return notifications.map(({ payload }) => payload.title);
}
