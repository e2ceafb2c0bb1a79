import { sql } from 'kysely';
import { isSqlite } from './dialect.js';
import { photos } from './photos.js';
import { counted, readings } from './readings.js';

/** The readings that have a comment. Left to itself, SQLite would look for them among all of a sensor's measurements. */
export function commentedReadings(db) {
  const hint = sql.raw(isSqlite(db) ? 'indexed by readings_with_comment' : '');
  return db.selectFrom(sql`(select * from readings ${hint} where comment is not null)`.as('readings'));
}

/** As `readingsPage`, newest first, of the readings that have a comment or a photo. */
export function annotatedPage(db, gaugeId, { after, limit }) {
  const photographed = db
    .selectFrom('photos')
    .select('readingId as id')
    .where('gaugeId', '=', gaugeId)
    .where('deletedAt', 'is', null);
  const ids = commentedReadings(db)
    .select('id')
    .where('gaugeId', '=', gaugeId)
    .where('comment', '<>', '')
    .where((is) => is.or([is('source', '<>', 'guest'), is('commentShared', '=', 1)]))
    .union(photographed);
  const query = counted(readings.select(db))
    .where('id', 'in', ids)
    .$if(Boolean(after), (page) => page.where(sql`("takenAt", "id")`, '<', sql`(${after.takenAt}, ${after.id})`));
  return readings.all(query.orderBy('takenAt', 'desc').orderBy('id', 'desc').limit(limit));
}

/** A gauge's photos on readings that count and, with `to`, that were taken by then. The newest come first. */
export function countedPhotos(db, gaugeId, { limit, to, oldestFirst = false }) {
  const itsReading = (is) =>
    counted(is.selectFrom('readings').select('id'))
      .whereRef('id', '=', 'photos.readingId')
      .$if(to !== undefined, (reading) => reading.where('readings.takenAt', '<=', to));
  const query = photos
    .select(db)
    .where('gaugeId', '=', gaugeId)
    .where('deletedAt', 'is', null)
    .where((is) => is.exists(itsReading(is)));
  return photos.all(query.orderBy('takenAt', oldestFirst ? 'asc' : 'desc').limit(limit));
}
