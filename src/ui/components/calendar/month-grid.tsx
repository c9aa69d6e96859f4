import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CalendarMonth } from '@/models/calendar/calendar-month';
import { formatDayLabel } from '@/models/calendar/format-calendar';
import type { LocalDate } from '@/models/time/local-date';
import { useTheme } from '@/ui/theme';
import { useMeasuredWidth } from '@/ui/use-measured-width';

import { DayCell } from './day-cell';
import { COLUMN_COUNT, getGridLayout, layOutLane } from './grid-layout';
import { LaneDrawing } from './lane-drawing';

type MonthGridProps = { view: CalendarMonth; onDayPress: (date: LocalDate) => void };

/** One press target per day, and a single drawing for all bars, which keeps native views few. */
export const MonthGrid = memo(function MonthGrid({
  view,
  onDayPress,
}: MonthGridProps): ReactElement {
  const { colors, compoundColors } = useTheme();
  const [width, measurementProps] = useMeasuredWidth();
  const layout = getGridLayout(view);
  const { leadingCellCount, rowCount, rowHeight } = layout;
  const dividerPath = Array.from(
    { length: rowCount },
    (_, rowIndex) => `M0 ${rowIndex * rowHeight + 0.5}h${width}`,
  ).join('');
  return (
    <View style={styles.grid} {...measurementProps}>
      <View style={{ width: `${(100 * leadingCellCount) / COLUMN_COUNT}%` }} />
      {view.dates.map((date, dayIndex) => (
        // Keyed by index, so that a change of month updates the cells instead of remounting them.
        <DayCell
          key={dayIndex}
          date={date}
          label={formatDayLabel(view, dayIndex)}
          height={rowHeight}
          isToday={date === view.today}
          hasFlip={view.lanes.some(({ days }) => days[dayIndex]?.isFlip)}
          onPress={onDayPress}
        />
      ))}
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={rowCount * rowHeight}>
            <Path d={dividerPath} stroke={colors.divider} />
            {view.lanes.map(({ compound, days }, laneIndex) => (
              <LaneDrawing
                key={compound.id}
                symbols={layOutLane(days, laneIndex, layout, width)}
                color={compoundColors[compound.color].strong}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
