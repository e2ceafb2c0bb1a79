import { z } from 'zod';
import { numberBetween, text } from '../../domain/schemas/fields.js';
import { pick } from './records.js';

const MOST_AT_ONCE = 1000;
const GAUGE_FIELDS = [
  'siteId',
  'type',
  'kind',
  'model',
  'unit',
  'baseLengthMm',
  'alphaPerC',
  'refTempC',
  'indoor',
  'factor',
  'resolution',
];
const THRESHOLD_FIELDS = ['level', 'action', 'series', 'op', 'value', 'recipients', 'enabled', 'resetMargin'];

const whole = (min, max) => numberBetween(min, max).int('Must be a whole number');

export const patternSchema = z.object({
  stem: text(110),
  first: whole(0, 1_000_000),
  digits: whole(1, 6).default(1),
  count: whole(1, MOST_AT_ONCE),
  zoneId: z.string().nullable(),
  withThresholds: z.boolean(),
});

/** Carries on from a label: after "F-01" comes "F-02", or the first number that no label in `taken` has passed. */
export function nextInSeries(label, taken) {
  const split = (name) => /^(.*?)(\d{1,6})$/.exec(name)?.slice(1) ?? [`${name} `, 1];
  const [stem, own] = split(label);
  const numbers = [label, ...taken].map(split).filter(([other]) => other === stem);
  return { stem, first: Math.max(...numbers.map(([, number]) => Number(number))) + 1, digits: String(own).length };
}

export const labelsOf = ({ stem, first, count, digits }) =>
  Array.from({ length: count }, (_, index) => `${stem}${String(first + index).padStart(digits, '0')}`.trim());

/** The new gauges and their thresholds. Readings, baseline, zero, position and sensor belong to the original alone. */
export function copiesOf(gauge, thresholds, pattern, newId) {
  return labelsOf(pattern).flatMap((label) => {
    const id = newId();
    const rules = pattern.withThresholds ? thresholds : [];
    return [
      { entity: 'gauge', id, fields: { ...pick(gauge, GAUGE_FIELDS), label, zoneId: pattern.zoneId } },
      ...rules.map((rule) => ({ entity: 'threshold', fields: { ...pick(rule, THRESHOLD_FIELDS), gaugeId: id } })),
    ];
  });
}
