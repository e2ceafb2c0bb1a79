import { defineFeedTable } from './table.js';

export const sites = defineFeedTable('site', 'sites', {
  ownerId: 'plain',
  name: 'plain',
  address: 'plain',
  lat: 'plain',
  lng: 'plain',
  createdAt: 'time',
});
