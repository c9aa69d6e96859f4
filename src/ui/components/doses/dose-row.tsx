import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { AgendaDose, AgendaStatus } from '@/models/doses/agenda';
import { formatLogTime } from '@/models/doses/format-dose';
import { formatCyclePosition, getCyclePosition } from '@/models/protocol/cycle';
import { joinDetails } from '@/models/text';
import { formatRelativeDay, formatClockTime, formatTimeOfDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Badge, CompoundMark } from '@/ui/components/base';
import { useRowStyles } from '@/ui/components/base/row-content';
import { Icon } from '@/ui/icons';
import { spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

type DoseRowProps = {
  dose: AgendaDose;
  today: LocalDate;
  /** A last line, such as what is left in the vial. */
  caption?: string | null;
  /** Names the due day, for a list that mixes days. */
  showDay?: boolean;
  onPress: (dose: AgendaDose) => void;
};

const STATUS_ICON_SIZE = 28;

const STATUS_MARKS: Record<AgendaStatus, ReactElement> = {
  open: <Icon name="pending" size={STATUS_ICON_SIZE} color="borderStrong" />,
  logged: <Icon name="done" size={STATUS_ICON_SIZE} color="accent" />,
  skipped: <Badge label="Skipped" />,
  missed: <Badge label="Missed" tone="warning" />,
  planned: <Badge label="Planned" />,
};

/** A logged dose shows what was really taken, and any other what is scheduled. */
function formatAmountAndTime({ dose, today, showDay }: DoseRowProps): string {
  const { compound, schedule, dueDate, log } = dose;
  const amount = formatQuantity(log?.amount ?? schedule.doseAmount, compound.doseUnit);
  if (log) {
    const time =
      log.localDate === dueDate ? formatClockTime(log.takenAt) : formatLogTime(log, today);
    return joinDetails(amount, `Logged ${time}`);
  }
  const time = formatTimeOfDay(schedule.timeOfDay);
  return joinDetails(amount, showDay ? `${formatRelativeDay(dueDate, today)}, ${time}` : time);
}

export const DoseRow = memo(function DoseRow(props: DoseRowProps): ReactElement {
  const { dose, caption, onPress } = props;
  const { compound, schedule, dueDate, status } = dose;
  const rowStyles = useRowStyles();
  const isLargeText = useIsLargeText();
  const amountAndTime = formatAmountAndTime(props);
  const cyclePosition = getCyclePosition(schedule, dueDate);
  const captions = [cyclePosition && formatCyclePosition(cyclePosition), caption].filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={[compound.name, amountAndTime, ...captions, status].join(', ')}
      onPress={() => onPress(dose)}
      style={({ pressed }) => [rowStyles.row, styles.row, pressed && rowStyles.pressed]}
    >
      {!isLargeText && <CompoundMark color={compound.color} route={compound.route} />}
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
        <AppText weight="semibold">{compound.name}</AppText>
        <AppText variant="label" color={status === 'open' ? 'text' : 'textMuted'}>
          {amountAndTime}
        </AppText>
        {captions.map((text) => (
          <AppText key={text} variant="caption" color="textMuted">
            {text}
          </AppText>
        ))}
      </View>
      <View>{STATUS_MARKS[status]}</View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  texts: { flex: 1, gap: spacing.xxs },
  // A status badge wraps below the text.
  wideTexts: { minWidth: '80%' },
});
