import { getEventSecretsKey } from '@/domain/events/event';
import { membershipCollection } from '@/domain/events/membership';
import { inviteCommands } from '@/domain/invites/commands';
import { inviteCodeCollection } from '@/domain/invites/inviteCode';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { revokeEventAccess } from '@/functions/events/eventAccess';
import { loadEventAs } from '@/functions/events/loadEvent';

import { issueInviteCode } from './issueInviteCode';

/** Registered players and invited partners hold other grants, so they keep their access. */
export const replaceInviteCode = defineAtomicHandler(
  inviteCommands.replaceInviteCode,
  async (unit, { callerId, input: { eventId } }) => {
    await loadEventAs(unit, 'organizer', callerId, eventId);

    const secrets = await unit.get(getEventSecretsKey(eventId));
    if (secrets) {
      const previousCodeKey = inviteCodeCollection.getKey(secrets.inviteCode);
      // Reading before the query makes the commit fail if the query misses a later redemption.
      await unit.get(previousCodeKey);
      unit.delete(previousCodeKey);
    }

    const memberships = await unit.query(membershipCollection, (reference) =>
      reference.where('eventId', '==', eventId).where('grants', 'array-contains', 'code'),
    );
    for (const { userId } of memberships) {
      revokeEventAccess(unit, { eventId, userId, grant: 'code' });
    }

    return { inviteCode: await issueInviteCode(unit, eventId) };
  },
);
