import { useDialog } from '../use-dialog';
import { useReminders } from './use-reminders';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';

type ReminderPermissionActions = {
  /** Shows the system prompt, and then offers exact alarms where they are a separate setting. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
};

export function useReminderPermission(): ReminderPermissionActions {
  const { notifications } = useServices();
  const { rescheduleReminders } = useReminders();
  const { requestConfirmation } = useDialog();
  const { showToast } = useToast();

  /** Android decides whether an alarm is exact when it is set, so each change reschedules all. */
  async function changePermission(showSystemUi: () => Promise<unknown>): Promise<void> {
    try {
      await showSystemUi();
    } catch {
      showToast({ message: 'That didn’t open. Look for Ebbline in your phone’s settings.' });
    }
    await rescheduleReminders();
  }

  async function showPermissionPrompts(): Promise<void> {
    const permission = await notifications.requestPermission();
    if (permission !== 'granted' || !notifications.hasExactAlarmSetting) return;
    // Reminders must not wait for the answer to the dialog.
    void rescheduleReminders();
    const isConfirmed = await requestConfirmation({
      title: 'Get reminders on time',
      message:
        'Allow “Alarms & reminders” for Ebbline. Without it, a reminder can arrive up to an hour late.',
      confirmLabel: 'Open phone settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await notifications.openExactAlarmSettings();
  }

  return {
    requestPermission: () => changePermission(showPermissionPrompts),
    openSystemSettings: () => changePermission(() => notifications.openSystemSettings()),
    openExactAlarmSettings: () => changePermission(() => notifications.openExactAlarmSettings()),
  };
}
