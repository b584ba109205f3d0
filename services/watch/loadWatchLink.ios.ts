import { TurboModuleRegistry } from 'react-native';
import type { WatchPayload } from 'react-native-watch-connectivity';

import { logError } from '@/lib/logError';

import type { WatchLink } from './WatchLink';

type WatchConnectivity = typeof import('react-native-watch-connectivity');

/** Returns null where the native module is missing, as in Expo Go. */
export function loadWatchLink(): WatchLink | null {
  if (!TurboModuleRegistry.get('WatchConnectivity')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws without the native module.
  return createWatchLink(require('react-native-watch-connectivity'));
}

/** Messages travel as `{ json }`: property lists have no null, and the library overwrites `id`. */
function createWatchLink(connectivity: WatchConnectivity): WatchLink {
  const logSendError = (error: unknown) => logError('Sending to the watch', error);

  async function sendIfReachable(payload: WatchPayload): Promise<void> {
    if (!(await connectivity.getReachability())) return;
    connectivity.sendMessage(payload, undefined, logSendError);
  }

  return {
    publish(json) {
      // The context reaches a closed watch app but may be delayed. A message is immediate.
      connectivity.updateApplicationContext({ json });
      sendIfReachable({ json }).catch(logSendError);
    },

    subscribe(listener) {
      function handlePayload({ json }: WatchPayload) {
        if (typeof json === 'string') listener(json);
      }
      const { watchEvents } = connectivity;
      const unsubscribers = [
        watchEvents.on('message', handlePayload),
        watchEvents.on('user-info', (payloads) => payloads.forEach(handlePayload)),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
