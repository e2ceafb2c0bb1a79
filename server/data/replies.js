import { defineFeedTable } from './table.js';

export const replies = defineFeedTable('reply', 'replies', {
  gaugeId: 'plain',
  readingId: 'plain',
  authorId: 'user',
  text: 'plain',
  createdAt: 'time',
});
