import { useState, type ReactElement } from 'react';

import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useProtocol } from '@/hooks/use-protocol';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import type { HealthEntry, HealthKind } from '@/models/health/health-entry';
import type { LocalDate } from '@/models/time/local-date';
import type { DayView } from '@/storage/views/day-repository';
import { Deferred, EmptyState } from '@/ui/components/base';
import { DayDosesSection } from '@/ui/components/day/day-doses-section';
import { HealthSection } from '@/ui/components/health/health-section';
import { HealthShortcuts } from '@/ui/components/health/health-shortcuts';

import { DailyNote } from './daily-note';
import { HealthEntryEditor } from './health-entry-editor';
import { HealthTrendSheet } from './health-trend-sheet';

type DayContentProps = { view: DayView; onShowToday: () => void };

type SheetRequest = { date: LocalDate; kind: HealthKind } & (
  { type: 'editor'; entry: HealthEntry | null } | { type: 'trend' }
);

/** From this many dose rows, the health section starts below the first screen of a small phone. */
const MIN_DOSE_ROWS_FOR_SHORTCUTS = 5;

/** The sections of the Day view, with the health entry and trend sheets. */
export function DayContent({ view, onShowToday }: DayContentProps): ReactElement {
  const { agenda, recentEntries } = view;
  const { date } = agenda;
  const today = useToday();
  const { units } = useSettings();
  const { compounds } = useProtocol();
  const { openDoseSheet } = useDoseSheet();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { isOpen, onClose: () => setIsOpen(false) };
  const dayEntries = recentEntries.filter((entry) => entry.date === date);
  // After westward travel, an existing entry can be dated later than today.
  const hasHealthSection = date <= today || dayEntries.length > 0;
  const doseRowCount = agenda.doses.length + agenda.otherLogs.length;

  function openSheet(nextRequest: SheetRequest): void {
    setRequest(nextRequest);
    setOpenCount((count) => count + 1);
    setIsOpen(true);
  }

  function openEntry(kind: HealthKind, entry: HealthEntry | null): void {
    openSheet({ type: 'editor', date, kind, entry });
  }

  return (
    <>
      {hasHealthSection && doseRowCount >= MIN_DOSE_ROWS_FOR_SHORTCUTS && (
        <HealthShortcuts dayEntries={dayEntries} onOpenEntry={openEntry} />
      )}
      <DayDosesSection
        agenda={agenda}
        compounds={compounds}
        today={today}
        onOpenDose={openDoseSheet}
      />
      <Deferred>
        {hasHealthSection ? (
          <HealthSection
            date={date}
            recentEntries={recentEntries}
            units={units}
            onOpenEntry={openEntry}
            onOpenTrend={(kind) => openSheet({ type: 'trend', date, kind })}
          />
        ) : (
          <EmptyState
            compact
            illustration="healthDay"
            message="You can add health entries once this day comes."
            action={{ label: 'Show today', onPress: onShowToday }}
          />
        )}
        {date <= today && <DailyNote date={date} />}
      </Deferred>
      {request?.type === 'editor' && (
        <HealthEntryEditor key={openCount} {...request} {...sheetProps} />
      )}
      {request?.type === 'trend' && (
        <HealthTrendSheet key={openCount} {...request} {...sheetProps} />
      )}
    </>
  );
}
