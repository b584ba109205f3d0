import type { View } from 'react-native';

import { captureImage } from './captureImage';
import { reportShareFailure } from './sharedFile';
import { shareFile } from './sharing';

/** Shares a PNG of `view`. Never rejects. */
export async function shareImage(view: View, fileName: string): Promise<void> {
  try {
    const binaryText = atob(await captureImage(view));
    const content = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
    await shareFile({ fileName, mimeType: 'image/png', content });
  } catch (error) {
    reportShareFailure(error);
  }
}
