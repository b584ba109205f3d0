import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/**
 * Keeps its content above the keyboard. It must start at the top of the window. Android draws edge
 * to edge and does not resize the window, so it needs the padding too.
 */
export function KeyboardAvoider(props: ViewProps) {
  const isEnabled = useSyncExternalStore(subscribeToKeyboard, shouldAvoidKeyboard);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}

/** Android reports a hidden keyboard as if it were as tall as the status and navigation bars. */
function shouldAvoidKeyboard(): boolean {
  return Platform.OS !== 'android' || Keyboard.isVisible();
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
