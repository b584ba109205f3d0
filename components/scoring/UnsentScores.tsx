import { useUnsentQueues } from '@/hooks/useMatchOutbox';

import { QueueNotice } from './QueueNotice';

/** Shows what this phone could not send for any match, including a deleted one. */
export function UnsentScores() {
  return useUnsentQueues().map((queue) => <QueueNotice key={queue.matchId} queue={queue} />);
}
