import { accountCommands } from '@/domain/account/commands';
import { deletionJobCollection } from '@/domain/account/deletion';
import { getUserAccountKey } from '@/domain/account/user';
import { CommandError } from '@/domain/core/CommandError';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

const ALREADY_DELETED = 'This account has already been deleted.';

export const cancelDeletion = defineAtomicHandler(
  accountCommands.cancelDeletion,
  async (unit, { callerId }) => {
    const accountKey = getUserAccountKey(callerId);
    const jobKey = deletionJobCollection.getKey(callerId);
    await unit.getOrRefuse(accountKey, ALREADY_DELETED);
    const job = await unit.get(jobKey);
    if (!job) return;
    if (job.stage !== 'requested') throw new CommandError('failed-precondition', ALREADY_DELETED);

    unit.delete(jobKey);
    unit.update(accountKey, { deletionRequestedAt: null });
  },
);
