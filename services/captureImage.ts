import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Renders `view` to a base64-encoded PNG. */
export function captureImage(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'base64' });
}
