import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';

export interface SharedFile {
  /** With its extension, and without path separators. */
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export function reportShareFailure(error: unknown): void {
  logError('Sharing', error);
  showErrorToast('We couldn’t share that. Please try again.');
}
