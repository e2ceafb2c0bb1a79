import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import fc from 'fast-check';
import Papa from 'papaparse';
import { compensate } from '../domain/compensation.js';
import { allReadings, linkTestSensor } from '../server/testing/sensors.js';
import { startTestServer } from '../server/testing/server.js';

// Sends a Campbell TOA5 logger file as sensor messages, shuffled and twice, and checks what comes of it.
//   node scripts/replayLogger.js logger.csv [--value Disp_Upper] [--temp TT_Upper] [--offset 0]

const PER_MESSAGE = 25;
const MESSAGES_AT_ONCE = 16;
const TOLERANCE = 1e-6;

async function readLogger(file, valueColumn, tempColumn) {
  const [, names, , , ...rows] = Papa.parse(await fs.readFile(file, 'utf8'), { skipEmptyLines: true }).data;
  const [value, temp] = [valueColumn, tempColumn].map((name) => names.indexOf(name));
  if (value < 0 || temp < 0) throw new Error(`The file's columns are ${names.join(', ')}`);
  return rows.map((row) => ({ takenAt: `${row[0].replace(' ', 'T')}.000Z`, value: +row[value], tempC: +row[temp] }));
}

async function sendShuffledTwice(send, measurements) {
  const twice = [...measurements, ...measurements];
  const [left] = fc.sample(fc.shuffledSubarray(twice, { minLength: twice.length }), { seed: 1, numRuns: 1 });
  const totals = { stored: 0, duplicates: 0, refused: 0 };
  async function lane() {
    while (left.length > 0) {
      const { stored, duplicates, refused } = await send({ measurements: left.splice(0, PER_MESSAGE) });
      totals.stored += stored;
      totals.duplicates += duplicates;
      totals.refused += refused.length;
    }
  }
  await Promise.all(Array.from({ length: MESSAGES_AT_ONCE }, lane));
  return totals;
}

/** Each bucket must describe the next `count` rows of the file, and together they must use them all. */
function chartIsRight(buckets, gauge, rows) {
  const describes = ({ min, max, mean }, values) =>
    [min - Math.min(...values), max - Math.max(...values), mean - values.reduce((a, b) => a + b) / values.length].every(
      (error) => Math.abs(error) < TOLERANCE,
    );
  const left = [...rows];
  const allRight = buckets.every((bucket) => {
    const own = left.splice(0, bucket.count);
    const series = [
      [bucket, (row) => row.value],
      [bucket.tempC, (row) => row.tempC],
      [bucket.compensated, (row) => compensate(gauge, row)],
    ];
    const inPlace = own.length === bucket.count && bucket.at >= own[0].takenAt && bucket.at <= own.at(-1).takenAt;
    return inPlace && series.every(([spread, valueOf]) => describes(spread, own.map(valueOf)));
  });
  return allRight && left.length === 0;
}

async function replay(file, { value, temp, offset }) {
  const measurements = await readLogger(file, value, temp);
  const rows = measurements
    .map((row) => ({ ...row, value: row.value - offset }))
    .sort((a, b) => a.takenAt.localeCompare(b.takenAt));
  const server = await startTestServer();
  try {
    const owner = await server.signUp();
    const { send, gauge } = await linkTestSensor(server, owner, { offset: Number(offset) });
    const { stored, duplicates, refused } = await sendShuffledTwice(send, measurements);
    const readings = await allReadings(owner, gauge);
    const matching = readings.filter(
      (reading, index) =>
        reading.takenAt === rows[index]?.takenAt && Math.abs(reading.value - rows[index].value) < TOLERANCE,
    );
    async function rightCharts() {
      let right = 0;
      for (const points of [10, 300, 10_000]) {
        const { buckets } = (await owner.get(`/gauges/${gauge.id}/series?points=${points}`)).body;
        if (buckets.length <= points && chartIsRight(buckets, gauge, rows)) right++;
      }
      return right;
    }
    const beforeRollups = await rightCharts();
    await server.advance(60_000);
    const row = (work, measured, target) => ({
      work,
      measured: `${measured}`,
      target: `${target}`,
      met: measured === target,
    });
    return [
      row('Logger file sent twice: stored', stored, rows.length),
      row('Duplicates', duplicates, rows.length),
      row('Refused', refused, 0),
      row("Readings equal to the file's rows", matching.length, rows.length),
      row('Latest reading', (await owner.fresh(gauge.id)).latest?.takenAt, rows.at(-1).takenAt),
      row('Right charts, before and after rolling up', beforeRollups + (await rightCharts()), 6),
    ];
  } finally {
    await server.close();
  }
}

const option = (fallback) => ({ type: 'string', default: fallback });
const options = { value: option('Disp_Upper'), temp: option('TT_Upper'), offset: option('0') };
const { values, positionals } = parseArgs({ options, allowPositionals: true });
if (positionals.length !== 1) throw new Error('Name one TOA5 logger file');
const results = await replay(positionals[0], values);
console.table(results);
process.exitCode = results.every(({ met }) => met) ? 0 : 1;
