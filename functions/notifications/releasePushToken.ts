import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/core/serverContext';

/**
 * Removes `token` from every account. Knowing the token is the authorization, because a device
 * calls this after its session has ended, which may have happened offline or by revocation.
 */
export async function releasePushToken({ firestore }: ServerContext, token: string): Promise<void> {
  const { docs } = await firestore
    .collectionGroup('private')
    .where('pushTokens', 'array-contains', token)
    .get();
  const fields = { pushTokens: FieldValue.arrayRemove(token) };
  await Promise.all(docs.map(({ ref }) => ref.update(fields)));
}
