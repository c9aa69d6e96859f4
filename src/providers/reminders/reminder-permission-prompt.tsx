import { usePermissionPrompt } from '@/hooks/reminders/use-permission-prompt';
import { useHasReminders } from '@/hooks/reminders/use-reminders';

/** Requests permission once a reminder is stored, for example by Settings or a restore. */
export function ReminderPermissionPrompt(): null {
  usePermissionPrompt(useHasReminders());
  return null;
}
