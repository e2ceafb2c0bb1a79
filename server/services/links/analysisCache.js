import { LRUCache } from 'lru-cache';
import { analyseGauge } from '../analysis.js';

// A view link's page fits up to 20 gauges, for anyone who has the link.

/** Counted in days of readings. This many take about 10 MB. */
const MOST_POINTS = 50_000;

/** Every write to a gauge or its readings raises its `seq`, so an analysis kept under it is never out of date. */
export function createAnalysisCache(db) {
  const cache = new LRUCache({ maxSize: MOST_POINTS, sizeCalculation: ({ analysis }) => analysis.points.length + 10 });
  return async function analysisOf(gauge) {
    const kept = cache.get(gauge.id);
    if (kept?.seq === gauge.seq) return kept.analysis;
    const analysis = await analyseGauge(db, gauge);
    cache.set(gauge.id, { seq: gauge.seq, analysis });
    return analysis;
  };
}
