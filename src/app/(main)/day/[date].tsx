import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDoseSheet } from '@/hooks/use-dose-sheet';
import { useDayView } from '@/hooks/use-health-queries';
import { useProtocol } from '@/hooks/use-protocol';
import { useSettings } from '@/hooks/use-settings';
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
import { DayHealth } from '@/providers/day-health';
import { QueryBoundary } from '@/providers/query-boundary';
import type { DayView } from '@/storage/day-repository';
import { EmptyState, IconButton, Screen } from '@/ui/components/base';
import { DailyNoteSection } from '@/ui/components/day/daily-note-section';
import { DayDosesSection } from '@/ui/components/day/day-doses-section';

/** Keeps date arithmetic on a linked date within four-digit years. */
const SUPPORTED_RANGE: DateRange = { from: '1900-01-01', to: '2999-12-31' };

function DayContent({ agenda, recentEntries, note }: DayView): ReactElement {
  const { date } = agenda;
  const today = useToday();
  const { units } = useSettings();
  const { compounds } = useProtocol();
  const { openDoseSheet } = useDoseSheet();
  // After westward travel, an existing entry can be dated later than today.
  const hasHealthSection = date <= today || recentEntries.some((entry) => entry.date === date);
  return (
    <>
      <DayDosesSection
        agenda={agenda}
        compounds={compounds}
        today={today}
        onOpenDose={openDoseSheet}
      />
      {hasHealthSection ? (
        <DayHealth date={date} recentEntries={recentEntries} />
      ) : (
        <EmptyState
          compact
          illustration="healthDay"
          message="You can add health entries once this day comes."
          action={{ label: 'Show today', onPress: () => router.setParams({ date: today }) }}
        />
      )}
      {note && <DailyNoteSection key={date} note={note} units={units} />}
    </>
  );
}

function DayScreen({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const query = useDayView(date);

  function shiftDate(dayCount: number): void {
    router.setParams({ date: addDays(date, dayCount) });
  }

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
            onPress={() => shiftDate(-1)}
          />
          <IconButton
            icon="forward"
            label="Next day"
            variant="secondary"
            onPress={() => shiftDate(1)}
          />
        </>
      }
    >
      <QueryBoundary query={query}>{(view) => <DayContent {...view} />}</QueryBoundary>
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
        action={{ label: 'Show today', onPress: () => router.setParams({ date: today }) }}
      />
    </Screen>
  );
}
