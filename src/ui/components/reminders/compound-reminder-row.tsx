import type { ReactElement } from 'react';

import { formatReminderTimes, type CompoundReminder } from '@/models/reminders/compound-reminders';
import type { LocalDate } from '@/models/time/local-date';
import { CompoundMark, SwitchRow } from '@/ui/components/base';

type CompoundReminderRowProps = {
  reminder: CompoundReminder;
  today: LocalDate;
  onChange: (isOn: boolean) => void;
};

export function CompoundReminderRow({
  reminder,
  today,
  onChange,
}: CompoundReminderRowProps): ReactElement {
  const { name, color, route } = reminder.compound;
  return (
    <SwitchRow
      leading={<CompoundMark color={color} route={route} size="small" />}
      title={name}
      subtitle={formatReminderTimes(reminder, today)}
      aria-label={`Reminder for ${name}`}
      value={reminder.isOn}
      onChange={onChange}
    />
  );
}
