import { defineFeedTable } from './table.js';

export const visits = defineFeedTable('visit', 'visits', {
  authorId: 'user',
  startedAt: 'time',
  endedAt: 'time',
  note: 'plain',
  skipped: 'json',
  createdAt: 'time',
});
