import { scaleLinear } from 'd3-scale';
import { groupBy } from '../collections.js';
import { formatPeriod } from '../dates.js';
import { DAY, HOUR, toMs } from '../time.js';
import { extent, numberAxis, timeAxis } from './axes.js';

/*
 * A chart says what to show, in stored units and with colours named as in palette.js. Only `lines` is required.
 *
 *   title
 *   lines    [{key, label, color, unit, change?, shape?, dash?, points: [{x, y, low?, high?}]}]
 *            `unit` is a displayUnit, and `change` marks differences such as movement. `shape` is `line` (with dots while
 *            they are few), `curve` (with none), `dots` or `band`. A null `y` is a gap.
 *   limits   [{y, label, color, side: 1 | -1, optional?}] on the first line's axis, shaded on the `side` that is beyond
 *   yRange   [min, max], to fix that axis
 *   events   [{at, until?, text}] from the site's diary
 *   period   {from?, to?, reaches?}; an end that is not given follows the points, and takes in the time `reaches`
 *   against  {label, unit, change?}, where x is a quantity and not time
 */

export const FONT_SIZE = 12;
export const LETTER_WIDTH = 6.6;

const PADDING = { top: 24, right: 14, bottom: 26 };
const AXIS_GAP = 6;
const MOST_DOTS = 60;
const SHORTEST_EVENT_NAME = 5;
/** A chart grows by up to this share to take in an event, such as work that began since the last visit. */
const NEAR_EVENTS = 0.2;

const within = ([low, high], value) => value >= low && value <= high;
const clamp = (value, high) => Math.min(Math.max(value, 0), high);
const round = (position) => Math.round(position * 100) / 100;
const showOn = ({ unit, change }) => (change ? unit.showChange : unit.show);

const across = (y, { width }) => `M0 ${round(y)}H${width}`;
const down = (x, { height }) => `M${round(x)} 0V${height}`;
const box = (left, top, right, bottom) =>
  `M${round(left)} ${round(top)}H${round(right)}V${round(bottom)}H${round(left)}Z`;

