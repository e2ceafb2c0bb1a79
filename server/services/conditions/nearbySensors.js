import { distinct, groupBy } from '../../../domain/collections.js';
import { blanksFilled } from '../../../domain/conditions.js';
import { HOUR } from '../../../domain/time.js';
import { gaugesWithMeasurementsIn } from '../../data/gauges.js';
import { readingsPage } from '../../data/readings.js';
import { isLoggedSource } from '../../../domain/readings.js';

const MEASUREMENTS_CONSIDERED = 200;

/** For each zone of these gauges, the gauges in it that a sensor may have measured. */
export async function sensorGaugesByZone(db, gauges) {
  const zoneIds = distinct(gauges, 'zoneId');
  return groupBy(zoneIds.length > 0 ? await gaugesWithMeasurementsIn(db, zoneIds) : [], ({ zoneId }) => zoneId);
}

/** What the sensors at and beside a gauge measured themselves nearest to `time`, within the hour, or null. */
export async function sensorConditions(db, gauge, byZone, time) {
  const neighbours = gauge.zoneId ? (byZone.get(gauge.zoneId) ?? []) : [gauge].filter(({ denseCount }) => denseCount);
  const window = { from: time - HOUR, to: time + HOUR, limit: MEASUREMENTS_CONSIDERED };
  let nearest = null;
  for (const neighbour of neighbours) {
    for (const reading of await readingsPage(db, neighbour.id, window)) {
      if (reading.source !== 'sensor' || reading.tempOrigin !== 'sensor') continue;
      if (!nearest || Math.abs(reading.takenAt - time) < Math.abs(nearest.takenAt - time)) nearest = reading;
    }
  }
  if (!nearest) return null;
  return { tempC: nearest.tempC, humidityPct: nearest.humidityOrigin === 'sensor' ? nearest.humidityPct : null };
}

/** Fills in, before they are written, the conditions of typed readings that have no temperature. */
export async function borrowFromSensors({ db }, gauges, changes) {
  const blank = changes
    .map(({ after }) => after)
    .filter((reading) => reading && reading.tempC == null && !isLoggedSource(reading.source));
  if (blank.length === 0) return;
  const byZone = await sensorGaugesByZone(db, [...gauges.values()]);
  for (const reading of blank) {
    const found = await sensorConditions(db, gauges.get(reading.gaugeId), byZone, reading.takenAt);
    if (found) Object.assign(reading, blanksFilled(reading, found, 'sensor'));
  }
}
