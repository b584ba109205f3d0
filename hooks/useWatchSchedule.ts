import { useSelector } from 'react-redux';

import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import type { Match } from '@/domain/matches/match';
import { getDeviceSequences, type MatchQueue } from '@/services/scoreSync/matchQueue';
import { selectQueues } from '@/slices/outboxSlice';
import type { WatchSchedule } from '@/slices/watchThunks';

import { useMatchesToPlay } from './useMatchesToPlay';
import { useNow } from './useNow';

/** Null until the user's matches and outbox are available. */
export function useWatchSchedule(): WatchSchedule | null {
  const { data: matches, isSynced } = useMatchesToPlay();
  const queues = useSelector(selectQueues);
  const now = useNow();
  if (!matches || !queues) return null;

  const localMatches = matches.map((match) => applyLocalStart(match, queues));
  return { matches: listMatchesToPlay(localMatches, now), isSynced };
}

/** A match that this device started without signal is still `scheduled` on the server. */
function applyLocalStart(match: Match, queues: MatchQueue[]): Match {
  const sequences = getDeviceSequences(queues.find(({ matchId }) => matchId === match.id));
  const hasStarted = sequences.some(({ attempt }) => attempt === match.attempt);
  return match.status === 'scheduled' && hasStarted ? { ...match, status: 'live' } : match;
}
