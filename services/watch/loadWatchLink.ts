import type { WatchLink } from './WatchLink';

/** Only an iPhone pairs with the watch app: see loadWatchLink.ios.ts. */
export function loadWatchLink(): WatchLink | null {
  return null;
}
