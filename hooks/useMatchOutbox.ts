import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { Command, CommandInput } from '@/domain/core/commands';
import type { Match } from '@/domain/matches/match';
import {
  countUnsentItems,
  findPendingCommand,
  getPendingCommands,
  hasUnsentItems,
  type MatchQueue,
} from '@/services/scoreSync/matchQueue';
import { selectIsStalled, selectQueue, selectQueues, type OutboxState } from '@/slices/outboxSlice';
import { queueMatchCommand } from '@/slices/outboxThunks';

import { useOutboxDispatch } from './useOutboxDispatch';
import { useIsOnline } from './useSession';

const useOutboxSelector = useSelector.withTypes<{ outbox: OutboxState }>();

interface MatchOutbox {
  /** Saves the command on the device. It is sent after the match's points, from any screen. */
  queueCommand<C extends Command>(command: C, input: CommandInput<C>): void;
  /** Returns the input of the latest such command that is neither answered nor refused. */
  findPendingInput<C extends Command>(command: C): CommandInput<C> | null;
  hasPendingCommand: boolean;
}

export function useMatchOutbox(match: Match): MatchOutbox {
  const dispatch = useOutboxDispatch();
  const queue = useMatchQueue(match.id);
  return {
    queueCommand: (command, input) => void dispatch(queueMatchCommand(match, command, input)),
    findPendingInput: <C extends Command>(command: C) =>
      (findPendingCommand(queue, command)?.input ?? null) as CommandInput<C> | null,
    hasPendingCommand: getPendingCommands(queue).length > 0,
  };
}

/** Unlike `useMatchOutbox`, this does not render again on every point. */
export function useIsCommandPending(matchId: string, command: Command): boolean {
  return useOutboxSelector(
    (state) => findPendingCommand(selectQueue(state, matchId), command) !== undefined,
  );
}

export function useMatchQueue(matchId: string): MatchQueue | undefined {
  return useOutboxSelector((state) => selectQueue(state, matchId));
}

/** Undefined unless the server refused the queue, so an ordinary point renders nothing. */
export function useRefusedQueue(matchId: string): MatchQueue | undefined {
  return useOutboxSelector((state) => {
    const queue = selectQueue(state, matchId);
    return queue?.refusal ? queue : undefined;
  });
}

/** Passing null skips the count. */
export function useUnsentCount(matchId: string | null): number {
  return useOutboxSelector((state) => {
    const queue = matchId === null ? undefined : selectQueue(state, matchId);
    return queue ? countUnsentItems(queue) : 0;
  });
}

/** True while the match's queue cannot reach the server. A request in flight does not count. */
export function useIsSyncInterrupted(matchId: string): boolean {
  const isOnline = useIsOnline();
  const isStalled = useOutboxSelector((state) => selectIsStalled(state, matchId));
  return !isOnline || isStalled;
}

/** Omits the queues that are being sent, so that a tap with signal does not render the caller. */
export function useInterruptedQueues(): MatchQueue[] {
  const isOnline = useIsOnline();
  return useOutboxSelector((state) => {
    const queues = selectQueues(state) ?? [];
    return queues.filter(({ matchId }) => !isOnline || selectIsStalled(state, matchId));
  }, shallowEqual);
}

/** The queues that hold something the server lacks, refused ones included. */
export function useUnsentQueues(): MatchQueue[] {
  const queues = useOutboxSelector(selectQueues);
  return useMemo(() => queues?.filter(hasUnsentItems) ?? [], [queues]);
}
