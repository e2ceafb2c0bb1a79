import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '../../domain/time.js';
import { bucketOfTotals, createSlots } from '../../domain/totals.js';
import { inspectFile } from './inspect.js';
import { FileProblem } from './problem.js';
import { readFile } from './readFile.js';

// These run in a worker thread. Only plain data comes back from one, so a FileProblem is returned and not thrown.

const PREVIEW_POINTS = 300;
const READINGS_PER_BATCH = 2000;

const task = (run) => async (input) => {
  try {
    return { result: await run(input) };
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return { problem: { message: error.message, field: error.field, choices: error.choices } };
  }
};

export const inspect = task(({ path, gauge, options }) => inspectFile(path, gauge, options));

/** The file's report, with chart `buckets` and the `times` of all its readings in order. */
export const preview = task(async ({ path, gauge, options }) => {
  // It grows in place and reaches the main thread without a copy, which for millions of rows matters.
  const shared = new SharedArrayBuffer(0, { maxByteLength: 2 ** 30 });
  let width = MINUTE;
  let slots = createSlots(width);
  const report = await readFile(path, gauge, options, (readings) => {
    const end = shared.byteLength;
    shared.grow(end + readings.length * Float64Array.BYTES_PER_ELEMENT);
    new Float64Array(shared, end).set(readings.map(({ takenAt }) => takenAt));
    for (const reading of readings) slots.addReading(gauge, reading);
    for (let finer = slots.list(); finer.length > PREVIEW_POINTS; finer = slots.list()) {
      slots = createSlots((width *= 2));
      for (const totals of finer) slots.addTotals(totals);
    }
  });
  const times = new Float64Array(shared, 0, report.readable);
  // Sorting shared memory copies it, and a logger's times are in order already.
  if (times.some((time, index) => time < times[index - 1])) times.sort();
  return { ...report, times, buckets: slots.list().map(bucketOfTotals) };
});

/** The file's report, with its `earliest` and `latest` readings and the `batches`: JSON files in `folder` of them all. */
export const spool = task(async ({ path, folder, gauge, options }) => {
  const batches = [];
  const waiting = [];
  let [earliest, latest] = [null, null];
  function flush() {
    batches.push(join(folder, `${batches.length}.json`));
    return writeFile(batches.at(-1), JSON.stringify(waiting.splice(0)));
  }
  const report = await readFile(path, gauge, options, async (readings) => {
    for (const reading of readings) {
      if (!earliest || reading.takenAt < earliest.takenAt) earliest = reading;
      if (!latest || reading.takenAt > latest.takenAt) latest = reading;
      if (waiting.push(reading) === READINGS_PER_BATCH) await flush();
    }
  });
  if (waiting.length > 0) await flush();
  return { ...report, batches, earliest, latest };
});
