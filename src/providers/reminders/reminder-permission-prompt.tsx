import { useEffect, useEffectEvent } from 'react';

import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useHasReminders, useReminders } from '@/hooks/reminders/use-reminders';

/** Requests permission once a reminder is stored, whether by the editor, Settings or a restore. */
export function ReminderPermissionPrompt(): null {
  const { status } = useReminders();
  const isPromptNeeded = useHasReminders() && status?.permission === 'undetermined';
  const requestPermission = useEffectEvent(useReminderPermission().requestPermission);

  useEffect(() => {
    if (isPromptNeeded) void requestPermission();
  }, [isPromptNeeded]);

  return null;
}
