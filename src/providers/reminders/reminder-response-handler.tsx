import { router, useSegments } from 'expo-router';

import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useCloseLogAll } from '@/hooks/doses/use-log-all';
import { useNotificationResponses } from '@/hooks/reminders/use-notification-responses';
import { useProtocol } from '@/hooks/use-protocol';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { findDueDose } from '@/models/reminders/open-doses';
import type { NotificationPayload } from '@/models/reminders/reminder';
import { formatClockTime } from '@/models/time/format-date';

/** Handles a tap on a reminder or on its snooze action, including one that launched the app. */
export function ReminderResponseHandler(): null {
  const { notifications } = useServices();
  const segments: string[] = useSegments();
  const protocol = useProtocol();
  const { snoozeDoses } = useReminders();
  const { openDoseSheet } = useDoseSheet();
  const closeLogAll = useCloseLogAll();
  const { showToast } = useToast();

  function openReminder({ doses }: NotificationPayload): void {
    // An open "Log all" sheet would still list the reminder's dose after it is logged.
    closeLogAll();
    const dose = doses.length === 1 ? findDueDose(protocol, doses[0]!) : undefined;
    if (dose) openDoseSheet({ kind: 'due', dose });
    else if (segments.includes('(tabs)')) router.navigate('/today');
    else router.dismissTo('/today');
  }

  async function snoozeReminder({ id, doses }: NotificationPayload): Promise<void> {
    try {
      // Android keeps a notification displayed after one of its actions is pressed.
      await notifications.dismissNotification(id);
      const snoozeEnd = await snoozeDoses(doses);
      showToast({
        message: snoozeEnd
          ? `Snoozed until ${formatClockTime(snoozeEnd)}`
          : 'Nothing left to snooze',
      });
    } catch {
      showToast({ message: 'The snooze couldn’t be set.' });
    }
  }

  useNotificationResponses(({ action, payload }) => {
    if (action === 'snooze') void snoozeReminder(payload);
    else openReminder(payload);
  });

  return null;
}
