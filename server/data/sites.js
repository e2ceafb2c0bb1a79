import { defineFeedTable } from './table.js';

export const sites = defineFeedTable('site', 'sites', {
  // On an organisation's site, one of its admins.
  ownerId: 'plain',
  organisationId: 'plain',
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
  assigneeId: 'plain',
  status: 'plain',
  createdAt: 'time',
});

/**
 * The id of the organisation or person that a site belongs to, and within which a sensor's serial is unique. It gives
 * nobody a role: those come from `members`.
 */
export const accountOf = (site) => site.organisationId ?? site.ownerId;
