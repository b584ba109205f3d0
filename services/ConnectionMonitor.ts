import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState, Platform } from 'react-native';

import { SECOND_MS } from '@/domain/core/durations';
import { logError } from '@/lib/logError';

import { monitorReachability } from './monitorReachability';

interface ConnectionListener {
  onOnlineChange(isOnline: boolean): void;
  /** The route to the server was restored or replaced, so whatever failed is worth retrying. */
  onReconnect(): void;
}

/** The device is online while it has a network and the server is not known to be unreachable. */
export class ConnectionMonitor {
  private network: NetInfoState | null = null;
  private isServerReachable = true;
  private offlinePollTimer: ReturnType<typeof setInterval> | undefined;
  private stopReachabilityMonitor: (() => void) | null = null;

  constructor(
    private readonly firestore: Firestore,
    private readonly listener: ConnectionListener,
  ) {}

  /** Follows the network and the app's foreground state for the life of the process. */
  start(): void {
    // The default reachability probe contacts a third party.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener((network) => this.handleNetworkChange(network));

    // A suspended app misses network events, and the system closes its sockets without notice.
    AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      refreshNetworkState();
      if (this.hasNetwork()) this.reconnect();
    });

    // NetInfo ignores these events in a browser that has `navigator.connection`.
    if (Platform.OS === 'web') {
      window.addEventListener('online', refreshNetworkState);
      window.addEventListener('offline', refreshNetworkState);
    }
  }

  /** Reachability is observed through a listener, which needs a signed-in user. */
  setUserId(userId: string | null): void {
    this.stopReachabilityMonitor?.();
    this.stopReachabilityMonitor = null;
    this.handleReachabilityChange(true);
    if (userId === null) return;
    this.stopReachabilityMonitor = monitorReachability(this.firestore, userId, {
      shouldProbe: () => this.hasNetwork(),
      onChange: (isReachable) => this.handleReachabilityChange(isReachable),
    });
  }

  /**
   * Resets the SDK's reconnect backoff, which can reach a minute. The SDK does so itself only on
   * the browser's `online` event, which phones lack.
   */
  restartListeners(): void {
    disableNetwork(this.firestore)
      .then(() => enableNetwork(this.firestore))
      .catch((error: unknown) => logError('Reconnecting Firestore', error));
  }

  private reconnect(): void {
    this.listener.onReconnect();
    this.restartListeners();
  }

  private handleNetworkChange(network: NetInfoState): void {
    const previousNetwork = this.network;
    this.network = network;
    const isUnchanged =
      previousNetwork?.type === network.type && previousNetwork.isConnected === network.isConnected;
    if (isUnchanged) return;

    // The event for a returning network can be missed. Reading the state sends no request.
    clearInterval(this.offlinePollTimer);
    if (!this.hasNetwork()) this.offlinePollTimer = setInterval(refreshNetworkState, SECOND_MS);

    this.isServerReachable = true;
    this.listener.onOnlineChange(this.hasNetwork());
    if (previousNetwork && this.hasNetwork()) this.reconnect();
  }

  private handleReachabilityChange(isReachable: boolean): void {
    if (isReachable === this.isServerReachable) return;
    this.isServerReachable = isReachable;
    this.listener.onOnlineChange(isReachable && this.hasNetwork());
    if (isReachable) this.reconnect();
  }

  private hasNetwork(): boolean {
    return this.network?.isConnected !== false;
  }
}

function refreshNetworkState(): void {
  NetInfo.refresh().catch((error: unknown) => logError('Refreshing the network state', error));
}
