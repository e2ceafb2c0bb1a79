import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { appliesTo, latestLevel } from '../../../domain/levels.js';
import { forgetRuns } from '../../data/alerts.js';
import { gauges, gaugesOnSites } from '../../data/gauges.js';
import { loadRules } from '../../data/triggers.js';
import { differ } from '../differ.js';
import { writeSites } from '../transaction.js';
import { openLedgers, saveLedgers } from './ledger.js';
import { enlistRecipients } from './recipients.js';
import { judgeChanges, judgeFromStep, judgeLatestOnly, recheckCauses, stopWatching, unaffectedAmong } from './steps.js';

// Thresholds and triggers go through this one evaluation. For each rule on each gauge that a write concerns, it opens
// the ledger of that rule's alerts, brings it up to date with the steps of steps.js, and saves it. Saving raises the new
// alerts. Last, it notes the level of the gauge's latest reading on the gauge.

const CONDITION_FIELDS = ['level', 'series', 'op', 'value', 'resetMargin', 'enabled', 'type', 'zoneId', 'deletedAt'];

const changesCondition = ({ before, after }) => before === null || differ(before, after, CONDITION_FIELDS);

async function saveLevels(transaction, rows, rulesNear) {
  const changed = [];
  for (const gauge of rows) {
    const { level } = latestLevel(gauge, rulesNear(gauge));
    if (level !== gauge.level) changed.push(Object.assign(gauge, { level }));
  }
  await transaction.update(gauges, changed, ['level']);
}

/** Brings one rule's ledger up to date with what a write did to its gauge. */
async function judgeWrite(db, write) {
  const { ledger, rule, gauge, was, changes, ruleStep, latestOnly, reviewLatest, corrected } = write;
  if (!appliesTo(rule, gauge)) return stopWatching(ledger);

  if (ruleStep !== undefined) await judgeFromStep(db, write);
  else if (!latestOnly) await judgeChanges(db, ledger, changes);
  // A bulk write is judged only in its last step, so its earlier steps may have erased a cause unseen.
  const erased = latestOnly && changes.some(({ after }) => !after || after.deletedAt !== null);
  if (erased || corrected) await recheckCauses(db, ledger, { valuesToo: corrected });
  if (reviewLatest) await judgeLatestOnly(db, ledger, gauge.latest, was?.latest);
}

/**
 * Called in the transaction that wrote readings or gauges, once the gauges are up to date. Each outcome is `{gauge, was,
 * changes}`. It is `recomputed` if past values now read differently, and `corrected` if that is because they were wrong.
 * `ruleChanges` are the same sync's changes to rules.
 */
export async function judgeReadings(transaction, outcomes, { latestOnly = false, ruleChanges = [] } = {}) {
  const { db } = transaction;
  const live = outcomes.filter(({ gauge }) => gauge.deletedAt === null);
  const liveGauges = live.map(({ gauge }) => gauge);
  const rulesNear = await loadRules(db, liveGauges);
  const ruleSteps = new Map(ruleChanges.filter(changesCondition).map(({ after, step }) => [after.id, step]));

  const writes = [];
  for (const outcome of live) {
    outcome.corrected ??= outcome.recomputed && outcome.changes.some(({ before }) => before);
    const { gauge, was, recomputed, corrected } = outcome;
    for (const rule of rulesNear(gauge)) {
      const [applied, applies] = [appliesTo(rule, was ?? gauge), appliesTo(rule, gauge)];
      const reviewLatest = latestOnly || recomputed || corrected || applied !== applies;
      if (applied || applies)
        writes.push({ rule, ruleStep: ruleSteps.get(rule.id), latestOnly, reviewLatest, ...outcome });
    }
  }
  for (const [index, ledger] of (await openLedgers(db, writes)).entries()) writes[index].ledger = ledger;

  const unaffected = await unaffectedAmong(db, writes);
  const affected = writes.filter((write) => !unaffected.has(write));
  for (const write of affected) await judgeWrite(db, write);
  await saveLedgers(transaction, distinct(affected, 'ledger'));
  await saveLevels(transaction, liveGauges, rulesNear);
}

/**
 * Called before anything is judged by changed rules. What a rule found while it watched something else says nothing
 * about it now, and an amber alert does not stand in for a red one.
 */
export async function forgetOutdatedRuns({ db }, ruleChanges) {
  for (const { before, after } of ruleChanges.filter((change) => change.before)) {
    const raisedToRed = before.level === 'amber' && after.level === 'red';
    if (raisedToRed || differ(before, after, ['series', 'op'])) await forgetRuns(db, after.id);
  }
}

/** The gauges that these rules may cover: a threshold's own, and all of a trigger's site. */
async function gaugesWithin(db, rules) {
  const siteWide = rules.filter(({ gaugeId }) => !gaugeId);
  const onSites = siteWide.length > 0 ? await gaugesOnSites(db, distinct(siteWide, 'siteId')) : [];
  const rows = indexById([...onSites, ...(await gauges.byIds(db, distinct(rules, 'gaugeId')))]);
  return [...rows.values()].filter(({ deletedAt }) => deletedAt === null);
}

/** Called in the transaction that created, edited or deleted rules, after they and any readings are written. */
export async function afterRulesChanged(transaction, ruleChanges) {
  const { db } = transaction;
  const changes = ruleChanges.filter(changesCondition);
  const concerned = await gaugesWithin(db, distinct(changes, 'after'));
  const changesOn = groupBy(changes, ({ after }) => after.gaugeId ?? after.siteId);
  const pairs = concerned.flatMap((gauge) =>
    [...(changesOn.get(gauge.id) ?? []), ...(changesOn.get(gauge.siteId) ?? [])]
      .filter(({ before, after }) => appliesTo(after, gauge) || (before && appliesTo(before, gauge)))
      .map(({ after }) => ({ rule: after, gauge })),
  );

  const ledgers = await openLedgers(db, pairs);
  for (const ledger of ledgers) {
    if (appliesTo(ledger.rule, ledger.gauge)) await judgeLatestOnly(db, ledger, ledger.gauge.latest);
    else stopWatching(ledger);
  }
  await saveLedgers(transaction, ledgers);
  await saveLevels(transaction, concerned, await loadRules(db, concerned));
  await enlistRecipients(transaction, distinct(ruleChanges, 'after'));
}

/** Gives a level to the gauges of a site that was stored without any. */
export const storeLevels = (app, { siteId }) =>
  writeSites(app, [siteId], async (transaction) => {
    const rows = await gaugesOnSites(transaction.db, [siteId]);
    await saveLevels(transaction, rows, await loadRules(transaction.db, rows));
  });
