import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FirebaseClient } from '@/lib/firebase/firebaseClient';
import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';

import { createFirebaseTransport } from './firebaseTransport';
import type { MatchQueue } from './matchQueue';
import { Outbox } from './Outbox';
import { SyncWorker, type SyncWorkerOptions } from './SyncWorker';

export interface ScoreSyncSession {
  userId: string;
  outbox: Outbox;
  worker: SyncWorker;
}

interface ScoreSyncOptions extends Pick<SyncWorkerOptions, 'isOnline' | 'onStallChange'> {
  /** `queues` is null while no account's outbox is open. */
  onQueuesChange(queues: MatchQueue[] | null): void;
  onLoadError(): void;
}

/** Runs the signed-in account's outbox and sync worker on AsyncStorage and Firebase. */
export class ScoreSync {
  private session = Promise.resolve<ScoreSyncSession | null>(null);

  constructor(private readonly firebase: FirebaseClient) {}

  /** Resolves once the outbox is restored, or to null while signed out. */
  getSession(): Promise<ScoreSyncSession | null> {
    return this.session;
  }

  /** The previous account's queues stay in storage until it signs in again. */
  setUserId(userId: string | null, options: ScoreSyncOptions): void {
    this.session = this.session.then((previousSession) => {
      previousSession?.worker.stop();
      options.onQueuesChange(null);
      return userId === null ? null : this.openSession(userId, options);
    });
  }

  private async openSession(userId: string, options: ScoreSyncOptions): Promise<ScoreSyncSession> {
    const outbox = await Outbox.open({
      userId,
      storage: AsyncStorage,
      onLoadError(error) {
        logError('Restoring the outbox', error);
        options.onLoadError();
      },
      onSaveError: reportSaveError,
    });
    const publishQueues = () => options.onQueuesChange(outbox.listQueues());
    outbox.subscribe(publishQueues);
    publishQueues();

    const worker = new SyncWorker({
      outbox,
      transport: createFirebaseTransport(this.firebase, userId),
      isOnline: options.isOnline,
      startTimer,
      onRefusal: showErrorToast,
      onStallChange: options.onStallChange,
    });
    return { userId, outbox, worker };
  }
}

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

function reportSaveError(error: unknown): void {
  logError('Saving the outbox', error);
  showErrorToast('This phone couldn’t save the score. Keep Dinkwell open until it shows Live.');
}
