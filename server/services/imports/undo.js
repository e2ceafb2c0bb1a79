import { indexById } from '../../../domain/collections.js';
import { gauges } from '../../data/gauges.js';
import { imports, liveReadingsBetweenIds } from '../../data/imports.js';
import { readingEdits } from '../../data/readingEdits.js';
import { notFound } from '../../errors.js';
import { schedulePurge } from '../purge/purge.js';
import { loggedIdRange } from '../loggedIds.js';
import { differences, historyEntry } from '../readings/history.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { presentImport } from './list.js';

const READINGS_PER_STEP = 2000;

/** Removes what an import added: the first readings now, and any more as due work. */
export function undoImport(app, userId, { id: gaugeId, siteId }, importId) {
  return writeSites(app, [siteId], async (transaction) => {
    const entry = await undoStep(transaction, { importId, gaugeId, siteId, userId });
    if (!entry) throw notFound('import');
    return { import: presentImport(app, entry) };
  });
}

export const continueUndoing = (app, target) =>
  writeSites(app, [target.siteId], (transaction) => undoStep(transaction, target));

async function undoStep(transaction, target) {
  const { db, now } = transaction;
  const [entry, gauge] = [await imports.byId(db, target.importId), await gauges.byId(db, target.gaugeId)];
  if (!gauge || entry?.gaugeId !== gauge.id) return null;
  if (entry.status === 'undone') return entry;

  const idRange = loggedIdRange(entry.id);
  const found = await liveReadingsBetweenIds(db, idRange, READINGS_PER_STEP + 1);
  const isLast = found.length <= READINGS_PER_STEP;
  // One that was edited or commented on has reached phones. It is deleted as a typed one is, and can be restored.
  const changes = found.slice(0, READINGS_PER_STEP).map((before) => ({
    before,
    after: before.seq === null ? null : { ...before, deletedAt: now, deletedBy: target.userId },
  }));
  await recordReadings(transaction, indexById([gauge]), changes, { latestOnly: true, judge: isLast });
  const deleted = changes.map(({ after }) => after).filter(Boolean);
  const deletion = (reading) =>
    historyEntry(reading, {
      userId: target.userId,
      action: 'deleted',
      changes: differences(reading, { value: null }),
      now,
    });
  await readingEdits.insert(db, deleted.map(deletion));
  for (const reading of deleted) schedulePurge(transaction, 'reading', reading);

  if (!isLast) transaction.schedule('undoImport', target, { key: entry.id });
  const updated = { ...entry, status: isLast ? 'undone' : 'undoing', updatedAt: now };
  await imports.upsert(db, [updated]);
  return updated;
}
