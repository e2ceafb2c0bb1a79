import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { compensate } from '../../../domain/compensation.js';
import { sharedComment } from '../../../domain/links.js';
import { movementOf } from '../../../domain/movement.js';
import { gauges } from '../../data/gauges.js';
import { photos } from '../../data/photos.js';
import { readingsPage } from '../../data/readings.js';
import { annotatedPage, newestCountedPhotos } from '../../data/sharedReadings.js';
import { cutPage, placeOfKey } from '../readings/paging.js';
import { findGauges } from '../siteLog/search.js';
import { chartSeries } from '../series/chart.js';
import { requireSharedGauge } from './access.js';

const GAUGES_PER_PAGE = 20;
const ON_SITE_PAGE = { readings: 10, photos: 6, points: 200 };
const ON_GAUGE_PAGE = { readings: 200, points: 500 };

// These name each field that a viewer gets, so that nothing about an author or a guest can reach a page.

const sharedPhoto = ({ id, takenAt }) => ({ id, takenAt });

const sharedReading = (gauge, reading) => ({
  takenAt: reading.takenAt,
  value: reading.value,
  movement: movementOf(gauge, reading),
  compensatedValue: compensate(gauge, reading),
  tempC: reading.tempC,
  comment: sharedComment(reading),
});

async function describeGauge(app, gauge, points) {
  const { id, label, type, model, unit, status, rate, readingCount, firstTakenAt, latest } = gauge;
  const { kind, baseline, replacements, baseLengthMm, alphaPerC, resolution } = gauge;
  const forCharts = { kind, baseline, replacements, baseLengthMm, alphaPerC, resolution };
  return {
    gauge: { id, label, type, model, unit, status, rate, readingCount, firstTakenAt, ...forCharts },
    latest: latest && sharedReading(gauge, latest),
    buckets: (await chartSeries(app, gauge, { points })).buckets,
    analysis: latest && hasVerdict(gauge) ? await app.cachedAnalysis(gauge) : null,
  };
}

/** One page of a site's gauges, optionally of those that match `q`, each with its latest readings and photos. */
export async function viewSite(app, site, { page: asked, q }) {
  const found = await findGauges(app.db, site.id, q);
  const pages = Math.max(1, Math.ceil(found.length / GAUGES_PER_PAGE));
  const page = Math.min(asked, pages);
  const listed = found.slice((page - 1) * GAUGES_PER_PAGE, page * GAUGES_PER_PAGE);
  const rows = indexById(await gauges.byIds(app.db, distinct(listed, 'id')));

  const entries = [];
  for (const { id, zone } of listed) {
    // SQLite answers without yielding, so other requests would wait for the whole page.
    await letRequestsIn();
    const gauge = rows.get(id);
    const readings = await readingsPage(app.db, id, { limit: ON_SITE_PAGE.readings, newestFirst: true });
    entries.push({
      ...(await describeGauge(app, gauge, ON_SITE_PAGE.points)),
      zone,
      readings: readings.map((reading) => sharedReading(gauge, reading)),
      photos: (await newestCountedPhotos(app.db, id, ON_SITE_PAGE.photos)).map(sharedPhoto),
    });
  }
  return { entries, total: found.length, page, pages };
}

/** One gauge with a page of its readings, or of only those with a comment or a photo. */
export async function viewGauge(app, site, gaugeId, { after, only }) {
  const gauge = await requireSharedGauge(app.db, site, gaugeId);
  const page = { after: placeOfKey(after), limit: ON_GAUGE_PAGE.readings + 1, newestFirst: true };
  const rows = await (only ? annotatedPage : readingsPage)(app.db, gauge.id, page);
  const { shown, next } = cutPage(rows, ON_GAUGE_PAGE.readings);
  const attached = await photos.whereAny(app.db, 'readingId', distinct(shown, 'id'));
  const photosByReading = groupBy(
    attached.filter(({ deletedAt }) => deletedAt === null),
    (photo) => photo.readingId,
  );
  return {
    ...(await describeGauge(app, gauge, ON_GAUGE_PAGE.points)),
    readings: shown.map((reading) => ({
      ...sharedReading(gauge, reading),
      photos: (photosByReading.get(reading.id) ?? []).map(sharedPhoto),
    })),
    next,
  };
}
