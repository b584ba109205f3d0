import type { Match } from '@/domain/matches/match';
import { useMatchQueue } from '@/hooks/useMatchOutbox';

import { QueueNotice } from './QueueNotice';

/** Shows what this phone could not send for one match. */
export function OutboxNotice({ match }: { match: Pick<Match, 'id'> }) {
  const queue = useMatchQueue(match.id);
  return queue ? <QueueNotice queue={queue} /> : null;
}
