import type { ReactElement } from 'react';

import { formatSchedule } from '@/models/protocol/format-schedule';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import { CompoundMark } from '@/ui/components/base';

type ScheduleRowProps = {
  leading: ReactElement;
  title: string;
  subtitle: string;
  'aria-label': string;
};

/** The accessible name includes the timing, because a compound may have several schedules. */
export function getScheduleRowProps({ compound, row }: CurrentSchedule): ScheduleRowProps {
  const subtitle = formatSchedule(row, compound.doseUnit);
  return {
    leading: <CompoundMark color={compound.color} route={compound.route} size="small" />,
    title: compound.name,
    subtitle,
    'aria-label': `${compound.name}, ${subtitle}`,
  };
}
