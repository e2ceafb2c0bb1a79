import { distinct, groupBy } from '../../../domain/collections.js';
import { changesNothing } from '../../../domain/runs.js';
import { byTakenAt } from '../../../domain/time.js';
import { readingsAround } from '../../data/readings.js';
import { thresholds } from '../../data/thresholds.js';
import { differ } from '../differ.js';
import { isCounted } from '../../../domain/readings.js';
import { effectsOn } from './effects.js';
import { openLedger, saveLedgers } from './ledger.js';
import { showOptOuts } from './optOut.js';
import { referenceTargets, toPoints } from './points.js';
import { settleDisabled, settleEffects, settleErased, settleNewest } from './settle.js';

const CONDITION_FIELDS = ['series', 'op', 'value', 'resetMargin', 'enabled'];

const changesCondition = ({ before, after }) => before === null || differ(before, after, CONDITION_FIELDS);

/** Whether the readings can be judged on their own, without looking at those around them. */
function onlyAdds({ rule, outcome: { was, recomputed }, effects, since }) {
  if (recomputed || since !== undefined || effects.revised.length > 0) return false;
  // A late reading can change the rates of those after it.
  return (
    rule.series !== 'rate' || effects.arrived.every((reading) => !was?.latest || byTakenAt(reading, was.latest) > 0)
  );
}

/** Leaves out the usual case, in which readings arrive and a rule stays as it is. It costs no query but one for rates. */
async function withoutQuiet(db, cases) {
  const simple = new Set(cases.filter(onlyAdds));
  const targets = [...simple]
    .filter(({ rule }) => rule.series === 'rate')
    .flatMap(({ outcome, effects }) => referenceTargets(outcome.gauge, effects.arrived));
  const references = await readingsAround(db, targets);
  const isQuiet = ({ rule, outcome: { gauge }, effects }) =>
    toPoints(rule, gauge, effects.arrived, references.get(gauge.id)).every((point) =>
      changesNothing(rule.openSince, point),
    );
  return cases.filter((item) => !simple.has(item) || !isQuiet(item));
}

/** A rule made or edited in the middle of a sync judges the reading that was latest then, and all that follow. */
async function settleFromStep(db, ledger, { outcome, since }) {
  const { gauge, was, changes } = outcome;
  const earlier = changes.filter(({ step }) => step < since);
  const stood = changes.some(({ before }) => before && before.id === was.latest?.id) ? null : was?.latest;
  await settleNewest(db, ledger, [stood, ...earlier.map(({ after }) => after).filter(isCounted)]);
  const toJudge = changes.filter(({ before, step }) => step > since || isCounted(before));
  await settleEffects(db, ledger, effectsOn(ledger.rule.series, gauge, toJudge), outcome);
}

async function settleCase(db, item, latestOnly) {
  const { rule, outcome, effects, since } = item;
  const ledger = await openLedger(db, rule, outcome.gauge);
  if (since !== undefined) await settleFromStep(db, ledger, item);
  else if (!latestOnly) await settleEffects(db, ledger, effects, outcome);
  else if (outcome.changes.some(({ after }) => !isCounted(after))) await settleErased(db, ledger);
  if (latestOnly || outcome.recomputed) await settleNewest(db, ledger, [outcome.gauge.latest], outcome.was?.latest);
  return ledger;
}

/** Called in the transaction that wrote the readings, once their gauges are up to date. */
export async function judgeReadings(transaction, outcomes, { latestOnly = false, ruleChanges = [] } = {}) {
  const live = outcomes.filter(({ gauge }) => gauge.deletedAt === null);
  const relevant = live.filter(({ changes, recomputed }) => changes.length > 0 || recomputed || latestOnly);
  const gaugeIds = relevant.map(({ gauge }) => gauge.id);
  const stored = await thresholds.whereAny(transaction.db, 'gaugeId', gaugeIds);
  const active = stored.filter(({ enabled, deletedAt }) => enabled && deletedAt === null);
  const rules = groupBy(active, ({ gaugeId }) => gaugeId);
  const steps = new Map(ruleChanges.filter(changesCondition).map(({ after, step }) => [after.id, step]));

  const cases = relevant.flatMap((outcome) =>
    (rules.get(outcome.gauge.id) ?? []).map((rule) => ({
      rule,
      outcome,
      effects: effectsOn(rule.series, outcome.gauge, outcome.changes),
      since: steps.get(rule.id),
    })),
  );
  const ledgers = [];
  for (const item of latestOnly ? cases : await withoutQuiet(transaction.db, cases)) {
    ledgers.push(await settleCase(transaction.db, item, latestOnly));
  }
  await saveLedgers(transaction, ledgers);
}

/** Called in the transaction that created, edited or deleted thresholds, after they and any readings are written. */
export async function afterRulesChanged(transaction, gauges, ruleChanges) {
  const live = ruleChanges.filter(
    ({ after }) => after.deletedAt === null && gauges.get(after.gaugeId).deletedAt === null,
  );
  const ids = live.filter(changesCondition).map(({ after }) => after.id);
  const ledgers = [];
  for (const rule of await thresholds.byIds(transaction.db, ids)) {
    const ledger = await openLedger(transaction.db, rule, gauges.get(rule.gaugeId));
    if (rule.enabled) await settleNewest(transaction.db, ledger, [ledger.gauge.latest]);
    else settleDisabled(ledger);
    ledgers.push(ledger);
  }
  await saveLedgers(transaction, ledgers);

  const created = live.filter(({ before }) => before === null).map(({ after }) => after);
  for (const siteId of distinct(created, 'siteId')) await showOptOuts(transaction, siteId);
}
