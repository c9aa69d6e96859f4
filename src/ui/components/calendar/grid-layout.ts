import type { CalendarMonth, LaneDay } from '@/models/calendar/calendar-month';
import { getWeekday } from '@/models/time/local-date';

import type { Box, PositionedSymbol } from './lane-shapes';

export const COLUMN_COUNT = 7;
export const DATE_HEIGHT = 28;

const MIN_ROW_HEIGHT = 56;
const ROW_PADDING = 6;
const BAR_INSET = 5;
const MARK_ASPECT_RATIO = 2.6;
const FLIP_WIDTH = 8;

export type GridLayout = {
  /** The number of empty cells before the first day. */
  leadingCellCount: number;
  rowCount: number;
  rowHeight: number;
  barHeight: number;
  laneHeight: number;
};

function getLaneSize(laneCount: number): Pick<GridLayout, 'barHeight' | 'laneHeight'> {
  if (laneCount <= 3) return { barHeight: 10, laneHeight: 14 };
  return laneCount <= 6 ? { barHeight: 7, laneHeight: 10 } : { barHeight: 5, laneHeight: 7 };
}

export function getGridLayout({ month, dates, lanes }: CalendarMonth): GridLayout {
  const leadingCellCount = getWeekday(`${month}-01`) - 1;
  const laneSize = getLaneSize(lanes.length);
  const contentHeight = DATE_HEIGHT + lanes.length * laneSize.laneHeight + ROW_PADDING;
  return {
    ...laneSize,
    leadingCellCount,
    rowCount: Math.ceil((leadingCellCount + dates.length) / COLUMN_COUNT),
    rowHeight: Math.max(MIN_ROW_HEIGHT, contentHeight),
  };
}

/** Positions a day's flip at the start of `dayBox`, and its doses side by side in the remainder. */
function layOutMarks({ isFlip, statuses }: LaneDay, dayBox: Box): PositionedSymbol[] {
  const flipWidth = isFlip ? FLIP_WIDTH : 0;
  const availableWidth = dayBox.width - flipWidth;
  const slotWidth = Math.min(MARK_ASPECT_RATIO * dayBox.height, availableWidth / statuses.length);
  const gap = Math.min(2, slotWidth / 4);
  const left = dayBox.x + flipWidth + (availableWidth - slotWidth * statuses.length + gap) / 2;
  const marks = statuses.map<PositionedSymbol>((symbol, index) => ({
    symbol,
    box: { ...dayBox, x: left + index * slotWidth, width: slotWidth - gap },
  }));
  if (isFlip) marks.push({ symbol: 'flip', box: { ...dayBox, width: flipWidth } });
  return marks;
}

/** Positions a lane's symbols. Adjacent days of one week and one phase share a bar. */
export function layOutLane(
  days: readonly LaneDay[],
  laneIndex: number,
  { leadingCellCount, rowHeight, barHeight, laneHeight }: GridLayout,
  gridWidth: number,
): PositionedSymbol[] {
  const cellWidth = gridWidth / COLUMN_COUNT;
  const bars: PositionedSymbol[] = [];
  const marks: PositionedSymbol[] = [];
  days.forEach((day, dayIndex) => {
    const cellIndex = leadingCellCount + dayIndex;
    const columnIndex = cellIndex % COLUMN_COUNT;
    const rowTop = Math.floor(cellIndex / COLUMN_COUNT) * rowHeight;
    const box = {
      x: Math.round(columnIndex * cellWidth) + BAR_INSET,
      y: rowTop + DATE_HEIGHT + (laneIndex + 0.5) * laneHeight,
      width: Math.round(cellWidth) - 2 * BAR_INSET,
      height: barHeight,
    };
    marks.push(...layOutMarks(day, box));
    if (day.phase === null) return;

    const lastBar = bars.at(-1);
    if (lastBar && columnIndex > 0 && days[dayIndex - 1]?.phase === day.phase) {
      lastBar.box.width = box.x + box.width - lastBar.box.x;
    } else {
      bars.push({ symbol: day.phase, box });
    }
  });
  return [...bars, ...marks];
}
