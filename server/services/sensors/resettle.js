import { randomUUID } from 'node:crypto';
import { figureAsRead, fromInstrument } from '../../../domain/calibration.js';
import { distinct, indexById } from '../../../domain/collections.js';
import { weatherCleared } from '../../../domain/conditions.js';
import { isMeasurementId } from '../../../domain/sync/ids.js';
import { gauges } from '../../data/gauges.js';
import { readings, readingsPage } from '../../data/readings.js';
import { sensors } from '../../data/sensors.js';
import { loggedIdRange } from '../loggedIds.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { placeAt, sitesOf } from './places.js';

const READINGS_PER_STEP = 5000;

function measuredBy(sensor) {
  const [lowest, highest] = loggedIdRange(sensor.id);
  return ({ id, source }) => source === 'sensor' && (!isMeasurementId(id) || (id >= lowest && id <= highest));
}

function movedCopy(reading, place) {
  const { value, asRead, takenAt, tempC, tempOrigin, humidityPct, humidityOrigin, source } = reading;
  const measured = { value, asRead, takenAt, tempC, tempOrigin, humidityPct, humidityOrigin, source };
  const id = reading.seq === null ? reading.id : randomUUID();
  return readings.build({ id, ...measured, ...weatherCleared(reading), ...place });
}

/**
 * After a backdated reassignment, puts the measurements that a gauge got since `from` where the sensor really was. One
 * that people have edited or discussed also stays on that gauge, as rejected, with all that they added. The first are
 * done now, and any more as due work. The caller saves the sensor.
 */
export async function resettleReadings(transaction, sensor, { gaugeId, from, after }) {
  const page = await readingsPage(transaction.db, gaugeId, {
    from,
    after,
    limit: READINGS_PER_STEP,
    anyApproval: true,
  });
  const [leaving, arriving] = [[], []];
  for (const before of page.filter(measuredBy(sensor))) {
    const place = placeAt(sensor, before.takenAt);
    const rejected = { before, after: { ...before, approval: 'rejected' } };
    if (before.approval !== 'approved') continue;
    if (place.gaugeId !== gaugeId) {
      leaving.push(before.seq === null ? { before, after: null } : rejected);
      arriving.push(movedCopy(before, place));
    } else if (place.approval === 'rejected') leaving.push(rejected);
  }

  const gaugesById = indexById(await gauges.byIds(transaction.db, [gaugeId, ...distinct(arriving, 'gaugeId')]));
  await recordReadings(transaction, gaugesById, leaving);
  const arrivals = arriving.map((reading) => {
    const figures = fromInstrument(gaugesById.get(reading.gaugeId), figureAsRead(reading), reading.takenAt);
    return { before: null, after: { ...reading, ...figures } };
  });
  await recordReadings(transaction, gaugesById, arrivals);
  sensor.receivedCount += arriving.filter((reading) => reading.takenAt >= sensor.installedAt).length;

  if (page.length < READINGS_PER_STEP) return;
  const { id, takenAt } = page.at(-1);
  transaction.schedule('resettleReadings', { sensorId: sensor.id, gaugeId, from, after: { id, takenAt } });
}

export async function continueResettling(app, { sensorId, ...step }) {
  const known = await sensors.byId(app.db, sensorId);
  if (!known) return;
  await writeSites(app, sitesOf(known), async (transaction) => {
    const sensor = await sensors.byId(transaction.db, sensorId);
    await resettleReadings(transaction, sensor, step);
    await transaction.save(sensors, [sensor]);
  });
}
