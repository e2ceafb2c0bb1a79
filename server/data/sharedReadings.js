import { sql } from 'kysely';
import { photos } from './photos.js';
import { counted, readings } from './readings.js';

/** As `readingsPage`, newest first, of the readings that have a comment or a photo. */
export function annotatedPage(db, gaugeId, { after, limit }) {
  const having = (table, column) => db.selectFrom(table).select(`${column} as id`).where('gaugeId', '=', gaugeId);
  const ids = having('readings', 'id')
    .where('comment', 'is not', null)
    .where('comment', '<>', '')
    .union(having('photos', 'readingId').where('deletedAt', 'is', null));
  const query = counted(readings.select(db))
    .where('id', 'in', ids)
    .$if(Boolean(after), (page) => page.where(sql`("takenAt", "id")`, '<', sql`(${after.takenAt}, ${after.id})`));
  return readings.all(query.orderBy('takenAt', 'desc').orderBy('id', 'desc').limit(limit));
}

/** A gauge's newest photos on readings that count. */
export function newestCountedPhotos(db, gaugeId, limit) {
  const query = photos
    .select(db)
    .where('gaugeId', '=', gaugeId)
    .where('deletedAt', 'is', null)
    .where((is) => is.exists(counted(is.selectFrom('readings').select('id')).whereRef('id', '=', 'photos.readingId')));
  return photos.all(query.orderBy('takenAt', 'desc').limit(limit));
}
