import { useCallback, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '@/context/ConfirmContext';

import { ConfirmSheet } from './ConfirmSheet';
import { Layer } from './Layer';
import { SheetStackContext } from './sheetContexts';
import { ToastHost } from './ToastHost';

/** Hosts sheets, confirmations and toasts above `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const sheetStack = useSheetStack();
  const { request, confirm, answerRequest } = useConfirmRequest();

  return (
    <SheetStackContext value={sheetStack}>
      <ConfirmContext value={confirm}>
        <Portal.Host>
          <Layer isActive={sheetStack.topSheetId === undefined}>{children}</Layer>
          {request && <ConfirmSheet {...request} onAnswer={answerRequest} />}
        </Portal.Host>
        <ToastHost />
      </ConfirmContext>
    </SheetStackContext>
  );
}

function useSheetStack() {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  return useMemo(() => ({ topSheetId: sheetIds.at(-1), pushSheet }), [sheetIds, pushSheet]);
}

function useConfirmRequest() {
  const [request, setRequest] = useState<(ConfirmOptions & { isOpen: boolean }) | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm: Confirm = useCallback((options) => {
    // A new request cancels an unanswered one, so a double tap confirms a single action.
    resolveRef.current?.(false);
    setRequest({ ...options, isOpen: true });
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function answerRequest(isConfirmed: boolean) {
    resolveRef.current?.(isConfirmed);
    setRequest((current) => current && { ...current, isOpen: false });
  }

  return { request, confirm, answerRequest };
}
