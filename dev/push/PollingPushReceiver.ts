import type { PushMessage, PushReceiver } from '@/domain/notifications/PushService';

const TOKEN_KEY = 'dev/pushToken';
const POLL_INTERVAL_MS = 500;

interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The app's adapter for the stand-in at `origin`. Permission is always granted. */
export class PollingPushReceiver implements PushReceiver {
  constructor(
    private readonly origin: string,
    private readonly storage: TokenStorage,
    private readonly generateToken: () => string,
  ) {}

  async register(): Promise<string> {
    const token = (await this.storage.getItem(TOKEN_KEY)) ?? this.generateToken();
    await this.storage.setItem(TOKEN_KEY, token);
    return token;
  }

  onReceive(handler: (message: PushMessage) => void): () => void {
    const timer = setInterval(async () => {
      for (const message of await this.pollMessages()) handler(message);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Resolves to no messages while the device is offline. */
  private async pollMessages(): Promise<PushMessage[]> {
    const token = await this.storage.getItem(TOKEN_KEY);
    if (token === null) return [];
    return fetch(`${this.origin}/poll?token=${token}`, { method: 'POST' })
      .then((response) => response.json())
      .catch(() => []);
  }
}
