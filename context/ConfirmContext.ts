import { createContext } from 'react';

export interface ConfirmOptions {
  title: string;
  /** States what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true if the user confirms, and to false on any dismissal. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);
