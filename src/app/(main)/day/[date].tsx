import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDayView } from '@/hooks/health/use-health-queries';
import { useToday } from '@/hooks/use-today';
import { localDateSchema } from '@/models/field-schemas';
import { formatDay, formatWeekday } from '@/models/time/format-date';
import { joinDetails } from '@/models/text';
import {
  addDays,
  getWeekday,
  isInRange,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';
import { DayContent } from '@/providers/health/day-content';
import { QueryBoundary } from '@/providers/query-boundary';
import { EmptyState, IconButton, Screen } from '@/ui/components/base';

/** Keeps date arithmetic on a linked date within four-digit years. */
const SUPPORTED_RANGE: DateRange = { from: '1900-01-01', to: '2999-12-31' };

/** Changes the date without adding a history entry, so that Back leaves the Day view. */
function showDate(date: LocalDate): void {
  router.setParams({ date });
}

function DayScreen({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const query = useDayView(date);

  return (
    <Screen
      title={formatDay(date, today)}
      subtitle={joinDetails(formatWeekday(getWeekday(date), 'long'), date === today && 'Today')}
      onBack={() => navigateBack()}
      actions={
        <>
          <IconButton
            icon="back"
            label="Previous day"
            variant="secondary"
            onPress={() => showDate(addDays(date, -1))}
          />
          <IconButton
            icon="forward"
            label="Next day"
            variant="secondary"
            onPress={() => showDate(addDays(date, 1))}
          />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(view) => <DayContent view={view} onShowToday={() => showDate(today)} />}
      </QueryBoundary>
    </Screen>
  );
}

export default function DayRoute(): ReactElement {
  const today = useToday();
  const { data: date } = localDateSchema.safeParse(useLocalSearchParams().date);
  if (date && isInRange(date, SUPPORTED_RANGE)) return <DayScreen date={date} />;
  return (
    <Screen title="Day" onBack={() => navigateBack()}>
      <EmptyState
        illustration="calendar"
        title="Day not found"
        message="This link doesn’t name a date on the calendar."
        action={{ label: 'Show today', onPress: () => showDate(today) }}
      />
    </Screen>
  );
}
