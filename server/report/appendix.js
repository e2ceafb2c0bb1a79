import { LIGHT } from '../../domain/palette.js';
import { displayUnit } from '../../domain/units.js';
import { countOf, readingRows } from '../summary/words.js';
import { drawing } from './drawing.js';
import { CELL_PADDING, STYLES, table, under } from './parts.js';

// A gauge's readings are a table of two columns: the figures, which are drawn, and a comment, which may wrap.

const ROW_HEIGHT = 11;
const ROWS_BETWEEN_RULES = 5;
/** The time starts at the first of these, and the figures end at the others. */
const STOPS = [0, 138, 208, 290, 336];
const FIGURES_WIDTH = STOPS.at(-1) + 4 * CELL_PADDING;

const lines = (rows, type) =>
  drawing({ width: FIGURES_WIDTH, height: rows.length * ROW_HEIGHT }, (pen) =>
    rows.forEach((cells, row) =>
      cells.forEach((text, column) => {
        const place = { x: STOPS[column], y: row * ROW_HEIGHT + 7.7, anchor: column === 0 ? 'start' : 'end' };
        pen.text({ text, ...place, size: STYLES.table.fontSize, color: LIGHT.ink, ...type });
      }),
    ),
  );

/** A few readings to a row. One with a comment has a row to itself. */
function inRows(readings) {
  const rows = [];
  for (const reading of readings) {
    const last = rows.at(-1);
    if (last?.length < ROWS_BETWEEN_RULES && !last[0].comment && !reading.comment) last.push(reading);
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
  const cellsOf = ({ takenAt, figure, movement, compensated, temperature }) => [
    dates.formatDateTime(takenAt),
    figure,
    movement,
    compensated,
    temperature,
  ];
  const columns = [[lines([headings], { bold: true, color: LIGHT.secondary }), FIGURES_WIDTH], ['Comment']];
  const body = rows.map((row) => [lines(row.map(cellsOf)), row[0].comment ?? '']);
  return [under({ text: gauge.label, style: 'subheading', marginTop: 8 }, table(width, columns, body))];
}

export const readingsTables = ({ entries, studs }, page) =>
  [...entries, ...studs].filter(({ appendix }) => appendix).flatMap((entry) => readingsTable(entry, page));
