import { dataBatches } from './chooseTable.js';
import { planReading } from './plan.js';
import { rowReader } from './rowReader.js';

/** A reply lists this many skipped rows at most; `skippedCount` counts them all. */
const MOST_LISTED = 10_000;

/**
 * Reads a file as `options` say, handing its readings to `take` in batches, so that no more than one is ever in memory.
 * Returns what was found and what was skipped.
 */
export async function readFile(path, gauge, options, take) {
  const plan = await planReading(path, gauge, options);
  const readRow = rowReader(plan, gauge, options);
  const report = { readable: 0, skipped: [], skippedCount: 0, droppedTemperatures: 0, outOfRange: null };
  for await (const rows of dataBatches(plan.table)) {
    const readings = [];
    for (const row of rows) {
      const result = readRow(row);
      if (result?.reading) readings.push(result.reading);
      if (result?.droppedTemperature) report.droppedTemperatures++;
      if (result?.reason && report.skippedCount++ < MOST_LISTED)
        report.skipped.push({ row: row.line, reason: result.reason });
      if (result?.rawValue !== undefined) (report.outOfRange ??= { count: 0, firstValue: result.rawValue }).count++;
    }
    report.readable += readings.length;
    if (readings.length > 0) await take(readings);
  }
  const { table, timeZone, dateOrder = null, fileGauges } = plan;
  const fileGauge = fileGauges?.choices.find(({ value }) => value === fileGauges.chosen) ?? null;
  return {
    ...report,
    readAs: { sheet: table.name, timeZone, dateOrder, fileGauge, fileGauges: fileGauges?.choices ?? [] },
  };
}
