import { Pill } from '@/components/ui/Pill';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsSyncInterrupted, useRefusedQueue, useUnsentCount } from '@/hooks/useMatchOutbox';

/** Says whether the score is live, or how much of it exists only on this phone. */
export function SyncPill({ matchId, isSynced }: { matchId: string; isSynced: boolean }) {
  const isRefused = useRefusedQueue(matchId) !== undefined;
  const isInterrupted = useIsSyncInterrupted(matchId);
  const isLive = isSynced && !isInterrupted;
  const unsentCount = useUnsentCount(isLive ? null : matchId);
  const savedLabel = useIsNarrow() ? 'saved' : 'saved here';

  if (isRefused) return <Pill label="Not sent" tone="danger" icon="cloud-alert-outline" />;
  if (isLive) return <Pill label="Live" tone="success" icon="cloud-check-outline" />;
  if (unsentCount > 0) {
    return <Pill label={`${unsentCount} ${savedLabel}`} tone="warning" icon="cloud-off-outline" />;
  }
  if (isInterrupted) return <Pill label="Offline" tone="warning" icon="cloud-off-outline" />;
  return <Pill label="Connecting" icon="cloud-sync-outline" />;
}
