import { copyText } from './clipboard';
import type { SharedFile } from './sharedFile';

/** Copies the message, because most desktop browsers have no share sheet. */
export function shareText(message: string): Promise<void> {
  return copyText(message, 'Copied. Paste it into a message.');
}

/** Downloads the file. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
