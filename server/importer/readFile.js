import { groupBy } from '../../domain/collections.js';
import { MAX_IMPORT_READINGS } from '../../domain/limits.js';
import { dateEvidence, dateOrderOf } from './dateOrder.js';
import { FileProblem, quoted } from './problem.js';
import { createReadingList } from './readingList.js';
import { readTable, zoneFor } from './readTable.js';
import { withRole } from './roles.js';
import { isWord } from './rowKinds.js';
import { keyText } from './series.js';

/** A reply lists this many skipped rows at most; `skippedCount` counts them all. */
const MOST_LISTED = 10_000;

// Up to this share, two values for one time are a reading taken again, or a logger's repeated hour in autumn.
const MOST_CLASHES = 0.2;

/**
 * Reads a file's `tables` as a `mapping` says. `gauges` maps ids to the gauges that its series go to. Each gauge's readings
 * are handed to `take(gauge, reading)` in time order, one for each time. Returns what was found and what was skipped.
 */
export async function readFile({ tables, mapping }, { gauges, now }, take) {
  const wanted = mapping.series
    .filter(({ gaugeId }) => gaugeId)
    .map((one) => ({ ...one, gauge: gauges.get(one.gaugeId) }));
  const byTable = groupBy(wanted, ({ table }) => tables[table]);
  if (byTable.has(undefined))
    throw new FileProblem('The mapping is for a file with more tables than this one.', 'mapping');
  const used = [...byTable.keys()];
  const dateOrder = dateOrderOf(await dateEvidence(used, now), mapping.dateOrder);

  const report = { skipped: [], skippedCount: 0, droppedTemperatures: 0 };
  const found = new Map(
    wanted.map(({ gauge }) => [gauge, { list: createReadingList(), repeats: 0, outOfRange: null }]),
  );
  function skip(gauge, row, reason) {
    if (report.skippedCount++ >= MOST_LISTED) return;
    report.skipped.push({ row, reason: gauge && found.size > 1 ? `${gauge.label}: ${reason}` : reason });
  }

  let count = 0;
  for (const [table, series] of byTable) {
    const leftOut = new Set(mapping.series.filter((one) => one.table === table.index).map(({ key }) => keyText(key)));
    const calibrations = await readTable(
      table,
      series,
      { mapping: { ...mapping, dateOrder }, now },
      {
        take({ gauge }, row, reading) {
          if (++count > MAX_IMPORT_READINGS)
            throw new FileProblem(`The file has over ${MAX_IMPORT_READINGS / 1e6} million readings. Split it.`);
          found.get(gauge).list.add(reading, row);
          if (reading.droppedTemperature) report.droppedTemperatures++;
        },
        skip(one, row, { reason, key, rawValue }) {
          if (!key || !leftOut.has(keyText(key))) skip(one?.gauge, row, reason);
          if (rawValue !== undefined) (found.get(one.gauge).outOfRange ??= { count: 0, firstValue: rawValue }).count++;
        },
      },
    );
    series.forEach(({ gauge }, index) => (found.get(gauge).calibration = calibrations[index]));
  }

  for (const [gauge, outcome] of found) outcome.repeats = await takeEachTime(gauge, outcome.list, { take, skip });
  report.skipped.sort((a, b) => a.row - b.row);
  return {
    ...report,
    unreadColumns: [...new Set(used.flatMap(unreadColumns))],
    readAs: { sheet: used[0].sheet.name, timeZone: zoneFor(used[0], mapping), dateOrder: dateOrder ?? null },
    gauges: [...found].map(([{ id }, { repeats, outOfRange, calibration }]) => ({
      gaugeId: id,
      repeats,
      outOfRange,
      calibration,
    })),
  };
}

/** Returns how many rows merely repeated another. Rows with one time and different values are never taken for that. */
async function takeEachTime(gauge, list, { take, skip }) {
  let [kept, repeats, clashes, count, example] = [null, 0, 0, 0, null];
  for (const reading of list.inOrder()) {
    count++;
    if (reading.takenAt !== kept?.takenAt) {
      const writing = take(gauge, (kept = reading));
      if (writing) await writing;
    } else if (reading.value === kept.value) repeats++;
    else {
      clashes++;
      example ??= `lines ${kept.row} and ${reading.row}`;
      skip(gauge, reading.row, `Line ${kept.row} has another value for the same time`);
    }
  }
  if (clashes < 2 || clashes <= MOST_CLASHES * count) return repeats;
  throw new FileProblem(
    `Rows for ${quoted(gauge.label)} have one time and different values, as on ${example}. ` +
      'The file needs a column that names each gauge, or one with the time of day.',
  );
}

/** Columns of varied text that are not imported. They may be notes, which must not be lost without a word. */
const unreadColumns = (table) =>
  (table.own ? [] : withRole(table, 'none'))
    .filter(({ cells }) => cells.some(isWord) && (new Set(cells).size > 1 || cells.length < table.sample.length))
    .map(({ name }) => name);
