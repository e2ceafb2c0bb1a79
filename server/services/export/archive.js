import { readPhoto } from '../photos/files.js';
import { csvText } from './csv.js';

/** The entries of a zip export: its `tables` by file name, and then each photo that they name. */
export async function* archiveEntries(app, tables, namedPhotos, clock) {
  for (const [name, table] of Object.entries(tables)) yield { name, content: csvText(table, clock) };

  // One lost file must not hold back a site's whole record, nor go unmentioned.
  const missing = [];
  for (const photo of namedPhotos) {
    try {
      yield { name: photo.name, content: await readPhoto(app, photo, 'full'), mtime: new Date(photo.takenAt) };
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      missing.push(photo.name);
    }
  }
  if (missing.length > 0) {
    const lines = ['These photos are named in readings.csv, but their files are no longer on the server:', ...missing];
    yield { name: 'missing-photos.txt', content: `${lines.join('\r\n')}\r\n` };
  }
}
