import { area, line } from 'd3-shape';
import { LIGHT } from '../palette.js';
import { FONT_SIZE, LETTER_WIDTH, layOutChart, shorten } from './layout.js';

const LINE_HEIGHT = 18;
const KEY_WIDTH = 18;
export const BAND_SHADE = 0.18;

/** One path of round-capped dots costs far less than a shape for each. */
export const dotsPath = (dots) => dots.map(({ x, y }) => `M${x} ${y}h0.01`).join('');

/** A layout's series as marks, in the order to draw them. Those that are `clipped` may reach outside the plot. */
export function seriesMarks({ series }) {
  const [xOf, isKnown] = [({ x }) => x, ({ y }) => y !== null];
  const bandPath = area(
    xOf,
    ({ low }) => low,
    ({ high }) => high,
  ).defined(isKnown);
  const linePath = line(xOf, ({ y }) => y).defined(isKnown);
  return [...series]
    .reverse()
    .flatMap(({ color, dash, points, banded, joined, dots }) => [
      { d: banded && bandPath(points), color, shade: BAND_SHADE, clipped: true },
      { d: joined && linePath(points), color, dash, width: dash ? 1.5 : 2, clipped: true },
      { d: dotsPath(dots), color, width: 6 },
    ])
    .filter(({ d }) => d);
}

/** A mark's SVG attributes. `paint` turns the name of a colour into its value. */
export const markAttributes = ({ d, color, shade, dash, width = 1 }, paint) =>
  shade
    ? `d="${d}" fill="${paint(color)}" fill-opacity="${shade}"`
    : `d="${d}" fill="none" stroke="${paint(color)}" stroke-width="${width}" stroke-linejoin="round" ` +
      (dash ? `stroke-dasharray="${dash}"` : 'stroke-linecap="round"');

/** What stands for a line in a legend, in a box of 18 by 10. */
export function keyMark({ shape, color, dash }) {
  if (shape === 'band') return { d: `M0 0H${KEY_WIDTH}V10H0Z`, color, shade: 2 * BAND_SHADE };
  if (shape === 'dots') return { d: dotsPath([{ x: KEY_WIDTH / 2, y: 5 }]), color, width: 6 };
  return { d: `M1 5H${KEY_WIDTH - 1}`, color, dash, width: 2 };
}

// XML allows no control characters, not even as references.
export const escapeXml = (text) =>
  text.replace(/\p{Cc}/gu, ' ').replace(/[&<>"]/g, (letter) => `&#${letter.charCodeAt(0)};`);

/**
 * A chart that stands alone, for a picture or a report, as `{svg, width, height}`. `height` is that of the plot with its
 * axes: the `headings` above it and the legend below add to it.
 */
export function chartSvg(chart, { width, height, dates, headings = [], margin = 0 }) {
  const inner = width - 2 * margin;
  const layout = layOutChart(chart, { width: inner, height, dates });
  const { plot } = layout;
  const paint = (color) => LIGHT[color];
  const paths = (marks) => marks.map((mark) => `<path ${markAttributes(mark, paint)}/>`).join('');
  const moved = (x, y, content) => `<g transform="translate(${x} ${y})">${content}</g>`;
  const write = ({ text, x = 0, y, dx = 0, dy = 0, anchor = 'start', color = 'secondary', bold }) =>
    `<text x="${x + dx}" y="${y + dy}" text-anchor="${anchor}" fill="${paint(color)}"${bold ? ' font-weight="bold"' : ''}>` +
    `${escapeXml(shorten(text, Math.floor(inner / LETTER_WIDTH)))}</text>`;

  const top = headings.length * LINE_HEIGHT + (headings.length > 0 ? 6 : 0);
  const legend = flow(chart.lines, inner);
  const notes = [layout.note, ...layout.footnotes].filter(Boolean);
  const rows = (legend.at(-1)?.row ?? -1) + 1;
  const baselineOf = (row) => top + height + (row + 1) * LINE_HEIGHT - 4;
  const total = top + height + (rows + notes.length) * LINE_HEIGHT + 2 * margin;

  const drawn = seriesMarks(layout);
  const content = [
    ...headings.map((text, row) => write({ text, y: row * LINE_HEIGHT + FONT_SIZE, color: 'ink', bold: row === 0 })),
    moved(
      plot.left,
      top + plot.top,
      paths(layout.marks) +
        `<g clip-path="url(#plot)">${paths(drawn.filter(({ clipped }) => clipped))}</g>` +
        paths(drawn.filter(({ clipped }) => !clipped)) +
        layout.labels.map(write).join(''),
    ),
    ...legend.map(
      ({ line, x, row }) =>
        moved(x, baselineOf(row) - 9, paths([keyMark(line)])) +
        write({ text: line.label, x: x + KEY_WIDTH + 5, y: baselineOf(row) }),
    ),
    ...notes.map((text, index) => write({ text, y: baselineOf(rows + index) })),
  ];
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${total}" viewBox="0 0 ${width} ${total}">` +
    `<defs><clipPath id="plot"><rect y="-1" width="${plot.width}" height="${plot.height + 2}"/></clipPath></defs>` +
    `<rect width="${width}" height="${total}" fill="${paint('card')}"/>` +
    `<g font-family="sans-serif" font-size="${FONT_SIZE}">${moved(margin, margin, content.join(''))}</g></svg>`;
  return { svg, width, height: total };
}

/** Sets the legend's entries side by side, in as many rows as they need. */
function flow(lines, width) {
  let [x, row] = [0, 0];
  return lines.map((line) => {
    const needed = KEY_WIDTH + 20 + line.label.length * LETTER_WIDTH;
    if (x > 0 && x + needed > width) [x, row] = [0, row + 1];
    const entry = { line, x, row };
    x += Math.round(needed);
    return entry;
  });
}
