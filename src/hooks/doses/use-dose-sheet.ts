import { createContext } from 'react';

import type { DoseSheetRequest } from '@/models/doses/dose-sheet';

import { useRequiredContext } from '../use-required-context';

export type DoseSheetApi = { openDoseSheet: (request: DoseSheetRequest) => void };

export const DoseSheetContext = createContext<DoseSheetApi | null>(null);

/** Returns the function that opens the dose sheet over any screen. */
export function useDoseSheet(): DoseSheetApi {
  return useRequiredContext(DoseSheetContext, 'DoseSheetContext');
}
