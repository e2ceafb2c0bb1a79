import { isNumber } from './cellNumbers.js';
import { splitTime, wallTimeOf } from './cellTimes.js';
import { FileProblem } from './problem.js';
import { datesAcross, isFilled, isWord, timeColumnOf } from './rowKinds.js';

const MOST_ROWS_ABOVE = 500;
const MOST_BLOCKS = 2000;

/**
 * Splits a sheet into its runs of readings. Two stacked tables give two blocks:
 *
 *     TT1 / Date, Reading / …readings… / TT2 / Date, Reading / …readings…
 *
 * A block is `{from, to, above}`: its first and last line, and the rows between it and the block before. It has a
 * `timeIndex`, or else `dates`, the row of dates across its top. Rows that start nothing, such as a remark or a total,
 * stay in the block, so that they are reported as skipped.
 */
export async function blocksOf(sheet) {
  const blocks = [];
  let between = [];
  for await (const rows of sheet.batches()) {
    for (const row of rows) {
      const block = blocks.at(-1);
      const next = between.length === 0 && continues(block, row) ? block : blockOf(row, block, between);
      if (!next) {
        if (between.push(row) > MOST_ROWS_ABOVE) between.shift();
        continue;
      }
      if (next !== block) {
        // A lone line such as "Started, 2024-01-01, 5" in the preamble is not yet a table.
        if (block && isStray(block))
          next.above = [...blocks.pop().above, block.start, ...between].slice(-MOST_ROWS_ABOVE);
        if (blocks.push(next) > MOST_BLOCKS) throw new FileProblem(`A sheet has over ${MOST_BLOCKS} tables. Split it.`);
      }
      Object.assign(next, { to: row.line, last: row, count: next.count + 1 });
      between = [];
    }
  }
  if (blocks.length > 1 && isStray(blocks.at(-1))) blocks.pop();
  if (blocks.length > 0) blocks.at(-1).to = Infinity;
  return blocks;
}

const distinctWords = (cells) => new Set(cells.filter(isWord)).size;
const isAllWords = (cells) => cells.filter(isFilled).every(isWord);

const isHeaderFor =
  (timeIndex) =>
  ({ cells }) =>
    isWord(cells[timeIndex]) &&
    distinctWords(cells) > 1 &&
    isAllWords(cells) &&
    !/^(nan|n\/?a|#.*)$/i.test(cells[timeIndex]);

function isStray({ dates, count, above, timeIndex, start }) {
  if (dates) return count === 1;
  const header = above.findLast(isHeaderFor(timeIndex));
  return count < 3 && (!header || (isWord(start.cells[0]) && header.cells.length !== start.cells.length));
}

/** The usual case, and the only one that has to be fast: the next line, with a time where the others have theirs. */
const continues = (block, { line, cells }) =>
  block?.timeIndex !== undefined &&
  line === block.to + 1 &&
  (cells[block.timeIndex] === block.last.cells[block.timeIndex] || splitTime(cells[block.timeIndex]));

/** The block that a row belongs to: the current one, a new one, or none if it holds no readings. */
function blockOf(row, block, between) {
  const { cells } = row;
  const started = { from: row.line, above: between, start: row, count: 0 };
  const isInBlock = block?.timeIndex !== undefined && splitTime(cells[block.timeIndex]);
  const dates = (!isInBlock || isStray(block)) && datesAcross(cells);
  if (dates) return { ...started, dates };
  if (block?.dates?.some((index) => isNumber(cells[index])) && !cells.some((cell) => splitTime(cell))) return block;

  const timeIndex = timeColumnOf(cells);
  if (timeIndex < 0) return isInBlock && between.length === 0 ? block : null;
  const hasHeader = between.some(isHeaderFor(timeIndex));
  if (!isInBlock) return !block || block.dates || hasHeader || isStray(block) ? { ...started, timeIndex } : null;

  const same = (one) => (other) => String(one.cells) === String(other.cells);
  // A logger that restarts, or a printed page, repeats the lines above the table.
  const isNew = hasHeader && !between.every((one) => block.above.some(same(one)));
  return isNew || startsOver(block, row) ? { ...started, timeIndex } : block;
}

/** Whether the row's time goes back into the first half of the block's, as when a second gauge's history begins. */
function startsOver({ start, last, timeIndex, count }, row) {
  const [first, latest, next] = [start, last, row].map(({ cells }) => splitTime(cells[timeIndex]));
  const orders = ['dmy', 'mdy', 'ymd'].map((order) => [first, latest, next].map((time) => wallTimeOf(time, order)));
  const possible = orders.filter((times) => !times.some(Number.isNaN));
  return count > 1 && possible.length > 0 && possible.every(([a, b, c]) => a !== b && (c - a) / (b - a) < 0.5);
}
