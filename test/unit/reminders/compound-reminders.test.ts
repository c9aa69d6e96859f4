import {
  formatReminderTimes,
  listCompoundReminders,
  setCompoundReminder,
} from '@/models/reminders/compound-reminders';

import { makeProtocol, makeSchedule } from '../../support/builders';
import { makeSteppedProtocol } from '../../support/schedule-changes';

const TODAY = '2027-01-07';
const EVENING_SCHEDULE = makeSchedule({ id: 'evening', timeOfDay: '20:00' });

it("switches on all of a compound's series, including planned dose steps", () => {
  const protocol = makeSteppedProtocol(
    makeProtocol({ schedules: [makeSchedule(), EVENING_SCHEDULE] }),
  );

  const { schedules } = setCompoundReminder(protocol, 'compound-a', true, TODAY);

  expect(schedules.map((row) => row.reminderOn)).toEqual([true, true, true, true]);
});

it('marks a time whose reminder is off while another is on', () => {
  const schedules = [EVENING_SCHEDULE, makeSchedule({ reminderOn: true })];

  const [reminder] = listCompoundReminders(makeProtocol({ schedules }), TODAY);

  expect(formatReminderTimes(reminder!, TODAY)).toMatch(/^8:00\sAM · 8:00\sPM \(off\)$/);
});

it('omits a compound whose schedules have ended', () => {
  const protocol = makeProtocol({ schedules: [makeSchedule({ endDate: '2027-01-06' })] });

  expect(listCompoundReminders(protocol, TODAY)).toEqual([]);
});
