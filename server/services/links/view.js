import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { distinct, groupBy } from '../../../domain/collections.js';
import { sharedDiary } from '../../data/diaryEntries.js';
import { photos } from '../../data/photos.js';
import { readingsPage } from '../../data/readings.js';
import { reportsOnLink } from '../../data/reports.js';
import { annotatedPage, countedPhotos } from '../../data/sharedReadings.js';
import { gaugeLabels } from '../../data/siteLog.js';
import { cutPage, placeOfKey } from '../readings/list.js';
import { chartSeries } from '../series/chart.js';
import { gaugeEntries, sharedReading, siteSummary } from '../summary/siteSummary.js';
import { requireSharedGauge } from './access.js';

const GAUGES_PER_PAGE = 20;
const ON_SITE_PAGE = { readings: 10, photos: 6, points: 200 };
const ON_GAUGE_PAGE = { readings: 200, points: 500 };

const sharedPhoto = ({ id, takenAt }) => ({ id, takenAt });

async function withHistory(app, { stored, ...entry }, points) {
  const isJudged = stored.latest && hasVerdict(stored) && !stored.verdictChoice;
  const analysis = isJudged ? await app.cachedAnalysis(stored) : null;
  return {
    ...entry,
    // The stored verdict follows a new reading only after a moment.
    gauge: { ...entry.gauge, verdict: analysis?.verdict },
    buckets: (await chartSeries(app, stored, { points })).buckets,
    analysis,
  };
}

/**
 * A site's `summary` and `reports`, and a page of its gauges, worst first, each with its latest readings and photos.
 * `q` narrows the page to those that match.
 */
export async function viewSite(app, site, { page: asked, q }) {
  const summary = await siteSummary(app, site);
  const matching = q && new Set(distinct(await gaugeLabels(app.db, site.id, q), 'id'));
  const found = [...summary.entries, ...summary.studs].filter(({ gauge }) => !q || matching.has(gauge.id));
  const pages = Math.max(1, Math.ceil(found.length / GAUGES_PER_PAGE));
  const page = Math.min(asked, pages);

  const onPage = new Map();
  for (const entry of found.slice((page - 1) * GAUGES_PER_PAGE, page * GAUGES_PER_PAGE)) {
    // SQLite answers without yielding, so other requests would wait for the whole page.
    await letRequestsIn();
    const { id } = entry.gauge;
    onPage.set(entry, {
      ...(await withHistory(app, entry, ON_SITE_PAGE.points)),
      readings: (await readingsPage(app.db, id, { limit: ON_SITE_PAGE.readings, newestFirst: true })).map(
        sharedReading,
      ),
      photos: (await countedPhotos(app.db, id, { limit: ON_SITE_PAGE.photos })).map(sharedPhoto),
    });
  }
  return {
    summary: { ...summary, entries: summary.entries.map((entry) => onPage.get(entry) ?? entry) },
    reports: await reportsOnLink(app.db, site.id),
    ...{ entries: [...onPage.values()], total: found.length, page, pages },
  };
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
  const [entry] = await gaugeEntries(app, site, [gauge]);
  return {
    ...(await withHistory(app, entry, ON_GAUGE_PAGE.points)),
    diary: await sharedDiary(app.db, site.id),
    readings: shown.map((reading) => ({
      ...sharedReading(reading),
      photos: (photosByReading.get(reading.id) ?? []).map(sharedPhoto),
    })),
    next,
  };
}
