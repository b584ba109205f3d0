import type { StackAddress } from '@/dev/stackAddress';
import type { WatchLink } from '@/services/watch/WatchLink';

import { openRelaySocket } from './relaySocket';

declare global {
  /** Set by a browser test to pair this phone with the watch face on the same channel. */
  var dinkwellWatchChannel: string | undefined;
}

/** Links the app to the stand-in watch. Returns null on a test's phone that has no watch. */
export function createStandInWatchLink({ host, ports }: StackAddress): WatchLink | null {
  const channel = globalThis.dinkwellWatchChannel ?? '';
  if (globalThis.dinkwellTestStack && channel === '') return null;

  const listeners = new Set<(requestJson: string) => void>();
  const url = `ws://${host}:${ports.watch}/phone?channel=${channel}`;
  return {
    publish: openRelaySocket(url, (text) => listeners.forEach((listener) => listener(text))),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
