import { defineFeedTable } from './table.js';

/** `from` and `to` are inclusive, and no `from` is the start of monitoring. `storageKey` is the PDF's whole file name. */
export const reports = defineFeedTable(
  'report',
  'reports',
  {
    number: 'plain',
    status: 'plain',
    from: 'time',
    to: 'time',
    visitId: 'plain',
    commentary: 'plain',
    paper: 'plain',
    withPhotos: 'flag',
    withReadings: 'flag',
    onLink: 'flag',
    level: 'plain',
    storageKey: 'plain',
    bytes: 'plain',
    authorId: 'user',
    withdrawnBy: 'user',
    withdrawnAt: 'time',
    createdAt: 'time',
  },
  { hidden: ['storageKey'] },
);

const newestFirst = (db, siteId) => reports.select(db).where('siteId', '=', siteId).orderBy('number', 'desc');

export const lastReport = (db, siteId) => reports.first(newestFirst(db, siteId));

export const reportsOnLink = (db, siteId) =>
  newestFirst(db, siteId)
    .clearSelect()
    .select(['id', 'number', 'from', 'to', 'createdAt'])
    .where('status', '=', 'issued')
    .where('onLink', '=', 1)
    .execute();
