import type { PushSender } from '@/domain/notifications/PushService';

/** Creates the server's adapter for the stand-in at `origin`. */
export function createHttpPushSender(origin: string): PushSender {
  return {
    async send(userId, kind, payload) {
      const body = JSON.stringify({ userId, kind, payload });
      const response = await fetch(`${origin}/pushes`, { method: 'POST', body });
      if (!response.ok) throw new Error(`${origin}/pushes answered ${response.status}`);
    },
  };
}
