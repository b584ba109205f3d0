import { Pill } from '@/components/ui/Pill';
import { useIsSyncInterrupted, useMatchQueue } from '@/hooks/useMatchOutbox';
import { countUnsentItems } from '@/services/scoreSync/matchQueue';

/** Says whether the score is live, or how much of it exists only on this phone. */
export function SyncPill({ matchId, isSynced }: { matchId: string; isSynced: boolean }) {
  const queue = useMatchQueue(matchId);
  const isInterrupted = useIsSyncInterrupted(matchId);
  const unsentCount = queue ? countUnsentItems(queue) : 0;

  if (queue?.refusal) return <Pill label="Not sent" tone="danger" icon="cloud-alert-outline" />;
  if (isSynced && !isInterrupted) {
    return <Pill label="Live" tone="success" icon="cloud-check-outline" />;
  }
  if (unsentCount > 0) {
    return <Pill label={`${unsentCount} saved here`} tone="warning" icon="cloud-off-outline" />;
  }
  if (isInterrupted) return <Pill label="Offline" tone="warning" icon="cloud-off-outline" />;
  return <Pill label="Connecting" icon="cloud-sync-outline" />;
}
