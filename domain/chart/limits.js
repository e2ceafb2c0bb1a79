import { movementOf } from '../movement.js';

const SERIES_NAMES = { movement: '', raw: 'raw ', compensated: 'compensated ' };
const LEVELS = { amber: { name: 'Amber', color: 'warning' }, red: { name: 'Red', color: 'danger' } };
const SIDES = { gt: [1], lt: [-1], absGt: [1, -1] };

/**
 * A gauge's enabled rules (`{series, op, value, level}`) as a chart's limits; a rate has none. They stand on the axis of
 * `line`, by the scale of the instrument now fitted. Of the two sides of an absolute limit, the one further from the
 * latest value is `optional`: it does not stretch the axis.
 */
export function limitsOf(gauge, rules, { unit, change }) {
  const movementAtZero = movementOf(gauge, { value: 0, takenAt: Infinity });
  const onAxis = (value, isMovement) => value + (Number(Boolean(change)) - Number(isMovement)) * movementAtZero;
  const distance = ({ y }) => Math.abs(y - onAxis(gauge.latest?.value ?? 0, false));
  return rules
    .filter(({ enabled, series }) => enabled && series in SERIES_NAMES && (series !== 'movement' || gauge.baseline))
    .flatMap(({ series, op, value, level }) => {
      const { name, color } = LEVELS[level ?? 'red'];
      const isMovement = series === 'movement';
      const sides = SIDES[op].map((side) => {
        const limit = op === 'absGt' ? side * value : value;
        const figure = isMovement ? unit.formatChange(limit) : unit.format(limit);
        return { y: onAxis(limit, isMovement), label: `${name} limit ${SERIES_NAMES[series]}${figure}`, color, side };
      });
      return sides.sort((a, b) => distance(a) - distance(b)).map((limit, index) => ({ ...limit, optional: index > 0 }));
    });
}
