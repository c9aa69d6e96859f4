import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CalendarMonth } from '@/models/calendar/calendar-month';
import { formatMonthYear, formatWeekday } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Card, IconButton, useAnnouncement } from '@/ui/components/base';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/ui/tokens';
import { useWeekOverflow } from '@/ui/use-week-overflow';

import { COLUMN_COUNT } from './grid-layout';
import { MonthGrid } from './month-grid';

const MIN_SWIPE_DISTANCE = 48;

type MonthCardProps = {
  view: CalendarMonth;
  onShiftMonth: (monthCount: number) => void;
  onDayPress: (date: LocalDate) => void;
};

const WeekdayHeader = memo(function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.fill}
        >
          {formatWeekday(columnIndex + 1)}
        </AppText>
      ))}
    </View>
  );
});

export function MonthCard({ view, onShiftMonth, onDayPress }: MonthCardProps): ReactElement {
  const title = formatMonthYear(view.month);
  // The card can mount in a hidden tab, so its first month is not announced.
  const [hasShifted, setHasShifted] = useState(false);
  useAnnouncement(hasShifted ? title : null);

  function shiftMonth(monthCount: number): void {
    setHasShifted(true);
    onShiftMonth(monthCount);
  }

  // On a narrow phone the card extends into the page margins to keep each day 44 points wide.
  const overflow = useWeekOverflow();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xl, spacing.xl])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe) shiftMonth(translationX < 0 ? 1 : -1);
    });
  return (
    <Card padded={false} style={{ marginHorizontal: -overflow }}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="subheading"
          style={styles.fill}
        >
          {title}
        </AppText>
        <IconButton
          icon="back"
          label="Previous month"
          color="accent"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="forward"
          label="Next month"
          color="accent"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.body}>
          <WeekdayHeader />
          <MonthGrid view={view} onDayPress={onDayPress} />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  body: { paddingBottom: spacing.sm },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  fill: { flex: 1 },
});
