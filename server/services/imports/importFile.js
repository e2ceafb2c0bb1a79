import { randomUUID } from 'node:crypto';
import { indexById } from '../../../domain/collections.js';
import { isLive } from '../../../domain/readings.js';
import { newGaugeFields } from '../../../domain/schemas/imports.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { toIso } from '../../../domain/time.js';
import { gauges as gaugeTable } from '../../data/gauges.js';
import { invalidFields } from '../../errors.js';
import { compareWithStored } from './compare.js';
import { runOnFile } from './uploadedFile.js';
import { onBatch, startWriting } from './write.js';

const CHANGES_LISTED = 20;
const COUNTS = ['imported', 'duplicates', 'deleted', 'kept', 'changed', 'corrected'];

export async function importIntoGauge(app, userId, gauge, { file, ...options }) {
  const found = await runOnFile(app, 'readGaugeFile', { file, gauge, options });
  const upload = { ...options, userId, siteId: gauge.siteId, file, series: [{ ...options, gaugeId: gauge.id }] };
  const { gauges, ...totals } = await importFound(app, upload, indexById([gauge]), found);
  const { gaugeId, label, ...ofGauge } = gauges[0];
  return { ...ofGauge, ...totals };
}

export async function importIntoSite(app, userId, site, { file, ...options }) {
  const { series, gauges } = await gaugesOfMapping(app.db, site, options.mapping);
  const mapping = { ...options.mapping, series };
  const found = await runOnFile(app, 'readSiteFile', {
    file,
    mapping,
    gauges: [...gauges.values()],
    dryRun: options.dryRun,
  });
  return importFound(app, { ...options, userId, siteId: site.id, file, mapping, series }, gauges, found);
}

/** The mapping's series, each with a `gaugeId` unless it is left out, and those gauges. One still to be made has `newFields`. */
async function gaugesOfMapping(db, site, mapping) {
  const stored = indexById(
    await gaugeTable.byIds(db, mapping.series.map((one) => one.gaugeId ?? one.newGauge?.id).filter(Boolean)),
  );
  const [gauges, made] = [new Map(), new Map()];
  const refuse = (message) => invalidFields({ mapping: message });

  // A new gauge keeps the id that was proposed, so a mapping that is sent twice makes it once.
  function newGaugeOf({ id, ...given }) {
    if (stored.has(id) && isLive(stored.get(id))) return stored.get(id);
    const { fields, errors } = checkFields('gauge', { ...newGaugeFields(given), siteId: site.id });
    if (errors) throw refuse(`${given.label}: ${Object.entries(errors)[0].join(': ')}`);
    return { ...fields, id: !id || stored.has(id) ? randomUUID() : id, newFields: fields };
  }

  const series = mapping.series.map(({ newGauge, ...one }) => {
    if (!one.gaugeId && !newGauge) return one;
    const identity = newGauge?.id ?? newGauge?.label;
    if (!one.gaugeId && !made.has(identity)) made.set(identity, newGaugeOf(newGauge));
    const gauge = one.gaugeId ? stored.get(one.gaugeId) : made.get(identity);
    if (gauge?.siteId !== site.id || gauge.deletedAt)
      throw refuse(`The gauge for “${one.name ?? one.valueColumn}” is not on this site. Choose another.`);
    gauges.set(gauge.id, gauge);
    return { ...one, gaugeId: gauge.id };
  });
  if (gauges.size === 0) throw refuse('Choose a gauge for at least one series.');
  return { series, gauges };
}

/**
 * Stores what was `found` in a file or, for a dry run, only counts it. All of the file has been read by now, so one that is
 * refused leaves nothing behind. It is written in short transactions; if they are cut short, importing it again adds the rest.
 */
async function importFound(app, upload, gauges, { gauges: found, ...report }) {
  const writer = upload.dryRun ? null : await startWriting(app, upload, gauges, { found, ...report });
  const results = [];
  for (const { gaugeId, batches, count, repeats, from, to, buckets, outOfRange } of found) {
    const gauge = gauges.get(gaugeId);
    const result = {
      gaugeId,
      label: gauge.label,
      imported: 0,
      deleted: 0,
      kept: 0,
      changed: 0,
      changes: [],
      outOfRange,
    };
    for (const path of batches) {
      const { imported, changed, deleted, kept } = await (writer
        ? writer.write(gauge, path)
        : onBatch(path, (batch) => compareWithStored(app.db, gauge, batch)));
      result.imported += imported;
      result.deleted += deleted;
      result.kept += kept;
      result.changed += changed.length;
      result.changes.push(...changed.slice(0, CHANGES_LISTED - result.changes.length).map(presentChange));
    }
    const corrected = upload.correct ? result.changed : 0;
    const preview = upload.dryRun && { from: toIso(from), to: toIso(to), buckets };
    results.push({ ...result, corrected, duplicates: count + repeats - result.imported - corrected, ...preview });
  }
  const totals = Object.fromEntries(
    COUNTS.map((name) => [name, results.reduce((sum, result) => sum + result[name], 0)]),
  );
  return {
    id: writer && totals.imported + totals.corrected > 0 ? writer.uploadId : null,
    ...totals,
    ...report,
    gauges: results,
  };
}

const presentChange = ({ stored, found }) => ({
  row: found.row,
  takenAt: toIso(found.takenAt),
  from: stored.value,
  to: found.value,
});
