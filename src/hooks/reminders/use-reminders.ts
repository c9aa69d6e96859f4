import { createContext } from 'react';

import { listReminderItems } from '@/models/reminders/compound-reminders';
import type { DoseReference, ReminderStatus } from '@/models/reminders/reminder';

import { useProtocol } from '../use-protocol';
import { useRequiredContext } from '../use-required-context';
import { useToday } from '../use-today';

export type RemindersApi = {
  /** The result of the last successful sync, or `null` before the first. */
  status: ReminderStatus | null;
  /** Whether the latest sync failed. */
  hasFailed: boolean;
  /** Reschedules every notification. A failure sets `hasFailed` and does not reject. */
  rescheduleReminders: () => Promise<void>;
  /** Resolves to the end of the snooze, or to `null` if none of `doses` is open. */
  snoozeDoses: (doses: readonly DoseReference[]) => Promise<Date | null>;
};

export const RemindersContext = createContext<RemindersApi | null>(null);

export function useReminders(): RemindersApi {
  return useRequiredContext(RemindersContext, 'RemindersContext');
}

/** Returns whether any running schedule has its reminder on. */
export function useHasReminders(): boolean {
  return listReminderItems(useProtocol(), useToday()).length > 0;
}
