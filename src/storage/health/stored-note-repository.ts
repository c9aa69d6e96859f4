import { sortBy } from '@/models/collections';
import type { DailyNote } from '@/models/health/daily-note';
import { buildStoredNote, INSUFFICIENT_DATA_TEXT } from '@/models/health/note-content';
import { getPatternWindow } from '@/models/health/patterns';
import { toLocalMonth, type DateRange, type LocalDate } from '@/models/time/local-date';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';

import { readNoteContent } from './daily-note-repository';
import type { Database } from '../engine/database';
import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';

/** Stores the note of `date`, or removes it if the day has no health entries. */
export async function updateStoredNote(transaction: Transaction, date: LocalDate): Promise<void> {
  const entries = await transaction.readRange('healthEntries', { from: date, to: date });
  const notes = [buildStoredNote(date, await readNoteContent(transaction, date))];
  const changes = entries.length > 0 ? { put: notes } : { remove: notes };
  await transaction.changeRecords('dailyNotes', changes);
}

/** Recomputes the stored notes that depend on `editedRange`, and returns those that differ. */
async function computeChangedNotes(
  reader: StoreReader,
  editedRange: DateRange,
  signal?: AbortSignal,
): Promise<DailyNote[]> {
  const changedNotes: DailyNote[] = [];
  for (const partition of await reader.listPartitions('dailyNotes')) {
    if (partition.name < toLocalMonth(editedRange.from)) continue;
    const storedNotes = await reader.readPartition('dailyNotes', partition);
    for (const stored of sortBy(storedNotes, ({ date }) => date)) {
      if (stored.date < editedRange.from) continue;
      await yieldToEventLoop();
      if (signal?.aborted) return changedNotes;
      const note = buildStoredNote(stored.date, await readNoteContent(reader, stored.date));
      // Outside its window, an edit affects a note only through the qualifying-day count, which
      // is monotonic in the date. Once it suffices before and after the edit, no later note changes.
      const isUnaffected =
        getPatternWindow(note.date).from > editedRange.to &&
        [stored, note].every(({ text }) => text !== INSUFFICIENT_DATA_TEXT);
      if (isUnaffected) return changedNotes;
      if (note.text !== stored.text || note.basedOnDays !== stored.basedOnDays) {
        changedNotes.push(note);
      }
    }
  }
  return changedNotes;
}

/**
 * Runs a pending refresh. It computes outside the write queue, so no commit waits for it, and
 * discards its result if `signal` aborts or the data changes meanwhile. It then remains pending.
 */
export async function refreshStoredNotes(database: Database, signal?: AbortSignal): Promise<void> {
  const result = await database.read(async (reader) => {
    const { noteRefresh } = reader.deviceState;
    if (!noteRefresh?.isPending || (await reader.countRecords('dailyNotes')) === 0) return null;
    const notes = await computeChangedNotes(reader, noteRefresh, signal);
    return { noteRefresh, notes, dataRevision: reader.dataRevision };
  });
  if (!result || signal?.aborted) return;
  await database.write(async (transaction) => {
    if (transaction.dataRevision !== result.dataRevision) return;
    await transaction.changeRecords('dailyNotes', { put: result.notes });
    transaction.updateDeviceState({ noteRefresh: { ...result.noteRefresh, isPending: false } });
  });
}
