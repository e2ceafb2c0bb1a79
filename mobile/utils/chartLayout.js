import { scaleLinear, scaleTime } from 'victory-vendor/d3-scale';
import { DAY, HOUR, YEAR } from '../../domain/time.js';
import { formatClock, timeFormat } from './format.js';

const Y_TICKS = 4;
const DIGIT_WIDTH = 7;
const AXIS_GAP = 10;
const TIME_LABEL_WIDTH = 84;

const formatDay = timeFormat({ day: 'numeric', month: 'short' });
const formatMonth = timeFormat({ month: 'short', year: 'numeric' });
const formatYear = timeFormat({ year: 'numeric' });

function extent(values, leastSpan) {
  const low = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const high = values.reduce((a, b) => Math.max(a, b), values[0] ?? 0);
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

export const shownValue = (line, value) => (line.change ? line.unit.showChange(value) : line.unit.show(value));

function valueAxis(lines, limits, yRange) {
  const { unit, color } = lines[0];
  const values = lines.flatMap((line) =>
    line.points.flatMap(({ y, low = y, high = y }) =>
      y == null ? [] : [shownValue(line, low), shownValue(line, high)],
    ),
  );
  const heights = limits.filter(({ optional }) => !optional).map(({ y }) => unit.show(y));
  const scale = yRange
    ? scaleLinear().domain(yRange.map(unit.show))
    : scaleLinear()
        .domain(extent([...values, ...heights], unit.showChange(0.02)))
        .nice(Y_TICKS);
  const ticks = scale.ticks(Y_TICKS);
  const format = scale.tickFormat(Y_TICKS);
  const width =
    AXIS_GAP + DIGIT_WIDTH * Math.max(1.6 * unit.symbol.length, ...ticks.map((tick) => format(tick).length));
  return { symbol: unit.symbol, color, lines, domain: scale.domain(), ticks, format, width };
}

function timeAxis(lines, width) {
  const domain = extent(
    lines.flatMap(({ points }) => points.map(({ x }) => x)),
    HOUR,
  );
  const room = Math.max(2, Math.floor(width / TIME_LABEL_WIDTH));
  const offered = scaleTime()
    .domain(domain)
    .ticks(room + 1);
  const ticks = offered.filter((_, index) => index % Math.ceil(offered.length / (room + 1)) === 0).map(Number);
  const step = ticks.length > 1 ? ticks[1] - ticks[0] : domain[1] - domain[0];
  const withinDay = (time) => (new Date(time).setHours(0, 0, 0, 0) === time ? formatDay(time) : formatClock(time));
  const format = step > 0.9 * YEAR ? formatYear : step > 27 * DAY ? formatMonth : withinDay;
  return { domain, ticks, format };
}

/**
 * Lays out a chart: a true time axis, and an axis for each unit, the first at the left and the others at the right.
 * `limits` and a fixed `yRange` belong to the first.
 */
export function layOutChart({ lines, limits, yRange, width, height }) {
  const symbols = [...new Set(lines.map(({ unit }) => unit.symbol))];
  const axes = symbols.map((symbol, index) => {
    const own = lines.filter(({ unit }) => unit.symbol === symbol);
    return index === 0 ? valueAxis(own, limits, yRange) : valueAxis(own, [], null);
  });
  const right = axes.slice(1).reduce((sum, axis) => sum + axis.width, 0);
  const padding = { top: 24, bottom: 26, left: axes[0].width, right: Math.max(right, 14) };
  const time = timeAxis(lines, width - padding.left - padding.right);
  const yOf = (axis) => scaleLinear(axis.domain, [height - padding.bottom, padding.top]);
  return {
    width,
    height,
    padding,
    time,
    axes: axes.map((axis) => ({ ...axis, y: yOf(axis) })),
    x: scaleLinear(time.domain, [padding.left, width - padding.right]),
  };
}

/** Of the first line that has any, the point nearest in time. */
export function nearestTime(lines, time) {
  const points = lines.map((line) => line.points.filter(({ silence }) => !silence)).find(({ length }) => length > 0);
  return points.reduce((best, { x }) => (Math.abs(x - time) < Math.abs(best - time) ? x : best), points[0].x);
}
