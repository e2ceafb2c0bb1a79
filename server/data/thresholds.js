import { defineFeedTable } from './table.js';

export const thresholds = defineFeedTable('threshold', 'thresholds', {
  gaugeId: 'plain',
  series: 'plain',
  op: 'plain',
  value: 'plain',
  recipients: 'json',
  enabled: 'flag',
  resetMargin: 'plain',
  createdAt: 'time',
});
