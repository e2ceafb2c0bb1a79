import { defineFeedTable } from './table.js';

export const photos = defineFeedTable('photo', 'photos', {
  gaugeId: 'plain',
  readingId: 'plain',
  authorId: 'plain',
  storageKey: 'plain',
  takenAt: 'time',
  width: 'plain',
  height: 'plain',
  createdAt: 'time',
});
