import { createContext, useContext, type ReactNode } from 'react';

export const SlotContext = createContext<ReactNode>(null);

/**
 * Renders the value of the nearest SlotContext. Unlike `children`, a new value does not rerender
 * the components in between.
 */
export function Slot(): ReactNode {
  return useContext(SlotContext);
}
