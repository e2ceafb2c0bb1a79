import { groupBy } from '../../domain/collections.js';
import { quoted } from './problem.js';
import { isFilled } from './rowKinds.js';
import { columnBefore, keyReader, keyText, namesOf, statedZone } from './series.js';
import { timeReader } from './timeReader.js';
import { valueReader } from './valueReader.js';

/**
 * Reads the `wanted` series of a table, each a series of a mapping with its `gauge`. For every value it calls
 * `take(series, line, reading)` or `skip(series, line, {reason})`, with no series where the whole row is at fault.
 * Returns the calibration that came with each series, if any.
 */
export async function readTable(table, wanted, { mapping, now }, { take, skip }) {
  const timeZone = zoneFor(table, mapping);
  const timeReaders = new Map();
  const readers = wanted.map((series) => {
    const { column, calibration, read } = valueReader(table, series, mapping);
    const time = columnBefore(table, 'time', column);
    if (!timeReaders.has(time)) timeReaders.set(time, timeReader(table, time, { ...mapping, timeZone, now }));
    return { series, column, calibration, read, readTime: timeReaders.get(time) };
  });
  const byKey = groupBy(readers, ({ series }) => keyText(series.key));
  const [keyOf, shapeError] = [keyReader(table), shapeChecker(table)];

  function readRow({ line, cells }) {
    const misshapen = shapeError(cells);
    if (misshapen) return skip(null, line, { reason: misshapen });
    const times = new Map([...timeReaders.values()].map((readTime) => [readTime, readTime(cells)]));
    const key = keyOf(cells);
    const ofRow = byKey.get(keyText(key));
    if (!ofRow) {
      const name = namesOf(table, key, cells).filter(Boolean).join(' · ');
      return skip(null, line, { reason: name ? `Belongs to ${quoted(name)}` : 'Names no gauge', key });
    }
    // A blank among other gauges' values is a gauge that was not read.
    const filled = ofRow.filter(({ column }) => isFilled(cells[column.index]));
    for (const { series, column, read, readTime } of filled.length > 0 ? filled : ofRow.slice(0, 1)) {
      const takenAt = times.get(readTime);
      const result = typeof takenAt === 'string' ? { reason: takenAt } : read(cells, takenAt);
      (result.reason ? skip : take)(series, column.line ?? line, result);
    }
  }
  for await (const rows of table.batches()) rows.forEach(readRow);
  return readers.map(({ calibration }) => calibration);
}

export const zoneFor = (table, { tables, timeZone }) =>
  tables[table.index]?.timeZone ?? statedZone(table) ?? timeZone ?? 'UTC';

/** Catches rows whose cells have slid sideways, which would otherwise be read from the wrong column. */
function shapeChecker({ sheet: { delimiter }, headerRows, sample }) {
  const headerWidth = Math.max(0, ...headerRows.map(({ cells }) => cells.length));
  if (delimiter === ' ') {
    const width = headerWidth || sample[0].cells.length;
    return (cells) =>
      cells.length !== width && `Has ${cells.length} cells separated by spaces, where ${width} are named`;
  }
  if (delimiter !== ',' || headerWidth === 0) return () => false;
  const widest = headerWidth + Number(sample.every(({ cells }) => cells.at(-1) === ''));
  const isSplitNumber = (cell, index, cells) => /^-?\d+$/.test(cell) && /^\d+(\.\d+)?$/.test(cells[index + 1] ?? '');
  return (cells) =>
    cells.length > widest &&
    cells.some(isSplitNumber) &&
    'Has more cells than the header: a comma in a number needs quotation marks, or semicolons between the cells';
}
