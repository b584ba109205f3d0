import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}
