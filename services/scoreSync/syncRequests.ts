import { SECOND_MS } from '@/domain/core/durations';
import type { Sequence } from '@/domain/scoring/sequence';

import {
  getUnsentSequences,
  isOnServer,
  markSequencesSent,
  removeCommand,
  type MatchQueue,
  type QueuedCommand,
} from './matchQueue';

const WRITE_TIMEOUT_MS = 3 * SECOND_MS;
/** Allows for a Cloud Function's cold start. */
const COMMAND_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Every operation is idempotent. A refusal rejects with a `CommandError`; after any other
 * rejection the outcome is unknown.
 */
export interface SyncTransport {
  /** Writes all of `sequences` atomically. */
  writeSequences(matchId: string, sequences: Sequence[]): Promise<void>;
  /**
   * Updates a sequence that the server has. It starts sooner than `writeSequences`, but its request
   * is never aborted, so retries must not use it.
   */
  updateEntries(matchId: string, sequence: Sequence): Promise<void>;
  sendCommand(command: QueuedCommand): Promise<void>;
}

export interface SyncRequest {
  /** Null for a write of sequences. */
  commandId: string | null;
  timeoutMs: number;
  send(): Promise<void>;
  acknowledge(queue: MatchQueue): MatchQueue;
}

/**
 * All waiting points are one request. Commands follow them, one at a time. `isHealthy` is true while
 * the device is online and the match's previous request did not fail.
 */
export function createNextRequest(
  queue: MatchQueue,
  transport: SyncTransport,
  isHealthy: boolean,
): SyncRequest | null {
  const sequences = getUnsentSequences(queue);
  const [sequence] = sequences;
  if (sequence) {
    const canUpdate = isHealthy && sequences.length === 1 && isOnServer(queue, sequence.id);
    return {
      commandId: null,
      timeoutMs: WRITE_TIMEOUT_MS,
      send: () =>
        canUpdate
          ? transport.updateEntries(queue.matchId, sequence)
          : transport.writeSequences(queue.matchId, sequences),
      acknowledge: (latestQueue) => markSequencesSent(latestQueue, sequences),
    };
  }
  const [command] = queue.commands;
  if (!command) return null;
  return {
    commandId: command.commandId,
    timeoutMs: COMMAND_TIMEOUT_MS,
    send: () => transport.sendCommand(command),
    acknowledge: (latestQueue) => removeCommand(latestQueue, command.commandId),
  };
}
