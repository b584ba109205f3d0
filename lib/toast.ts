import Toast from 'react-native-toast-message';

import type { NotificationKind, NotificationPayload } from '@/domain/notifications/notification';

const LONG_VISIBILITY_MS = 6000;

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_VISIBILITY_MS });
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showNotificationToast(
  kind: NotificationKind,
  payload: NotificationPayload,
  onOpen: () => void,
): void {
  function handlePress() {
    Toast.hide();
    onOpen();
  }
  Toast.show({
    type: 'notification',
    props: { kind, payload, onPress: handlePress },
    visibilityTime: LONG_VISIBILITY_MS,
  });
}
