import { activitySources } from '../../data/siteLog.js';
import { mergedPage } from './paging.js';

const PRESENTERS = {
  reading: ({ id, gaugeId, authorId, guestName, source, value, comment, deletedAt }) => ({
    action: source === 'guest' ? 'submitted' : 'read',
    doneBy: authorId,
    guestName,
    gaugeId,
    readingId: id,
    value,
    text: deletedAt === null ? comment : null,
  }),
  edit: ({ action, userId, gaugeId, readingId, changes }) => ({ action, doneBy: userId, gaugeId, readingId, changes }),
  reply: ({ authorId, gaugeId, readingId, text }) => ({
    action: 'replied',
    doneBy: authorId,
    gaugeId,
    readingId,
    text,
  }),
  gaugeAdded: ({ id }) => ({ action: 'gauge-added', gaugeId: id }),
  gaugeDeleted: ({ id, deletedBy }) => ({ action: 'gauge-deleted', doneBy: deletedBy, gaugeId: id }),
  event: ({ action, doneBy, userId, gaugeId }) => ({ action, doneBy, userId, gaugeId }),
};

/** What people did on a site, in the order in which it reached the server. Sensor and imported readings are left out. */
export const siteActivity = ({ db }, site, page) => mergedPage(db, activitySources(db, site.id), PRESENTERS, page);
