import { isAnyOf } from './dialect.js';
import { defineFeedTable } from './table.js';

export const gauges = defineFeedTable(
  'gauge',
  'gauges',
  {
    zoneId: 'plain',
    pointId: 'plain',
    axis: 'plain',
    type: 'plain',
    kind: 'plain',
    model: 'plain',
    label: 'plain',
    unit: 'plain',
    baseLengthMm: 'plain',
    alphaPerC: 'plain',
    refTempC: 'plain',
    indoor: 'flag',
    lat: 'plain',
    lng: 'plain',
    pin: 'json',
    directions: 'plain',
    status: 'plain',
    order: 'plain',
    sensorId: 'plain',
    baseline: 'json',
    baselineReadingId: 'plain',
    passedBaselineIds: 'json',
    replacements: 'json',
    zero: 'plain',
    factor: 'plain',
    resolution: 'plain',
    latest: 'json',
    firstTakenAt: 'time',
    rate: 'json',
    lastChange: 'json',
    readingCount: 'plain',
    pendingCount: 'plain',
    denseCount: 'plain',
    stale: 'json',
    verdict: 'plain',
    verdictChoice: 'json',
    level: 'plain',
    createdAt: 'time',
  },
  { hidden: ['stale'] },
);

const liveGauges = (db) => gauges.select(db).where('deletedAt', 'is', null);

export const gaugesOnSites = (db, siteIds) =>
  gauges.all(
    liveGauges(db)
      .where(isAnyOf(db, 'siteId', siteIds))
      .where('seq', 'is not', null),
  );

export function gaugesWithMeasurementsIn(db, zoneIds) {
  return gauges.all(
    liveGauges(db)
      .where(isAnyOf(db, 'zoneId', zoneIds))
      .where('zoneId', 'is not', null)
      .where('denseCount', '>', 0),
  );
}

export function gaugesAfter(db, id, limit) {
  const page = liveGauges(db).orderBy('id').limit(limit);
  return gauges.all(id ? page.where('id', '>', id) : page);
}

/** Changes nothing that a phone sees, so the gauge keeps its place in the feed. */
export function setStale(db, id, stale) {
  return db
    .updateTable('gauges')
    .set({ stale: stale && JSON.stringify(stale) })
    .where('id', '=', id)
    .execute();
}
