import { baselineFrom, baselineIds } from '../../../domain/baseline.js';
import { recalibrated } from '../../../domain/calibration.js';
import { indexById } from '../../../domain/collections.js';
import { isCounted } from '../../../domain/readings.js';
import { replacementsFrom } from '../../../domain/replacement.js';
import { byTakenAt, toMs } from '../../../domain/time.js';
import { readings, readingsPage } from '../../data/readings.js';
import { differ } from '../differ.js';

// A gauge's anchors are its baseline and its replacements: the values that every other reading is measured against.

function mayHaveMoved({ gauge, was, changes }) {
  if (!gauge.baseline || !was || differ(was, gauge, ['baseline', 'replacements', 'zero', 'factor'])) return true;
  const ids = baselineIds(gauge);
  if (changes.some(({ before, after }) => ids.includes((after ?? before).id))) return true;
  if (gauge.replacements.length === 0) return false;
  const isAppended = ({ before, after }) => !before && after.takenAt > was.latest?.takenAt;
  return gauge.replacements.some(({ opening }) => opening == null) || !changes.every(isAppended);
}

async function readingsNearAnchors(db, gauge) {
  const named = [...baselineIds(gauge), ...gauge.replacements.flatMap((step) => [step.closingId, step.openingId])];
  const found = [...(await readings.byIds(db, named.filter(Boolean)))];
  found.push(...(await readingsPage(db, gauge.id, { limit: 1 })));
  for (const { at } of gauge.replacements) {
    // Two each way, as the nearest may be the replacement's own reading for the other side.
    found.push(...(await readingsPage(db, gauge.id, { to: toMs(at) - 1, limit: 2, newestFirst: true })));
    found.push(...(await readingsPage(db, gauge.id, { from: toMs(at), limit: 2 })));
  }
  return [...indexById(found).values()].filter(({ gaugeId }) => gaugeId === gauge.id);
}

function anchorsFrom(gauge, candidates, firstId) {
  const counted = candidates.filter(isCounted).map((reading) => recalibrated(gauge, reading));
  counted.sort(byTakenAt);
  return { ...baselineFrom(gauge, counted, firstId), replacements: replacementsFrom(gauge, counted) };
}

/** The fields of a gauge's anchors after changes that are already written, or null where those cannot touch them. */
export async function anchorsAfter(db, outcome) {
  const { gauge, was, changes, repair } = outcome;
  if (!was?.latest) {
    const written = changes.map(({ after }) => after);
    return anchorsFrom(gauge, written, written.find((reading) => reading?.approval === 'approved')?.id);
  }
  return repair || mayHaveMoved(outcome) ? anchorsFrom(gauge, await readingsNearAnchors(db, gauge)) : null;
}
