import { accountCommands } from '@/domain/account/commands';
import { deletionJobCollection, getDeletionTime } from '@/domain/account/deletion';
import { getUserAccountKey } from '@/domain/account/user';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

export const requestDeletion = defineAtomicHandler(
  accountCommands.requestDeletion,
  async (unit, { callerId }) => {
    const accountKey = getUserAccountKey(callerId);
    const account = await unit.getOrRefuse(accountKey, 'We couldn’t find your account.');
    if (account.deletionRequestedAt !== null) return;

    unit.update(accountKey, { deletionRequestedAt: unit.now });
    unit.set(deletionJobCollection.getKey(callerId), {
      userId: callerId,
      stage: 'requested',
      requestedAt: unit.now,
      dueAt: getDeletionTime(unit.now),
    });
  },
);
