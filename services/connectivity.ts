import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/** Calls `listener` with the network state, now and on each change. Returns the unsubscriber. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // The default reachability probe contacts a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

/**
 * Resets the SDK's reconnect backoff, which can reach a minute. The SDK does so itself only on the
 * browser's `online` event, which phones lack.
 */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
