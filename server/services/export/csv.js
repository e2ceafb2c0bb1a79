import { guardText } from '../../../domain/exportColumns.js';

const BYTE_ORDER_MARK = '\ufeff';

function cell(value) {
  if (typeof value !== 'string') return value ?? '';
  const text = guardText(value);
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** The text of a table, in pieces. */
export async function* csvText({ columns, pages }, clock) {
  const writers = columns.map(({ key }) => ({ takenAt: clock.isoTime, day: clock.isoDate })[key] ?? cell);
  const line = (valueOf) => `${columns.map(valueOf).join(',')}\r\n`;
  const rowLine = (row) => line(({ key }, index) => writers[index](row[key]));

  yield BYTE_ORDER_MARK + line(({ header }) => cell(header));
  for await (const page of pages) yield page.map(rowLine).join('');
}
