import { createURL } from 'expo-linking';

/**
 * Returns a link that opens `path`. With EXPO_PUBLIC_WEB_URL set it is an https link, which also
 * works for someone without the app. Otherwise it uses the app's scheme, or the page's origin.
 */
export function createAppLink(path: string): string {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  return webUrl ? webUrl.replace(/\/$/, '') + path : createURL(path);
}
