import { defineFeedTable } from './table.js';

export const links = defineFeedTable('link', 'links', {
  kind: 'plain',
  gaugeId: 'plain',
  paused: 'flag',
  createdAt: 'time',
});
