import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWeekProgress, WEEK_STATUS_LABELS } from '@/models/goals/format-goal';
import { RECENT_WEEK_COUNT, type GoalProgress } from '@/models/goals/goal-progress';
import type { GoalWeek } from '@/models/goals/goal-week';
import { formatDateRange, formatDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { AppText } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, cornerRadii, spacing } from '@/ui/tokens';

import { WEEK_MARK_SIZE, WeekMark } from './week-mark';

const DOT_SIZE = 6;

type RecentWeeksProps = { progress: GoalProgress; today: LocalDate };

/** One mark and logged count for each recent week. Dots pad the row of a new goal. */
export function RecentWeeks({ progress, today }: RecentWeeksProps): ReactElement {
  const styles = useStyles();
  const { goal, recentWeeks } = progress;

  function renderWeek(week: GoalWeek): ReactElement {
    const { range, status, loggedCount, target } = week;
    const result = `${formatWeekProgress(goal.kind, week)}. ${WEEK_STATUS_LABELS[status]}`;
    return (
      <View
        key={range.from}
        accessible
        role="img"
        aria-label={`${formatDateRange(range, today)}: ${result}`}
        style={styles.week}
      >
        <WeekMark status={status} fraction={loggedCount / target} />
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {loggedCount}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <AppText variant="label" color="textMuted">
        Weeks since {formatDay(recentWeeks[0]!.range.from, today)}
      </AppText>
      <View style={styles.weeks}>
        {recentWeeks.map(renderWeek)}
        {Array.from({ length: RECENT_WEEK_COUNT - recentWeeks.length }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  weeks: { flexDirection: 'row', justifyContent: 'space-between' },
  week: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: (WEEK_MARK_SIZE - DOT_SIZE) / 2,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.border,
  },
}));
