/** Drops floating-point dust, so that 0.5 − 0.012 is 0.488. Nine decimals are far below any gauge's resolution. */
export const tidy = (number) => Math.round(number * 1e9) / 1e9 + 0;

const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

// Minus signs; the Arabic, full-width and ideographic signs and separators; the marks that set a text's direction.
const LATIN_SIGNS = {
  '−': '-',
  '–': '-',
  '－': '-',
  '＋': '+',
  '٫': '.',
  '،': ',',
  '．': '.',
  '，': ',',
  '。': '.',
  '\u200e': '',
  '\u200f': '',
  '\u061c': '',
};

function latinOf(character) {
  const codePoint = character.codePointAt(0);
  if (!isDigit(codePoint)) return LATIN_SIGNS[character] ?? character;
  // Unicode keeps each script's digits together, from 0 to 9.
  let zero = codePoint;
  while (isDigit(zero - 1)) zero--;
  return String((codePoint - zero) % 10);
}

/** A text with the digits and signs of any keyboard as ASCII: "١٫٥" and "１．５" are "1.5". */
export const latinFigures = (text) => text.replace(/\P{ASCII}/gu, latinOf);

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** Reads a typed number with a decimal point or comma. Blank gives null, and anything else that is no number NaN. */
export function parseDecimal(text) {
  const typed = latinFigures(text).trim();
  if (typed === '') return null;
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}
