import { DAY, HOUR } from '../../../domain/time.js';
import { isCounted } from '../../../domain/readings.js';
import { alignSpan, limitSpans, mergeSpans } from './spans.js';

// A write does not touch rollups. It notes on its gauge which spans they no longer describe, and charts read those
// spans from the readings. So charts are always exact, and rollups are rebuilt later, in bulk.

/** Each width is a multiple of the one before. */
export const ROLLUP_WIDTHS = [2 * HOUR, 8 * HOUR, DAY, 4 * DAY, 16 * DAY];

const MAX_SPANS = 8;
// Below this many readings, a chart reads them faster than rollups could be kept.
const WORTH_ROLLING_UP = 1000;
const WRITES_PER_REBUILD = 200;
// Lets a burst of writes finish first.
const REBUILD_DELAY = 3000;

function addStale(transaction, gauge, added, addedWrites) {
  const spans = limitSpans(mergeSpans([...(gauge.stale?.spans ?? []), ...added]), MAX_SPANS);
  const writes = (gauge.stale?.writes ?? 0) + addedWrites;
  const wasScheduled = Boolean(gauge.stale?.scheduled);
  const isDue = gauge.readingCount > WORTH_ROLLING_UP && (writes >= WRITES_PER_REBUILD || spans.length === MAX_SPANS);
  gauge.stale = { spans, writes, scheduled: wasScheduled || isDue };
  if (isDue && !wasScheduled) {
    transaction.schedule(
      'rollUp',
      { gaugeId: gauge.id, siteId: gauge.siteId },
      { key: gauge.id, delay: REBUILD_DELAY },
    );
  }
}

export function markStale(transaction, gauge, changes) {
  const days = new Set();
  for (const { before, after } of changes) {
    if (isCounted(before)) days.add(Math.floor(before.takenAt / DAY));
    if (isCounted(after)) days.add(Math.floor(after.takenAt / DAY));
  }
  const spans = [...days].map((day) => alignSpan([day * DAY, day * DAY], DAY));
  if (spans.length > 0) addStale(transaction, gauge, spans, changes.length);
}

export function markAllStale(transaction, gauge) {
  if (!gauge.latest) return;
  addStale(transaction, gauge, [alignSpan([gauge.firstTakenAt, gauge.latest.takenAt], DAY)], gauge.readingCount);
}
