import { sql } from 'kysely';
import { builtOnce } from './builtOnce.js';
import { isAnyOf, tableOf } from './dialect.js';
import { defineFeedTable } from './table.js';

/** Later than any reading. */
export const END_OF_TIME = Number.MAX_SAFE_INTEGER;

/**
 * An alert says what happened with a `code` and `params` (see domain/alerts.js), and `message` is that in metric units.
 * One from a rule names its threshold or trigger in `thresholdId`. It keeps the `rule`, `level` and `action` as they were
 * when it fired, its cause (`readingId`, `takenAt` and `value`) and the `run` of readings that it stands for (see
 * domain/runs.js). Runs are found by `runEnd`, which for an open one is `END_OF_TIME`.
 */
export const alerts = defineFeedTable(
  'alert',
  'alerts',
  {
    gaugeId: 'plain',
    thresholdId: 'plain',
    kind: 'plain',
    code: 'plain',
    params: 'json',
    value: 'plain',
    message: 'plain',
    rule: 'json',
    level: 'plain',
    action: 'plain',
    readingId: 'plain',
    takenAt: 'time',
    run: 'json',
    runEnd: 'time',
    acknowledgedBy: 'user',
    acknowledgedAt: 'time',
    note: 'plain',
    remindAt: 'time',
    reminders: 'plain',
    withdrawnAt: 'time',
    // When a sensor's trouble was over.
    endedAt: 'time',
    createdAt: 'time',
  },
  { hidden: ['run', 'runEnd', 'remindAt', 'reminders'] },
);

/** For each `{ruleId, gaugeId, since}`, the alerts whose runs reach that time or later. */
export const alertsRunningSince = builtOnce(
  (db, wanted) =>
    // A cross join tells SQLite to start from what is wanted.
    db
      .selectFrom(tableOf(db, 'wanted', { ruleId: 'uuid', gaugeId: 'uuid', since: 'bigint' }, wanted))
      .crossJoin('alerts')
      .selectAll('alerts')
      .whereRef('alerts.thresholdId', '=', 'wanted.ruleId')
      .whereRef('alerts.gaugeId', '=', 'wanted.gaugeId')
      .whereRef('alerts.runEnd', '>=', 'wanted.since'),
  alerts.decode,
);

/** A rule's alerts on a gauge whose runs end between two times, and the next, which may have begun by then. */
export function alertsRunningBetween(db, ruleId, gaugeId, { from = -END_OF_TIME, to = END_OF_TIME } = {}) {
  const ofRule = db.selectFrom('alerts').where('thresholdId', '=', ruleId).where('gaugeId', '=', gaugeId);
  const nextEnd = ofRule.select('runEnd').where('runEnd', '>', to).orderBy('runEnd').limit(1);
  const upTo = sql`coalesce(${nextEnd}, ${to})`;
  return alerts.all(ofRule.selectAll().where('runEnd', '>=', from).where('runEnd', '<=', upTo));
}

/** The rule's alerts stay, but no longer stand for any readings. */
export const forgetRuns = (db, ruleId) =>
  db
    .updateTable('alerts')
    .set({ run: null, runEnd: null })
    .where('thresholdId', '=', ruleId)
    .where('runEnd', 'is not', null)
    .execute();

export const alertsToRemindOf = (db, siteId, limit) =>
  alerts.all(
    alerts.select(db).where('siteId', '=', siteId).where('remindAt', 'is not', null).orderBy('remindAt').limit(limit),
  );

/** The alerts about sensors on these sites that are not yet over. */
export function sensorAlertsInForce(db, siteIds) {
  const onSites = alerts
    .select(db)
    .where(isAnyOf(db, 'siteId', siteIds))
    .where('seq', 'is not', null);
  return alerts.all(onSites.where('kind', '!=', 'threshold').where('endedAt', 'is', null));
}
