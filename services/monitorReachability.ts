import { doc, onSnapshot, runTransaction, type Firestore } from 'firebase/firestore';

import { userCollection } from '@/domain/account/user';
import { SECOND_MS } from '@/domain/core/durations';
import { isPermissionDenied } from '@/lib/errorMessages';
import { logError } from '@/lib/logError';

const PROBE_INTERVAL_MS = 2 * SECOND_MS;

interface ReachabilityOptions {
  shouldProbe(): boolean;
  onChange(isReachable: boolean): void;
}

/**
 * Detects a network that is connected but carries no data. While Firestore reports its listeners as
 * out of date, the server is probed until it answers. Returns the function that stops monitoring.
 */
export function monitorReachability(
  firestore: Firestore,
  userId: string,
  { shouldProbe, onChange }: ReachabilityOptions,
): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let startedProbeCount = 0;
  let latestReportedProbeNumber = 0;

  async function runProbe() {
    if (!shouldProbe()) return;
    startedProbeCount += 1;
    const probeNumber = startedProbeCount;
    const isReachable = await probeServer(firestore);
    // A probe that times out finishes after later ones, and its result is stale.
    if (probeNumber <= latestReportedProbeNumber) return;
    latestReportedProbeNumber = probeNumber;
    onChange(isReachable);
  }

  function stopProbing() {
    clearInterval(probeTimer);
    latestReportedProbeNumber = startedProbeCount;
  }

  // The app already listens to the profile, so this listener costs no reads.
  const profileReference = doc(firestore, userCollection.getKey(userId).path);
  const unsubscribe = onSnapshot(
    profileReference,
    { includeMetadataChanges: true },
    ({ metadata }) => {
      stopProbing();
      if (metadata.fromCache) probeTimer = setInterval(runProbe, PROBE_INTERVAL_MS);
      else onChange(true);
    },
    (error) => {
      // Signing out denies the listener just before it is stopped.
      if (!isPermissionDenied(error)) logError('Monitoring reachability', error);
    },
  );
  return () => {
    stopProbing();
    unsubscribe();
  };
}

/** An empty transaction is one request that bypasses the SDK's backoff and touches no document. */
function probeServer(firestore: Firestore): Promise<boolean> {
  return runTransaction(firestore, async () => true, { maxAttempts: 1 }).catch(isPermissionDenied);
}
