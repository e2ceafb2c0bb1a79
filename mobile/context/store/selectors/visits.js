import { levelOfRule, levelReached } from '../../../../domain/levels.js';
import { changeBetween } from '../../../../domain/movement.js';
import { isStud } from '../../../../domain/points.js';
import { rateAt } from '../../../../domain/rate.js';
import { withResults } from '../../../../domain/stops.js';
import { judge } from '../../../../domain/thresholds.js';
import { byTakenAt } from '../../../../domain/time.js';
import { isOfVisit, joinVisits } from '../../../../domain/visits.js';
import { counts, selectDetails } from './details.js';
import { selectRules } from './levels.js';
import { createMemo, NONE } from './memo.js';
import { selectReadings } from './readings.js';
import { selectGroup, selectRecord } from './records.js';

const rememberVisits = createMemo();
const rememberReadings = createMemo();

/** A site's visits, newest first, as `joinVisits` makes them. */
export function selectVisits(state, siteId) {
  const parts = selectGroup(state, 'visit', 'siteId', siteId);
  return rememberVisits(parts, NONE, () => joinVisits(parts));
}

/** A gauge's readings that count and were taken on this visit, newest first, as far as they are in memory. */
export function selectVisitReadings(state, visit, gaugeId) {
  const gauge = selectRecord(state, 'gauge', gaugeId);
  if (!gauge) return NONE;
  const details = selectDetails(state, gauge);
  const spans = visit.parts.flatMap(({ id, startedAt, endedAt }) => [id, startedAt, endedAt]);
  return rememberReadings(details, spans, () => details.readings.filter((one) => counts(one) && isOfVisit(visit, one)));
}

/** The worst limit that each of a stop's entries is outside, saved or not, as `{gauge, rule, level, value}`. */
export function selectCrossings(state, stop, entries) {
  return withResults(stop, entries).flatMap(({ gauge, reading }) => {
    const rules = selectRules(state, gauge);
    const needsRate = rules.some(({ series }) => series === 'rate');
    const rate = needsRate ? rateAt(gauge, reading, selectReadings(state, gauge.id).filter(counts)) : null;
    const [rule] = levelReached(gauge, rules, reading, rate).passed;
    return rule ? { gauge, rule, level: levelOfRule(rule), value: judge(rule, gauge, reading, rate).value } : NONE;
  });
}

/** What a stop had moved by on this visit since the reading before it, as `{gauge, change, since}`. */
export function selectChanges(state, visit, stop) {
  const earlier = stop.entries.flatMap(({ gauge, reading }) => {
    const isBefore = (other) => counts(other) && byTakenAt(other, reading) < 0 && !isOfVisit(visit, other);
    const before = selectReadings(state, gauge.id).find(isBefore);
    return before ? { gauge, reading: before } : NONE;
  });
  const previous = new Map(withResults(stop, earlier).map(({ gauge, reading }) => [gauge.id, reading]));
  return withResults(stop, stop.entries)
    .filter(({ gauge }) => previous.has(gauge.id) && !isStud(gauge))
    .map(({ gauge, reading }) => {
      const before = previous.get(gauge.id);
      return { gauge, change: changeBetween(gauge, before, reading), since: before.takenAt };
    });
}
