import { createContext, type ReactNode } from 'react';
import type { View } from 'react-native';

export type SheetContent = {
  title: string;
  subtitle?: string;
  /** Drawn before the title, for example a CompoundMark. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** A request to close. The owner may keep the sheet open, for example to protect a draft. */
  onClose: () => void;
  children: ReactNode;
};

export type SheetHostApi = {
  /** Opens a panel for `sheetId`, or updates its open one. */
  showSheet: (sheetId: string, content: SheetContent, onSwipeDismiss: () => void) => void;
  hideSheet: (sheetId: string) => void;
  preloadSheet: (content: SheetContent | null) => void;
};

export const SheetHostContext = createContext<SheetHostApi | null>(null);

/** True for components rendered inside a Sheet. */
export const SheetContext = createContext(false);

/** Scrolls the enclosing Sheet until `view` is at its top. `null` outside a Sheet. */
export const SheetScrollContext = createContext<((view: View) => void) | null>(null);

/** Called each time a Sheet opens. */
export const SheetOpenListenerContext = createContext<(() => void) | null>(null);
