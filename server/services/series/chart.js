import { bucketOfReading } from '../../../domain/series.js';
import { bucketOfTotals } from '../../../domain/totals.js';
import { pointsPage } from '../../data/readings.js';
import { cutAtReplacements } from './spans.js';
import { ROLLUP_WIDTHS } from './stale.js';
import { totalsIn } from './totals.js';

// Buckets may be this much wider than asked for, if that lets coarser rollups serve.
const ACCEPTABLE_WIDENING = 1.5;

function planBuckets([from, to], points) {
  const ideal = Math.ceil((to - from + 1) / points);
  const plans = ROLLUP_WIDTHS.map((rollupWidth) => {
    const origin = Math.floor(from / rollupWidth) * rollupWidth;
    return { rollupWidth, origin, width: Math.ceil((to - origin + 1) / points / rollupWidth) * rollupWidth };
  });
  return plans.findLast(({ width }) => width <= ideal * ACCEPTABLE_WIDENING) ?? { origin: from, width: ideal };
}

/** Each replacement splits a bucket in two, and so takes one of the `points`, unless they are too few for that. */
async function bucketTotals(db, gauge, span, points) {
  const cut = cutAtReplacements(gauge, span);
  const parts = cut.length <= points ? cut : [span];
  const plan = planBuckets(span, points - parts.length + 1);
  const totals = [];
  for (const part of parts) totals.push(...(await totalsIn(db, gauge, part, plan)));
  return totals;
}

/** At most `points` buckets of a gauge's approved readings. If the readings fit, each is a bucket of its own. */
export async function chartSeries({ db }, gauge, { from = -Infinity, to = Infinity, points }) {
  if (!gauge.latest) return { buckets: [] };
  const span = [Math.max(from, gauge.firstTakenAt), Math.min(to, gauge.latest.takenAt)];
  if (span[0] > span[1]) return { buckets: [] };

  if (gauge.readingCount > points) {
    const totals = await bucketTotals(db, gauge, span, points);
    const count = totals.reduce((sum, { valueCount }) => sum + valueCount, 0);
    if (count > points) return { buckets: totals.map(bucketOfTotals) };
  }
  const readings = await pointsPage(db, gauge.id, { from: span[0], to: span[1], limit: points });
  return { buckets: readings.map((reading) => bucketOfReading(gauge, reading)) };
}
