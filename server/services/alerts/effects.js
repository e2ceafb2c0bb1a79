import { anchorsAfter } from '../../../domain/movement.js';
import { MIN_RATE_SPAN, RATE_PERIOD, rateReference } from '../../../domain/rate.js';
import { RULE_SERIES } from '../../../domain/thresholds.js';
import { byTakenAt } from '../../../domain/time.js';
import { readingsAround } from '../../data/readings.js';
import { isCounted } from '../../../domain/readings.js';
import { bracket } from './points.js';
import { readingsBetween } from './window.js';

/**
 * What changes to readings mean for one series. `arrived` are readings that have a new value in it, and `revised` are
 * the old versions of those that have lost the one they had. A new comment is neither.
 */
export function effectsOn(series, gauge, changes) {
  const { valueOf } = RULE_SERIES[series === 'rate' ? 'raw' : series];
  const valueIn = (reading) => (isCounted(reading) ? valueOf(gauge, reading) : null);
  const effects = { arrived: [], revised: [] };
  for (const { before, after } of changes) {
    const [was, is] = [valueIn(before), valueIn(after)];
    if (was === is && before?.takenAt === after?.takenAt) continue;
    if (was !== null) effects.revised.push(before);
    if (is !== null) effects.arrived.push(after);
  }
  return effects;
}

/** Whether a reading that other readings' values are counted from was corrected: the baseline, or a replacement. */
export function correctsAnchor(series, gauge, { arrived, revised }) {
  if (series !== 'movement' && series !== 'rate') return false;
  const revisedIds = new Set(revised.map(({ id }) => id));
  return arrived.some((reading) => revisedIds.has(reading.id) && anchorsAfter(gauge, reading) !== null);
}

/** The other readings whose rate is, or was, taken against one of these changed readings. */
export async function rateDependants(db, gauge, { arrived, revised }) {
  const changed = [...arrived, ...revised].sort(byTakenAt);
  const [first, last] = [changed[0].takenAt, changed.at(-1).takenAt];
  const targets = [first - 1, last].map((at) => ({ gaugeId: gauge.id, at }));
  const neighbours = (await readingsAround(db, targets)).get(gauge.id) ?? [];
  // A reading is the reference only for times between its two neighbours.
  const before = neighbours.findLast(({ takenAt }) => takenAt < first);
  const after = neighbours.find(({ takenAt }) => takenAt > last);
  const from = Math.max(first + MIN_RATE_SPAN, before ? before.takenAt + RATE_PERIOD : -Infinity);
  const candidates = await readingsBetween(db, gauge.id, from, after && after.takenAt + RATE_PERIOD);
  if (candidates.length === 0) return [];

  const changedIds = new Set(changed.map(({ id }) => id));
  const stored = await readingsBetween(db, gauge.id, before?.takenAt ?? first, after?.takenAt ?? last);
  const references = [...stored, ...revised].sort(byTakenAt);
  return candidates.filter((reading) => {
    const reference = rateReference(reading, bracket(references, reading.takenAt - RATE_PERIOD));
    return !changedIds.has(reading.id) && changedIds.has(reference?.id);
  });
}
