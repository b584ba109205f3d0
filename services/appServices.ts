import type { PushReceiver } from '@/domain/notifications/PushService';
import type { FirebaseClient } from '@/lib/firebase/firebaseClient';
import type { IdentityProvider } from '@/lib/firebase/socialAuth';

/** The app's dependencies, injected by an entry point or a test. */
export interface AppServices {
  firebase: FirebaseClient;
  /** Null limits notifications to the in-app list. */
  pushReceiver: PushReceiver | null;
  /** The social sign-ins to offer, in display order. */
  identityProviders: IdentityProvider[];
}
