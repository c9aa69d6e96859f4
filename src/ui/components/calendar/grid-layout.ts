import type { CalendarMonth, LaneDay } from '@/models/calendar/calendar-month';
import { getWeekday } from '@/models/time/local-date';

import type { Box, PositionedSymbol } from './lane-shapes';

export const COLUMN_COUNT = 7;
export const DATE_HEIGHT = 28;

const MIN_ROW_HEIGHT = 56;
const ROW_PADDING = 6;
const BAR_INSET = 5;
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
  return laneCount <= 6 ? { barHeight: 7, laneHeight: 10 } : { barHeight: 4, laneHeight: 7 };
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
  const slotWidth = availableWidth / statuses.length;
  const gap = Math.min(2, slotWidth / 4);
  const left = dayBox.x + flipWidth + gap / 2;
  const marks = statuses.map<PositionedSymbol>((symbol, index) => ({
    symbol,
    box: { ...dayBox, x: left + index * slotWidth, width: slotWidth - gap },
  }));
  if (isFlip) marks.push({ symbol: 'flip', box: { ...dayBox, width: flipWidth } });
  return marks;
}

function isFullyLogged(day: LaneDay | undefined): boolean {
  if (!day || day.isFlip || day.statuses.length === 0) return false;
  return day.statuses.every((status) => status === 'logged');
}

/** Appends `bar` to `bars`, or widens the last bar to cover it if `isContinuation`. */
function appendBar(bars: PositionedSymbol[], bar: PositionedSymbol, isContinuation: boolean): void {
  const lastBar = bars.at(-1);
  if (lastBar && isContinuation) {
    lastBar.box = { ...lastBar.box, width: bar.box.x + bar.box.width - lastBar.box.x };
  } else {
    bars.push(bar);
  }
}

/** Positions a lane's symbols. Within a week, a run of one phase or of fully logged days is one bar. */
export function layOutLane(
  days: readonly LaneDay[],
  laneIndex: number,
  { leadingCellCount, rowHeight, barHeight, laneHeight }: GridLayout,
  gridWidth: number,
): PositionedSymbol[] {
  const cellWidth = gridWidth / COLUMN_COUNT;
  const phaseBars: PositionedSymbol[] = [];
  const loggedBars: PositionedSymbol[] = [];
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
    const previousDay = columnIndex > 0 ? days[dayIndex - 1] : undefined;
    if (day.phase !== null)
      appendBar(phaseBars, { symbol: day.phase, box }, previousDay?.phase === day.phase);
    if (isFullyLogged(day))
      appendBar(loggedBars, { symbol: 'logged', box }, isFullyLogged(previousDay));
    else marks.push(...layOutMarks(day, box));
  });
  return [...phaseBars, ...loggedBars, ...marks];
}
