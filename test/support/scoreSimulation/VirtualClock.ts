import { setImmediate as drainMicrotasks } from 'node:timers/promises';

import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

interface Timer {
  dueAt: number;
  callback: (() => void) | null;
}

/** Runs timers in order of simulated time, settling promises between them. */
export class VirtualClock {
  now = 0;
  private readonly timers: Timer[] = [];

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer: Timer = { dueAt: this.now + delayMs, callback };
    this.timers.splice(sortedLastIndexBy(this.timers, timer, 'dueAt'), 0, timer);
    return () => {
      timer.callback = null;
    };
  }

  async advance(durationMs: number): Promise<void> {
    const endsAt = this.now + durationMs;
    await drainMicrotasks();
    while (this.timers[0]?.dueAt <= endsAt) {
      const { dueAt, callback } = this.timers.shift();
      if (!callback) continue;
      this.now = dueAt;
      callback();
      await drainMicrotasks();
    }
    this.now = endsAt;
  }
}
