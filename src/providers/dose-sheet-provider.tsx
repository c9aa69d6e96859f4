import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { readClock } from '@/hooks/clock';
import { useDatabase } from '@/hooks/use-database';
import { useDialog } from '@/hooks/use-dialog';
import { useDoseForm } from '@/hooks/use-dose-form';
import { DoseSheetContext, type DoseSheetApi } from '@/hooks/use-dose-sheet';
import { useDoseSheetActions } from '@/hooks/use-dose-sheet-actions';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { getUserMessage } from '@/models/errors';
import { readDoseSheetData } from '@/storage/dose-sheet-repository';
import { DoseSheet } from '@/ui/components/doses/dose-sheet';

type SheetState = { data: DoseSheetData; isOpen: boolean; openCount: number };
type ConnectedDoseSheetProps = { data: DoseSheetData; isOpen: boolean; onClose: () => void };

function ConnectedDoseSheet({ data, isOpen, onClose }: ConnectedDoseSheetProps): ReactElement {
  const today = useToday();
  const { requestConfirmation } = useDialog();
  const { saveDose, secondaryAction, errorMessage } = useDoseSheetActions(data, onClose);
  const { hasTypedText, submitForm, ...form } = useDoseForm(data, saveDose);

  async function requestClose(): Promise<void> {
    const canClose =
      !hasTypedText ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <DoseSheet
      isOpen={isOpen}
      data={data}
      form={form}
      today={today}
      errorMessage={errorMessage}
      secondaryAction={secondaryAction}
      onSubmit={submitForm}
      onClose={requestClose}
    />
  );
}

export function DoseSheetProvider({ children }: PropsWithChildren): ReactElement {
  const database = useDatabase();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<SheetState | null>(null);

  // The data is read on each opening and never cached, so the sheet cannot show a stale vial or site.
  const api = useMemo<DoseSheetApi>(
    () => ({
      openDoseSheet: (request) => {
        database
          .read((reader) => readDoseSheetData(reader, request, readClock()))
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
    }),
    [database, showToast],
  );

  return (
    <DoseSheetContext value={api}>
      {children}
      {sheet && (
        <ConnectedDoseSheet
          key={sheet.openCount}
          data={sheet.data}
          isOpen={sheet.isOpen}
          onClose={() =>
            setSheet((current) => (current === sheet ? { ...sheet, isOpen: false } : current))
          }
        />
      )}
    </DoseSheetContext>
  );
}
