import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PushMessage } from '@/domain/notifications/PushService';
import { markPushRead } from '@/lib/firebase/accountWrites';
import { logError } from '@/lib/logError';
import { openAppPath } from '@/lib/navigation';
import { showNotificationToast } from '@/lib/toast';

import { useUserId } from './useSession';

/** Shows a push that arrives in the foreground, and opens one that was tapped. */
export function usePushMessages(): void {
  const { pushReceiver, firebase } = useServices();
  const userId = useUserId();

  useEffect(() => {
    function openMessage(message: PushMessage) {
      openAppPath(message.payload.path);
      markPushRead({ firestore: firebase.firestore, userId }, message).catch((error: unknown) =>
        logError('Marking a push read', error),
      );
    }
    return pushReceiver?.onReceive((message) => {
      if (message.wasOpened) openMessage(message);
      else showNotificationToast(message.kind, message.payload, () => openMessage(message));
    });
  }, [pushReceiver, firebase, userId]);
}
