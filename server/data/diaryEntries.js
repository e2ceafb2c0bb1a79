import { defineFeedTable } from './table.js';

export const diaryEntries = defineFeedTable('diaryEntry', 'diary_entries', {
  at: 'time',
  until: 'time',
  text: 'plain',
  shared: 'flag',
  createdAt: 'time',
});

/** What people outside the team may see of a site's diary, as `{at, until, text}`, oldest first. */
export const sharedDiary = (db, siteId) =>
  db
    .selectFrom(diaryEntries.name)
    .select(['at', 'until', 'text'])
    .where('siteId', '=', siteId)
    .where('seq', 'is not', null)
    .where('deletedAt', 'is', null)
    .where('shared', '=', 1)
    .orderBy('at')
    .execute();
