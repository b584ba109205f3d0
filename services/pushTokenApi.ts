import { doc, runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { getUserSettingsKey, type UserSettings } from '@/domain/account/user';
import { appendPushToken, type ReleasePushTokenRequest } from '@/domain/notifications/pushToken';
import type { FirebaseClient } from '@/lib/firebase/firebaseClient';

import type { PushTokenApi } from './PushRegistrar';

export function createPushTokenApi({ firestore, functions }: FirebaseClient): PushTokenApi {
  return {
    // Unlike a plain write, a transaction fails offline, so it cannot land after the release.
    addToken: (userId, token) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, getUserSettingsKey(userId).path);
        const { pushTokens } = (await transaction.get(reference)).data() as UserSettings;
        if (pushTokens.includes(token)) return;
        transaction.update(reference, { pushTokens: appendPushToken(pushTokens, token) });
      }),
    async releaseToken(token) {
      await httpsCallable<ReleasePushTokenRequest>(functions, 'releasePushToken')({ token });
    },
  };
}
