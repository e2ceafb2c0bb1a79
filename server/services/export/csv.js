import { exportColumns, guardText } from '../../../domain/exportColumns.js';
import { toIso } from '../../../domain/time.js';

const BYTE_ORDER_MARK = '\ufeff';

function cell(value) {
  if (typeof value !== 'string') return value ?? '';
  const text = guardText(value);
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** The text of one table for all the gauges, in pieces. */
export async function* csvText(gauges, rows) {
  const columns = exportColumns(gauges.map(({ unit }) => unit));
  const line = (valueOf) => `${columns.map(valueOf).join(',')}\r\n`;
  const rowLine = (row) => line(({ key }) => (key === 'takenAt' ? toIso(row.takenAt) : cell(row[key])));

  yield BYTE_ORDER_MARK + line(({ header }) => cell(header));
  for (const gauge of gauges) {
    for await (const page of rows.pagesOf(gauge)) yield page.map(rowLine).join('');
  }
}
