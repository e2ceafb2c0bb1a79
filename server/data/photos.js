import { defineFeedTable, PICTURE_COLUMNS } from './table.js';

export const photos = defineFeedTable('photo', 'photos', {
  gaugeId: 'plain',
  readingId: 'plain',
  takenAt: 'time',
  followsReading: 'flag',
  ...PICTURE_COLUMNS,
});
