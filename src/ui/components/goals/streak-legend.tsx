import type { ReactElement } from 'react';

import { WEEK_STATUS_LABELS } from '@/models/goals/format-goal';
import type { WeekStatus } from '@/models/goals/goal-week';
import { ListGroup, ListRow, Section } from '@/ui/components/base';

import { WeekMark } from './week-mark';

const EXAMPLE_FRACTION = 0.6;

const LEGEND_ROWS: { status: WeekStatus; description: string }[] = [
  { status: 'met', description: 'Adds a week to your streak.' },
  { status: 'metWithMissedDay', description: 'Still counts, if that day would have made it.' },
  { status: 'inProgress', description: 'Counts as soon as it reaches the target.' },
  { status: 'nothingDue', description: 'Your streak waits through off weeks.' },
  { status: 'notMet', description: 'A new streak starts after it. Your best stays.' },
];

export function StreakLegend(): ReactElement {
  return (
    <Section title="How weeks count" description="A week runs from Monday to Sunday.">
      <ListGroup>
        {LEGEND_ROWS.map(({ status, description }) => (
          <ListRow
            key={status}
            isLeadingEssential
            leading={<WeekMark status={status} fraction={EXAMPLE_FRACTION} />}
            title={WEEK_STATUS_LABELS[status]}
            subtitle={description}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
