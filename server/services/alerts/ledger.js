import { isDeepStrictEqual } from 'node:util';
import { openRunOf } from '../../../domain/runs.js';
import { describeCrossing } from '../../../domain/thresholds.js';
import { byTakenAt } from '../../../domain/time.js';
import { displayUnit } from '../../../domain/units.js';
import { alerts, alertsWithRuns } from '../../data/alerts.js';
import { thresholds } from '../../data/thresholds.js';
import { raiseAlerts } from './raise.js';

/** A rule's alerts as the runs of domain/runs.js, to be changed and then given to `saveLedgers`. */
export async function openLedger(db, rule, gauge) {
  const runs = (await alertsWithRuns(db, rule.id)).map((alert) => {
    // What the rule found while it watched something else says nothing about it now.
    const current = alert.rule.series === rule.series && alert.rule.op === rule.op;
    const cause = { id: alert.readingId, takenAt: alert.takenAt, value: alert.value };
    return { ...(current ? alert.run : { first: null, last: null }), cause, alert };
  });
  return { rule, gauge, runs };
}

const spanOf = ({ first, last }) => first && { first, last };

const causeColumns = (gauge, rule, cause) => ({
  readingId: cause.id,
  takenAt: cause.takenAt,
  value: cause.value,
  message: describeCrossing(rule, cause.value, displayUnit(gauge.unit)),
});

function newAlert({ rule: { id, series, op, value, recipients }, gauge }, run) {
  const rule = { series, op, value };
  const columns = { thresholdId: id, rule, run: spanOf(run), ...causeColumns(gauge, rule, run.cause) };
  return { gauge, kind: 'threshold', recipients, ...columns };
}

/** Writes only what has changed, and sends phones only what they can see. */
export async function saveLedgers(transaction, ledgers) {
  const [raised, shown, hidden, rules] = [[], [], [], []];
  for (const ledger of ledgers) {
    const { rule, gauge, runs } = ledger;
    for (const run of runs) {
      const { alert } = run;
      if (!alert) {
        raised.push(newAlert(ledger, run));
        continue;
      }
      const withdrawnAt = run.withdrawn ? transaction.now : null;
      const seen = { ...alert, ...causeColumns(gauge, alert.rule, run.cause), withdrawnAt };
      if (!isDeepStrictEqual(seen, alert)) shown.push({ ...seen, run: spanOf(run) });
      else if (!isDeepStrictEqual(spanOf(run), alert.run)) hidden.push({ ...alert, run: spanOf(run) });
    }
    const openSince = openRunOf(runs)?.first ?? null;
    if (!isDeepStrictEqual(openSince, rule.openSince)) rules.push({ ...rule, openSince });
  }
  await thresholds.upsert(transaction.db, rules);
  await alerts.upsert(transaction.db, hidden);
  await transaction.save(alerts, shown);
  await raiseAlerts(transaction, raised.sort(byTakenAt));
}
