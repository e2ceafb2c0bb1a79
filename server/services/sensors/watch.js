import { distinct, indexById } from '../../../domain/collections.js';
import { HOUR } from '../../../domain/time.js';
import { readFact, writeFact } from '../../data/facts.js';
import { gauges } from '../../data/gauges.js';
import { excuseSilence, sensors, sensorsToCheck } from '../../data/sensors.js';
import { transact, writeSites } from '../transaction.js';
import { checkTimedHealth } from './health.js';

export const WATCH_EVERY = 30_000;
const SENSORS_PER_STEP = 500;
// The last time at which any server process was known to be up.
const HEARTBEAT = 'sensorsWatchedAt';

async function checkSensors(transaction, due) {
  const siteIds = new Set(distinct(due, 'siteId'));
  const current = await sensors.byIds(transaction.db, distinct(due, 'id'));
  const rows = current.filter(({ siteId, deletedAt }) => siteIds.has(siteId) && deletedAt === null);
  const gaugesById = indexById(await gauges.byIds(transaction.db, distinct(rows, 'gaugeId')));
  const linked = [];
  for (const sensor of rows) {
    const gauge = gaugesById.get(sensor.gaugeId);
    if (gauge?.deletedAt === null) linked.push({ sensor, gauge });
    // Nobody wants alerts about a deleted gauge, but it may be restored.
    else Object.assign(sensor, { quietSince: transaction.now, checkAt: transaction.now + HOUR });
  }
  await checkTimedHealth(transaction, linked);
  await transaction.save(sensors, rows);
}

/** Raises the offline and subscription alerts that have become due. */
export async function watchSensors(app) {
  const now = app.now();
  await writeFact(app.db, HEARTBEAT, String(now));
  for (;;) {
    const due = await sensorsToCheck(app.db, now, SENSORS_PER_STEP);
    if (due.length > 0) await writeSites(app, distinct(due, 'siteId'), (transaction) => checkSensors(transaction, due));
    if (due.length < SENSORS_PER_STEP) return;
  }
}

/** A sensor cannot be heard while no server is up, so that time is taken out of every silence. */
export const excuseDowntime = (app) =>
  transact(app, async ({ db, now }) => {
    // Processes that start together take turns here, and only the first finds the gap.
    await writeFact(db, 'sensorDowntime', 'lock');
    const downtime = now - Number((await readFact(db, HEARTBEAT)) ?? now);
    if (downtime > 2 * WATCH_EVERY) await excuseSilence(db, downtime, now);
    await writeFact(db, HEARTBEAT, String(now));
  });
