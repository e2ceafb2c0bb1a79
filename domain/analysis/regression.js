/** A value for each item. `Float64Array.from` does the same many times more slowly. */
export function columnOf(items, valueOf) {
  const column = new Float64Array(items.length);
  for (let i = 0; i < items.length; i++) column[i] = valueOf(items[i], i);
  return column;
}

/** For short lists of any kind. `dot` is kept to columns, because a loop that sees one type runs much faster. */
export const weightedSum = (numbers, weights) => numbers.reduce((sum, number, i) => sum + number * weights[i], 0);

export function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

/** The sum of `columns`, each multiplied by its weight. */
export function combine(columns, weights, length = columns[0].length) {
  const sum = new Float64Array(length);
  columns.forEach((column, c) => {
    for (let i = 0; i < length; i++) sum[i] += weights[c] * column[i];
  });
  return sum;
}

/**
 * Solves the normal equations with the sweep operator. A column that repeats earlier ones, as the annual cycle does
 * for readings taken on the same date each year, gets a coefficient of zero.
 */
export function solve(columns, values) {
  const size = columns.length;
  const all = [...columns, values];
  const table = all.map((a, row) => all.map((b, column) => (column < row ? 0 : dot(a, b))));
  table.forEach((cells, row) => cells.forEach((cell, column) => column > row && (table[column][row] = cell)));
  const squares = table.map((cells, row) => cells[row]);
  let logDeterminant = 0;
  let rank = 0;
  for (let k = 0; k < size; k++) {
    const pivot = table[k][k];
    if (pivot <= 1e-9 * squares[k]) {
      table[k].fill(0);
      for (const cells of table) cells[k] = 0;
      continue;
    }
    sweep(table, k);
    logDeterminant += Math.log(pivot);
    rank++;
  }
  const rows = table.slice(0, size);
  return {
    coefficients: rows.map((cells) => cells[size]),
    inverse: rows.map((cells) => cells.slice(0, size)),
    squaredError: Math.max(table[size][size], 0),
    freedom: values.length - rank,
    logDeterminant,
  };
}

function sweep(table, k) {
  const pivot = table[k][k];
  table[k] = table[k].map((cell, column) => (column === k ? 1 : cell) / pivot);
  table.forEach((cells, row) => {
    if (row === k) return;
    const factor = cells[k];
    cells[k] = 0;
    table[k].forEach((cell, column) => (cells[column] -= factor * cell));
  });
}

/** The sum of `terms`, each a function of a day, times their coefficients. */
export const sumOf = (terms, coefficients) => (day) =>
  terms.reduce((sum, term, index) => sum + coefficients[index] * term(day), 0);

export const LEVEL = () => 1;

/** Ordinary least squares of `valueOf(day)` on `terms`, as a spreadsheet would do it. */
export function regress(days, terms, valueOf) {
  const solution = solve(
    terms.map((term) => columnOf(days, term)),
    columnOf(days, valueOf),
  );
  return { ...solution, predict: sumOf(terms, solution.coefficients) };
}

export const median = (numbers) => Float64Array.from(numbers).sort()[numbers.length >> 1] ?? 0;

export const rangeOf = (numbers) => numbers.reduce((a, b) => Math.max(a, b)) - numbers.reduce((a, b) => Math.min(a, b));

/** The item that scores least. */
export function least(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.reduce((best, score, index) => (score < scores[best] ? index : best), 0)];
}

/** Student's t for a two-sided 95% interval, within 1% of the tables. */
export const studentT95 = (freedom) =>
  [12.71, 4.3][freedom - 1] ?? 1.96 + 2.37 / freedom + 2.82 / freedom ** 2 + 3.4 / freedom ** 3;
