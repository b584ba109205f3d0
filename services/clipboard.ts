import { setStringAsync } from 'expo-clipboard';

import { logError } from '@/lib/logError';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Copies `text` and reports the outcome in a toast. Never rejects. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch((error: unknown) => logError('Copying', error));
  if (isCopied) showSuccessToast(successMessage);
  else showErrorToast('We couldn’t copy that. Please try again.');
}
