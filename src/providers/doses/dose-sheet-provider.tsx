import { useEffect, useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { useGuardedClose } from '@/hooks/forms/use-guarded-close';
import { useDoseForm } from '@/hooks/doses/use-dose-form';
import { DoseSheetContext, type DoseSheetApi } from '@/hooks/doses/use-dose-sheet';
import { useDoseSheetActions } from '@/hooks/doses/use-dose-sheet-actions';
import { usePreloadedDoseData } from '@/hooks/doses/use-preloaded-dose-data';
import { useStoreSheet } from '@/hooks/store/use-store-sheet';
import { useToday } from '@/hooks/use-today';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { readDoseSheetData } from '@/storage/doses/dose-sheet-repository';
import { DoseSheet } from '@/ui/components/doses/dose-sheet';

type ConnectedDoseSheetProps = {
  data: DoseSheetData;
  isOpen: boolean;
  isPreloaded?: boolean;
  onClose: () => void;
  onDraftChange?: (hasDraft: boolean) => void;
};

function ConnectedDoseSheet({
  data,
  isOpen,
  isPreloaded,
  onClose,
  onDraftChange,
}: ConnectedDoseSheetProps): ReactElement {
  const today = useToday();
  const requestClose = useGuardedClose();
  const { saveDose, secondaryAction, errorMessage } = useDoseSheetActions(data, {
    isOpen,
    onClose,
  });
  const { form, hasTypedText, submitForm } = useDoseForm(data, saveDose);
  const hasDraft = isOpen && hasTypedText;
  useEffect(() => onDraftChange?.(hasDraft), [hasDraft, onDraftChange]);

  return (
    <DoseSheet
      isOpen={isOpen}
      isPreloaded={isPreloaded}
      data={data}
      form={form}
      today={today}
      errorMessage={errorMessage}
      secondaryAction={secondaryAction}
      onSubmit={submitForm}
      onClose={() => requestClose(hasTypedText, onClose)}
    />
  );
}

export function DoseSheetProvider({ children }: PropsWithChildren): ReactElement {
  const { sheet, openSheet, closeSheet } = useStoreSheet(readDoseSheetData);
  const preloadedData = usePreloadedDoseData();
  const requestClose = useGuardedClose();
  const hasDraftRef = useRef(false);

  // A tapped reminder can open a dose while another one's sheet is open.
  const api = useMemo<DoseSheetApi>(
    () => ({
      openDoseSheet: (request) => requestClose(hasDraftRef.current, () => openSheet(request)),
    }),
    [openSheet, requestClose],
  );

  function handleDraftChange(hasDraft: boolean): void {
    hasDraftRef.current = hasDraft;
  }

  return (
    <DoseSheetContext value={api}>
      {children}
      {preloadedData && (
        <ConnectedDoseSheet
          key={preloadedData.compound.id}
          data={preloadedData}
          isOpen={false}
          isPreloaded
          onClose={() => undefined}
        />
      )}
      {sheet && (
        <ConnectedDoseSheet
          key={sheet.openCount}
          data={sheet.data}
          isOpen={sheet.isOpen}
          onClose={closeSheet}
          onDraftChange={handleDraftChange}
        />
      )}
    </DoseSheetContext>
  );
}
