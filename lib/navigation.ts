import { router } from 'expo-router';

import { resolveAppPath } from '@/utils/returnPath';

/** Returns to the previous screen, or to Home when a link opened the app on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the screen that a notification links to. */
export function openAppPath(path: string): void {
  router.navigate(resolveAppPath(path));
}
