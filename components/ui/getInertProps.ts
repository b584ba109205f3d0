import { Platform, type ViewProps } from 'react-native';

/** View props that hide a subtree from screen readers and, in a browser, from keyboard focus. */
export function getInertProps(isInert: boolean): ViewProps & { inert?: boolean } {
  if (Platform.OS === 'web') return { 'aria-hidden': isInert, inert: isInert };
  // Without `collapsable`, toggling aria-hidden would flatten the view and reparent its children.
  return { 'aria-hidden': isInert, collapsable: false };
}
