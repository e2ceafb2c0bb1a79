import { distinct } from '../../../domain/collections.js';
import { closeRun, openRunOf, settleLatest, settleRuns } from '../../../domain/runs.js';
import { byTakenAt } from '../../../domain/time.js';
import { readings } from '../../data/readings.js';
import { isCounted } from '../../../domain/readings.js';
import { correctsAnchor, rateDependants } from './effects.js';
import { loadPoints } from './points.js';
import { loadWindow } from './window.js';

// The ways in which a ledger is brought up to date, for changes that may alter its rule's state.

const liveRuns = ({ runs }) => runs.filter(({ first }) => first !== null);

async function settleAround(db, ledger, { arrived, revised }) {
  if (arrived.length + revised.length === 0) return;
  const window = await loadWindow(db, ledger, [...arrived, ...revised]);
  settleRuns(ledger.runs, window, { arrivedIds: new Set(arrived.map(({ id }) => id)), revised });
}

/** Judges new, late, corrected and deleted readings, with the readings whose values follow from them. */
export async function settleEffects(db, ledger, effects, { recomputed }) {
  const { rule, gauge } = ledger;
  if (effects.arrived.length + effects.revised.length === 0) return;
  const dependants = rule.series === 'rate' ? await rateDependants(db, gauge, effects) : [];
  // A mistyped baseline makes false alerts of sound readings, so correcting it puts every cause in doubt.
  const doubted = recomputed && correctsAnchor(rule.series, gauge, effects) ? liveRuns(ledger) : [];
  await settleAround(db, ledger, {
    arrived: [...effects.arrived, ...dependants],
    revised: [...effects.revised, ...dependants, ...doubted.map(({ cause }) => cause)],
  });
}

/** Withdraws the alerts whose readings were erased, as when an import is undone over many transactions. */
export async function settleErased(db, ledger) {
  const causes = liveRuns(ledger).map(({ cause }) => cause);
  const kept = new Set(distinct((await readings.byIds(db, distinct(causes, 'id'))).filter(isCounted), 'id'));
  await settleAround(db, ledger, { arrived: [], revised: causes.filter(({ id }) => !kept.has(id)) });
}

/** Judges only the newest of these readings. */
export async function settleNewest(db, { rule, gauge, runs }, candidates, previous) {
  const newest = candidates.filter(Boolean).sort(byTakenAt).slice(-1);
  for (const point of await loadPoints(db, rule, gauge, newest)) settleLatest(runs, point, previous);
}

/** A rule that is switched off sees nothing further, so its run ends with what it has seen. */
export function settleDisabled({ gauge, runs }) {
  const open = openRunOf(runs);
  if (open) closeRun(open, gauge.latest ?? open.first);
}
