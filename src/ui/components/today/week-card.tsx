import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatDayProgress, type DayProgress } from '@/models/doses/day-progress';
import { formatLongDay, formatWeekday } from '@/models/time/format-date';
import { getWeekday, type LocalDate } from '@/models/time/local-date';
import type { TodayView } from '@/models/today/today-view';
import { AppText, Badge, Card, interactionStyles, ProgressRing } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, cornerRadii, spacing } from '@/ui/tokens';
import { useWeekOverflow } from '@/ui/use-week-overflow';

type DayButtonProps = { day: DayProgress; isToday: boolean; onPress: (date: LocalDate) => void };
type WeekCardProps = { view: TodayView; onDayPress: (date: LocalDate) => void };

function getLoggedFraction({ dueCount, loggedCount, otherLogCount }: DayProgress): number {
  return dueCount > 0 ? loggedCount / dueCount : Math.min(otherLogCount, 1);
}

const DayButton = memo(function DayButton({ day, isToday, onPress }: DayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${formatLongDay(day.date)}: ${formatDayProgress(day)}`}
      onPress={() => onPress(day.date)}
      style={({ pressed }) => [
        styles.day,
        isToday && styles.today,
        pressed && interactionStyles.pressed,
      ]}
    >
      <AppText
        variant="caption"
        weight={isToday ? 'semibold' : 'regular'}
        color={isToday ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {formatWeekday(getWeekday(day.date), 'narrow')}
      </AppText>
      <ProgressRing value={getLoggedFraction(day)} size={34} strokeWidth={3}>
        <AppText
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {Number(day.date.slice(-2))}
        </AppText>
      </ProgressRing>
    </Pressable>
  );
});

/** Today's progress in one line, above a ring for each day of the week. */
export function WeekCard({ view, onDayPress }: WeekCardProps): ReactElement {
  const styles = useStyles();
  const { dueCount, loggedCount, skippedCount } = view.progress;
  const isComplete = dueCount > 0 && loggedCount + skippedCount === dueCount;
  // To keep each day 44 points wide, a narrow phone drops the padding first, then the margins.
  const cardOverflow = useWeekOverflow();
  const weekPadding = Math.max(0, spacing.sm - useWeekOverflow(spacing.sm));
  return (
    <Card padded={false} style={{ marginHorizontal: -cardOverflow }}>
      <View style={styles.summary}>
        <AppText variant="subheading" style={styles.summaryText}>
          {formatDayProgress(view.progress)}
        </AppText>
        {isComplete && <Badge label="All done" tone="success" icon="check" />}
      </View>
      <View style={[styles.week, { paddingHorizontal: weekPadding }]}>
        {view.week.map((day) => (
          <DayButton
            key={day.date}
            day={day}
            isToday={day.date === view.date}
            onPress={onDayPress}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  week: { flexDirection: 'row', paddingVertical: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadii.md,
  },
  today: { backgroundColor: colors.accentSoft },
}));
