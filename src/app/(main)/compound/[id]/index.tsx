import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { navigateBack } from '@/hooks/navigation';
import { useRestartAction } from '@/hooks/compounds/use-restart-action';
import { useCompoundView } from '@/hooks/compounds/use-compound-queries';
import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useProtocol } from '@/hooks/use-protocol';
import { useToday } from '@/hooks/use-today';
import { useVialActions } from '@/hooks/compounds/use-vial-actions';
import type { CompoundView } from '@/models/compounds/compound-view';
import type { Compound } from '@/models/protocol/compound';
import { getCompoundStatus } from '@/models/protocol/compound-status';
import { CompoundBoundary } from '@/providers/compounds/compound-boundary';
import { CompoundLevelPreview } from '@/providers/compounds/compound-level-preview';
import { CompoundOptions } from '@/providers/compounds/compound-options';
import { SchedulesSection } from '@/providers/compounds/schedules-section';
import { QueryBoundary } from '@/providers/query-boundary';
import { Deferred, IconButton, Screen } from '@/ui/components/base';
import { CompoundSummaryCard } from '@/ui/components/compounds/compound-summary-card';
import { RecentLogsSection } from '@/ui/components/compounds/recent-logs-section';
import { VialsSection } from '@/ui/components/vials/vials-section';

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
  const restartAction = useRestartAction(compound);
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
        <CompoundOptions compound={compound} logCount={view.logCount} canPause={!restartAction} />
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
