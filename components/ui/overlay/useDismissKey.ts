import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onDismiss` instead of navigating. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onDismiss]);
}
