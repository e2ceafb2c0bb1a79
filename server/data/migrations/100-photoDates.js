import { addColumns } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'photos', { followsReading: 'flag' });
  // A photo that has its reading's time to the millisecond was given it.
  const timeOfReading = (query) =>
    query.selectFrom('readings').select('readings.takenAt').whereRef('readings.id', '=', 'photos.readingId');
  await db.updateTable('photos').set({ followsReading: 1 }).where('takenAt', '=', timeOfReading).execute();
}
