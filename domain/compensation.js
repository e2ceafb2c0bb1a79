import { GAUGE_TYPES } from './gauges.js';
import { tidy } from './numbers.js';

/** Millimetres by which the base length grows per °C, or null where compensation does not apply. */
export function expansionPerDegree(gauge) {
  if (!GAUGE_TYPES[gauge.type].compensated || gauge.baseLengthMm == null) return null;
  return gauge.alphaPerC * gauge.baseLengthMm;
}

/** The value at the gauge's reference temperature. It is always derived, so it can never be out of date. */
export function compensate(gauge, { value, tempC }) {
  const perDegree = expansionPerDegree(gauge);
  if (perDegree === null || tempC == null) return null;
  return tidy(value - perDegree * (tempC - gauge.refTempC));
}
