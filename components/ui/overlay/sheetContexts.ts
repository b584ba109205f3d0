import { createContext, useContext, useEffect, useId, useState } from 'react';

interface SheetStack {
  topSheetId: string | undefined;
  /** Adds a sheet to the top of the stack and returns a function that removes it. */
  pushSheet(sheetId: string): () => void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Null outside a sheet. `editedInputIds` holds the inputs whose text would be lost on dismissal. */
export const SheetContext = createContext<{ editedInputIds: Set<string> } | null>(null);

/** Makes the enclosing sheet, if any, ask before a dismissal while `text` has been edited. */
export function useSheetEditTracking(text: string): void {
  const sheet = useContext(SheetContext);
  const inputId = useId();
  const [initialText] = useState(text);
  const isEdited = text !== '' && text !== initialText;

  useEffect(() => {
    if (!sheet || !isEdited) return;
    sheet.editedInputIds.add(inputId);
    return () => {
      sheet.editedInputIds.delete(inputId);
    };
  }, [sheet, isEdited, inputId]);
}

/** Keeps the calling sheet on the stack while `isOpen`, and returns whether it is on top. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('Sheet requires an OverlayProvider');
  const { topSheetId, pushSheet } = stack;
  const sheetId = useId();
  useEffect(() => (isOpen ? pushSheet(sheetId) : undefined), [isOpen, pushSheet, sheetId]);
  return topSheetId === sheetId;
}
