import { createContext } from 'react';
import type { View } from 'react-native';

/** True for components rendered inside a Sheet. */
export const SheetContext = createContext(false);

/** Scrolls the enclosing Sheet until `view` is at its top. `null` outside a Sheet. */
export const SheetScrollContext = createContext<((view: View) => void) | null>(null);

/** Called each time a Sheet opens. */
export const SheetOpenListenerContext = createContext<(() => void) | null>(null);
