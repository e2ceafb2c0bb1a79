import { DATE_ORDERS } from '../../domain/schemas/imports.js';
import { DAY } from '../../domain/time.js';
import { splitTime } from './cellTimes.js';
import { FileProblem, quoted } from './problem.js';

// Past this share, dates in the other order are no typing slips: the order that was given is wrong.
const MOST_CONTRARY = 0.1;

/**
 * What all the dates of a file say about the order of day, month and year, or null if none leaves it open. For each order:
 * how many dates it `fits`, those that only another does (`misfits`), and how often it has time run each way.
 */
export async function dateEvidence(tables, now) {
  const orders = Object.keys(DATE_ORDERS).map((name) => ({ name, fits: 0, misfits: 0, forward: 0, back: 0 }));
  const serials = { early: 0, late: 0 };
  let [example, eitherWay] = [null, 0];

  function weigh(cell, line, { sheet }) {
    const day = splitTime(cell, sheet.date1904)?.day;
    if (typeof cell === 'number') serials[new Date(day?.any).getUTCDate() > 12 ? 'late' : 'early']++;
    if (!day || 'any' in day) return;
    const where = () => `${quoted(cell)} on line ${line}`;
    example ??= where();
    // A slip can put a date in the future, but a year-first reading that does so is no reading.
    const fitting = orders.filter(({ name }) => (name === 'ymd' ? day.ymd < now + DAY : !Number.isNaN(day[name])));
    if (day.dmy && day.mdy) eitherWay++;
    for (const order of fitting.length > 0 ? orders : []) {
      if (fitting.includes(order)) {
        order.fits++;
        order.forward += day[order.name] > order.last;
        order.back += day[order.name] < order.last;
        order.last = day[order.name];
      } else if (order.misfits++ === 0) order.example = where();
    }
  }

  for (const table of tables) {
    const columns = table.columns.filter(({ role }) => role === 'time');
    for await (const rows of table.batches()) {
      for (const { line, cells } of rows) {
        for (const { index } of columns) if (!/^\d{4}\D/.test(cells[index])) weigh(cells[index], line, table);
      }
    }
  }
  if (!example) return null;
  // A spreadsheet set to the other order swaps the dates that it can, and leaves the rest as text.
  if (serials.early > 1 && serials.late === 0 && eitherWay === 0) {
    const cause = `Some dates are text (${example}) and the rest seem to have had day and month swapped`;
    throw new FileProblem(`${cause} by the spreadsheet. Import the original csv, or correct the dates.`);
  }
  return { orders, example };
}

/** The order of the file's dates. It is never guessed: in doubt, the `given` one is needed. */
export function dateOrderOf(evidence, given) {
  if (!evidence) return given;
  const { orders, example } = evidence;
  const [dmy, mdy, ymd] = orders;
  const choices = (ymd.fits > 0 ? orders : [dmy, mdy]).map(({ name }) => ({ value: name, label: DATE_ORDERS[name] }));
  const ask = (message) => new FileProblem(message, 'dateOrder', choices);
  if (given) {
    const chosen = orders.find(({ name }) => name === given);
    if (chosen.misfits <= MOST_CONTRARY * (chosen === mdy ? dmy : mdy).misfits) return given;
    throw ask(`The date ${chosen.example} does not fit the order of day and month that was chosen (${given}).`);
  }
  let possible = orders.filter(({ misfits }) => misfits === 0);
  if (possible.length === 0) {
    throw ask(`The dates mix day first (${mdy.example}) and month first (${dmy.example}). Say which order is right.`);
  }
  // 28.01.24, 04.02.24, 11.02.24 are in order day first, and jump about by years otherwise.
  const isSorted = ({ forward, back }) => Math.min(forward, back) === 0;
  if (!isSorted(ymd) && possible.some(isSorted)) possible = possible.filter((order) => order !== ymd);
  if (possible.length === 1) return possible[0].name;
  const parts = possible.includes(ymd) ? 'Day, month and year' : 'Day and month';
  throw ask(`${parts} cannot be told apart in dates such as ${example}. Say which order they are in.`);
}
