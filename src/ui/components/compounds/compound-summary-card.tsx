import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompoundFacts } from '@/models/compounds/format-compound';
import type { Compound } from '@/models/protocol/compound';
import type { CompoundStatus } from '@/models/protocol/compound-status';
import { findOpenPause } from '@/models/protocol/pause';
import { formatDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import {
  AppText,
  Button,
  Card,
  CompoundMark,
  Decoration,
  type ButtonAction,
} from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { StatusBadge } from './status-badge';

type CompoundSummaryCardProps = {
  compound: Compound;
  status: CompoundStatus;
  today: LocalDate;
  action: ButtonAction;
  /** Drawn between the status and the action. */
  children?: ReactNode;
};

function formatStopReason({ archivedAt, pauses }: Compound, today: LocalDate): string | null {
  if (archivedAt !== null) return `Archived ${formatDay(archivedAt, today)}. Its history is kept.`;
  const pause = findOpenPause(pauses, 'manual');
  if (pause) return `Paused since ${formatDay(pause.from, today)}. Nothing is due or missed.`;
  return findOpenPause(pauses, 'stack') ? 'Paused while all of its stacks are switched off.' : null;
}

export function CompoundSummaryCard({
  compound,
  status,
  today,
  action,
  children,
}: CompoundSummaryCardProps): ReactElement {
  const stopReason = formatStopReason(compound, today);
  return (
    <Card>
      <View style={styles.header}>
        <Decoration>
          <CompoundMark size="large" color={compound.color} route={compound.route} />
        </Decoration>
        <View style={styles.texts}>
          <AppText role="heading" aria-level={2} variant="heading">
            {compound.name}
          </AppText>
          <AppText variant="label" color="textMuted">
            {formatCompoundFacts(compound)}
          </AppText>
          <StatusBadge status={status} />
        </View>
      </View>
      {stopReason ? <AppText variant="label">{stopReason}</AppText> : null}
      {compound.note ? <AppText color="textMuted">{compound.note}</AppText> : null}
      {children}
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
