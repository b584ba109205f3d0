import type { OutboxStorage } from '@/services/scoreSync/Outbox';

import type { VirtualClock } from './VirtualClock';

export const STORAGE_LATENCY_MS = 20;

/** One process's view of a device's disk. Operations still pending at `close` are lost. */
export class MemoryStorage implements OutboxStorage {
  private isClosed = false;

  constructor(
    private readonly valuesByKey: Map<string, string>,
    private readonly clock: VirtualClock,
  ) {}

  getAllKeys() {
    return this.runOperation(() => [...this.valuesByKey.keys()]);
  }

  getItem(key: string) {
    return this.runOperation(() => this.valuesByKey.get(key) ?? null);
  }

  setItem(key: string, value: string) {
    return this.runOperation(() => void this.valuesByKey.set(key, value));
  }

  removeItem(key: string) {
    return this.runOperation(() => void this.valuesByKey.delete(key));
  }

  close(): void {
    this.isClosed = true;
  }

  private runOperation<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      this.clock.startTimer(() => {
        if (!this.isClosed) resolve(operation());
      }, STORAGE_LATENCY_MS);
    });
  }
}
