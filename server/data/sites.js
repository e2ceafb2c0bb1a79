import { defineFeedTable } from './table.js';

export const sites = defineFeedTable('site', 'sites', {
  ownerId: 'plain',
  name: 'plain',
  address: 'plain',
  lat: 'plain',
  lng: 'plain',
  reference: 'plain',
  client: 'plain',
  accessNotes: 'plain',
  timeZone: 'plain',
  units: 'plain',
  visitEveryDays: 'plain',
  createdAt: 'time',
});
