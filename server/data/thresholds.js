import { defineFeedTable } from './table.js';

/**
 * `optedOut` lists the addresses that have stopped the site's alert mail. `openSince` is the first reading of the run
 * that is still outside the limit, or null while the rule is armed.
 */
export const thresholds = defineFeedTable(
  'threshold',
  'thresholds',
  {
    gaugeId: 'plain',
    series: 'plain',
    op: 'plain',
    value: 'plain',
    recipients: 'json',
    enabled: 'flag',
    resetMargin: 'plain',
    optedOut: 'json',
    openSince: 'json',
    createdAt: 'time',
  },
  { hidden: ['openSince'] },
);

/** Deleted ones too. */
export const thresholdsOnSite = (db, siteId) =>
  thresholds.all(thresholds.select(db).where('siteId', '=', siteId).where('seq', 'is not', null));
