import type { UseQueryResult } from '@tanstack/react-query';

import { isTextKind, type HealthEntry, type HealthKind } from '@/models/health/health-entry';
import type { NoteContent } from '@/models/health/note-content';
import type { DateRange, LocalDate } from '@/models/time/local-date';
import { readDayView, type DayView } from '@/storage/views/day-repository';
import { readNoteContent } from '@/storage/health/daily-note-repository';
import { readRecentTexts } from '@/storage/health/health-repository';

import { QUERY_KEYS } from '../query-keys';
import { useStoreQuery } from '../store/use-store-query';

export function useDayView(date: LocalDate): UseQueryResult<DayView> {
  return useStoreQuery(
    QUERY_KEYS.dayView(date),
    (reader, { today }) => readDayView(reader, date, today),
    { keepPreviousResult: true },
  );
}

export function useDailyNote(date: LocalDate): UseQueryResult<NoteContent> {
  return useStoreQuery(QUERY_KEYS.dailyNote(date), (reader) => readNoteContent(reader, date), {
    keepPreviousResult: true,
  });
}

export function useHealthEntries(
  range: DateRange,
): UseQueryResult<{ range: DateRange; entries: HealthEntry[] }> {
  return useStoreQuery(
    QUERY_KEYS.healthEntries(range.from, range.to),
    async (reader) => ({ range, entries: await reader.readRange('healthEntries', range) }),
    { keepPreviousResult: true },
  );
}

/** Returns the recent workout types or side effects; empty while they load and for other kinds. */
export function useRecentHealthTexts(kind: HealthKind): string[] {
  const query = useStoreQuery(
    QUERY_KEYS.recentHealthTexts(kind),
    (reader) => readRecentTexts(reader, kind),
    { enabled: isTextKind(kind) },
  );
  return query.data ?? [];
}
