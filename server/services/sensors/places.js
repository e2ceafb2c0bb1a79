import { indexById } from '../../../domain/collections.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { accountOf, sites } from '../../data/sites.js';

/**
 * Where a sensor was at a time. A measurement taken between a removal and the next installation is kept on the gauge
 * that it left, as rejected.
 */
export function placeAt(sensor, time) {
  const former = sensor.formerPlaces.find(({ until }) => time < until);
  if (!former) return { gaugeId: sensor.gaugeId, approval: 'approved' };
  return { gaugeId: former.gaugeId, approval: time < former.removedAt ? 'approved' : 'rejected' };
}

export const sitesOf = (sensor) => [sensor.siteId, ...sensor.formerPlaces.map(({ siteId }) => siteId)];

/** The gauges that these sensors are or were on, and `gaugeFor(sensor, id)`, which gives one that it may write to. */
export async function loadGauges(db, rows) {
  const ids = rows.flatMap(({ gaugeId, formerPlaces }) => [gaugeId, ...formerPlaces.map((place) => place.gaugeId)]);
  const gaugesById = indexById(await gauges.byIds(db, ids));
  const sitesById = indexById(await sites.byIds(db, rows.filter(({ moved }) => moved).flatMap(sitesOf)));
  const accountAt = ({ siteId }) => accountOf(sitesById.get(siteId) ?? {});
  function gaugeFor(sensor, id) {
    const gauge = gaugesById.get(id);
    return gauge?.deletedAt === null && accountAt(gauge) === accountAt(sensor) ? gauge : null;
  }
  return { gaugesById, gaugeFor };
}

/** The fields of a sensor that starts work on a gauge. */
export const installedOn = (gauge, installedAt, now) => ({
  siteId: gauge.siteId,
  gaugeId: gauge.id,
  installedAt,
  expected: { count: 0, at: toIso(installedAt) },
  receivedCount: 0,
  quietSince: now,
  offline: false,
  idle: false,
  refusing: false,
  refusals: [],
});

/** The fields that record a sensor's leaving its gauge. */
export const removedFrom = ({ siteId, gaugeId, formerPlaces }, removedAt, until) => ({
  moved: true,
  formerPlaces: [...formerPlaces, { siteId, gaugeId, removedAt, until }],
});

export const withSensor = (gauge, sensor) => ({ ...gauge, sensorId: sensor.id, kind: 'connected', status: 'active' });
