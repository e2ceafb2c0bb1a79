import { splitTime } from './cellTimes.js';
import { dataBatches } from './chooseTable.js';
import { FileProblem, quoted } from './problem.js';

const ORDERS = [
  { value: 'dmy', label: 'Day first (31/12/2024)' },
  { value: 'mdy', label: 'Month first (12/31/2024)' },
  { value: 'ymd', label: 'Year first (24-12-31)' },
];

// Past this share, dates in the other order are no typing slips: the order that was given is wrong.
const MOST_CONTRARY = 0.1;

/** The order of day and month, from the whole file. It is never guessed: in doubt, the `given` one is needed. */
export async function dateOrderOf(table, timeIndex, given) {
  const seen = { dmy: { count: 0 }, mdy: { count: 0 }, any: { count: 0 }, mayStartWithYear: false };
  const dateCells = { early: 0, late: 0 };
  const note = (kind, line, cell) => {
    if (kind.count++ === 0) kind.example = `${quoted(cell)} on line ${line}`;
  };
  for await (const rows of dataBatches(table)) {
    for (const { line, cells } of rows) {
      const cell = cells[timeIndex];
      if (typeof cell === 'number') dateCells[dayOfMonth(cell, table) > 12 ? 'late' : 'early']++;
      const time = typeof cell === 'string' && !/^\d{4}/.test(cell) && splitTime(cell);
      if (!time?.unordered) continue;
      const [first, second] = time.unordered;
      note(seen.any, line, cell);
      if (first > 12 && second <= 12) note(seen.dmy, line, cell);
      if (second > 12 && first <= 12) note(seen.mdy, line, cell);
      seen.mayStartWithYear ||= time.mayStartWithYear;
    }
  }
  if (seen.any.count === 0) return given;
  // A spreadsheet set to the other order swaps the dates that it can, and leaves the rest as text.
  if (dateCells.early > 1 && dateCells.late === 0 && seen.any.count === seen.dmy.count + seen.mdy.count) {
    const cause = `Some dates are text (${seen.any.example}) and the rest seem to have had day and month swapped`;
    throw new FileProblem(`${cause} by the spreadsheet. Import the original csv, or correct the dates.`);
  }
  return settle(seen, given);
}

const dayOfMonth = (serial, { date1904 }) => new Date(splitTime(serial, date1904)?.midnight).getUTCDate();

function settle({ dmy, mdy, any, mayStartWithYear }, given) {
  const ask = (message) => new FileProblem(message, 'dateOrder', mayStartWithYear ? ORDERS : ORDERS.slice(0, 2));
  if (given) {
    const [agreeing, contrary] = given === 'mdy' ? [mdy, dmy] : [dmy, mdy];
    if (contrary.count <= MOST_CONTRARY * agreeing.count) return given;
    throw ask(`The date ${contrary.example} does not fit the order of day and month that was chosen (${given}).`);
  }
  if (dmy.count > 0 && mdy.count > 0) {
    throw ask(`The dates mix day first (${dmy.example}) and month first (${mdy.example}). Say which order is right.`);
  }
  if (mdy.count > 0) return 'mdy';
  if (dmy.count > 0 && !mayStartWithYear) return 'dmy';
  throw ask(`Day and month cannot be told apart in dates such as ${any.example}. Say which order they are in.`);
}
