import type { ReactElement } from 'react';

import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useHasReminders, useReminders } from '@/hooks/reminders/use-reminders';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/models/time/format-date';
import { Banner } from '@/ui/components/base';

/** Explains why reminders cannot fire, and offers the fix. Renders nothing while they work. */
export function ReminderBanner(): ReactElement | null {
  const today = useToday();
  const hasReminders = useHasReminders();
  const { status, hasFailed, rescheduleReminders } = useReminders();
  const { requestPermission, openSystemSettings } = useReminderPermission();

  if (status?.permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="reminderOff"
        title="Notifications are off"
        message="Ebbline doesn’t have permission to send reminders. Logging works as usual."
        action={{ label: 'Open phone settings', onPress: openSystemSettings }}
      />
    );
  }
  if (hasFailed) {
    const message = status?.scheduledThrough
      ? `They were last set through ${formatDay(status.scheduledThrough, today)}, and may not match your latest changes.`
      : 'Some may not arrive until they are set again.';
    return (
      <Banner
        tone="danger"
        title="Reminders couldn’t be updated"
        message={message}
        action={{ label: 'Try again', onPress: rescheduleReminders }}
      />
    );
  }
  if (hasReminders && status?.permission === 'undetermined') {
    return (
      <Banner
        icon="reminder"
        message="Your reminders start once you allow notifications."
        action={{ label: 'Allow notifications', onPress: requestPermission }}
      />
    );
  }
  return null;
}
