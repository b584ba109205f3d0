import { accountCommands } from '@/domain/account/commands';
import { deletionJobCollection } from '@/domain/account/deletion';
import { getUserAccountKey, getUserSettingsKey, userCollection } from '@/domain/account/user';
import { usernameCollection } from '@/domain/account/username';
import { CommandError } from '@/domain/core/CommandError';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

export const createProfile = defineAtomicHandler(
  accountCommands.createProfile,
  async (unit, { callerId, input: { displayName, username, skillRating, home } }) => {
    const userKey = userCollection.getKey(callerId);
    const usernameKey = usernameCollection.getKey(username);
    const [user, usernameOwner] = await Promise.all([unit.get(userKey), unit.get(usernameKey)]);
    if (user) throw new CommandError('already-exists', 'Your profile is already set up.');
    if (await unit.get(deletionJobCollection.getKey(callerId))) {
      throw new CommandError('failed-precondition', 'This account has been deleted.');
    }
    if (usernameOwner) {
      throw new CommandError('already-exists', 'That username is taken.', 'username');
    }

    unit.set(usernameKey, { userId: callerId });
    unit.set(userKey, { id: callerId, displayName, username, skillRating, createdAt: unit.now });
    unit.set(getUserSettingsKey(callerId), {
      homeLat: home?.lat ?? null,
      homeLng: home?.lng ?? null,
      homePlaceName: home?.name ?? null,
      pushTokens: [],
      mutedKinds: [],
    });
    unit.set(getUserAccountKey(callerId), {
      payoutAccountId: null,
      payoutAccountStatus: 'none',
      payoutCurrency: null,
      deletionRequestedAt: null,
    });
  },
);
