import pull from 'lodash/pull';
import type WebSocket from 'ws';

import type { RelayUpdate } from './relaySocket';

/** Pairs watch faces with the phone that connected last. */
export class RelayChannel {
  private readonly phones: WebSocket[] = [];
  private readonly watches: WebSocket[] = [];
  private snapshotJson: string | null = null;

  addPhone(phone: WebSocket): void {
    this.phones.push(phone);
    phone.on('message', (data) => {
      if (phone !== this.phones.at(-1)) return;
      this.snapshotJson = String(data);
      this.updateWatches();
    });
    phone.on('close', () => {
      pull(this.phones, phone);
      this.updateWatches();
    });
    this.updateWatches();
  }

  addWatch(watch: WebSocket): void {
    this.watches.push(watch);
    watch.on('message', (data) => this.phones.at(-1)?.send(String(data)));
    watch.on('close', () => pull(this.watches, watch));
    this.updateWatches();
  }

  private updateWatches(): void {
    const update: RelayUpdate = {
      isPhoneConnected: this.phones.length > 0,
      snapshotJson: this.snapshotJson,
    };
    for (const watch of this.watches) watch.send(JSON.stringify(update));
  }
}
