import { defineFeedTable, PICTURE_COLUMNS } from './table.js';

export const locationPhotos = defineFeedTable('locationPhoto', 'location_photos', {
  gaugeId: 'plain',
  ...PICTURE_COLUMNS,
});
