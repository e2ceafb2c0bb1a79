export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;
export const rms = (values) => Math.sqrt(mean(values.map((value) => value * value)));

export const quantile = (values, share) => Float64Array.from(values).sort()[Math.floor(share * values.length)];
export const median = (values) => quantile(values, 0.5);

/** `from`, `from + step` and so on, up to `to`. */
export function steps(from, to, step) {
  const values = [];
  for (let index = 0; index * step <= to - from + 1e-9; index++) values.push(from + index * step);
  return values;
}

/** The coefficients that best give each row's `target` from its `terms`, by the normal equations. */
export function leastSquares(rows) {
  const size = rows[0].terms.length;
  const system = Array.from({ length: size }, () => new Float64Array(size + 1));
  for (const { terms, target } of rows) {
    terms.forEach((term, i) => [...terms, target].forEach((other, j) => (system[i][j] += term * other)));
  }
  system.forEach((pivot, i) => {
    for (const row of system) {
      if (row === pivot) continue;
      const factor = row[i] / pivot[i];
      for (let j = i; j <= size; j++) row[j] -= factor * pivot[j];
    }
  });
  return system.map((row, i) => row[size] / row[i]);
}

/** Least squares, and again without the rows that missed by far more than most: a scratch must not bend the fit. */
export function trimmedLeastSquares(rows) {
  const first = leastSquares(rows);
  const misses = rows.map(({ terms, target }) => Math.abs(sum(terms.map((term, i) => term * first[i])) - target));
  const limit = 4 * median(misses);
  return leastSquares(rows.filter((_, at) => !(misses[at] > limit)));
}

/** Siegel's repeated-median line through `[x, y]` points: up to half of them may lie anywhere. */
export function robustLine(points) {
  const slopeFrom = ([x0, y0]) => median(points.filter(([x]) => x !== x0).map(([x, y]) => (y - y0) / (x - x0)));
  const slope = median(points.map(slopeFrom));
  return { slope, intercept: median(points.map(([x, y]) => y - slope * x)) };
}
