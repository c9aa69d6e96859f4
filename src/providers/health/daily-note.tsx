import type { ReactElement } from 'react';

import { useDailyNote } from '@/hooks/health/use-health-queries';
import { useSettings } from '@/hooks/use-settings';
import type { LocalDate } from '@/models/time/local-date';
import { DailyNoteSection } from '@/ui/components/day/daily-note-section';

import { QueryBoundary } from '../query-boundary';

export function DailyNote({ date }: { date: LocalDate }): ReactElement {
  const { units } = useSettings();
  return (
    <QueryBoundary query={useDailyNote(date)}>
      {(note) => <DailyNoteSection key={date} note={note} units={units} />}
    </QueryBoundary>
  );
}
