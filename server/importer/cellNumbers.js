import { parseDecimal } from '../../domain/numbers.js';

const PLAIN = /^-?\d+(\.\d+)?$/;
const WITH_UNIT = /^(.*[\d)-])\s*([\p{L}°%"][\p{L}°%/ ]*)$/u;
const GROUPED = {
  point: /^[+-]?[1-9]\d{0,2}([,' ]\d{3})+(\.\d+)?$/,
  comma: /^[+-]?[1-9]\d{0,2}([.' ]\d{3})+(,\d+)?$/,
};
const LONGEST_NUMBER = 60;
const NO_NUMBER = { number: NaN };

/**
 * A cell as `{number, unit}`, where `unit` is any that was typed after it and `number` is NaN if there is none.
 * `decimalMark` (`point` or `comma`) settles whether 1,234 is over a thousand.
 */
export function readNumber(cell = '', decimalMark = 'point') {
  if (typeof cell === 'number') return { number: cell };
  if (decimalMark === 'point' && PLAIN.test(cell)) return { number: Number(cell) };
  if (cell === '' || cell.length > LONGEST_NUMBER) return NO_NUMBER;

  const text = cell.replace('º', '°').normalize('NFKC').replace(/[−–]/, '-');
  const [, figure = text, unit] = WITH_UNIT.exec(text) ?? [];
  const signed = figure.replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2');
  const ungrouped = GROUPED[decimalMark].test(signed)
    ? signed.replace(decimalMark === 'point' ? /[,' ]/g : /[.' ]/g, '')
    : signed;
  const number = parseDecimal(ungrouped);
  return Number.isFinite(number) ? { number, unit } : NO_NUMBER;
}

export const isNumber = (cell) => ['point', 'comma'].some((mark) => !Number.isNaN(readNumber(cell, mark).number));

/** The decimal mark that these cells show beyond doubt more often than the other, or null. */
export function decimalMarkOf(cells) {
  let lead = 0;
  for (const cell of cells) {
    if (typeof cell !== 'string' || !isNumber(cell) || isInDoubt(cell)) continue;
    const mark = /([.,])[^.,]*$/.exec(cell)?.[1];
    if (mark) lead += mark === '.' ? 1 : -1;
  }
  return lead === 0 ? null : lead > 0 ? 'point' : 'comma';
}

export const isInDoubt = (cell) =>
  readNumber(cell, 'point').number !== readNumber(cell, 'comma').number && /^\D*\d{1,3}[.,]\d{3}\D*$/.test(cell);
