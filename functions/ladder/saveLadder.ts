import { getCompetitionPath } from '@/domain/core/routes';
import {
  deriveQueryFields,
  ladderCollection,
  type Ladder,
  type LadderContext,
} from '@/domain/ladder/ladder';
import type { LadderNotice } from '@/domain/ladder/ladderNotices';
import { findTeam } from '@/domain/roster/roster';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

interface SaveOptions {
  notices?: LadderNotice[];
  /** The user who made the change and is not notified. */
  actorId?: string | null;
}

/** The only writer of ladders: stages `ladder` with its derived fields, and sends the notices. */
export async function saveLadder(
  unit: UnitOfWork,
  { roster }: LadderContext,
  ladder: Ladder,
  { notices = [], actorId }: SaveOptions = {},
): Promise<void> {
  const revision = ladder.revision + 1;
  unit.set(ladderCollection.getKey(ladder.id), { ...deriveQueryFields(ladder, roster), revision });

  await Promise.all(
    notices.map(({ teamIds, mentionedUserIds = [], ...text }, index) =>
      notifyUsers(unit, {
        ...text,
        kind: 'challenge',
        userIds: teamIds
          .flatMap((teamId) => findTeam(roster, teamId)?.memberIds ?? [])
          .filter((userId) => userId !== actorId),
        mentionedUserIds,
        path: getCompetitionPath(ladder.eventId, 'standings', ladder.id),
        deduplicationKey: `ladder:${ladder.id}:${revision}:${index}`,
      }),
    ),
  );
}
