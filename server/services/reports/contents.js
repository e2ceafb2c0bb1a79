import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { isOfVisit } from '../../../domain/visits.js';
import { readingsPage } from '../../data/readings.js';
import { breachesBetween } from '../../data/reportContents.js';
import { countedPhotos } from '../../data/sharedReadings.js';
import { users } from '../../data/users.js';
import { Refusal } from '../../errors.js';
import { analyseGauge } from '../analysis.js';
import { letterheadOf } from '../letterhead.js';
import { readPhoto } from '../photos/files.js';
import { chartSeries } from '../series/chart.js';
import { sharedReading, siteSummary } from '../summary/siteSummary.js';
import { hasPart, visitsOf } from './period.js';

/** Up to this many gauges, each has a chart and photos as wide as the page. */
const FEW_GAUGES = 4;
/** Beyond the worst so many, a gauge has only its line in the table. That bounds the memory that a report takes. */
const MOST_IN_DETAIL = 400;
const CHART_POINTS = { few: 300, many: 120 };

/** The appendix shares these rows among the gauges. An export holds every reading. */
const APPENDIX_ROWS = 6000;
const MOST_ROWS_A_GAUGE = 1000;

/** A picture's bytes. A file that the server has lost must not keep the report from being issued, so that gives null. */
const jpegOf = (app, record, size) =>
  readPhoto(app, record, size).catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));

async function firstAndLatestPhotos(app, gauge, to, size) {
  const [first] = await countedPhotos(app.db, gauge.id, { to, limit: 1, oldestFirst: true });
  if (!first) return [];
  const [latest] = await countedPhotos(app.db, gauge.id, { to, limit: 1 });
  const shown = latest.takenAt > first.takenAt ? [first, latest] : [first];
  return Promise.all(
    shown.map(async (photo) => ({
      takenAt: photo.takenAt,
      width: photo.width,
      height: photo.height,
      jpeg: await jpegOf(app, photo, size),
    })),
  );
}

/** `{readings}` of the period or, if they are more than `most`, `{means}` of them. */
async function appendixOf(app, stored, { from, to }, most) {
  const found = await readingsPage(app.db, stored.id, { from, to, limit: most + 1 });
  if (found.length > most) {
    return {
      means: (await chartSeries(app, stored, { from: from ?? undefined, to, points: Math.min(most, 100) })).buckets,
    };
  }
  return { readings: found.map(sharedReading) };
}

/** The skips of these visits, oldest first, without any gauge that was read on the visit after all. */
async function skipsOf(db, visits, isReported) {
  const skips = [];
  for (const visit of visits.toReversed()) {
    for (const { gaugeId, reason } of visit.skipped.filter(isReported)) {
      const readings = await readingsPage(db, gaugeId, { from: visit.start, to: visit.end, limit: 200 });
      if (!readings.some((reading) => isOfVisit(visit, reading))) skips.push({ at: visit.start, gaugeId, reason });
    }
    await letRequestsIn();
  }
  return skips;
}

const sharedBreach = ({ gaugeId, level, rule, value, message, action, takenAt, createdAt, runEnd, ...alert }) => ({
  ...{ gaugeId, level: level ?? 'red', rule, value, message, action, at: takenAt ?? createdAt, runEnd },
  ...{ acknowledged: Boolean(alert.acknowledgedBy), acknowledgedAt: alert.acknowledgedAt, note: alert.note },
});

const analysisAsAt = (app, stored, to) =>
  stored.latest.takenAt <= to ? app.cachedAnalysis(stored) : analyseGauge(app.db, stored, { to });

async function detailed(app, { gauge, stored, ...entry }, report, { fewGauges, mostRows, isBrief }) {
  const { to, withPhotos, withReadings } = report;
  const isJudged = gauge.latest && hasVerdict(gauge) && !gauge.verdictChoice;
  const analysis = isJudged ? await analysisAsAt(app, stored, to) : null;
  const judged = { ...entry, gauge: { ...gauge, verdict: analysis?.verdict } };
  if (isBrief) return { ...judged, isBrief, buckets: [], photos: [] };
  const points = fewGauges ? CHART_POINTS.few : CHART_POINTS.many;
  return {
    ...judged,
    analysis,
    buckets: (await chartSeries(app, stored, { to, points })).buckets,
    photos: withPhotos ? await firstAndLatestPhotos(app, gauge, to, fewGauges ? 'full' : 'thumb') : [],
    appendix: withReadings ? await appendixOf(app, stored, report, mostRows) : null,
  };
}

/** All that goes into the PDF of a report's row, as plain data for server/report/: the `siteSummary`, and more. */
export async function contentsOf(app, site, report) {
  const { db } = app;
  const { number, from, to, visitId, commentary, paper } = report;
  const visits = (await visitsOf(db, site.id)).filter(({ start, end }) => start <= to && end >= (from ?? -Infinity));
  const visitStart = visits.find(hasPart(visitId))?.start;
  const summary = await siteSummary(app, site, { from, to, visitStart });
  const wasInUse = ({ gauge }) => gauge.status !== 'archived' || gauge.latest?.takenAt >= (from ?? -Infinity);
  const count = summary.entries.filter(wasInUse).length;
  const fewGauges = count <= FEW_GAUGES;
  const mostRows = Math.min(MOST_ROWS_A_GAUGE, Math.max(5, Math.floor(APPENDIX_ROWS / (count + summary.studs.length))));

  async function inDetail(listed) {
    const all = [];
    for (const entry of listed.filter(wasInUse)) {
      // SQLite answers without yielding, so other requests would wait for the whole report.
      await letRequestsIn();
      all.push(await detailed(app, entry, report, { fewGauges, mostRows, isBrief: all.length >= MOST_IN_DETAIL }));
    }
    return all;
  }

  const [entries, studs] = [await inDetail(summary.entries), await inDetail(summary.studs)];
  const plans = [];
  for (const plan of summary.plans) plans.push({ ...plan, jpeg: await jpegOf(app, plan, 'full') });
  const ids = new Set([...entries, ...studs].map(({ gauge }) => gauge.id));
  const isReported = ({ gaugeId }) => ids.has(gaugeId);
  const author = report.authorId && (await users.byId(db, report.authorId));
  return {
    ...summary,
    ...{ number, from, to, visitStart, commentary, paper, fewGauges, entries, studs, plans },
    issuedAt: report.createdAt,
    issuedBy: author?.displayName ?? null,
    letterhead: await letterheadOf(db, site),
    breaches: (await breachesBetween(db, site.id, report)).filter(isReported).map(sharedBreach),
    skips: await skipsOf(db, visits, isReported),
  };
}
