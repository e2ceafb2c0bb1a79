import { defineFeedTable } from './table.js';

export const alerts = defineFeedTable('alert', 'alerts', {
  gaugeId: 'plain',
  thresholdId: 'plain',
  kind: 'plain',
  value: 'plain',
  acknowledgedBy: 'plain',
  withdrawnAt: 'time',
  createdAt: 'time',
});
