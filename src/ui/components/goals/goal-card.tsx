import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatGoalCount,
  formatWeekProgress,
  GOAL_NAMES,
  WEEK_STATUS_LABELS,
} from '@/models/goals/format-goal';
import type { GoalProgress } from '@/models/goals/goal-progress';
import { formatCount } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Badge, Card, IconButton, IconMark, ProgressBar } from '@/ui/components/base';
import { Icon, type IconName } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { iconSizes, cornerRadii, spacing } from '@/ui/tokens';

import { GOAL_ICONS } from './goal-icons';
import { RecentWeeks } from './recent-weeks';

type StreakTileProps = {
  icon: IconName;
  label: string;
  weekCount: number;
  isHighlighted?: boolean;
};
type GoalCardProps = { progress: GoalProgress; today: LocalDate; onEdit: () => void };

function StreakTile({ icon, label, weekCount, isHighlighted }: StreakTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, isHighlighted && styles.highlightedTile]}>
      <View style={styles.tileLabel}>
        <Icon name={icon} size={iconSizes.small} color={isHighlighted ? 'warning' : 'textMuted'} />
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
      <AppText variant="heading">{formatCount(weekCount, 'week')}</AppText>
    </View>
  );
}

function CurrentWeek({ progress }: { progress: GoalProgress }): ReactElement {
  const styles = useStyles();
  const { goal, currentWeek } = progress;
  const { status, loggedCount, target } = currentWeek;
  return (
    <View style={styles.currentWeek}>
      <View style={styles.wrappingRow}>
        <AppText weight="medium" style={styles.progressText}>
          {formatWeekProgress(goal.kind, currentWeek)} this week
        </AppText>
        {status === 'met' && <Badge label={WEEK_STATUS_LABELS.met} tone="success" icon="check" />}
      </View>
      {status !== 'nothingDue' && <ProgressBar value={loggedCount / target} height={8} />}
      {target < goal.targetPerWeek && (
        <AppText variant="caption" color="textMuted">
          This week’s target is the {formatGoalCount(goal.kind, target)} due.
        </AppText>
      )}
    </View>
  );
}

export function GoalCard({ progress, today, onEdit }: GoalCardProps): ReactElement {
  const styles = useStyles();
  const { goal, currentStreak, bestStreak } = progress;
  const name = GOAL_NAMES[goal.kind];
  return (
    <Card aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <IconMark icon={GOAL_ICONS[goal.kind]} />
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatGoalCount(goal.kind, goal.targetPerWeek)} a week
          </AppText>
        </View>
        <IconButton icon="edit" label={`Edit ${name.toLowerCase()}`} onPress={onEdit} />
      </View>
      <View style={styles.wrappingRow}>
        <StreakTile
          icon="streak"
          label="Streak"
          weekCount={currentStreak}
          isHighlighted={currentStreak > 0}
        />
        <StreakTile icon="goal" label="Best" weekCount={bestStreak} />
      </View>
      <CurrentWeek progress={progress} />
      <RecentWeeks progress={progress} today={today} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: cornerRadii.md,
    backgroundColor: colors.background,
  },
  highlightedTile: { backgroundColor: colors.sand },
  tileLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  currentWeek: { gap: spacing.sm },
  progressText: { flexGrow: 1, flexShrink: 1 },
}));
