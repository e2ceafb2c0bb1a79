import { defineFeedTable } from './table.js';

export const photos = defineFeedTable('photo', 'photos', {
  gaugeId: 'plain',
  readingId: 'plain',
  authorId: 'plain',
  storageKey: 'plain',
  takenAt: 'time',
  width: 'plain',
  height: 'plain',
  createdAt: 'time',
});

export const somePhotosOfGauge = (db, gaugeId, limit) =>
  photos.all(photos.select(db).where('gaugeId', '=', gaugeId).limit(limit));

const withFiles = (db) => db.selectFrom('photos').where('storageKey', 'is not', null);

export async function countStoredPhotos(db) {
  const { count } = await withFiles(db).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow();
  return count;
}

/** The photos that have files, as `{id, storageKey}`, a page at a time. */
export async function* storedPhotos(db) {
  const firstPage = withFiles(db).select(['id', 'storageKey']).orderBy('id').limit(500);
  let page = await firstPage.execute();
  while (page.length > 0) {
    yield page;
    page = await firstPage.where('id', '>', page.at(-1).id).execute();
  }
}
