import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_COMPOUND_ACTION, getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { useCalendarMonth } from '@/hooks/calendar/use-calendar-month';
import { useCompoundFilter } from '@/hooks/calendar/use-compound-filter';
import { useProtocol } from '@/hooks/use-protocol';
import { useToday } from '@/hooks/use-today';
import { filterLanes } from '@/models/calendar/calendar-month';
import { shiftMonth, toLocalMonth, type LocalDate } from '@/models/time/local-date';
import { QueryBoundary } from '@/providers/query-boundary';
import { Button, Deferred, EmptyState, Screen } from '@/ui/components/base';
import { CalendarLegend } from '@/ui/components/calendar/calendar-legend';
import { CompoundFilter } from '@/ui/components/calendar/compound-filter';
import { CyclesSection } from '@/ui/components/calendar/cycles-section';
import { MonthCard } from '@/ui/components/calendar/month-card';
import { spacing } from '@/ui/tokens';

function openDay(date: LocalDate): void {
  router.push(`/day/${date}`);
}

function openCompound(compoundId: string): void {
  router.push(getCompoundRoute(compoundId));
}

function CalendarPage(): ReactElement {
  const protocol = useProtocol();
  const today = useToday();
  const filter = useCompoundFilter();
  const [monthOffset, setMonthOffset] = useState(0);
  const { data, error, refetch } = useCalendarMonth(shiftMonth(toLocalMonth(today), monthOffset));
  const filteredView = useMemo(
    () => data && filterLanes(data, filter.selectedIds),
    [data, filter.selectedIds],
  );
  return (
    <Screen
      title="Calendar"
      actions={
        monthOffset !== 0 && (
          <Button
            label="This month"
            variant="secondary"
            size="small"
            onPress={() => setMonthOffset(0)}
          />
        )
      }
    >
      <QueryBoundary query={{ data: filteredView, error, refetch }}>
        {(view) => (
          <View style={styles.month}>
            {filter.compounds.length > 1 && <CompoundFilter {...filter} />}
            <MonthCard
              view={view}
              onShiftMonth={(monthCount) => setMonthOffset((offset) => offset + monthCount)}
              onDayPress={openDay}
            />
            <Deferred>
              <CalendarLegend lanes={view.lanes} />
            </Deferred>
          </View>
        )}
      </QueryBoundary>
      <Deferred>
        <CyclesSection protocol={protocol} today={today} onCompoundPress={openCompound} />
      </Deferred>
    </Screen>
  );
}

export default function CalendarRoute(): ReactElement {
  const { compounds } = useProtocol();
  const today = useToday();
  if (compounds.length > 0) return <CalendarPage />;
  return (
    <Screen title="Calendar">
      <EmptyState
        illustration="calendar"
        title="Nothing planned yet"
        message="Add a compound to see its doses and phases across the month."
        action={ADD_COMPOUND_ACTION}
        secondaryAction={{ label: 'Log weight, sleep or mood', onPress: () => openDay(today) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { gap: spacing.lg } });
