import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/domain/notifications/PushService';
import type { PaymentProvider } from '@/functions/payments/PaymentProvider';

/** The server's dependencies, injected by an entry point or a test. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  /** Returns the current time in epoch milliseconds. */
  getNow(): number;
  /** Null disables fees. */
  paymentProvider: PaymentProvider | null;
  /** Null limits notifications to the in-app list. */
  pushSender: PushSender | null;
}
