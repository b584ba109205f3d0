import type { PushReceiver } from '@/domain/notifications/PushService';
import type { FirebaseClient } from '@/lib/firebase/firebaseClient';
import type { IdentityProvider } from '@/lib/firebase/socialAuth';

import type { WatchLink } from './watch/WatchLink';

/** The app's dependencies, injected by an entry point or a test. */
export interface AppServices {
  firebase: FirebaseClient;
  /** Null limits notifications to the in-app list. */
  pushReceiver: PushReceiver | null;
  /** The social sign-ins to offer, in display order. */
  identityProviders: IdentityProvider[];
  /** Null where no watch can be paired. */
  watchLink: WatchLink | null;
}
