import { randomUUID } from 'node:crypto';
import { mayCreate, whyForbidden } from '../../../domain/permissions.js';
import { photoDate } from '../../../domain/photos.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { isMeasurementId } from '../../../domain/sync/ids.js';
import { locate, rowsUnder } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { badInput, conflict, forbidden } from '../../errors.js';
import { requireRecord } from '../access.js';
import { schedulePurge } from '../purge/purge.js';
import { writeSites } from '../transaction.js';
import { timeInFile } from './dates.js';
import { storePhotoFiles } from './files.js';

/**
 * Returns the upload's `parent`, the `others` that the parent has, and the `existing` record with the upload's id.
 * It `isRepeat` unless it is a new record or a new file for one.
 */
async function checkUpload(db, userId, entity, fields) {
  const { noun, parent: parentEntity, ancestorFields, file } = ENTITIES[entity];
  const [parentField] = ancestorFields;
  const { record: parent, role } = await requireRecord(db, userId, parentEntity, fields[parentField]);
  if (!mayCreate(role, entity)) throw forbidden(whyForbidden(entity, 'create'));

  const attached = await rowsUnder(db, FEED_TABLES[entity], parentField, parent.id);
  const existing = attached.find(({ id }) => id === fields.id);
  if (existing) {
    const isRepeat = !fields.fileId || fields.fileId === existing.fileId || existing.deletedAt !== null;
    return { parent, existing, isRepeat };
  }
  if (isMeasurementId(fields.id) || (await locate(db, [fields.id])).length > 0) {
    throw conflict('This id belongs to another record');
  }
  const others = attached.filter(({ deletedAt }) => deletedAt === null);
  if (others.length >= file.most) throw badInput(`A ${parentEntity} has at most ${file.most} ${noun}s`);
  return { parent, others };
}

async function replaceFile(transaction, table, existing, replacement) {
  transaction.schedule('removePhotoFiles', { photoId: existing.id, storageKey: existing.storageKey });
  const row = { ...existing, ...replacement };
  await transaction.save(table, [row]);
  return row;
}

async function saveUpload(transaction, userId, entity, fields, stored) {
  const { db, now } = transaction;
  const table = FEED_TABLES[entity];
  const declared = ENTITIES[entity];
  const { parent, others, existing, isRepeat } = await checkUpload(db, userId, entity, fields);
  if (isRepeat) return existing;
  if (existing) return replaceFile(transaction, table, existing, { ...stored, fileId: fields.fileId });

  const row = table.build({ ...table.fromWire({ ...fields }), ...stored, authorId: userId, createdAt: now });
  for (const name of declared.ancestorFields) row[name] ??= parent[name];
  if (table.columns.takenAt) Object.assign(row, photoDate(row.takenAt && Math.min(row.takenAt, now), parent));
  // A sensor's or imported reading joins the feed with its first photo.
  if (parent.seq === null) await transaction.save(FEED_TABLES[declared.parent], [parent]);
  await transaction.insert(table, [row]);

  const displaced = declared.file.latestOnly
    ? others.map((other) => ({ ...other, deletedAt: now, deletedBy: userId }))
    : [];
  await transaction.save(table, displaced);
  for (const other of displaced) schedulePurge(transaction, entity, other);
  return row;
}

/** Makes a record of an entity that holds a file, or gives one another file. It is safe to repeat. */
export async function uploadFile(app, userId, entity, { id = randomUUID(), file, ...given }, store = storePhotoFiles) {
  const fields = { id, ...given };
  const { parent, existing, isRepeat } = await checkUpload(app.db, userId, entity, fields);
  if (isRepeat) return { id, storageKey: existing.storageKey };
  const stored = await store(app, id, file, fields);
  if (FEED_TABLES[entity].columns.takenAt) fields.takenAt ??= await timeInFile(app, file, parent.siteId);
  const { storageKey } = await writeSites(app, [parent.siteId], (transaction) =>
    saveUpload(transaction, userId, entity, fields, stored),
  );
  return { id, storageKey };
}
