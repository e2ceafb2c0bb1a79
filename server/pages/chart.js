import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';
import { DAY } from '../../domain/time.js';
import { formatDay, formatMonth, formatTime } from './format.js';

const MOST_DOTS_ON_A_LINE = 60;

/** The range of these numbers, widened to `least` so that a flat series sits in the middle. */
function extent(numbers, least) {
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  const margin = Math.max(0, least - (high - low)) / 2;
  return [low - margin, high + margin];
}

const ticksOf = (scale, values, format) =>
  values.map((value) => ({ at: `${scale(value).toFixed(2)}%`, text: format(value) }));

function numberAxis(numbers, least, range) {
  const scale = scaleLinear(extent(numbers, least), range).nice(4);
  return { scale, ticks: ticksOf(scale, scale.ticks(4), scale.tickFormat(4)) };
}

function timeAxis(times) {
  const [from, to] = extent(times, DAY);
  const scale = scaleUtc([from, to], [0, 100]);
  const candidates = scale.ticks(4);
  // At most four labels fit on a phone.
  const values = candidates.filter((_, index) => index % Math.ceil(candidates.length / 4) === 0);
  const wholeDays = values.every((date) => date % DAY === 0);
  const wholeMonths = wholeDays && values.every((date) => date.getUTCDate() === 1);
  const format = wholeMonths ? formatMonth : (date) => (date % DAY === 0 ? formatDay(date) : formatTime(date));
  return { scale, ticks: ticksOf(scale, values, format) };
}

function draw({ points, scatter, dashed, ...series }, x, y) {
  const known = (point) => point?.y != null;
  const atX = (point) => x(point.x);
  const isAlone = (index) => !known(points[index - 1]) && !known(points[index + 1]);
  const allDotted = scatter || (!dashed && points.length <= MOST_DOTS_ON_A_LINE);
  const dotted = points.filter((point, index) => known(point) && (allDotted || isAlone(index)));
  const band = area(
    atX,
    ({ low }) => y(low),
    ({ high }) => y(high),
  )
    .defined(known)
    .digits(2);
  return {
    ...series,
    dashed,
    band: points.some(({ low, high }) => low < high) ? band(points) : null,
    line: scatter
      ? null
      : line(atX, (point) => y(point.y))
          .defined(known)
          .digits(2)(points),
    dots: dotted.map((point) => `M${atX(point).toFixed(2)},${y(point.y).toFixed(2)}h0`).join(''),
  };
}

/**
 * Lays out a chart in percentages of its box, for templates/chart.eta, or gives null if there is nothing to draw. Each
 * series is `{label, colour, points: [{x, y, low, high}], dashed, scatter}`, where a null `y` is a gap.
 */
export function layOutChart({ title, series, overTime = true }) {
  const drawn = series.filter(({ points }) => points.some(({ y }) => y != null));
  if (drawn.length === 0) return null;
  const points = drawn.flatMap((one) => one.points).filter(({ y }) => y != null);
  const xs = points.map(({ x }) => x);
  const x = overTime ? timeAxis(xs) : numberAxis(xs, 2, [0, 100]);
  const y = numberAxis(
    points.flatMap(({ y: mean, low = mean, high = mean }) => [low, high]),
    0.04,
    [100, 0],
  );
  return { title, xTicks: x.ticks, yTicks: y.ticks, series: drawn.map((one) => draw(one, x.scale, y.scale)) };
}
