import { z } from 'zod';

/** Mirrors the limit in firestore.rules. */
const MAX_PUSH_TOKENS = 20;

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

export const releasePushTokenSchema = z.object({
  token: z.string().max(1024).regex(PRINTABLE_ASCII_PATTERN),
});
export type ReleasePushTokenRequest = z.infer<typeof releasePushTokenSchema>;

/** Appends `token`. Past the limit, the oldest device loses its token. */
export function appendPushToken(pushTokens: string[], token: string): string[] {
  return [...pushTokens, token].slice(-MAX_PUSH_TOKENS);
}
