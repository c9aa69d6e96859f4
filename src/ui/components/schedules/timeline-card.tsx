import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleTimeline } from '@/models/compounds/schedule-timeline';
import type { Compound } from '@/models/protocol/compound';
import { formatCyclePosition, getCyclePosition } from '@/models/protocol/cycle';
import { formatCycle, formatTiming } from '@/models/protocol/format-schedule';
import { isScheduleInEffect, type Schedule } from '@/models/protocol/schedule';
import { formatCount, joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Badge, Button, Card, Divider, IconButton } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { TimelineStepRow } from './timeline-step-row';

const VISIBLE_PAST_STEP_COUNT = 2;

type TimelineCardProps = {
  timeline: ScheduleTimeline;
  compound: Compound;
  routineName?: string;
  today: LocalDate;
  onChange: () => void;
  onAddStep: () => void;
  onEnd: () => void;
  onOpenStepOptions: (row: Schedule) => void;
};

export function TimelineCard({
  timeline: { row, steps, hasEnded },
  compound,
  routineName,
  today,
  ...handlers
}: TimelineCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const pastStepCount = steps.filter(({ period }) => period === 'past').length;
  const hiddenStepCount = isExpanded ? 0 : Math.max(0, pastStepCount - VISIBLE_PAST_STEP_COUNT);
  const cyclePosition = isScheduleInEffect(row, today) ? getCyclePosition(row, today) : null;
  const captions = [
    joinDetails(routineName, formatCycle(row), row.reminderOn && !hasEnded && 'Reminder on'),
    cyclePosition && formatCyclePosition(cyclePosition),
  ].filter(Boolean);

  return (
    <Card aria-label={formatTiming(row)}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText weight="semibold">{formatTiming(row)}</AppText>
          {captions.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {captions.join('\n')}
            </AppText>
          )}
        </View>
        {hasEnded ? (
          <Badge label="Ended" />
        ) : (
          <IconButton
            icon="edit"
            variant="secondary"
            label="Change schedule"
            onPress={handlers.onChange}
          />
        )}
      </View>
      <Divider />
      {hiddenStepCount > 0 && (
        <Button
          size="small"
          variant="quiet"
          icon="expand"
          label={`Show ${formatCount(hiddenStepCount, 'earlier step')}`}
          style={styles.expandButton}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View>
        {steps.slice(hiddenStepCount).map((step) => (
          <TimelineStepRow
            key={step.row.id}
            step={step}
            headingRow={row}
            compound={compound}
            today={today}
            isLast={step === steps.at(-1)}
            onOpenOptions={() => handlers.onOpenStepOptions(step.row)}
          />
        ))}
      </View>
      {!hasEnded && (
        <View style={styles.actions}>
          <Button
            size="small"
            variant="secondary"
            label="Add dose step"
            style={styles.action}
            onPress={handlers.onAddStep}
          />
          <Button
            size="small"
            variant="quiet"
            label="End schedule"
            style={styles.action}
            onPress={handlers.onEnd}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  expandButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
