/** A value for each item. `Float64Array.from` does the same many times more slowly. */
export function columnOf(items, valueOf) {
  const column = new Float64Array(items.length);
  for (let i = 0; i < items.length; i++) column[i] = valueOf(items[i], i);
  return column;
}

/** For short lists of any kind. `dot` is kept to columns, because a loop that sees one type runs much faster. */
export function weightedSum(numbers, weights) {
  let sum = 0;
  for (let i = 0; i < numbers.length; i++) sum += numbers[i] * weights[i];
  return sum;
}

export function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

/**
 * Least squares of the last of `columns` on the others, given the `product` of any two and their length. It solves the
 * normal equations with the sweep operator. A column that repeats earlier ones, as the annual cycle does for readings
 * taken on the same date each year, gets a coefficient of zero.
 */
export function solve(columns, product, count) {
  const size = columns.length - 1;
  const table = columns.map(() => []);
  for (let row = 0; row <= size; row++) {
    for (let column = 0; column <= row; column++)
      table[column][row] = table[row][column] = product(columns[row], columns[column]);
  }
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
  const squaredError = Math.max(table.pop()[size], 0);
  const coefficients = table.map((cells) => cells.pop());
  return { coefficients, inverse: table, squaredError, freedom: count - rank, logDeterminant };
}

// Plain loops, because a phone interprets this hundreds of times for one verdict.
function sweep(table, k) {
  const own = table[k];
  const size = own.length;
  const pivot = own[k];
  own[k] = 1;
  for (let column = 0; column < size; column++) own[column] /= pivot;
  for (let row = 0; row < size; row++) {
    if (row === k) continue;
    const cells = table[row];
    const factor = cells[k];
    cells[k] = 0;
    for (let column = 0; column < size; column++) cells[column] -= factor * own[column];
  }
}

/** The variance of a weighted sum of a solution's coefficients, for errors of variance 1. */
export const varianceOf = ({ inverse }, weights) =>
  weightedSum(
    inverse.map((row) => weightedSum(row, weights)),
    weights,
  );

/** The sum of `terms`, each a function of a day, times their coefficients. */
export const sumOf = (terms, coefficients) => (day) =>
  terms.reduce((sum, term, index) => sum + coefficients[index] * term(day), 0);

export const LEVEL = () => 1;

/** Ordinary least squares of `valueOf(day)` on `terms`, as a spreadsheet would do it. */
export function regress(days, terms, valueOf) {
  const columns = [...terms, valueOf].map((term) => columnOf(days, term));
  const solution = solve(columns, dot, days.length);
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

/** The standard deviation of independent errors, from how far each residual typically is from the mean of its neighbours. */
export function roughness(residuals) {
  const kinks = residuals.slice(2).map((next, i) => Math.abs(residuals[i + 1] - (residuals[i] + next) / 2));
  return 1.21 * median(kinks);
}
