import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { openLibraryEntry } from '@/hooks/compounds/library-routes';
import { navigateBack } from '@/hooks/navigation';
import { useCompoundActions } from '@/hooks/compounds/use-compound-actions';
import { useCompoundView } from '@/hooks/compounds/use-compound-queries';
import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useProtocol } from '@/hooks/use-protocol';
import { useScheduleActions } from '@/hooks/compounds/use-schedule-actions';
import { useToday } from '@/hooks/use-today';
import { useVialActions } from '@/hooks/compounds/use-vial-actions';
import type { CompoundView } from '@/models/compounds/compound-view';
import { buildTimelines } from '@/models/compounds/schedule-timeline';
import { findLibraryEntry } from '@/models/library/library';
import type { Compound } from '@/models/protocol/compound';
import { getCompoundStatus } from '@/models/protocol/compound-status';
import { CompoundBoundary } from '@/providers/compounds/compound-boundary';
import { CompoundLevelPreview } from '@/providers/compounds/compound-level-preview';
import { QueryBoundary } from '@/providers/query-boundary';
import {
  AppText,
  Card,
  Deferred,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '@/ui/components/base';
import { CompoundSummaryCard } from '@/ui/components/compounds/compound-summary-card';
import { RecentLogsSection } from '@/ui/components/compounds/recent-logs-section';
import { TimelineCard } from '@/ui/components/schedules/timeline-card';
import { VialsSection } from '@/ui/components/vials/vials-section';

function SchedulesSection({ compound }: { compound: Compound }): ReactElement {
  const protocol = useProtocol();
  const today = useToday();
  const { openChangeForm, openStepOptions, requestEnd } = useScheduleActions(compound);
  const timelines = buildTimelines(protocol, compound.id, today);
  return (
    <Section
      title={timelines.length > 1 ? 'Schedules' : 'Schedule'}
      action={{
        label: 'Add',
        icon: 'add',
        'aria-label': 'Add schedule',
        onPress: () => router.push(getCompoundRoute(compound.id, 'schedule')),
      }}
    >
      {timelines.map((timeline) => (
        <TimelineCard
          key={timeline.row.seriesId}
          timeline={timeline}
          compound={compound}
          routineName={protocol.routines.find(({ id }) => id === timeline.row.routineId)?.name}
          today={today}
          onChange={() => openChangeForm(timeline.row, 'change')}
          onAddStep={() => openChangeForm(timeline.row, 'addStep')}
          onEnd={() => requestEnd(timeline.row)}
          onOpenStepOptions={openStepOptions}
        />
      ))}
      {timelines.length === 0 && (
        <Card>
          <AppText color="textMuted">No schedule. You log it as needed.</AppText>
        </Card>
      )}
    </Section>
  );
}

function CompoundContent({
  compound,
  view,
}: {
  compound: Compound;
  view: CompoundView;
}): ReactElement {
  const protocol = useProtocol();
  const today = useToday();
  const { openDoseSheet } = useDoseSheet();
  const { switchVial, openVialOptions } = useVialActions(view.compound);
  const { restartAction, applyPause, applyArchive, requestDeletion } = useCompoundActions(compound);
  const libraryEntry = findLibraryEntry(compound.libraryRef);
  const logAction = {
    label: 'Log a dose',
    onPress: () => openDoseSheet({ kind: 'extra', compoundId: compound.id }),
  };
  return (
    <>
      <CompoundSummaryCard
        compound={compound}
        status={getCompoundStatus(protocol, compound, today)}
        today={today}
        action={restartAction ?? logAction}
      >
        {view.logCount > 0 && <CompoundLevelPreview compound={compound} />}
      </CompoundSummaryCard>
      <VialsSection
        compound={view.compound}
        vials={view}
        today={today}
        onAdd={() => router.push(getCompoundRoute(compound.id, 'vial'))}
        onSwitchTo={switchVial}
        onOpenOptions={openVialOptions}
      />
      <Deferred>
        <SchedulesSection compound={compound} />
        <RecentLogsSection
          compound={view.compound}
          history={view}
          today={today}
          onOpenLog={(log) => openDoseSheet({ kind: 'edit', log })}
          onShowAll={() => router.push(getCompoundRoute(compound.id, 'history'))}
        />
        {libraryEntry && (
          <ListGroup>
            <ListRow
              icon="library"
              title={`${libraryEntry.name} in the library`}
              subtitle="Half-life, mechanism and citations"
              onPress={() => openLibraryEntry(libraryEntry.id)}
            />
          </ListGroup>
        )}
        <ListGroup>
          {!restartAction && (
            <ListRow
              icon="pause"
              title="Pause"
              subtitle="Nothing is due until you resume"
              showChevron={false}
              onPress={applyPause}
            />
          )}
          {compound.archivedAt === null && (
            <ListRow
              icon="archive"
              title="Archive"
              subtitle="Put it away and keep its history"
              showChevron={false}
              onPress={applyArchive}
            />
          )}
          <ListRow
            destructive
            icon="delete"
            title="Delete compound"
            showChevron={false}
            onPress={() => requestDeletion(view.logCount)}
          />
        </ListGroup>
      </Deferred>
    </>
  );
}

function CompoundPage({ compound }: { compound: Compound }): ReactElement {
  const query = useCompoundView(compound.id);
  return (
    <Screen
      title="Compound"
      onBack={() => navigateBack('/compounds')}
      actions={
        <IconButton
          icon="edit"
          label="Edit compound"
          variant="surface"
          onPress={() => router.push(getCompoundRoute(compound.id, 'edit'))}
        />
      }
    >
      <QueryBoundary query={query}>
        {(view) => <CompoundContent compound={compound} view={view} />}
      </QueryBoundary>
    </Screen>
  );
}

export default function CompoundRoute(): ReactElement {
  return <CompoundBoundary>{(compound) => <CompoundPage compound={compound} />}</CompoundBoundary>;
}
