import { createContext } from 'react';

/** True for components rendered inside a Sheet. */
export const SheetContext = createContext(false);
