/** Drops floating-point dust, so that 0.5 − 0.012 is 0.488. Nine decimals are far below any gauge's resolution. */
export const tidy = (number) => Math.round(number * 1e9) / 1e9 + 0;

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** Reads a typed number with a decimal point or comma. Blank gives null, and anything else that is no number NaN. */
export function parseDecimal(text) {
  const typed = text.trim().replace(/^[−–]/, '-');
  if (typed === '') return null;
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}
