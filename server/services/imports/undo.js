import { figuresOf, NO_CALIBRATION } from '../../../domain/calibration.js';
import { indexById } from '../../../domain/collections.js';
import { isLive } from '../../../domain/readings.js';
import { gauges } from '../../data/gauges.js';
import { importMappings, imports, importsOfSite, liveReadingsBetweenIds, takeCorrections } from '../../data/imports.js';
import { readingEdits } from '../../data/readingEdits.js';
import { readings } from '../../data/readings.js';
import { notFound } from '../../errors.js';
import { loggedIdRange } from '../loggedIds.js';
import { schedulePurge } from '../purge/purge.js';
import { setCalibration } from '../readings/calibration.js';
import { differences, historyEntry } from '../readings/history.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { presentImport, presentUpload } from './list.js';

const READINGS_PER_STEP = 2000;
const GAUGES_AT_ONCE = 50;

/** Removes what an import added to one gauge: the first readings now, and any more as due work. */
export async function undoImport(app, userId, { id: gaugeId, siteId }, importId) {
  const entry = await app.writer.run('continueUndoing', { importId, gaugeId, siteId, userId });
  if (!entry) throw notFound('import');
  return { import: presentImport(app, entry) };
}

/** Undoes a file's imports into all its gauges: a small one now, and a large one as due work. */
export function undoUpload(app, userId, { id: siteId }, uploadId) {
  return writeSites(app, [siteId], async (transaction) => {
    const entries = await importsOfSite(transaction.db, siteId, uploadId);
    if (entries.length === 0) throw notFound('import');
    const { imported, corrected } = presentUpload(app, entries);
    const isSmall = entries.length <= GAUGES_AT_ONCE && imported + corrected <= READINGS_PER_STEP;
    for (const entry of entries.filter(({ status }) => status !== 'undone')) {
      const target = { importId: entry.id, gaugeId: entry.gaugeId, siteId, userId };
      Object.assign(entry, await (isSmall ? undoStep(transaction, target) : undoLater(transaction, entry, target)));
    }
    await importMappings.deleteWhere(transaction.db, 'id', [uploadId]);
    return { import: presentUpload(app, entries) };
  });
}

export const continueUndoing = (app, target) =>
  writeSites(app, [target.siteId], (transaction) => undoStep(transaction, target));

async function setStatus({ db, now }, entry, status) {
  const updated = { ...entry, status, updatedAt: now };
  await imports.upsert(db, [updated]);
  return updated;
}

function undoLater(transaction, entry, target) {
  transaction.schedule('undoImport', target, { key: entry.id });
  return setStatus(transaction, entry, 'undoing');
}

async function undoStep(transaction, target) {
  const { db, now } = transaction;
  const { userId } = target;
  const [entry, gauge] = [await imports.byId(db, target.importId), await gauges.byId(db, target.gaugeId)];
  if (!gauge || entry?.gaugeId !== gauge.id) return null;
  if (entry.status === 'undone') return entry;

  const found = await liveReadingsBetweenIds(db, loggedIdRange(entry.id), READINGS_PER_STEP + 1);
  const corrections = await takeCorrections(db, entry, READINGS_PER_STEP);
  const isLast = found.length <= READINGS_PER_STEP && corrections.length < READINGS_PER_STEP;
  // One that was edited or commented on has reached phones. It is deleted as a typed one is, and can be restored.
  const removals = found.slice(0, READINGS_PER_STEP).map((before) => ({
    before,
    after: before.seq === null ? null : { ...before, deletedAt: now, deletedBy: userId },
  }));
  const changes = [...removals, ...(await restorations(db, gauge, indexById(corrections)))];
  await recordReadings(transaction, indexById([gauge]), changes, { latestOnly: true, judge: isLast });

  const deleted = removals.map(({ after }) => after).filter(Boolean);
  const deletion = (reading) =>
    historyEntry(reading, { userId, action: 'deleted', changes: differences(reading, { value: null }), now });
  await readingEdits.insert(db, deleted.map(deletion));
  for (const reading of deleted) schedulePurge(transaction, 'reading', reading);

  if (!isLast) return undoLater(transaction, entry, target);
  await restoreGauge(transaction, gauge, entry.options, userId);
  return setStatus(transaction, entry, 'undone');
}

/** The changes that give corrected readings their old values back, unless someone has edited or deleted them since. */
async function restorations(db, gauge, corrections) {
  const untouched = (await readings.byIds(db, [...corrections.keys()])).filter((one) => isLive(one) && !one.edited);
  return untouched.map((before) => ({
    before,
    after: { ...before, ...figuresOf(gauge, { ...before, ...corrections.get(before.id) }) },
  }));
}

/** A gauge or a calibration that came with the import goes with it, unless it has been used since. */
async function restoreGauge(transaction, gauge, { madeGauge, calibratedAfter }, userId) {
  if (!isLive(gauge) || gauge.sensorId || gauge.pendingCount > 0) return;
  if (madeGauge && gauge.readingCount === 0 && !gauge.pointId) {
    const deleted = { ...gauge, deletedAt: transaction.now, deletedBy: userId };
    await transaction.save(gauges, [deleted]);
    schedulePurge(transaction, 'gauge', deleted);
  } else if (gauge.readingCount === calibratedAfter)
    await setCalibration(transaction, gauge, NO_CALIBRATION, 'converted');
}
