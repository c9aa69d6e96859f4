import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { formatDate } from '../time/format-date';
import { countDaysBetween, type LocalDate } from '../time/local-date';
import { buildHtml, type Html } from './html';

const WIDTH = 520;
const HEIGHT = 130;
const PLOT = { left: 44, right: WIDTH - 2, top: 6, bottom: HEIGHT - 20 };
const TICK_COUNT = 4;

export type WeightPoint = { date: LocalDate; value: number };

/** `points` holds at least two dates, oldest first, with values in the unit of `unitLabel`. */
export function renderWeightChart(points: readonly WeightPoint[], unitLabel: string): Html {
  const firstDate = points[0]!.date;
  const lastDate = points.at(-1)!.date;
  const values = points.map(({ value }) => value);
  const xScale = scaleLinear([0, countDaysBetween(firstDate, lastDate)], [PLOT.left, PLOT.right]);
  const yScale = scaleLinear(
    [Math.min(...values) - 0.5, Math.max(...values) + 0.5],
    [PLOT.bottom, PLOT.top],
  ).nice(TICK_COUNT);
  const path = line<WeightPoint>(
    ({ date }) => xScale(countDaysBetween(firstDate, date)),
    ({ value }) => yScale(value),
  )(points);
  const gridLines = yScale.ticks(TICK_COUNT).map(
    (tick) => buildHtml`
      <path d="M${PLOT.left} ${yScale(tick)}H${PLOT.right}" stroke="#d5dcdc" stroke-width="0.5" />
      <text x="0" y="${yScale(tick) + 3}">${tick} ${unitLabel}</text>`,
  );
  return buildHtml`
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Weight over time">
      ${gridLines}
      <path d="${path}" fill="none" stroke="#0b6468" stroke-width="1.25" stroke-linejoin="round" />
      <text x="${PLOT.left}" y="${HEIGHT - 4}">${formatDate(firstDate)}</text>
      <text x="${PLOT.right}" y="${HEIGHT - 4}" text-anchor="end">${formatDate(lastDate)}</text>
    </svg>`;
}
