import { LIGHT } from '../../domain/palette.js';
import { displayUnit } from '../../domain/units.js';
import { countOf, readingRows } from '../summary/words.js';
import { drawing } from './drawing.js';
import { CELL_PADDING, STYLES, table, under } from './parts.js';

// A gauge's readings are a table of two columns: the figures, which are drawn, and a comment that may wrap. A
// short comment is drawn with the figures, since a row of the table for each reading would fill the thread's memory.

const ROW_HEIGHT = 11;
const ROWS_BETWEEN_RULES = 5;
const FIGURE_ENDS = [138, 208, 290, 336];
const FIGURES_WIDTH = FIGURE_ENDS.at(-1) + 4 * CELL_PADDING;
const CELLS = [{ x: 0 }, ...FIGURE_ENDS.map((x) => ({ x, anchor: 'end' })), { x: FIGURES_WIDTH + 2 * CELL_PADDING }];
const LONGEST_ON_A_LINE = 24;

const mayWrap = ({ comment }) => comment?.length > LONGEST_ON_A_LINE || Boolean(comment?.includes('\n'));

const HEADING_WIDTHS = [40, ...FIGURE_ENDS.map((end, index) => end - (FIGURE_ENDS[index - 1] ?? 40))];

const headingLine = (texts) => ({
  columns: texts.map((text, index) => ({
    text,
    width: HEADING_WIDTHS[index],
    alignment: index > 0 ? 'right' : 'left',
  })),
  columnGap: 0,
  bold: true,
  color: LIGHT.secondary,
});

const lines = (rows) =>
  drawing({ width: FIGURES_WIDTH, height: rows.length * ROW_HEIGHT }, (pen) =>
    rows.forEach((cells, row) =>
      cells.forEach((text, column) => {
        const place = { ...CELLS[column], y: row * ROW_HEIGHT + 7.7 };
        pen.text({ text, ...place, size: STYLES.table.fontSize, color: LIGHT.ink });
      }),
    ),
  );

/** A few readings to a row. One with a long comment has a row to itself. */
function inRows(readings) {
  const rows = [];
  for (const reading of readings) {
    const last = rows.at(-1);
    if (last?.length < ROWS_BETWEEN_RULES && !mayWrap(last[0]) && !mayWrap(reading)) last.push(reading);
    else rows.push([reading]);
  }
  return rows;
}

const meanAsReading = ({ at, mean, tempC, count }) => ({
  ...{ takenAt: at, value: mean, tempC: tempC?.mean, source: 'sensor' },
  comment: `Mean of ${countOf(count, 'reading')}`,
});

function readingsTable({ gauge, appendix: { readings, means } }, { width, units, dates }) {
  const rows = inRows(readingRows(gauge, readings ?? means.map(meanAsReading), units));
  if (rows.length === 0) return [];
  const [unit, degrees] = [gauge.unit, 'C'].map((stored) => displayUnit(stored, units).symbol);
  const headings = ['Taken', `Reading, ${unit}`, `Movement, ${unit}`, `Compensated, ${unit}`, `Temp., ${degrees}`];
  const cellsOf = (reading) => [
    dates.formatDateTime(reading.takenAt),
    reading.figure,
    reading.movement,
    reading.compensated,
    reading.temperature,
    ...(reading.comment && !mayWrap(reading) ? [reading.comment] : []),
  ];
  const columns = [[headingLine(headings), FIGURES_WIDTH], ['Comment']];
  const body = rows.map((row) => [lines(row.map(cellsOf)), mayWrap(row[0]) ? row[0].comment : '']);
  return [under({ text: gauge.label, style: 'subheading', marginTop: 8 }, table(width, columns, body))];
}

export const readingsTables = ({ entries, studs }, page) =>
  [...entries, ...studs].filter(({ appendix }) => appendix).flatMap((entry) => readingsTable(entry, page));
