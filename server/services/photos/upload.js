import { randomUUID } from 'node:crypto';
import { MAX_PHOTOS_PER_READING } from '../../../domain/limits.js';
import { locate } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { photos } from '../../data/photos.js';
import { readings } from '../../data/readings.js';
import { badInput, conflict } from '../../errors.js';
import { requireRecord } from '../access.js';
import { isLoggedId } from '../loggedIds.js';
import { writeSites } from '../transaction.js';
import { storePhotoFiles } from './files.js';

/** Returns the reading and, if this upload is a repeat, its photo. */
async function checkUpload(db, userId, { id, readingId }) {
  const { record: reading } = await requireRecord(db, userId, 'reading', readingId);
  const attached = await photos.whereAny(db, 'readingId', [readingId]);
  const repeated = attached.find((photo) => photo.id === id);
  if (repeated) return { reading, repeated };
  if (isLoggedId(id) || (await locate(db, Object.values(FEED_TABLES), [id])).length > 0) {
    throw conflict('This id belongs to another record');
  }
  if (attached.filter(({ deletedAt }) => deletedAt === null).length >= MAX_PHOTOS_PER_READING) {
    throw badInput(`A reading has at most ${MAX_PHOTOS_PER_READING} photos`);
  }
  return { reading };
}

async function addPhoto(transaction, userId, upload, stored) {
  const { reading, repeated } = await checkUpload(transaction.db, userId, upload);
  if (repeated) return repeated;
  const photo = photos.build({
    id: upload.id,
    siteId: reading.siteId,
    gaugeId: reading.gaugeId,
    readingId: reading.id,
    authorId: userId,
    takenAt: upload.takenAt ? Math.min(Date.parse(upload.takenAt), transaction.now) : reading.takenAt,
    createdAt: transaction.now,
    ...stored,
  });
  // A sensor's or imported reading joins the feed with its first photo.
  if (reading.seq === null) await transaction.save(readings, [reading]);
  await transaction.insert(photos, [photo]);
  return photo;
}

export async function uploadPhoto(app, userId, { id = randomUUID(), file, ...fields }) {
  const upload = { id, ...fields };
  const { reading, repeated } = await checkUpload(app.db, userId, upload);
  if (repeated) return { id, storageKey: repeated.storageKey };
  const stored = await storePhotoFiles(app, id, file);
  const { storageKey } = await writeSites(app, [reading.siteId], (transaction) =>
    addPhoto(transaction, userId, upload, stored),
  );
  return { id, storageKey };
}
