import { isDeepStrictEqual } from 'node:util';
import { describeAlert } from '../../../domain/alerts.js';
import { groupBy } from '../../../domain/collections.js';
import { byTakenAt } from '../../../domain/time.js';
import { alerts, alertsRunningBetween, alertsRunningSince, END_OF_TIME } from '../../data/alerts.js';
import { differ } from '../differ.js';
import { raiseAlerts } from './raise.js';

/**
 * The alerts of one rule on one gauge, as the `runs` of domain/runs.js, to be changed and then given to `saveLedgers`.
 * A sensor that hovers at a limit gathers thousands, so only those near the readings in question are loaded.
 */
class Ledger {
  #runsByAlert = new Map();
  runs = [];

  constructor(rule, gauge, rows) {
    Object.assign(this, { rule, gauge });
    for (const alert of rows) this.#runOf(alert);
  }

  #runOf(alert) {
    if (!this.#runsByAlert.has(alert.id)) {
      const run = { ...alert.run, cause: { id: alert.readingId, takenAt: alert.takenAt, value: alert.value }, alert };
      this.#runsByAlert.set(alert.id, run);
      this.runs.push(run);
    }
    return this.#runsByAlert.get(alert.id);
  }

  /** Adds the stored runs that touch `{from, to}`, or all of them, and gives those. */
  async load(db, range) {
    return (await alertsRunningBetween(db, this.rule.id, this.gauge.id, range)).map((alert) => this.#runOf(alert));
  }
}

/** In one query, a ledger for each `{rule, gauge, was}`, holding the runs at the latest reading as it is and as it was. */
export async function openLedgers(db, pairs) {
  const timeOfLatest = (gauge) => gauge?.latest?.takenAt ?? END_OF_TIME;
  const wanted = pairs.map(({ rule, gauge, was }) => ({
    ruleId: rule.id,
    gaugeId: gauge.id,
    since: Math.min(timeOfLatest(gauge), timeOfLatest(was)),
  }));
  const rows = groupBy(await alertsRunningSince(db, wanted), ({ thresholdId, gaugeId }) => thresholdId + gaugeId);
  return pairs.map(({ rule, gauge }) => new Ledger(rule, gauge, rows.get(rule.id + gauge.id) ?? []));
}

const columnsOf = ({ first, last, cause }) => ({
  readingId: cause.id,
  takenAt: cause.takenAt,
  value: cause.value,
  run: first && { first, last },
  runEnd: first && (last?.takenAt ?? END_OF_TIME),
});

function newAlert({ id, series, op, value, level, action, recipients }, gauge, run) {
  const fromRule = { thresholdId: id, rule: { series, op, value }, level, action, recipients };
  return { gauge, kind: 'threshold', code: 'limit_crossed', ...fromRule, ...columnsOf(run) };
}

/** Writes only what has changed, and sends phones only what they can see. */
export async function saveLedgers(transaction, ledgers) {
  const [raised, reworded, resized] = [[], [], []];
  for (const { rule, gauge, runs } of ledgers) {
    for (const run of runs) {
      if (!run.alert) {
        if (!run.withdrawn) raised.push(newAlert(rule, gauge, run));
        continue;
      }
      const alert = { ...run.alert, ...columnsOf(run), withdrawnAt: run.withdrawn ? transaction.now : null };
      if (differ(alert, run.alert, ['readingId', 'takenAt', 'value', 'withdrawnAt'])) {
        reworded.push({ ...alert, message: describeAlert(alert, gauge) });
      } else if (!isDeepStrictEqual(alert.run, run.alert.run)) resized.push(alert);
    }
  }
  await alerts.update(transaction.db, resized, ['run', 'runEnd']);
  await transaction.save(alerts, reworded);
  await raiseAlerts(transaction, raised.sort(byTakenAt));
}
