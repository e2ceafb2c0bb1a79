import { defineFeedTable } from './table.js';

/**
 * A threshold alert keeps its `rule` as it was when it fired, its cause (`readingId`, `takenAt` and `value`) and the
 * `run` of readings that it stands for (see domain/runs.js).
 */
export const alerts = defineFeedTable(
  'alert',
  'alerts',
  {
    gaugeId: 'plain',
    thresholdId: 'plain',
    kind: 'plain',
    value: 'plain',
    message: 'plain',
    rule: 'json',
    readingId: 'plain',
    takenAt: 'time',
    run: 'json',
    acknowledgedBy: 'plain',
    withdrawnAt: 'time',
    createdAt: 'time',
  },
  { hidden: ['run'] },
);

export const alertsWithRuns = (db, thresholdId) =>
  alerts.all(alerts.select(db).where('thresholdId', '=', thresholdId).where('run', 'is not', null));
