import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { indexById } from '../../../domain/collections.js';
import { gauges } from '../../data/gauges.js';
import { imports, refreshReadingStatistics, timesTaken } from '../../data/imports.js';
import { readings } from '../../data/readings.js';
import { conflict, notFound } from '../../errors.js';
import { loggedId } from '../loggedIds.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { runOnFile } from './uploadedFile.js';

const STATISTICS_AFTER_BATCHES = new Set([4, 16, 64, 256]);

/**
 * Imports a file. All of it is read before anything is written, so a file that is refused leaves nothing behind. It is
 * then written in short transactions; if they are cut short, importing it again adds the rest.
 */
export async function importFile(app, gauge, upload) {
  const { batches, earliest, latest, readable, ...report } = await runOnFile(app, 'spool', gauge, upload);
  const entry = newImport(app, gauge, upload, { ...report, readable });
  const write = (found, step) =>
    writeSites(app, [gauge.siteId], (transaction) => writeStep(transaction, gauge, entry, found, step));

  let imported = 0;
  for (const [index, path] of batches.entries()) {
    const batch = JSON.parse(await readFile(path, 'utf8'));
    const isLast = index === batches.length - 1;
    // The earliest goes first, as it may set the baseline. The latest goes last, as rules judge it against all the rest.
    const found = [
      ...(index === 0 ? [earliest] : []),
      ...batch.filter(({ takenAt }) => takenAt !== latest.takenAt),
      ...(isLast ? [latest] : []),
    ];
    imported = await write(found, { size: batch.length, isLast });
    if (STATISTICS_AFTER_BATCHES.has(index + 1)) await refreshReadingStatistics(app.db);
  }
  return { id: imported > 0 ? entry.id : null, imported, duplicates: readable - imported, ...report };
}

function newImport(app, gauge, upload, { readable, skippedCount, readAs }) {
  const { file, timeColumn, valueColumn, tempColumn = null, offset = 0, scale = 1 } = upload;
  const { sheet, timeZone, dateOrder } = readAs;
  return {
    id: randomUUID(),
    siteId: gauge.siteId,
    gaugeId: gauge.id,
    fileName: file.name,
    options: { sheet, timeColumn, valueColumn, tempColumn, timeZone, dateOrder, offset, scale },
    status: 'running',
    total: readable,
    processed: 0,
    imported: 0,
    skippedCount,
    createdAt: app.now(),
  };
}

/** Returns how many readings the import has added so far. */
async function writeStep(transaction, gaugeAtStart, newEntry, found, { size, isLast }) {
  const { db } = transaction;
  const gauge = await gauges.byId(db, gaugeAtStart.id);
  if (gauge?.deletedAt !== null) throw notFound('gauge');
  if (gauge.unit !== gaugeAtStart.unit) throw conflict('The gauge was changed during the import. Try again.');
  const entry = (await imports.byId(db, newEntry.id)) ?? newEntry;
  if (entry.status !== 'running') throw conflict('This import was undone before it had finished.');

  const times = found.map(({ takenAt }) => takenAt);
  const taken = await timesTaken(db, gauge.id, times);
  const changes = found
    .filter(({ takenAt }) => !taken.has(takenAt) && taken.add(takenAt))
    .map((reading) => ({ before: null, after: rowOf(reading, gauge, entry) }));
  await recordReadings(transaction, indexById([gauge]), changes, { latestOnly: true, judge: isLast });

  const imported = entry.imported + changes.length;
  const progress = { imported, processed: entry.processed + size, updatedAt: transaction.now };
  if (isLast && imported === 0) await imports.deleteWhere(db, 'id', [entry.id]);
  else await imports.upsert(db, [{ ...entry, ...progress, status: isLast ? 'done' : 'running' }]);
  return imported;
}

/** Only our own exports say where a temperature came from, and an indoor gauge takes none from the weather. */
function rowOf({ takenAt, value, tempC, tempOrigin = 'import', humidityPct = null, comment = null }, gauge, entry) {
  const hasTemperature = tempC !== null && !(gauge.indoor && tempOrigin === 'weather');
  return readings.build({
    id: loggedId(entry.id, takenAt),
    gaugeId: gauge.id,
    takenAt,
    value,
    tempC: hasTemperature ? tempC : null,
    tempOrigin: hasTemperature ? tempOrigin : null,
    humidityPct,
    humidityOrigin: humidityPct === null ? null : 'import',
    comment,
    source: 'import',
    approval: 'approved',
  });
}
