import { defineFeedTable } from './table.js';

/** What thresholds and triggers share. `optedOut` lists the addresses that have stopped the site's alert mail. */
export const RULE_COLUMNS = {
  level: 'plain',
  series: 'plain',
  op: 'plain',
  value: 'plain',
  recipients: 'json',
  action: 'plain',
  enabled: 'flag',
  resetMargin: 'plain',
  optedOut: 'json',
  createdAt: 'time',
};

export const thresholds = defineFeedTable('threshold', 'thresholds', { gaugeId: 'plain', ...RULE_COLUMNS });
