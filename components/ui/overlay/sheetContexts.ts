import { createContext, useContext, useEffect, useId } from 'react';

interface SheetStack {
  topSheetId: string | undefined;
  /** Adds a sheet to the top of the stack and returns a function that removes it. */
  pushSheet(sheetId: string): () => void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const InSheetContext = createContext(false);

/** Keeps the calling sheet on the stack while `isOpen`, and returns whether it is on top. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('Sheet requires an OverlayProvider');
  const { topSheetId, pushSheet } = stack;
  const sheetId = useId();
  useEffect(() => (isOpen ? pushSheet(sheetId) : undefined), [isOpen, pushSheet, sheetId]);
  return topSheetId === sheetId;
}
