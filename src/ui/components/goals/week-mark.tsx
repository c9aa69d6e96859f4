import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WeekStatus } from '@/models/goals/goal-week';
import { ProgressRing } from '@/ui/components/base';
import { Icon } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { iconSizes, cornerRadii } from '@/ui/tokens';

export const WEEK_MARK_SIZE = 28;

const STATUS_ICONS = {
  met: { name: 'check', color: 'onAccent' },
  metWithMissedDay: { name: 'check', color: 'accent' },
  notMet: { name: 'remove', color: 'textMuted' },
  nothingDue: { name: 'pause', color: 'textMuted' },
} as const;

type WeekMarkProps = {
  status: WeekStatus;
  /** The filled part of the ring of a week in progress, from 0 to 1. */
  fraction: number;
};

export function WeekMark({ status, fraction }: WeekMarkProps): ReactElement {
  const styles = useStyles();
  if (status === 'inProgress') {
    return <ProgressRing value={fraction} size={WEEK_MARK_SIZE} strokeWidth={3} />;
  }
  return (
    <View style={[styles.mark, styles[status]]}>
      <Icon {...STATUS_ICONS[status]} size={iconSizes.small} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: WEEK_MARK_SIZE,
    height: WEEK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
  met: { backgroundColor: colors.accent },
  metWithMissedDay: {
    backgroundColor: colors.accentSoft,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  notMet: { backgroundColor: colors.surfaceMuted },
  nothingDue: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
