import sortBy from 'lodash/sortBy';

import type { Match } from '@/domain/matches/match';

import { createMatchQueue, hasUnsentItems, matchQueueSchema, type MatchQueue } from './matchQueue';

/** Part of each key, so that an app version never reads or overwrites a format it does not know. */
const FORMAT_VERSION = 1;

/** Sent queues are kept so that this device remains the scorer after a restart. */
const MAX_SENT_QUEUE_COUNT = 20;

/** A key-value store that applies operations in call order, as AsyncStorage does. */
export interface OutboxStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface OutboxOptions {
  userId: string;
  storage: OutboxStorage;
  onLoadError(error: unknown): void;
  onSaveError(error: unknown): void;
}

/** One account's match queues. A change is visible at once and saved under the match's own key. */
export class Outbox {
  private readonly queuesByMatchId = new Map<string, MatchQueue>();
  private readonly listeners = new Set<(matchId: string) => void>();
  private readonly keyPrefix: string;
  private lastSave = Promise.resolve();

  private constructor(private readonly options: OutboxOptions) {
    this.keyPrefix = `outbox/v${FORMAT_VERSION}/${options.userId}/`;
  }

  /** Restores the saved queues. An unreadable one is reported and does not affect the others. */
  static async open(options: OutboxOptions): Promise<Outbox> {
    const outbox = new Outbox(options);
    await outbox.loadQueues().catch(options.onLoadError);
    return outbox;
  }

  getQueue(matchId: string): MatchQueue | undefined {
    return this.queuesByMatchId.get(matchId);
  }

  listQueues(): MatchQueue[] {
    return [...this.queuesByMatchId.values()];
  }

  /** Calls `listener` after each change. Returns the unsubscriber. */
  subscribe(listener: (matchId: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Applies `transform` to the match's queue, or to an empty one if the match has none. */
  upsertQueue(match: Match, transform: (queue: MatchQueue) => MatchQueue): void {
    const nextOrdinal = Math.max(0, ...this.listQueues().map(({ ordinal }) => ordinal)) + 1;
    const queue = this.getQueue(match.id) ?? createMatchQueue(match, nextOrdinal);
    const changedQueue = transform(queue);
    if (changedQueue !== queue) this.saveQueue(changedQueue);
  }

  /** Applies `transform` to the match's queue, unless the queue was removed. */
  updateQueue(matchId: string, transform: (queue: MatchQueue) => MatchQueue): void {
    const queue = this.getQueue(matchId);
    if (queue) this.saveQueue(transform(queue));
  }

  removeQueue(matchId: string): void {
    this.queuesByMatchId.delete(matchId);
    this.publishChange(matchId, this.options.storage.removeItem(this.keyPrefix + matchId));
  }

  /** Resolves once every change so far has been saved, or reported to `onSaveError`. */
  waitForSave(): Promise<void> {
    return this.lastSave;
  }

  /** Writes the match's queue again. Unlike `waitForSave`, it rejects if the write fails. */
  async flushQueue(matchId: string): Promise<void> {
    const queue = this.getQueue(matchId);
    if (queue) await this.options.storage.setItem(this.keyPrefix + matchId, JSON.stringify(queue));
  }

  private saveQueue(queue: MatchQueue): void {
    const key = this.keyPrefix + queue.matchId;
    this.queuesByMatchId.set(queue.matchId, queue);
    this.publishChange(queue.matchId, this.options.storage.setItem(key, JSON.stringify(queue)));
  }

  private publishChange(matchId: string, save: Promise<void>): void {
    this.lastSave = save.catch(this.options.onSaveError);
    for (const listener of this.listeners) listener(matchId);
  }

  private async loadQueues(): Promise<void> {
    const { storage, onLoadError } = this.options;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    await Promise.all(keys.map((key) => this.loadQueue(key).catch(onLoadError)));

    const sentQueues = this.listQueues().filter((queue) => !hasUnsentItems(queue));
    const expiredQueues = sortBy(sentQueues, 'ordinal').slice(0, -MAX_SENT_QUEUE_COUNT);
    for (const { matchId } of expiredQueues) this.removeQueue(matchId);
  }

  private async loadQueue(key: string): Promise<void> {
    const json = await this.options.storage.getItem(key);
    if (json === null) return;
    const queue = matchQueueSchema.parse(JSON.parse(json));
    this.queuesByMatchId.set(queue.matchId, queue);
  }
}
