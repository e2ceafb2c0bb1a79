import { gaugeLabels, searchSources } from '../../data/siteLog.js';
import { mergedPage } from './paging.js';

const PRESENTERS = {
  comment: ({ id, gaugeId, authorId, guestName, source, approval, comment }) => ({
    kind: 'comment',
    gaugeId,
    readingId: id,
    authorId,
    guestName,
    source,
    approval,
    text: comment,
  }),
  reply: ({ gaugeId, readingId, authorId, approval, text }) => ({
    kind: 'reply',
    gaugeId,
    readingId,
    authorId,
    approval,
    text,
  }),
};

const natural = new Intl.Collator('en', { numeric: true }).compare;
const isArchived = ({ status }) => status === 'archived';

/** A site's gauges that match `query`, or all of them, by zone and label, then those with no zone, then the archived. */
export async function findGauges(db, siteId, query) {
  const found = await gaugeLabels(db, siteId, query);
  return found.sort(
    (a, b) =>
      isArchived(a) - isArchived(b) ||
      !a.zone - !b.zone ||
      natural(a.zone ?? '', b.zone ?? '') ||
      natural(a.label, b.label) ||
      natural(a.id, b.id),
  );
}

/** Every matching gauge comes with the first page. Comments and replies are paged, newest first. */
export async function searchSite({ db }, site, { q, ...page }) {
  return {
    gauges: page.after ? [] : await findGauges(db, site.id, q),
    ...(await mergedPage(db, searchSources(db, site.id, q), PRESENTERS, page)),
  };
}
