import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isCalibrated } from '../../../domain/calibration.js';
import { indexById } from '../../../domain/collections.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { importCorrections, importMappings, imports, refreshReadingStatistics } from '../../data/imports.js';
import { readings } from '../../data/readings.js';
import { conflict, invalidFields, notFound } from '../../errors.js';
import { writeAs } from '../access.js';
import { loggedId } from '../loggedIds.js';
import { setCalibration } from '../readings/calibration.js';
import { recordReadings } from '../readings/record.js';
import { pushChanges } from '../sync/push.js';
import { compareWithStored, figuresToStore } from './compare.js';

const STATISTICS_AFTER_BATCHES = new Set([4, 16, 64, 256]);

/** Makes the upload's new gauges and lists its imports. `write(gauge, path)` then stores each batch, oldest first. */
export async function startWriting(app, upload, gaugesById, { found, ...report }) {
  const { userId, siteId, mapping } = upload;
  const uploadId = randomUUID();
  const author = { userId, siteId, needed: 'engineer' };
  const filled = found.filter(({ count }) => count > 0);
  const entries = filled.map((one, index) => ({
    ...newImport(app, upload, gaugesById.get(one.gaugeId), { ...one, ...report }),
    id: index === 0 ? uploadId : randomUUID(),
    uploadId,
  }));
  await createGauges(
    app,
    userId,
    filled.map(({ gaugeId }) => gaugesById.get(gaugeId)).filter(({ newFields }) => newFields),
  );
  await writeAs(app, author, async ({ db, now }) => {
    await imports.insert(db, entries);
    if (mapping && entries.length > 0)
      await importMappings.insert(db, [{ id: uploadId, siteId, mapping, createdAt: now }]);
  });

  const targets = new Map(
    filled.map((one, index) => [one.gaugeId, { ...one, importId: entries[index].id, correct: upload.correct }]),
  );
  let written = 0;
  async function write(gauge, path) {
    const outcome = await app.writer.run('importBatch', author, gauge, path, targets.get(gauge.id));
    if (STATISTICS_AFTER_BATCHES.has(++written)) await refreshReadingStatistics(app.db);
    return outcome;
  }
  return { uploadId, write };
}

async function createGauges(app, userId, newGauges) {
  const at = toIso(app.now());
  const changes = newGauges.map(({ id, newFields }) => ({
    id: randomUUID(),
    entity: 'gauge',
    recordId: id,
    at,
    fields: newFields,
  }));
  const { results } = await pushChanges(app, userId, { deviceId: 'import', changes });
  const refused = results.findIndex(({ error }) => error);
  if (refused >= 0) throw invalidFields({ mapping: `${newGauges[refused].label}: ${results[refused].error.message}` });
}

function newImport(app, { file, series }, gauge, { count, skippedCount, readAs }) {
  const {
    timeColumn,
    valueColumn,
    tempColumn = null,
    offset = 0,
    scale = 1,
  } = series.find(({ gaugeId }) => gaugeId === gauge.id);
  const { sheet, timeZone, dateOrder } = readAs;
  return {
    siteId: gauge.siteId,
    gaugeId: gauge.id,
    fileName: file.name,
    options: {
      sheet,
      timeColumn,
      valueColumn,
      tempColumn,
      timeZone,
      dateOrder,
      offset,
      scale,
      madeGauge: Boolean(gauge.newFields),
    },
    status: 'running',
    total: count,
    processed: 0,
    imported: 0,
    corrected: 0,
    skippedCount,
    createdAt: app.now(),
    updatedAt: app.now(),
  };
}

/** Gives `compare(batch)`'s outcome for the batch at `path`, with a count of those `imported` in place of the fresh ones. */
export async function onBatch(path, compare) {
  const { fresh, ...outcome } = await compare(JSON.parse(await readFile(path, 'utf8')));
  return { ...outcome, imported: fresh.length };
}

export const importBatch = (app, author, gauge, path, target) =>
  onBatch(path, (batch) => writeAs(app, author, (transaction) => writeBatch(transaction, gauge, batch, target)));

async function writeBatch(transaction, gaugeAtStart, batch, { importId, calibration, to, correct }) {
  const { db } = transaction;
  const [gauge, entry] = [await gauges.byId(db, gaugeAtStart.id), await imports.byId(db, importId)];
  if (gauge?.deletedAt !== null) throw notFound('gauge');
  if (gauge.unit !== gaugeAtStart.unit) throw conflict('The gauge was changed during the import. Try again.');
  if (entry.status !== 'running') throw conflict('This import was undone before it had finished.');

  // The next typed reading continues the file, unless the gauge has gone on without it.
  const isContinued = !isCalibrated(gauge) && !gauge.sensorId && !(gauge.latest?.takenAt > to);
  if (entry.processed === 0 && calibration && isCalibrated(calibration) && isContinued) {
    await setCalibration(transaction, gauge, calibration, 'converted');
    entry.options.calibratedAfter = gauge.readingCount;
  }

  const outcome = await compareWithStored(db, gauge, batch);
  const corrected = correct ? outcome.changed : [];
  const changes = [
    ...outcome.fresh.map((found) => ({ before: null, after: rowOf(found, gauge, entry) })),
    ...corrected.map(({ stored, found }) => ({
      before: stored,
      after: { ...stored, ...figuresToStore(gauge, found) },
    })),
  ];
  const kept = ({ stored: { id, value, asRead } }) => ({
    id,
    value,
    asRead,
    importId,
    gaugeId: gauge.id,
    siteId: gauge.siteId,
  });
  await importCorrections.insert(db, corrected.map(kept));

  entry.processed += batch.length;
  entry.imported += outcome.fresh.length;
  entry.corrected += corrected.length;
  const [isLast, isEmpty] = [entry.processed === entry.total, entry.imported + entry.corrected === 0];
  // Rules judge the latest reading at the end, also where the last batch adds nothing.
  const gaugeChanges = isLast && !isEmpty ? [{ before: { ...gauge }, after: gauge }] : [];
  await recordReadings(transaction, indexById([gauge]), changes, { gaugeChanges, latestOnly: true, judge: isLast });

  if (isLast && isEmpty) await imports.deleteWhere(db, 'id', [entry.id]);
  else await imports.upsert(db, [{ ...entry, updatedAt: transaction.now, status: isLast ? 'done' : 'running' }]);
  return outcome;
}

/** Only our own exports say where a temperature came from, and an indoor gauge takes none from the weather. */
function rowOf(found, gauge, entry) {
  const { takenAt, tempC, tempOrigin = 'import', humidityPct, comment = null } = found;
  const hasTemperature = tempC !== null && !(gauge.indoor && tempOrigin === 'weather');
  const { value, asRead } = figuresToStore(gauge, found);
  return readings.build({
    id: loggedId(entry.id, takenAt),
    gaugeId: gauge.id,
    takenAt,
    value,
    asRead,
    tempC: hasTemperature ? tempC : null,
    tempOrigin: hasTemperature ? tempOrigin : null,
    humidityPct,
    humidityOrigin: humidityPct === null ? null : 'import',
    comment,
    source: 'import',
    approval: 'approved',
  });
}
