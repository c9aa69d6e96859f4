import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { readDoseSheetData } from '@/storage/doses/dose-sheet-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { runWhenIdle } from '../run-when-idle';
import { useDatabase } from '../store/use-database';
import { useProtocol } from '../use-protocol';

/**
 * Reads sheet data when idle, only to mount the dose sheet's views. It has no amount, so a reused
 * native input never holds another dose's number.
 */
export function usePreloadedDoseData(): DoseSheetData | null {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [data, setData] = useState<DoseSheetData | null>(null);
  const compounds = useProtocol().compounds.filter(({ deletedAt }) => deletedAt === null);
  // The sheet of an injection has the most views.
  const compoundId = (compounds.find(({ route }) => route === 'injection') ?? compounds[0])?.id;

  useEffect(() => {
    if (!compoundId) return;
    const readData = (): void => {
      // If the read fails, opening the sheet repeats it and reports the error.
      database
        .read((reader) => readDoseSheetData(reader, { kind: 'extra', compoundId }, readClock()))
        .then(
          (sheetData) => setData({ ...sheetData, initialAmount: null }),
          () => setData(null),
        );
    };
    // A dose is the likeliest first tap, so this waits for Today's list but not for its streaks.
    return runWhenIdle(queryClient, readData, QUERY_KEYS.today);
  }, [database, queryClient, compoundId]);

  return data;
}
