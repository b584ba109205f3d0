import { z } from 'zod';

/** Mirrors the limit in firestore.rules. */
const MAX_PUSH_TOKENS = 20;

export const releasePushTokenSchema = z.object({ token: z.string().min(1).max(1024) });
export type ReleasePushTokenRequest = z.infer<typeof releasePushTokenSchema>;

/** Appends `token`. Past the limit, the oldest device loses its token. */
export function appendPushToken(pushTokens: string[], token: string): string[] {
  return [...pushTokens, token].slice(-MAX_PUSH_TOKENS);
}
