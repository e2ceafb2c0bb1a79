import { toIso } from '../../../domain/time.js';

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

/** The fields of a sensor that starts work on a gauge. */
export const installedOn = (gauge, installedAt, now) => ({
  siteId: gauge.siteId,
  gaugeId: gauge.id,
  installedAt,
  expected: { count: 0, at: toIso(installedAt) },
  receivedCount: 0,
  quietSince: now,
  offline: false,
  refusing: false,
  refusals: [],
});

/** The fields that record a sensor's leaving its gauge. */
export const removedFrom = ({ siteId, gaugeId, formerPlaces }, removedAt, until) => ({
  moved: true,
  formerPlaces: [...formerPlaces, { siteId, gaugeId, removedAt, until }],
});

export const withSensor = (gauge, sensor) => ({ ...gauge, sensorId: sensor.id, kind: 'connected', status: 'active' });
