import { randomInt } from 'node:crypto';

import { getEventSecretsKey } from '@/domain/events/event';
import { generateInviteCode, inviteCodeCollection } from '@/domain/invites/inviteCode';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Stages an unused code in the code index and in the event's secrets, and returns it. */
export async function issueInviteCode(unit: UnitOfWork, eventId: string): Promise<string> {
  let inviteCode: string;
  do {
    inviteCode = generateInviteCode((upperBound) => randomInt(upperBound));
  } while (await unit.get(inviteCodeCollection.getKey(inviteCode)));

  unit.set(inviteCodeCollection.getKey(inviteCode), { eventId, redemptionCount: 0 });
  unit.set(getEventSecretsKey(eventId), { inviteCode });
  return inviteCode;
}
