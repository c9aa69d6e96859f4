import type { PropsWithChildren, ReactElement } from 'react';

import { CloseLogAllContext, LogAllContext } from '@/hooks/doses/use-log-all';
import { useOverdrawConfirmation } from '@/hooks/doses/use-overdraw-confirmation';
import { useSingleCommit } from '@/hooks/store/use-single-commit';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { useStoreSheet } from '@/hooks/store/use-store-sheet';
import type { ClockReading } from '@/models/change-context';
import type { LogAllEntry, LogAllRequest } from '@/models/doses/log-all';
import { formatCount } from '@/models/text';
import type { StoreReader } from '@/storage/engine/store-reader';
import { logAllEntries, readLogAllEntries } from '@/storage/doses/log-all-repository';
import { LogAllSheet } from '@/ui/components/doses/log-all-sheet';

type SheetData = { title: string; entries: LogAllEntry[] };

async function readSheetData(
  reader: StoreReader,
  { title, doses }: LogAllRequest,
  clock: ClockReading,
): Promise<SheetData> {
  return { title, entries: await readLogAllEntries(reader, doses, clock) };
}

function ConnectedLogAllSheet(
  props: SheetData & { isOpen: boolean; onClose: () => void },
): ReactElement {
  const saveWithConfirmation = useOverdrawConfirmation();
  const { runOnce, errorMessage } = useSingleCommit(props);
  const mutation = useStoreMutation(logAllEntries, {
    errorDisplay: 'caller',
    getSuccessMessage: ({ entries }) => `Logged ${formatCount(entries.length, 'dose')}`,
  });

  function saveEntries(entries: readonly LogAllEntry[]): Promise<void> {
    return runOnce(() =>
      saveWithConfirmation((allowOverdraw) => mutation.mutateAsync({ entries, allowOverdraw })),
    );
  }

  return <LogAllSheet {...props} errorMessage={errorMessage} onSubmit={saveEntries} />;
}

export function LogAllProvider({ children }: PropsWithChildren): ReactElement {
  const { sheet, openSheet, closeSheet } = useStoreSheet(readSheetData);
  return (
    <LogAllContext value={openSheet}>
      <CloseLogAllContext value={closeSheet}>{children}</CloseLogAllContext>
      {sheet && (
        <ConnectedLogAllSheet
          key={sheet.openCount}
          {...sheet.data}
          isOpen={sheet.isOpen}
          onClose={closeSheet}
        />
      )}
    </LogAllContext>
  );
}
