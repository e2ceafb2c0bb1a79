import { groupBy, indexById } from '../../../domain/collections.js';
import { gauges as gaugeTable } from '../../data/gauges.js';
import { readings } from '../../data/readings.js';
import { judgeReadings } from '../alerts/judge.js';
import { scheduleVerdict } from '../analysis.js';
import { borrowFromSensors } from '../conditions/nearbySensors.js';
import { scheduleWeather } from '../conditions/weather.js';
import { differ } from '../differ.js';
import { republishDerived } from '../feed/republish.js';
import { markAllStale, markStale } from '../series/stale.js';
import { isLoggedSource } from '../../../domain/readings.js';
import { summarise, SUMMARY_FIELDS } from './summary.js';

const COMPENSATION_FIELDS = ['type', 'baseLengthMm', 'alphaPerC', 'refTempC'];
const MOVEMENT_FIELDS = ['baseline', 'replacements'];

async function writeReadings(transaction, gauges, changes, publish) {
  const [added, edited, erased] = [[], [], []];
  for (const { before, after } of changes) {
    if (!after) {
      erased.push(before.id);
      continue;
    }
    const inFeed = publish || after.seq != null || !isLoggedSource(after.source);
    after.siteId = inFeed ? gauges.get(after.gaugeId).siteId : null;
    if (inFeed) transaction.publish(readings, after);
    (before ? edited : added).push(after);
  }
  await readings.insert(transaction.db, added);
  await readings.upsert(transaction.db, edited);
  if (erased.length > 0) await readings.deleteWhere(transaction.db, 'id', erased);
}

async function saveGauges(transaction, outcomes, edits) {
  const [added, edited, summarised] = [[], [], []];
  for (const { gauge, was } of outcomes) (!was ? added : edits.has(gauge.id) ? edited : summarised).push(gauge);
  await transaction.insert(gaugeTable, added);
  await transaction.save(gaugeTable, edited);
  await transaction.update(gaugeTable, summarised, [...SUMMARY_FIELDS, 'stale']);
}

/**
 * The one way in which readings are written. It keeps their gauges' summaries and rollups right, looks up missing
 * conditions and judges thresholds, all in the caller's transaction.
 *
 * `gauges` maps ids to rows read under the site's lock; those concerned are updated in place and saved. `changes` are
 * `{before, after}` of whole rows: `before` is null for a new reading, and `after` is null to erase one that is not in
 * the feed. Options: `gaugeChanges`, as `{before, after}`, are edits of gauges to save in the same step; `publish` puts
 * sensor and imported readings in the feed; `latestOnly` has thresholds judge only each gauge's latest reading, and
 * `judge: false` leaves them for the last step of a bulk write. `ruleChanges` are a sync's changes to thresholds.
 */
export async function recordReadings(
  transaction,
  gauges,
  changes,
  { gaugeChanges = [], ruleChanges, publish, latestOnly, judge = true } = {},
) {
  const byGauge = groupBy(changes, ({ before, after }) => (after ?? before).gaugeId);
  const edits = indexById(gaugeChanges.map(({ before, after }) => ({ id: after.id, before })));
  const outcomes = [...new Set([...edits.keys(), ...byGauge.keys()])].map((id) => ({
    gauge: gauges.get(id),
    was: edits.has(id) ? edits.get(id).before : { ...gauges.get(id) },
    changes: byGauge.get(id) ?? [],
  }));
  if (outcomes.length === 0) return;

  await borrowFromSensors(transaction, gauges, changes);
  await writeReadings(transaction, gauges, changes, publish);
  await summarise(transaction.db, outcomes);

  for (const outcome of outcomes) {
    const { gauge, was } = outcome;
    const hadReadings = was !== null && was.readingCount + was.pendingCount > 0;
    outcome.recomputed = hadReadings && differ(was, gauge, [...COMPENSATION_FIELDS, ...MOVEMENT_FIELDS]);
    if (hadReadings && differ(was, gauge, COMPENSATION_FIELDS)) markAllStale(transaction, gauge);
    markStale(transaction, gauge, outcome.changes);
    const written = outcome.changes.map(({ after }) => after);
    scheduleWeather(transaction, gauge, written);
    scheduleVerdict(transaction, outcome);
    if (outcome.recomputed) await republishDerived(transaction, gauge);
  }
  await saveGauges(transaction, outcomes, edits);

  if (judge) await judgeReadings(transaction, outcomes, { latestOnly, ruleChanges });
}
