import type { PermissionState } from '@/models/reminders/reminder';
import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler';

/** Records each call as its method name followed by its arguments. */
export class RecordingReminderScheduler implements ReminderScheduler {
  readonly calls: string[][] = [];

  constructor(private readonly permission: PermissionState = 'granted') {}

  async schedule(scheduleId: string, compoundName: string, timeOfDay: string) {
    this.calls.push(['schedule', scheduleId, compoundName, timeOfDay]);
  }

  async cancel(scheduleId: string) {
    this.calls.push(['cancel', scheduleId]);
  }

  async permissionState() {
    this.calls.push(['permissionState']);
    return this.permission;
  }
}
