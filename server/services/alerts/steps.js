import { distinct, indexById } from '../../../domain/collections.js';
import { isCounted } from '../../../domain/readings.js';
import { changesNothing, closeRun, followChanges, followLatest, hasReadings, openRunOf } from '../../../domain/runs.js';
import { byTakenAt } from '../../../domain/time.js';
import { readings, readingsAround } from '../../data/readings.js';
import { effectsOn, rateDependants } from './effects.js';
import { loadPoints, referenceTargets, toPoints } from './points.js';
import { loadWindow } from './window.js';

// The steps by which judge.js brings a ledger up to date. Each loads the readings that domain/runs.js needs for it.

/** The readings that a write adds, if each can be judged without looking at those around it. Otherwise null. */
function plainArrivals({ rule, gauge, was, changes, ruleStep, reviewLatest }) {
  if (reviewLatest || ruleStep !== undefined) return null;
  const { arrived, revised } = effectsOn(rule.series, gauge, changes);
  const isLate = (reading) => was?.latest && byTakenAt(reading, was.latest) < 0;
  // A late reading can change the rates of those after it.
  return revised.length > 0 || (rule.series === 'rate' && arrived.some(isLate)) ? null : arrived;
}

/** The usual writes, in which readings arrive and the rule stays as it is. Finding them costs no query but one for rates. */
export async function unaffectedAmong(db, writes) {
  const plain = writes.map((write) => ({ write, arrived: plainArrivals(write) })).filter(({ arrived }) => arrived);
  const targets = plain
    .filter(({ write }) => write.rule.series === 'rate')
    .flatMap(({ write, arrived }) => referenceTargets(write.gauge, arrived));
  const references = await readingsAround(db, targets);
  const unaffected = plain.filter(({ write: { rule, gauge, ledger }, arrived }) => {
    const open = openRunOf(ledger.runs);
    return toPoints(rule, gauge, arrived, references.get(gauge.id)).every((point) => changesNothing(open, point));
  });
  return new Set(distinct(unaffected, 'write'));
}

async function judgeAround(db, ledger, arrived, revised) {
  if (arrived.length + revised.length === 0) return;
  const points = await loadWindow(db, ledger, [...arrived, ...revised]);
  followChanges(ledger.runs, points, { arrivedIds: new Set(distinct(arrived, 'id')), revised });
}

/** Judges new, late, corrected and deleted readings, with the readings whose rates follow from them. */
export async function judgeChanges(db, ledger, changes) {
  const { rule, gauge } = ledger;
  const { arrived, revised } = effectsOn(rule.series, gauge, changes);
  const dependants = rule.series === 'rate' ? await rateDependants(db, gauge, { arrived, revised }) : [];
  await judgeAround(db, ledger, [...arrived, ...dependants], [...revised, ...dependants]);
}

/** Judges one reading, if there is one, as the latest, and leaves the past as it is. */
export async function judgeLatestOnly(db, { rule, gauge, runs }, reading, previous) {
  if (!reading) return;
  const [point] = await loadPoints(db, rule, gauge, [reading]);
  followLatest(runs, point, previous);
}

/** A rule made or edited in the middle of a sync judges the reading that was latest then, and all that follow. */
export async function judgeFromStep(db, { ledger, was, changes, ruleStep }) {
  const earlier = changes.filter(({ step }) => step < ruleStep).map(({ after }) => after);
  const formerLatestStands = !changes.some(({ before }) => before && before.id === was?.latest?.id);
  const candidates = [formerLatestStands ? was?.latest : null, ...earlier].filter(isCounted);
  await judgeLatestOnly(db, ledger, candidates.sort(byTakenAt).at(-1));
  const following = changes.filter(({ before, step }) => step > ruleStep || isCounted(before));
  await judgeChanges(db, ledger, following);
}

/**
 * Judges again the alerts whose readings are gone, as when an import is undone. With `valuesToo`, also those whose
 * readings now give another value: a mistyped baseline makes false alerts of sound readings.
 */
export async function recheckCauses(db, ledger, { valuesToo }) {
  const causes = distinct((await ledger.load(db)).filter(hasReadings), 'cause');
  const counted = (await readings.byIds(db, distinct(causes, 'id'))).filter(isCounted);
  const points = indexById(await loadPoints(db, ledger.rule, ledger.gauge, counted));
  const doubted = causes.filter(({ id, value }) => !points.has(id) || (valuesToo && points.get(id).value !== value));
  await judgeAround(db, ledger, [], doubted);
}

/** A rule that is switched off, or no longer covers the gauge, sees nothing further. Its run ends with what it has seen. */
export function stopWatching({ gauge, runs }) {
  const open = openRunOf(runs);
  if (open) closeRun(open, gauge.latest ?? open.first);
}
