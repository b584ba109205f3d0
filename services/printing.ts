import { printAsync } from 'expo-print';

import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';

/** iOS ignores the CSS page margin. Half an inch, in points. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects with this code when the user closes the dialog without printing. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system print dialog for an HTML document. Never rejects. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: IOS_MARGINS });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === DISMISSED_ERROR_CODE) return;
    logError('Printing', error);
    showErrorToast('We couldn’t print that. Please try again.');
  }
}
