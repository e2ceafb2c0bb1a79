import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { readFact, writeFact } from '../../data/facts.js';
import { gauges } from '../../data/gauges.js';
import { excuseSilence, sensors, sensorsToCheck } from '../../data/sensors.js';
import { transact, writeSites } from '../transaction.js';
import { checkOnTime, reportHealth } from './health.js';
import { lockChannels } from './ownSensor.js';

export const WATCH_EVERY = 30_000;
const SENSORS_PER_STEP = 500;
// The last time at which any server process was known to be up.
const HEARTBEAT = 'sensorsWatchedAt';

async function checkSensors(transaction, due) {
  const rows = await lockChannels(transaction, distinct(due, 'deviceId'));
  const gaugesById = indexById(await gauges.byIds(transaction.db, distinct(rows, 'gaugeId')));
  const devices = [...groupBy(rows, ({ deviceId }) => deviceId).values()];
  const alerts = devices.flatMap((channels) => checkOnTime(channels, gaugesById, transaction.now));
  await reportHealth(transaction, alerts);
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
