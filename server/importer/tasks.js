import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { indexById } from '../../domain/collections.js';
import { MINUTE } from '../../domain/time.js';
import { bucketOfTotals, createSlots } from '../../domain/totals.js';
import { inspectForGauge, mappingForGauge } from './oneGauge.js';
import { FileProblem } from './problem.js';
import { proposeMapping } from './proposal.js';
import { readFile } from './readFile.js';
import { assignRoles } from './roles.js';
import { tablesOf } from './tables.js';

// These run in a worker thread. Only plain data comes back from one, so a FileProblem is returned and not thrown.

const READINGS_PER_BATCH = 2000;
const [PREVIEW_POINTS, SMALL_PREVIEW_POINTS] = [300, 60];

const task = (run) => async (input) => {
  try {
    return { result: await run(input) };
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return { problem: { message: error.message, field: error.field, choices: error.choices } };
  }
};

export const inspectGaugeFile = task(({ file, gauge, options }) => inspectForGauge(file, gauge, options));

export const inspectSiteFile = task(({ file, ...context }) => proposeMapping(file, context));

export const readGaugeFile = task(async ({ file, gauge, options, now }) => {
  const { fileGauge, fileGauges, ...mapped } = await mappingForGauge(file, gauge, options);
  const report = await readIntoBatches(mapped, { file, gauges: [gauge], dryRun: options.dryRun, now });
  return { ...report, readAs: { ...report.readAs, fileGauge, fileGauges } };
});

export const readSiteFile = task(async ({ mapping, ...context }) => {
  const tables = await tablesOf(context.file, { settings: mapping.tables });
  for (const table of tables) await assignRoles(table, { chosen: mapping.tables[table.index]?.roles });
  return readIntoBatches({ tables, mapping }, context);
});

/**
 * The file's report. Each of its `gauges` gets its `count`, `from`, `to` and `batches`: JSON files of its readings in time
 * order. For a dry run it also gets chart `buckets`.
 */
async function readIntoBatches(mapped, { file, gauges, dryRun, now }) {
  const outputs = new Map(
    gauges.map(({ id }) => [id, { waiting: [], batches: [], count: 0, width: MINUTE, slots: createSlots(MINUTE) }]),
  );

  function flush(gauge) {
    const output = outputs.get(gauge.id);
    const readings = output.waiting.splice(0);
    if (readings.length === 0) return null;
    Object.assign(output, {
      from: output.from ?? readings[0].takenAt,
      to: readings.at(-1).takenAt,
      count: output.count + readings.length,
    });
    if (dryRun) chart(gauge, output, readings, gauges.length > 1 ? SMALL_PREVIEW_POINTS : PREVIEW_POINTS);
    output.batches.push(join(file.folder, randomUUID()));
    return writeFile(output.batches.at(-1), JSON.stringify(readings));
  }

  const take = (gauge, reading) => outputs.get(gauge.id).waiting.push(reading) === READINGS_PER_BATCH && flush(gauge);
  const report = await readFile(mapped, { gauges: indexById(gauges), now }, take);
  for (const gauge of gauges) await flush(gauge);
  for (const found of report.gauges) {
    const { batches, count, from, to, slots } = outputs.get(found.gaugeId);
    Object.assign(found, { batches, count, from, to, buckets: slots.list().map(bucketOfTotals) });
  }
  return report;
}

function chart(gauge, output, readings, mostPoints) {
  for (const reading of readings) output.slots.addReading(gauge, reading);
  for (let finer = output.slots.list(); finer.length > mostPoints; finer = output.slots.list()) {
    output.slots = createSlots((output.width *= 2));
    for (const totals of finer) output.slots.addTotals(totals);
  }
}
