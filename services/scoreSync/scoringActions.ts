import { CommandError } from '@/domain/core/CommandError';
import { LIMITS } from '@/domain/core/limits';
import type { Match } from '@/domain/matches/match';
import { createIncrementalFold } from '@/domain/scoring/createIncrementalFold';
import { getRallyEntries } from '@/domain/scoring/deriveEntries';
import type { Entry } from '@/domain/scoring/entries';
import { applyEntry } from '@/domain/scoring/foldEntries';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import type { Side } from '@/domain/scoring/scoringRules';
import { getScoringView, type ScoringView } from '@/domain/scoring/scoringView';
import { listTakenOver, type Sequence } from '@/domain/scoring/sequence';

import { getDeviceSequences, type MatchQueue } from './matchQueue';

/** Exceeds the taps of a long match, all of which a watch may deliver again. */
const MAX_RECENT_TAP_IDS = 500;

const foldEntries = createIncrementalFold();

/** A scoreboard button, or the winner of a rally. Taps that share a `tapId` count once. */
export type Tap = ({ entry: Entry } | { rallyWinner: Side }) & { tapId?: string };

export interface ScoringContext {
  match: Match;
  userId: string;
  /** The server's sequences as last seen, which may be stale or empty. */
  serverSequences: Sequence[];
  createId(): string;
}

/**
 * Appends `tap` to this device's sequence, taking over first if another device keeps score.
 * Throws a `CommandError` if the sequence is full.
 */
export function addTap(queue: MatchQueue, tap: Tap, context: ScoringContext): MatchQueue {
  if (tap.tapId !== undefined && queue.recentTapIds.includes(tap.tapId)) return queue;

  const view = getScoringView(context.match, context.serverSequences, getDeviceSequences(queue));
  const entries = view.entries + getTapEntries(tap, view.entries, context.match);
  if (entries === view.entries) return recordTapId(queue, tap);
  if (entries.length > LIMITS.sequenceEntries) {
    throw new CommandError(
      'resource-exhausted',
      'This scoreboard is full. Go back and use Enter result for the final score.',
    );
  }

  const { sequences } =
    view.scorer === 'this_device' ? queue : startSequence(queue, view, view.entries, context);
  const extendedSequences = sequences.map((queued) =>
    queued === sequences.at(-1) ? { ...queued, sequence: { ...queued.sequence, entries } } : queued,
  );
  return recordTapId({ ...queue, sequences: extendedSequences }, tap);
}

/** Starts a sequence from `source`, or from the displayed score if `source` is null. */
export function takeOver(
  queue: MatchQueue,
  source: Sequence | null,
  context: ScoringContext,
): MatchQueue {
  const view = getScoringView(context.match, context.serverSequences, getDeviceSequences(queue));
  if (view.scorer === 'this_device' && view.standingSequences.length === 1) return queue;
  return startSequence(queue, view, source?.entries ?? view.entries, context);
}

function getTapEntries(tap: Tap, entries: string, match: Match): string {
  const format = getScoringFormat(match);
  const state = foldEntries(entries, format);
  if ('rallyWinner' in tap) return getRallyEntries(state, tap.rallyWinner, format);
  return applyEntry(state, tap.entry, format) === state ? '' : tap.entry;
}

function startSequence(
  queue: MatchQueue,
  view: ScoringView,
  entries: string,
  { match, userId, createId }: ScoringContext,
): MatchQueue {
  const sequence = {
    id: createId(),
    ownerId: userId,
    attempt: match.attempt,
    entries,
    takenOver: listTakenOver(view.knownSequences),
  };
  const queued = { sequence, inheritedLength: entries.length, sentLength: null };
  return { ...queue, sequences: [...queue.sequences, queued] };
}

function recordTapId(queue: MatchQueue, { tapId }: Tap): MatchQueue {
  if (tapId === undefined) return queue;
  return { ...queue, recentTapIds: [...queue.recentTapIds, tapId].slice(-MAX_RECENT_TAP_IDS) };
}
