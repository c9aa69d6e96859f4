import { useState, type ReactElement } from 'react';

import { useHealthEntries } from '@/hooks/health/use-health-queries';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { HEALTH_KIND_LABELS } from '@/models/health/format-health';
import type { HealthKind } from '@/models/health/health-entry';
import type { HealthMeasure } from '@/models/health/health-measures';
import { getTrendRange, listTrendPoints } from '@/models/health/trend';
import { formatDateRange } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { IconMark, SegmentedControl } from '@/ui/components/base';
import { TrendCard } from '@/ui/components/health/trend-card';
import { Sheet } from '@/ui/components/overlay';

import { QueryBoundary } from '../query-boundary';

type HealthTrendSheetProps = {
  kind: HealthKind;
  /** The last date of the chart. */
  date: LocalDate;
  isOpen: boolean;
  onClose: () => void;
};

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
];

const NUTRITION_OPTIONS: { value: HealthMeasure; label: string }[] = [
  { value: 'nutrition', label: 'Calories' },
  { value: 'protein', label: 'Protein' },
];

export function HealthTrendSheet({
  kind,
  date,
  isOpen,
  onClose,
}: HealthTrendSheetProps): ReactElement {
  const today = useToday();
  const { units } = useSettings();
  const [dayCount, setDayCount] = useState(30);
  const [measure, setMeasure] = useState<HealthMeasure>(kind);
  const selectedRange = getTrendRange(date, dayCount);
  const query = useHealthEntries(selectedRange);
  return (
    <Sheet
      isOpen={isOpen}
      title={`${HEALTH_KIND_LABELS[kind]} trend`}
      subtitle={formatDateRange(selectedRange, today)}
      leading={<IconMark icon={kind} />}
      onClose={onClose}
    >
      {kind === 'nutrition' && (
        <SegmentedControl
          label="Measure"
          options={NUTRITION_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
      )}
      <QueryBoundary query={query}>
        {({ range, entries }) => (
          <TrendCard
            measure={measure}
            points={listTrendPoints(entries, measure)}
            range={range}
            units={units}
          />
        )}
      </QueryBoundary>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Sheet>
  );
}
