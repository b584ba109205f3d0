import { Fragment, useCallback, useState, type ReactElement } from 'react';

export interface SheetState {
  isOpen: boolean;
  onClose(): void;
}

type SheetRenderer = (state: SheetState) => ReactElement;

export type OpenSheet = (renderSheet: SheetRenderer) => void;

/** Returns the element to render, and a function that opens a sheet in it with a fresh form. */
export function useFormSheet(): [ReactElement | null, OpenSheet] {
  const [sheet, setSheet] = useState<{ key: number; render: SheetRenderer } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = useCallback((render: SheetRenderer) => {
    setSheet((previous) => ({ key: (previous?.key ?? 0) + 1, render }));
    setIsOpen(true);
  }, []);

  // A closed sheet stays mounted for its exit animation.
  const element = sheet && (
    <Fragment key={sheet.key}>{sheet.render({ isOpen, onClose: () => setIsOpen(false) })}</Fragment>
  );
  return [element, openSheet];
}
