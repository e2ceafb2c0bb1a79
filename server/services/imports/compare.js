import { figuresOf, fromInstrument } from '../../../domain/calibration.js';
import { groupBy } from '../../../domain/collections.js';
import { isLive } from '../../../domain/readings.js';
import { importsOf, readingsAt } from '../../data/imports.js';
import { loggedId } from '../loggedIds.js';

// What a change of unit and back may lose.
const ROUNDING = 1e-6;

/**
 * Sets a batch of a file's readings against the gauge's. Those at a time that the gauge never had are `fresh`. The rest are
 * duplicates, among them: `deleted`, which stay so; `changed`, as `{stored, found}`, where the file now gives another value
 * than it once did; and `kept`, where the other value was typed, measured or corrected here.
 */
export async function compareWithStored(db, gauge, batch) {
  const byTime = groupBy(
    await readingsAt(
      db,
      gauge.id,
      batch.map(({ takenAt }) => takenAt),
    ),
    ({ takenAt }) => takenAt,
  );
  const undone = byTime.size > 0 ? (await importsOf(db, gauge.id)).filter(({ status }) => status === 'undone') : [];
  const wentWithItsImport = ({ id, takenAt }) => undone.some((entry) => loggedId(entry.id, takenAt) === id);

  const outcome = { fresh: [], changed: [], deleted: 0, kept: 0 };
  for (const found of batch) {
    const atTime = byTime.get(found.takenAt) ?? [];
    const live = atTime.filter(isLive);
    if (live.some(({ value }) => Math.abs(value - found.value) < ROUNDING)) continue;
    const stored = live.find(({ source, edited }) => source === 'import' && !edited);
    if (stored) outcome.changed.push({ stored, found });
    else if (live.length > 0) outcome.kept++;
    else if (atTime.every(wentWithItsImport)) outcome.fresh.push(found);
    else outcome.deleted++;
  }
  return outcome;
}

/** `{value, asRead}` to store. The file's own figure is kept if the gauge's calibration turns it into the value. */
export function figuresToStore(gauge, { value, asRead, takenAt }) {
  const own = fromInstrument(gauge, asRead ?? value, takenAt);
  return Math.abs(own.value - value) < ROUNDING ? own : figuresOf(gauge, { value, takenAt });
}