/** The text, cut to `letters` with an ellipsis. */
export function shorten(text, letters) {
  const all = [...text];
  return all.length > letters
    ? `${all
        .slice(0, letters - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/**
 * Places a chart in a box, for the app, the share page and the report to draw alike. Positions count from the top left
 * of `plot`. Draw `marks` (`{d, color, dash?, shade?}`: a path to stroke, or to fill with the opacity `shade`), then
 * `series` last first, then `labels` (`{text, x, y, dx, dy, anchor, color, bold?}`). `note` says why nothing shows, and
 * `footnotes` name the events that found no room.
 */
export function layOutChart(chart, { width, height, dates }) {
  const { lines, limits = [], events = [], against } = chart;
  const span = spanOf(chart);
  const groups = [...groupBy(lines, ({ unit, change }) => `${unit.symbol} ${Boolean(change)}`).values()];
  const axes = groups.map((own, index) => valueAxis(own, span, index === 0 ? chart : {}));

  const left = axes[0]?.width ?? PADDING.right;
  const right = Math.max(PADDING.right, widthOf(axes.slice(1)));
  const bottom = PADDING.bottom + (against ? FONT_SIZE + 4 : 0);
  const plot = { left, top: PADDING.top, width: width - left - right, height: height - PADDING.top - bottom };
  const xAxis = against ? numberAxis(span.map(showOn(against))) : timeAxis(span, plot.width, dates);
  const x = scaleLinear(xAxis.domain, [0, plot.width]);
  const xOf = against ? (value) => x(showOn(against)(value)) : x;
  for (const axis of axes) axis.y = scaleLinear(axis.domain, [plot.height, 0]);

  const series = axes.flatMap((axis) => axis.lines.map((line) => placeLine(line, axis, span, xOf)));
  const diary = drawEvents(against ? [] : events, x, plot, dates);
  const parts = [
    drawXAxis(xAxis, x, plot, { against, right }),
    ...axes.map((axis, index) => drawValueAxis(axes, index, plot)),
    ...(axes.length > 0 ? [drawLimits(limits, axes[0], plot)] : []),
    diary,
  ];
  return {
    width,
    height,
    plot,
    x,
    axes,
    series,
    marks: parts.flatMap(({ marks }) => marks),
    labels: parts.flatMap(({ labels }) => labels).map((label) => ({ dx: 0, color: 'secondary', ...label })),
    footnotes: diary.footnotes,
    note: whyEmpty(axes, span),
  };
}

function spanOf({ lines, events = [], period = {}, against }) {
  const xs = lines.flatMap(({ points }) => points.map(({ x }) => x));
  if (against) return extent(xs, against.change ? 0.02 : 2);
  const [from, to] = [period.from, period.to].map(toMs);
  const inside = xs.filter((x) => within([from ?? -Infinity, to ?? Infinity], x));
  const [first, last] = extent([...inside, ...[from, to, period.reaches].filter((end) => end != null)], HOUR);
  const reach = Math.max(DAY, NEAR_EVENTS * (last - first));
  const near = events.map(({ at }) => toMs(at)).filter((at) => within([from ?? first - reach, to ?? last + reach], at));
  return extent([first, last, ...near], HOUR);
}

const widthOf = (axes) => axes.reduce((sum, { width }) => sum + width, 0);

function valueAxis(lines, span, { limits = [], yRange }) {
  const [{ unit, color }] = lines;
  const show = showOn(lines[0]);
  const values = lines
    .flatMap(({ points }) => points.filter(({ x, y }) => y != null && within(span, x)))
    .flatMap(({ y, low = y, high = y }) => [show(low), show(high)]);
  // A little of the shading beyond each limit shows.
  const heights = limits
    .filter(({ optional }) => !optional)
    .map(({ y, side }) => show(y) + 0.04 * side * Math.abs(show(y) - (values[0] ?? 0)));
  const { domain, ticks } = yRange
    ? numberAxis(yRange.map(show), { fixed: true })
    : numberAxis(extent([...values, ...heights], unit.showChange(0.02)));
  const letters = Math.max(1.6 * unit.symbol.length, ...ticks.map(({ text }) => text.length));
  const width = Math.ceil(2 * AXIS_GAP + LETTER_WIDTH * letters);
  return { symbol: unit.symbol, color, lines, show, values, domain, ticks, width };
}

function placeLine({ points: all, shape = 'line', ...line }, axis, span, xOf) {
  const yOf = (value) => (value == null ? null : round(axis.y(axis.show(value))));
  const inSpan = all.filter(({ x }) => within(span, x));
  const points = inSpan.map(({ x, y, low = y, high = y }) => ({
    x: round(xOf(x)),
    y: yOf(y),
    low: yOf(low),
    high: yOf(high),
  }));
  // A point that no line reaches would otherwise not show at all.
  const isAlone = (index) => points[index - 1]?.y == null && points[index + 1]?.y == null;
  const hasDot = (index) =>
    shape === 'dots' || (shape === 'line' && (isAlone(index) || (!line.dash && points.length <= MOST_DOTS)));
  return {
    ...line,
    shape,
    points,
    joined: (shape === 'line' || shape === 'curve') && points.length > 1,
    // A bucket's band holds its lowest and highest reading, so that no peak is averaged away.
    banded: points.length > 1 && points.some(({ low, high }) => low !== high),
    dots: points.filter(({ y }, index) => y !== null && within([0, axis.y.range()[0]], y) && hasDot(index)),
  };
}

function drawXAxis({ ticks }, x, plot, { against, right }) {
  const below = { y: plot.height, dy: 18, anchor: 'middle' };
  const fits = ({ value, text }) => x(value) + (text.length * LETTER_WIDTH) / 2 <= plot.width + right;
  const labels = ticks.filter(fits).map(({ value, text }) => ({ ...below, text, x: round(x(value)) }));
  if (against) {
    labels.push({ ...below, text: `${against.label}, ${against.unit.symbol}`, x: plot.width / 2, dy: 36, bold: true });
  }
  const grid = ticks.map(({ value }) => ({ d: down(x(value), plot), color: 'divider' }));
  return { marks: [...grid, { d: across(plot.height, plot), color: 'border' }], labels };
}

/** The first axis stands at the left and has the grid. The others line up at the right, in their lines' colours. */
function drawValueAxis(axes, index, plot) {
  const { symbol, color, ticks, y, lines } = axes[index];
  const beside =
    index === 0
      ? { x: 0, dx: -AXIS_GAP, anchor: 'end' }
      : { x: plot.width, dx: AXIS_GAP + widthOf(axes.slice(1, index)), anchor: 'start' };
  const isBaseline = (value) => value === 0 && lines[0].change;
  const grid = ticks.map(({ value }) => ({
    d: across(y(value), plot),
    color: isBaseline(value) ? 'border' : 'divider',
  }));
  return {
    marks: index === 0 ? grid : [],
    labels: [
      { ...beside, text: symbol, y: 0, dy: -12, bold: true, color: index === 0 ? 'secondary' : color },
      ...ticks.map(({ value, text }) => ({ ...beside, text, y: round(y(value)), dy: 4 })),
    ],
  };
}

/** Each limit is shaded as far as the next one on its side, so amber ends where red begins. */
function drawLimits(limits, axis, plot) {
  const placed = limits.map((limit) => ({ ...limit, at: axis.y(axis.show(limit.y)) }));
  const [marks, labels] = [[], []];
  for (const { y, at, side, color, label } of placed) {
    const further = placed.filter((other) => other.side === side && (other.y - y) * side > 0).map((other) => other.at);
    const end = side > 0 ? Math.max(0, ...further) : Math.min(plot.height, ...further);
    const [from, to] = [clamp(at, plot.height), clamp(end, plot.height)];
    if (from !== to) marks.push({ d: box(0, from, plot.width, to), color, shade: 0.09 });
    if (from !== at) continue;
    marks.push({ d: across(at, plot), color, dash: '6 4' });
    const hasRoom = labels.every((other) => Math.abs(other.y - at) >= FONT_SIZE);
    const dy = at < FONT_SIZE + 2 ? FONT_SIZE + 1 : -4;
    if (hasRoom) labels.push({ text: label, x: 0, y: round(at), dx: 4, dy, anchor: 'start', color });
  }
  return { marks, labels };
}

/** An event is a line and a period is shaded. Its name stands above the plot, in the room before the next one. */
function drawEvents(events, x, plot, dates) {
  const [from, to] = x.domain();
  const shown = events
    .filter(({ at, until }) => toMs(at) <= to && toMs(until ?? at) >= from)
    .map((event) => ({ ...event, left: clamp(x(toMs(event.at)), plot.width) }))
    .sort((a, b) => toMs(a.at) - toMs(b.at));
  const [marks, labels, footnotes] = [[], [], []];
  let taken = 0;
  shown.forEach(({ at, until, text, left }, index) => {
    marks.push({ d: down(left, plot), color: 'placeholder', dash: '2 3' });
    if (until) {
      marks.push({
        d: box(left, 0, clamp(x(toMs(until)), plot.width), plot.height),
        color: 'placeholder',
        shade: 0.13,
      });
    }
    const whole = text.replace(/\s+/g, ' ');
    const after = (shown[index + 1]?.left ?? plot.width) - left - AXIS_GAP;
    const before = left - taken - AXIS_GAP;
    const goesBefore = whole.length * LETTER_WIDTH > after && before > after;
    const letters = Math.floor((goesBefore ? before : after) / LETTER_WIDTH);
    const name = letters >= Math.min(SHORTEST_EVENT_NAME, whole.length) ? shorten(whole, letters) : '';
    if (name) labels.push({ text: name, x: round(left), y: 0, dy: -5, anchor: goesBefore ? 'end' : 'start' });
    if (name !== whole) footnotes.push(`${formatPeriod(dates, at, until)}: ${whole}`);
    taken = left + (goesBefore ? 0 : name.length * LETTER_WIDTH);
  });
  return { marks, labels, footnotes };
}

function whyEmpty(axes, span) {
  const overlaps = ({ values, domain: [low, high] }) =>
    values.some((value) => value >= low) && values.some((value) => value <= high);
  if (axes.length > 0 && axes[0].values.length > 0) {
    return overlaps(axes[0]) ? null : 'Every value lies outside the fixed axis.';
  }
  if (axes.some(overlaps)) return null;
  const lines = axes.flatMap((axis) => axis.lines);
  const blank = lines.filter(({ points }) => points.some(({ x, gap }) => !gap && within(span, x)));
  if (blank.length === 0) return 'No readings in this period.';
  return `The readings in this period have no value for: ${blank.map(({ label }) => label).join(', ')}.`;
}

/** The reading nearest to `time` on each line, as `{time, points}` by the line's key, or null if there is none. */
export function readChartAt({ lines }, layout, time) {
  const span = layout.x.domain();
  const nearest = (points, to) =>
    points
      .filter(({ x, gap }) => !gap && within(span, x))
      .reduce((best, point) => (!best || Math.abs(point.x - to) < Math.abs(best.x - to) ? point : best), null);
  const chosen = nearest(
    lines.flatMap(({ points }) => points),
    time,
  );
  if (!chosen) return null;
  // Gauges read on one round are minutes apart, which is the same place on the chart.
  const isThere = (point) => point && Math.abs(layout.x(point.x) - layout.x(chosen.x)) <= AXIS_GAP;
  const found = lines.map(({ key, points }) => [key, nearest(points, chosen.x)]);
  return { time: chosen.x, points: Object.fromEntries(found.filter(([, point]) => isThere(point))) };
}
