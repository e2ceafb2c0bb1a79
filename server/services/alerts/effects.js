import { distinct } from '../../../domain/collections.js';
import { MIN_RATE_SPAN, RATE_PERIOD, rateReference } from '../../../domain/rate.js';
import { isCounted } from '../../../domain/readings.js';
import { RULE_SERIES } from '../../../domain/thresholds.js';
import { byTakenAt } from '../../../domain/time.js';
import { pointsPage, readingsAround } from '../../data/readings.js';
import { mergeSpans } from '../series/spans.js';
import { bracket } from './points.js';

const READINGS_PER_PAGE = 5000;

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

/** A gauge's approved readings between two times, both included. */
async function readingsBetween(db, gaugeId, [from, to]) {
  const readings = [];
  for (;;) {
    const page = await pointsPage(db, gaugeId, { from, to, after: readings.at(-1), limit: READINGS_PER_PAGE });
    readings.push(...page);
    if (page.length < READINGS_PER_PAGE) return readings;
  }
}

/**
 * The other readings whose rate is, or was, taken against one of these changed readings. A reading is the nearest only
 * to times between its two neighbours, so its dependants lie 30 days after those.
 */
export async function rateDependants(db, gauge, { arrived, revised }) {
  const end = gauge.latest?.takenAt ?? -Infinity;
  const times = distinct([...arrived, ...revised], 'takenAt').filter((time) => time + MIN_RATE_SPAN <= end);
  const targets = times.flatMap((time) => [time - 1, time]).map((at) => ({ gaugeId: gauge.id, at }));
  const nearby = (await readingsAround(db, targets)).get(gauge.id) ?? [];
  const spans = times.map((time) => {
    const before = bracket(nearby, time - 1).find(({ takenAt }) => takenAt < time)?.takenAt ?? -Infinity;
    const after = bracket(nearby, time).find(({ takenAt }) => takenAt > time)?.takenAt ?? Infinity;
    return [Math.max(time + MIN_RATE_SPAN, before + RATE_PERIOD), Math.min(end, after + RATE_PERIOD)];
  });
  const candidates = [];
  for (const span of mergeSpans(spans.filter(([from, to]) => from <= to))) {
    candidates.push(await readingsBetween(db, gauge.id, span));
  }

  const changedIds = new Set(distinct([...arrived, ...revised], 'id'));
  const references = [...nearby, ...revised].sort(byTakenAt);
  return candidates.flat().filter((reading) => {
    const reference = rateReference(reading, bracket(references, reading.takenAt - RATE_PERIOD));
    return !changedIds.has(reading.id) && changedIds.has(reference?.id);
  });
}
