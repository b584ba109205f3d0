import { CommandError } from '@/domain/core/CommandError';
import { SECOND_MS } from '@/domain/core/durations';

import type { Outbox } from './Outbox';
import { createNextRequest, type SyncRequest, type SyncTransport } from './syncRequests';

const FAST_RETRY_DELAY_MS = 1.5 * SECOND_MS;
const SLOW_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_FAST_RETRY_COUNT = 40;
/** Rules also deny a write when their own document lookup fails, so one denial is not final. */
const DENIED_WRITE_RETRY_COUNT = 2;

export interface SyncWorkerOptions {
  outbox: Outbox;
  transport: SyncTransport;
  /** Being offline only slows the retries, because the reported network state can be wrong. */
  isOnline(): boolean;
  /** Starts a timer and returns the function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
  onRefusal(message: string): void;
  /** Reports that a match's requests began, or ceased, to fail or time out. */
  onStallChange(matchId: string, isStalled: boolean): void;
}

/** A request in flight, or the delay before a retry. A match has at most one. */
interface Activity {
  cancelTimer?(): void;
}

/** Sends each match's queue in order, independently of the other matches. */
export class SyncWorker {
  private readonly activitiesByMatchId = new Map<string, Activity>();
  private readonly failureCountsByMatchId = new Map<string, number>();
  private readonly unsubscribe: () => void;
  private isStopped = false;

  constructor(private readonly options: SyncWorkerOptions) {
    this.unsubscribe = options.outbox.subscribe((matchId) => this.syncMatch(matchId));
    this.retryAllQueues();
  }

  /** Sends every queue now, refused ones included, without waiting for requests in flight. */
  retryAllQueues(): void {
    for (const { matchId } of this.options.outbox.listQueues()) this.restartMatch(matchId);
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    for (const matchId of this.activitiesByMatchId.keys()) this.endActivity(matchId);
  }

  private restartMatch(matchId: string): void {
    this.endActivity(matchId);
    this.syncMatch(matchId);
  }

  private syncMatch(matchId: string): void {
    if (this.isStopped || this.activitiesByMatchId.has(matchId)) return;
    const queue = this.options.outbox.getQueue(matchId);
    const isHealthy = this.options.isOnline() && !this.failureCountsByMatchId.has(matchId);
    const request = queue && createNextRequest(queue, this.options.transport, isHealthy);
    if (request) void this.sendRequest(matchId, request);
    else this.clearFailures(matchId);
  }

  private async sendRequest(matchId: string, request: SyncRequest): Promise<void> {
    const { outbox, startTimer } = this.options;
    const activity: Activity = {};
    const isCurrent = () => this.activitiesByMatchId.get(matchId) === activity;
    this.activitiesByMatchId.set(matchId, activity);

    // If the server held entries that storage lacks, a restart would fork the sequence.
    await outbox.waitForSave();
    if (!isCurrent()) return;

    activity.cancelTimer = startTimer(() => this.scheduleRetry(matchId), request.timeoutMs);
    try {
      await request.send();
    } catch (error) {
      // The rules refuse a superseded write that arrives after a longer one, which is harmless.
      if (!isCurrent()) return;
      this.handleFailure(matchId, request, error);
      return;
    }

    // A response after the timeout still counts, so that a slow connection makes progress.
    if (this.isStopped) return;
    outbox.updateQueue(matchId, request.acknowledge);
    if (!isCurrent()) return;
    this.clearFailures(matchId);
    this.restartMatch(matchId);
  }

  private handleFailure(matchId: string, request: SyncRequest, error: unknown): void {
    const failureCount = this.failureCountsByMatchId.get(matchId) ?? 0;
    const isFinal = request.commandId !== null || failureCount >= DENIED_WRITE_RETRY_COUNT;
    if (error instanceof CommandError && isFinal) {
      this.recordRefusal(matchId, request, error.message);
    } else {
      this.scheduleRetry(matchId);
    }
  }

  private recordRefusal(matchId: string, { commandId }: SyncRequest, message: string): void {
    const { outbox, onRefusal } = this.options;
    const isRepeat = outbox.getQueue(matchId)?.refusal?.message === message;
    // The activity ends after the update, so that the update does not start another request.
    outbox.updateQueue(matchId, (queue) => ({ ...queue, refusal: { message, commandId } }));
    this.endActivity(matchId);
    this.clearFailures(matchId);
    if (!isRepeat) onRefusal(message);
  }

  private scheduleRetry(matchId: string): void {
    const failureCount = (this.failureCountsByMatchId.get(matchId) ?? 0) + 1;
    this.failureCountsByMatchId.set(matchId, failureCount);

    const isFastRetry = this.options.isOnline() && failureCount <= MAX_FAST_RETRY_COUNT;
    const delayMs = isFastRetry ? FAST_RETRY_DELAY_MS : SLOW_RETRY_DELAY_MS;
    this.endActivity(matchId);
    this.activitiesByMatchId.set(matchId, {
      cancelTimer: this.options.startTimer(() => this.restartMatch(matchId), delayMs),
    });
    if (failureCount === 1) this.options.onStallChange(matchId, true);
  }

  private clearFailures(matchId: string): void {
    if (this.failureCountsByMatchId.delete(matchId)) this.options.onStallChange(matchId, false);
  }

  private endActivity(matchId: string): void {
    this.activitiesByMatchId.get(matchId)?.cancelTimer?.();
    this.activitiesByMatchId.delete(matchId);
  }
}
