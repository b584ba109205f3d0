import attempt from 'lodash/attempt';
import { z } from 'zod';

import type { PushReceiver } from '@/domain/notifications/PushService';

const STORAGE_KEY = 'pushRegistration';

const registrationSchema = z.object({ userId: z.string(), token: z.string() });

export interface PushTokenApi {
  addToken(userId: string, token: string): Promise<void>;
  /** Needs no session. */
  releaseToken(token: string): Promise<void>;
}

interface RegistrationStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keeps this device's token on the signed-in account and on no other. Calls run in order. */
export class PushRegistrar {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly receiver: PushReceiver,
    private readonly api: PushTokenApi,
    private readonly storage: RegistrationStorage,
  ) {}

  /** May show the system's permission prompt. Resolves to false if permission is denied. */
  register(userId: string): Promise<boolean> {
    return this.enqueue(async () => {
      const token = await this.receiver.register();
      const previous = await this.loadRegistration();
      if (previous?.userId !== userId || previous.token !== token) await this.releaseStoredToken();
      if (token === null) return false;

      // Stored first, so that a token whose write has an unknown outcome is still released later.
      await this.storage.setItem(STORAGE_KEY, JSON.stringify({ userId, token }));
      await this.api.addToken(userId, token);
      return true;
    });
  }

  /** After a failure the registration stays stored, so that a later call can release it. */
  unregister(): Promise<void> {
    return this.enqueue(() => this.releaseStoredToken());
  }

  private async releaseStoredToken(): Promise<void> {
    const registration = await this.loadRegistration();
    if (!registration) return;
    await this.api.releaseToken(registration.token);
    await this.storage.removeItem(STORAGE_KEY);
  }

  private async loadRegistration() {
    const storedText = await this.storage.getItem(STORAGE_KEY);
    // For damaged JSON, `attempt` returns the error, which fails the schema.
    return registrationSchema.safeParse(attempt(JSON.parse, storedText)).data;
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
