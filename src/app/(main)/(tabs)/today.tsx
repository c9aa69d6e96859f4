import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useLogAll } from '@/hooks/doses/use-log-all';
import { useProtocol } from '@/hooks/use-protocol';
import { useHasReminders } from '@/hooks/reminders/use-reminders';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { useTodayView } from '@/hooks/use-today-view';
import { listActiveCompounds } from '@/models/protocol/compound-status';
import { formatLongDay } from '@/models/time/format-date';
import type { TodayView } from '@/models/today/today-view';
import { trimTodayView } from '@/models/today/trim-today';
import { EmptyToday } from '@/providers/empty-today';
import { QueryBoundary } from '@/providers/query-boundary';
import { ReminderBanner } from '@/providers/reminders/reminder-banner';
import { HealthQuickAddWidget } from '@/providers/today-widgets/health-quick-add-widget';
import { TodayWidgets } from '@/providers/today-widgets/today-widgets';
import { EmptyState, IconButton, Screen } from '@/ui/components/base';
import { ExtraDoseButton } from '@/ui/components/doses/extra-dose-button';
import { EmptyVialPrompt } from '@/ui/components/today/empty-vial-prompt';
import { TodayLists } from '@/ui/components/today/today-lists';
import { WeekCard } from '@/ui/components/today/week-card';

function TodayContent({ view }: { view: TodayView }): ReactElement {
  const protocol = useProtocol();
  const settings = useSettings();
  const { openDoseSheet } = useDoseSheet();
  const openLogAll = useLogAll();
  const hasReminders = useHasReminders();
  const activeCompounds = listActiveCompounds(protocol, view.date);
  const emptyVials = view.vialSummaries.filter(({ vial }) => vial.status === 'empty');
  return (
    <>
      <WeekCard view={view} onDayPress={(date) => router.push(`/day/${date}`)} />
      {settings.todayWidgets.includes('healthQuickAdd') && <HealthQuickAddWidget />}
      {emptyVials.map((summary) => {
        const params = { id: summary.compound.id };
        return (
          <EmptyVialPrompt
            key={summary.vial.id}
            summary={summary}
            onAddVial={() => router.push({ pathname: '/compound/[id]/vial', params })}
            onChooseSpare={() => router.push({ pathname: '/compound/[id]', params })}
          />
        );
      })}
      {view.groups.length === 0 && (
        <EmptyState compact illustration="restDay" message="No doses are scheduled for today." />
      )}
      <TodayLists
        view={trimTodayView(view, settings)}
        hasRoutines={protocol.routines.length > 0}
        widgets={<TodayWidgets />}
        onOpenDose={openDoseSheet}
        onLogAll={openLogAll}
      />
      {activeCompounds.length > 0 && (
        <ExtraDoseButton
          compounds={activeCompounds}
          onSelect={(compoundId) => openDoseSheet({ kind: 'extra', compoundId })}
        />
      )}
      {/* Last, because it appears after the first sync and must not move the dose rows. */}
      {hasReminders && <ReminderBanner />}
    </>
  );
}

export default function TodayRoute(): ReactElement {
  const today = useToday();
  const query = useTodayView();
  const hasCompounds = useProtocol().compounds.some((compound) => compound.deletedAt === null);
  return (
    <Screen
      title="Today"
      subtitle={formatLongDay(today)}
      actions={
        <>
          {hasCompounds && (
            <IconButton
              icon="customize"
              label="Edit Today"
              variant="surface"
              onPress={() => router.push('/settings/today')}
            />
          )}
          <IconButton
            icon="settings"
            label="Settings"
            variant="surface"
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      {hasCompounds ? (
        <QueryBoundary query={query}>{(view) => <TodayContent view={view} />}</QueryBoundary>
      ) : (
        <EmptyToday />
      )}
    </Screen>
  );
}
