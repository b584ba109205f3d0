import union from 'lodash/union';

import { notificationCollection } from '@/domain/notifications/notification';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Attributes the notifications that name a guest to the account that replaces them. */
export async function transferMentions(
  unit: UnitOfWork,
  guestId: string,
  userId: string,
): Promise<void> {
  const notifications = await unit.query(notificationCollection, (reference) =>
    reference.where('mentionedUserIds', 'array-contains', guestId),
  );
  for (const { id, mentionedUserIds } of notifications) {
    unit.update(notificationCollection.getKey(id), {
      mentionedUserIds: union(mentionedUserIds, [userId]),
    });
  }
}
