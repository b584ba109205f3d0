import { useEffect } from 'react';

/** While `isEnabled`, the Escape key calls `onDismiss`. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape') onDismiss();
    };
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isEnabled, onDismiss]);
}
