import sortBy from 'lodash/sortBy';

import type { Match } from '@/domain/matches/match';

import {
  createMatchQueue,
  hasUnsentItems,
  mergeQueues,
  parseQueue,
  type MatchQueue,
} from './matchQueue';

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
  private readonly restoredKeysByMatchId = new Map<string, string>();
  private readonly keyPrefix: string;
  /** Set after a failed read, so that a new queue never overwrites one that was not restored. */
  private newKeySuffix = '';
  private lastSave = Promise.resolve();

  private constructor(private readonly options: OutboxOptions) {
    this.keyPrefix = `outbox/v${FORMAT_VERSION}/${options.userId}/`;
  }

  /** Restores the saved queues. An unreadable one is reported and does not affect the others. */
  static async open(options: OutboxOptions): Promise<Outbox> {
    const outbox = new Outbox(options);
    await outbox.loadQueues().catch((error: unknown) => outbox.handleLoadError(error));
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
    this.publishChange(matchId, this.options.storage.removeItem(this.getKey(matchId)));
  }

  /** Resolves once every change so far has been saved, or reported to `onSaveError`. */
  waitForSave(): Promise<void> {
    return this.lastSave;
  }

  /** Writes the match's queue again. Unlike `waitForSave`, it rejects if the write fails. */
  async flushQueue(matchId: string): Promise<void> {
    const queue = this.getQueue(matchId);
    if (queue) await this.options.storage.setItem(this.getKey(matchId), JSON.stringify(queue));
  }

  private getKey(matchId: string): string {
    return this.restoredKeysByMatchId.get(matchId) ?? this.keyPrefix + matchId + this.newKeySuffix;
  }

  private saveQueue(queue: MatchQueue): void {
    const key = this.getKey(queue.matchId);
    this.queuesByMatchId.set(queue.matchId, queue);
    this.publishChange(queue.matchId, this.options.storage.setItem(key, JSON.stringify(queue)));
  }

  private publishChange(matchId: string, save: Promise<void>): void {
    this.lastSave = save.catch(this.options.onSaveError);
    for (const listener of this.listeners) listener(matchId);
  }

  private async loadQueues(): Promise<void> {
    const allKeys = await this.options.storage.getAllKeys();
    // Sorting puts the keys of one match in the order of their creation.
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix)).sort();
    for (const key of keys) {
      await this.loadQueue(key).catch((error: unknown) => this.handleLoadError(error));
    }

    const sentQueues = this.listQueues().filter((queue) => !hasUnsentItems(queue));
    const expiredQueues = sortBy(sentQueues, 'ordinal').slice(0, -MAX_SENT_QUEUE_COUNT);
    for (const { matchId } of expiredQueues) this.removeQueue(matchId);
  }

  private async loadQueue(key: string): Promise<void> {
    const { storage, onLoadError } = this.options;
    const json = await storage.getItem(key);
    if (json === null) return;

    const queue = parseQueue(json);
    if (queue instanceof Error) {
      // Moved out of the outbox's prefix, so that it is kept but reported only once.
      await storage.setItem(`damaged/${key}`, json);
      await storage.removeItem(key);
      onLoadError(queue);
      return;
    }
    await this.restoreQueue(key, queue);
  }

  private async restoreQueue(key: string, queue: MatchQueue): Promise<void> {
    const { matchId } = queue;
    const earlierQueue = this.getQueue(matchId);
    const earlierKey = this.getKey(matchId);
    this.restoredKeysByMatchId.set(matchId, key);
    this.queuesByMatchId.set(matchId, earlierQueue ? mergeQueues(earlierQueue, queue) : queue);
    if (!earlierQueue) return;

    await this.flushQueue(matchId);
    await this.options.storage.removeItem(earlierKey);
  }

  private handleLoadError(error: unknown): void {
    this.newKeySuffix = `/${Date.now()}`;
    this.options.onLoadError(error);
  }
}
