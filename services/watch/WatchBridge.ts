import isEqual from 'lodash/isEqual';

import {
  EMPTY_RECEIPT,
  PROTOCOL_VERSION,
  watchRequestSchema,
  type TapReceipt,
  type WatchContent,
  type WatchSnapshot,
  type WatchTap,
} from '@/domain/watch/messages';

import type { WatchLink } from './WatchLink';

/** What the watch displays, and where its taps go. */
interface WatchSource {
  content: WatchContent | null;
  saveTaps(taps: WatchTap[]): Promise<TapReceipt>;
}

interface WatchBridgeOptions {
  link: WatchLink;
  launchId: string;
  onError(error: unknown): void;
}

/** Publishes a snapshot on each change of content, and in answer to each request. */
export class WatchBridge {
  private source: WatchSource | null = null;
  private receipt = EMPTY_RECEIPT;
  private revision = 0;
  /** A request can launch the app, and then arrives before the saved data is restored. */
  private deferredRequests: string[] = [];

  constructor(private readonly options: WatchBridgeOptions) {}

  /** Returns the function that stops listening. */
  start(): () => void {
    return this.options.link.subscribe((requestJson) => void this.handleRequest(requestJson));
  }

  setSource(source: WatchSource): void {
    const hasChanged = !isEqual(source.content, this.source?.content);
    this.source = source;
    if (hasChanged) this.publishSnapshot(source.content);
    for (const requestJson of this.deferredRequests.splice(0)) void this.handleRequest(requestJson);
  }

  private async handleRequest(requestJson: string): Promise<void> {
    if (!this.source) {
      this.deferredRequests.push(requestJson);
      return;
    }
    try {
      const { taps } = watchRequestSchema.parse(JSON.parse(requestJson));
      if (taps.length > 0) this.receipt = await this.source.saveTaps(taps);
    } catch (error) {
      this.options.onError(error);
    }
    // An unreadable request is answered too, which tells the watch this app's protocol version.
    this.publishSnapshot(this.source.content);
  }

  private publishSnapshot(content: WatchContent | null): void {
    this.revision += 1;
    const snapshot: WatchSnapshot = {
      version: PROTOCOL_VERSION,
      launchId: this.options.launchId,
      revision: this.revision,
      content,
      receipt: this.receipt,
    };
    this.options.link.publish(JSON.stringify(snapshot));
  }
}
