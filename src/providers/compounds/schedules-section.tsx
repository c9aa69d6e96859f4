import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { useScheduleActions } from '@/hooks/compounds/use-schedule-actions';
import { useProtocol } from '@/hooks/use-protocol';
import { useToday } from '@/hooks/use-today';
import { buildTimelines } from '@/models/compounds/schedule-timeline';
import type { Compound } from '@/models/protocol/compound';
import { AppText, Card, Section } from '@/ui/components/base';
import { TimelineCard } from '@/ui/components/schedules/timeline-card';

export function SchedulesSection({ compound }: { compound: Compound }): ReactElement {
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
