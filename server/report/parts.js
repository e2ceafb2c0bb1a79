import { LEVELS } from '../../domain/levels.js';
import { LIGHT } from '../../domain/palette.js';
import { markPaths } from '../summary/levelMark.js';
import { drawing } from './drawing.js';

// The pieces that a report's sections are made of, as pdfmake nodes. Sizes are in points.

export const STYLES = {
  heading: { fontSize: 12.5, bold: true },
  subheading: { fontSize: 9.5, bold: true },
  overline: { fontSize: 6.5, bold: true, color: LIGHT.secondary },
  table: { fontSize: 7.5, lineHeight: 1 },
  note: { fontSize: 7, color: LIGHT.secondary, lineHeight: 1 },
};

export const GUTTER = 18;
export const CELL_PADDING = 3;

// The palette's red tint is fainter than its amber one, and on paper it all but vanishes.
const ON_PAPER = { ...LIGHT, dangerTint: '#fde4e4', danger: '#b71c1c' };
const colorOf = (level) => ON_PAPER[LEVELS[level]?.tone ?? 'secondary'];
export const tintOf = (level) => ON_PAPER[`${LEVELS[level]?.tone ?? 'neutral'}Tint`];

export const rule = (width, lineColor = LIGHT.border, lineWidth = 0.5) => ({
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineColor, lineWidth }],
});

export const note = (text, marginTop = 4) => ({ text, style: 'note', marginTop });

export const right = (text, more) => ({ text, alignment: 'right', ...more });

export function fittedIn(picture, width, height) {
  const scale = Math.min(width / picture.width, height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export const mark = (level, size) =>
  drawing({ width: size, height: size, scale: size / 22 }, (pen) => {
    pen.moveBy(11, 11);
    markPaths(level).forEach(pen.path);
  });

export function levelLabel(level, name) {
  const text = { text: name, color: colorOf(level), bold: level === 'red' || level === 'amber' };
  return level ? { columns: [{ ...mark(level, 8.5), marginTop: 0.8 }, text], columnGap: 2.5 } : text;
}

const RULED = {
  hLineWidth: (line, { table }) => (line < table.headerRows ? 0 : line === table.headerRows ? 0.75 : 0.4),
  hLineColor: (line, { table }) => (line === table.headerRows ? LIGHT.ink : LIGHT.divider),
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 2,
  paddingBottom: () => 2,
};

/**
 * A table as wide as `width`, whose headings repeat on each page. `columns` are `[heading, width, alignment]`, and those
 * with no width share what is left. Every width is fixed, as pdfmake would let one long word push the rest off the page.
 */
export function table(width, columns, rows) {
  const left = columns.reduce((rest, [, own]) => rest - (own ?? 0) - 2 * CELL_PADDING, width);
  const share = left / columns.filter(([, own]) => !own).length;
  const headings = columns.map(([text, , alignment]) =>
    typeof text === 'string' ? { text, alignment, bold: true, color: LIGHT.secondary } : text,
  );
  return {
    style: 'table',
    layout: RULED,
    table: {
      widths: columns.map(([, own]) => own ?? share),
      body: [headings, ...rows],
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
    },
  };
}

/** Keeps a heading on the page of what follows it. A table may be long, so it takes the heading as a row of its own. */
export function under(heading, node) {
  if (!node.table) return { stack: [heading, node], unbreakable: true };
  const { widths, body, headerRows } = node.table;
  const row = [
    { stack: [heading], colSpan: widths.length, margin: [-CELL_PADDING, -2] },
    ...widths.slice(1).map(() => ({})),
  ];
  return { ...node, table: { ...node.table, body: [row, ...body], headerRows: headerRows + 1 } };
}

/** Sets `cell(item, width)` side by side, `across` to a row. No row is split between pages. */
export function grid(width, across, items, cell) {
  const cellWidth = (width - GUTTER * (across - 1)) / across;
  return Array.from({ length: Math.ceil(items.length / across) }, (_, row) => ({
    columns: items
      .slice(row * across, (row + 1) * across)
      .map((item) => ({ width: cellWidth, stack: cell(item, cellWidth) })),
    columnGap: GUTTER,
    unbreakable: true,
    marginBottom: 9,
  }));
}
