/** Browsers do not disclose a screen reader, and react-native-web always reports one. */
export function useIsScreenReaderOn(): boolean {
  return false;
}
