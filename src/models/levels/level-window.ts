import type { Settings } from '../settings/settings';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/local-date';
import type { TimeSpan } from './level-curve';

export type WindowSize = Settings['levelsWindow'];

export type LevelWindow = {
  size: WindowSize;
  /** 0 is the window that contains now, 1 the window before it, and so on. */
  pageIndex: number;
};

const WINDOW_DURATIONS_MS: Record<WindowSize, number> = {
  '12h': 12 * MS_PER_HOUR,
  '1d': MS_PER_DAY,
  '1w': 7 * MS_PER_DAY,
  '1m': 30 * MS_PER_DAY,
};

/** The fraction of the current window that lies after now. */
const FUTURE_FRACTION = 0.25;

export function getWindowSpan({ size, pageIndex }: LevelWindow, now: number): TimeSpan {
  const durationMs = WINDOW_DURATIONS_MS[size];
  const end = now + (FUTURE_FRACTION - pageIndex) * durationMs;
  return { start: end - durationMs, end };
}

/** Returns a current window in which a small curve of this half-life shows its shape. */
export function getPreviewWindow(halfLifeHours: number): LevelWindow {
  return { size: halfLifeHours < 72 ? '1w' : '1m', pageIndex: 0 };
}
