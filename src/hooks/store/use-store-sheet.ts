import { useCallback, useState } from 'react';

import type { ClockReading } from '@/models/change-context';
import { getUserMessage } from '@/models/errors';
import type { StoreReader } from '@/storage/engine/store-reader';

import { readClock } from '../clock';
import { useDatabase } from './use-database';
import { useToast } from '../use-toast';

type SheetState<Data> = { data: Data; isOpen: boolean; openCount: number };

type StoreSheet<Request, Data> = {
  /** `null` until the first opening. `openCount` is the key that resets the sheet's state. */
  sheet: SheetState<Data> | null;
  openSheet: (request: Request) => void;
  closeSheet: () => void;
};

/** Calls `readData` on each opening and never caches, so a sheet cannot show a stale vial or site. */
export function useStoreSheet<Request, Data>(
  readData: (reader: StoreReader, request: Request, clock: ClockReading) => Promise<Data>,
): StoreSheet<Request, Data> {
  const database = useDatabase();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<SheetState<Data> | null>(null);

  const openSheet = useCallback(
    (request: Request) => {
      database
        .read((reader) => readData(reader, request, readClock()))
        .then(
          (data) =>
            setSheet((previous) => ({
              data,
              isOpen: true,
              openCount: (previous?.openCount ?? 0) + 1,
            })),
          (error: unknown) => showToast({ message: getUserMessage(error) }),
        );
    },
    [database, readData, showToast],
  );

  function closeSheet(): void {
    setSheet((current) => (sheet && current === sheet ? { ...sheet, isOpen: false } : current));
  }

  return { sheet, openSheet, closeSheet };
}
