import { matchCollection } from '@/domain/matches/match';
import {
  createMatchReminder,
  isReminderDue,
  REMINDER_LEAD_MS,
} from '@/domain/notifications/matchReminder';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { notifyUsers } from './notifyUsers';

export function sendMatchReminders(server: ServerContext): Promise<void> {
  const now = server.getNow();
  return sweepDocuments(
    server,
    matchCollection,
    (matches) =>
      matches
        .where('published', '==', true)
        .where('isCancelled', '==', false)
        .where('status', '==', 'scheduled')
        .where('isReminded', '==', false)
        .where('scheduledAt', '>', now)
        .where('scheduledAt', '<=', now + REMINDER_LEAD_MS),
    ({ id }) => runAtomically(server, (unit) => remindPlayers(unit, id)),
  );
}

async function remindPlayers(unit: UnitOfWork, matchId: string): Promise<void> {
  const matchKey = matchCollection.getKey(matchId);
  const match = await unit.get(matchKey);
  if (!match || !isReminderDue(match, unit.now)) return;

  unit.update(matchKey, { isReminded: true });
  await notifyUsers(unit, {
    ...createMatchReminder(match),
    userIds: match.playerIds,
    kind: 'match_soon',
    deduplicationKey: `match-soon:${matchId}:${match.scheduledAt}`,
    mentionedUserIds: match.playerIds,
  });
}
