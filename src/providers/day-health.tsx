import { useState, type ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';
import type { HealthEntry, HealthKind } from '@/models/health/health-entry';
import type { LocalDate } from '@/models/time/local-date';
import { HealthSection } from '@/ui/components/health/health-section';

import { HealthEntryEditor } from './health-entry-editor';
import { HealthTrendSheet } from './health-trend-sheet';

type DayHealthProps = { date: LocalDate; recentEntries: readonly HealthEntry[] };

type SheetRequest = { date: LocalDate; kind: HealthKind } & (
  { type: 'editor'; entry: HealthEntry | null } | { type: 'trend' }
);

/** The Day view's health section, with its entry and trend sheets. */
export function DayHealth({ date, recentEntries }: DayHealthProps): ReactElement {
  const { units } = useSettings();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { isOpen, onClose: () => setIsOpen(false) };

  function openSheet(nextRequest: SheetRequest): void {
    setRequest(nextRequest);
    setOpenCount(openCount + 1);
    setIsOpen(true);
  }

  return (
    <>
      <HealthSection
        date={date}
        recentEntries={recentEntries}
        units={units}
        onOpenEntry={(kind, entry) => openSheet({ type: 'editor', date, kind, entry })}
        onOpenTrend={(kind) => openSheet({ type: 'trend', date, kind })}
      />
      {request?.type === 'editor' && (
        <HealthEntryEditor key={openCount} {...request} {...sheetProps} />
      )}
      {request?.type === 'trend' && (
        <HealthTrendSheet key={openCount} {...request} {...sheetProps} />
      )}
    </>
  );
}
