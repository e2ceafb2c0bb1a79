import { layOutChart } from '../../domain/chart/layout.js';
import { keyMark, markAttributes, seriesMarks } from '../../domain/chart/svg.js';

// A page runs no script, so it cannot measure its charts. Their paths stretch to any width, and their labels are placed
// in percentages, once for a phone and once for a desk.
const SIZES = { narrow: { width: 290, height: 230 }, wide: { width: 680, height: 300 } };

const attributes = (mark) => markAttributes(mark, (color) => `var(--${color})`);
const percent = (position, whole) => `${((100 * position) / whole).toFixed(2)}%`;
const viewBoxOf = ({ plot }) => `0 0 ${plot.width} ${plot.height}`;

/** A chart of domain/chart, for templates/chart.eta. */
export function chartView(chart, dates) {
  const layouts = Object.entries(SIZES).map(([size, box]) => ({ size, ...layOutChart(chart, { ...box, dates }) }));
  const finest = layouts.at(-1);
  const drawn = seriesMarks(finest);
  return {
    title: chart.title,
    legend: chart.lines.map((line) => ({ label: line.label, key: attributes(keyMark(line)) })),
    viewBox: viewBoxOf(finest),
    paths: drawn.map(attributes),
    frames: layouts.map(({ size, plot, marks, labels, footnotes }) => ({
      size,
      footnotes,
      viewBox: viewBoxOf({ plot }),
      paths: marks.map(attributes),
      labels: labels.map((label) => ({ ...label, x: percent(label.x, plot.width), y: percent(label.y, plot.height) })),
    })),
  };
}
