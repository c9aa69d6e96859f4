import { useEffect, useEffectEvent } from 'react';

import { useReminderPermission } from './use-reminder-permission';
import { useReminders } from './use-reminders';

/** Requests notification permission once `hasReminder` is true, unless the user has answered. */
export function usePermissionPrompt(hasReminder: boolean): void {
  const { status } = useReminders();
  const isPromptNeeded = hasReminder && status?.permission === 'undetermined';
  const requestPermission = useEffectEvent(useReminderPermission().requestPermission);

  useEffect(() => {
    if (isPromptNeeded) void requestPermission();
  }, [isPromptNeeded]);
}
