import uniq from 'lodash/uniq';

import { CommandError } from '@/domain/core/CommandError';
import { ENTRY } from '@/domain/scoring/entries';
import type { TapReceipt, WatchTap } from '@/domain/watch/messages';
import type { Outbox } from '@/services/scoreSync/Outbox';
import { addTap, type ScoringContext, type Tap } from '@/services/scoreSync/scoringActions';

interface TapDestination {
  userId: string;
  outbox: Outbox;
  /** Returns null if the match is not among those that the user can score. */
  findContext(matchId: string): ScoringContext | null;
  /** False while the matches come from storage, where a missing one proves nothing. */
  isScheduleSynced: boolean;
}

type TapOutcome = 'saved' | 'rejected' | 'deferred';

/** Appends each new tap to the outbox, in order. Rejects if the outbox cannot be written. */
export async function saveWatchTaps(
  taps: WatchTap[],
  destination: TapDestination,
): Promise<TapReceipt> {
  const tapsByOutcome: Record<TapOutcome, WatchTap[]> = { saved: [], rejected: [], deferred: [] };
  for (const tap of taps) tapsByOutcome[appendTap(tap, destination)].push(tap);
  const { saved, rejected } = tapsByOutcome;

  // A repeated tap is flushed too, because its first write may have failed.
  const matchIds = uniq(saved.map(({ matchId }) => matchId));
  await Promise.all(matchIds.map((matchId) => destination.outbox.flushQueue(matchId)));
  return {
    savedTapIds: saved.map(({ tapId }) => tapId),
    rejectedTapIds: rejected.map(({ tapId }) => tapId),
  };
}

function appendTap(tap: WatchTap, destination: TapDestination): TapOutcome {
  const { outbox } = destination;
  if (tap.userId !== destination.userId) return 'deferred';
  if (outbox.getQueue(tap.matchId)?.recentTapIds.includes(tap.tapId)) return 'saved';

  const context = destination.findContext(tap.matchId);
  if (context?.match.attempt !== tap.attempt) {
    return destination.isScheduleSynced ? 'rejected' : 'deferred';
  }
  try {
    outbox.upsertQueue(context.match, (queue) => addTap(queue, convertTap(tap), context));
    return 'saved';
  } catch (error) {
    if (error instanceof CommandError) return 'rejected';
    throw error;
  }
}

function convertTap({ tapId, action }: WatchTap): Tap {
  return action === 'undo' ? { tapId, entry: ENTRY.undo } : { tapId, rallyWinner: action };
}
