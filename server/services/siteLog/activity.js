import { distinct, groupBy } from '../../../domain/collections.js';
import { readingEdits } from '../../data/readingEdits.js';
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
    text: comment,
    deleted: deletedAt !== null,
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
  event: ({ action, doneBy, userId, gaugeId, role, count }) => ({ action, doneBy, userId, gaugeId, role, count }),
};

/** Puts back the value and comment that each reading arrived with. Its edits have lines of their own, under their authors. */
async function undoEdits(db, arrivals) {
  const edits = (await readingEdits.whereAny(db, 'readingId', distinct(arrivals, 'readingId')))
    .filter(({ action }) => action === 'edited')
    .sort((a, b) => b.receivedAt - a.receivedAt || b.at - a.at);
  const newestFirst = groupBy(edits, ({ readingId }) => readingId);
  for (const item of arrivals) {
    for (const { changes } of newestFirst.get(item.readingId) ?? []) {
      if (changes.value) item.value = changes.value.from;
      if (changes.comment) item.text = changes.comment.from;
    }
    if (item.deleted) item.text = null;
  }
}

/** What people did on a site, in the order in which it reached the server. Sensor and imported readings are left out. */
export async function siteActivity({ db }, site, page) {
  const { items, next } = await mergedPage(db, activitySources(db, site.id), PRESENTERS, page);
  await undoEdits(
    db,
    items.filter(({ action }) => action === 'read' || action === 'submitted'),
  );
  return { items, next };
}
