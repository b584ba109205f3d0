import type { LocalServer } from '@/dev/LocalServer';
import type { Match } from '@/domain/matches/match';
import { notificationCollection } from '@/domain/notifications/notification';
import { byeListCollection } from '@/domain/schedule/byes';
import { scheduleCollection, type SeasonScope } from '@/domain/schedule/schedule';

export const DOUBLES = { teamFormat: 'doubles' } as const;

/** Runs `action`, and returns the sorted recipients of the schedule notices that it caused. */
export async function collectRecipientIds(server: LocalServer, action: () => Promise<unknown>) {
  const listNotices = () => server.list(notificationCollection, { kind: 'schedule_change' });
  const earlierIds = (await listNotices()).map(({ id }) => id);
  await action();
  const newNotices = (await listNotices()).filter(({ id }) => !earlierIds.includes(id));
  return newNotices.map(({ userId }) => userId).sort();
}

export function loadStoredSchedule(server: LocalServer, { competition }: SeasonScope) {
  return server.get(scheduleCollection.getKey(competition.id));
}

export async function loadStoredByes(server: LocalServer, { competition }: SeasonScope) {
  return (await server.get(byeListCollection.getKey(competition.id))).byes;
}

export function hasTeam({ sideA, sideB }: Match, teamId: string): boolean {
  return sideA === teamId || sideB === teamId;
}
