import { v5 as uuidFromName } from 'uuid';
import { MAX_PHOTOS_PER_READING } from '../../../domain/limits.js';
import { mayDelete } from '../../../domain/permissions.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { AppError, invalidError } from '../../api/errors.js';
import { photoFile } from '../../database/folder.js';
import { isGaugeDetail } from '../../database/records.js';
import { presumedTime } from '../clock.js';
import { loadGauges } from '../details.js';
import { selectActor, selectGroup } from '../../context/store/selectors/records.js';
import { checkWrite, forbiddenError, openLookup } from './checks.js';
import { creates, isRefused, isUnsent, isUpload, uploadedFileId, waitingAgain } from './entries.js';

function newEntry(account, entry) {
  const stamp = entry.stamp ?? { moment: account.now(), anchor: account.anchor };
  return { id: account.newId(), state: 'waiting', stamp, at: Math.round(presumedTime(stamp)), ...entry };
}

/** An edit of a record also corrects that record's refused changes, which then go again. */
function corrections(account, queue, { recordId, fields }) {
  return queue
    .filter((entry) => entry.recordId === recordId && isRefused(entry) && entry.action !== 'delete')
    .map((entry) => {
      const corrected = Object.entries(fields).filter(([name]) => entry.action === 'create' || name in entry.fields);
      return {
        ...waitingAgain(entry),
        id: account.newId(),
        fields: { ...entry.fields, ...Object.fromEntries(corrected) },
      };
    });
}

/** A form's photo gets the same id each time that it is saved with one reading, and another id with another. */
export const photoIdOf = (readingId, formPhoto) => uuidFromName(`${readingId}#${formPhoto.id}`, uuidFromName.URL);

async function uploadsFor(account, lookup, reading, photos) {
  const present = lookup.find('reading', reading.id, reading.gaugeId).photos ?? [];
  const named = photos.map((photo) => ({ ...photo, id: photo.id ? photoIdOf(reading.id, photo) : account.newId() }));
  const fresh = named.filter((photo) => !present.some(({ id }) => id === photo.id));
  if (present.length + fresh.length > MAX_PHOTOS_PER_READING) {
    throw invalidError({ photos: `At most ${MAX_PHOTOS_PER_READING} photos` });
  }
  const uploads = [];
  for (const { id, uri, takenAt, fromExif } of fresh) {
    await account.db.ownPhotos.copyIn(uri, photoFile(id));
    const place = lookup.placeOf('photo', { gaugeId: reading.gaugeId, readingId: reading.id });
    uploads.push(
      newEntry(account, {
        action: 'upload',
        entity: 'photo',
        recordId: id,
        fields: takenAt ? { takenAt } : {},
        fromExif,
        ...place,
      }),
    );
  }
  return uploads;
}

/** Queues a new record with its file, or another file for a record. That takes the place of one not yet sent. */
async function queueFile(account, queue, { change, file, current }) {
  const upload = newEntry(account, { ...change, action: 'upload', fields: { ...change.fields, ...file.fields } });
  if (current) {
    const { schema, file: declared } = ENTITIES[change.entity];
    // Where a file cannot be replaced, this is the same save made twice.
    if (!declared.fields?.fileId) return {};
    const fields = { ...schema.create.parse(current), ...upload.fields, fileId: account.newId() };
    Object.assign(upload, { fields, replaces: true });
  }
  await account.db.ownPhotos.copyIn(file.uri, photoFile(uploadedFileId(upload)));
  const unsent = queue.findLast((entry) => entry.recordId === change.recordId && isUpload(entry) && isUnsent(entry));
  return unsent ? { put: [{ ...upload, seq: unsent.seq, replaces: unsent.replaces }] } : { add: [upload] };
}

const hasFields = ({ fields }) => Object.keys(fields).length > 0;

/** A new gauge, and so its readings, need not wait for the upload of the plan that it is pinned on. Only its pin does. */
function apartFromUploads(change, queue) {
  if (change.action !== 'create') return [change];
  const isUploading = (id) => queue.some((entry) => entry.recordId === id && isUpload(entry) && creates(entry));
  const [now, later] = [{ ...change.fields }, {}];
  for (const { field, idsIn } of ENTITIES[change.entity].references) {
    if (!idsIn(now).some(isUploading)) continue;
    later[field] = now[field];
    delete now[field];
  }
  return [
    { ...change, fields: now },
    { ...change, action: 'edit', fields: later },
  ];
}

/**
 * Checks and queues `[{entity, fields, id?, photos?, file?}]`, and resolves with their ids once all are stored. Nothing
 * is stored unless all are valid. `photos` go on a reading, and `file` is `{uri, fields?}` for an entity that holds one.
 * A `stamp` dates a change earlier than now. With `whole`, the server too takes all of the changes or none.
 */
export async function saveMany(account, writes, { whole = false } = {}) {
  const together = whole ? { group: account.newId() } : {};
  const named = writes.map((write) => ({ ...write, id: write.id ?? account.newId() }));
  const onGauges = named.filter(({ entity }) => isGaugeDetail(entity));
  await loadGauges(account, [...new Set(onGauges.map(({ fields }) => fields.gaugeId))]);

  await account.queue.update(async (queue) => {
    const lookup = openLookup(account.getState());
    const add = [];
    const put = [];
    const afterwards = [];
    const files = [];
    for (const write of named) {
      const current = write.file && lookup.find(write.entity, write.id, write.fields.gaugeId);
      const change = checkWrite(account, lookup, write);
      if (write.file) files.push({ change, file: write.file, current });
      if (write.file && !current) continue;
      const corrected = change.action === 'edit' ? corrections(account, queue, change) : [];
      const last = queue.findLast(({ recordId }) => recordId === write.id);
      const folded = last?.action === 'create' && isRefused(last) && !last.replayed;
      put.push(...corrected);
      const [first, ...rest] = folded ? [] : apartFromUploads(change, queue).filter(hasFields);
      if (first) add.push(newEntry(account, { ...first, ...together, ...(write.stamp && { stamp: write.stamp }) }));
      afterwards.push(...rest.map((edit) => newEntry(account, edit)));
    }
    add.push(...afterwards);
    for (const withFile of files) {
      const queued = await queueFile(account, queue, withFile);
      add.push(...(queued.add ?? []));
      put.push(...(queued.put ?? []));
    }
    for (const { id, fields, photos } of named) {
      if (photos?.length > 0) add.push(...(await uploadsFor(account, lookup, { id, gaugeId: fields.gaugeId }, photos)));
    }
    return { add, put };
  });
  account.requestSync();
  return named.map(({ id }) => id);
}

export async function removeRecord(account, entity, record) {
  await account.queue.update(() => {
    const state = account.getState();
    const place = openLookup(state).placeOf(entity, record);
    if (!mayDelete(selectActor(state, place.siteId), entity, record)) throw forbiddenError(entity, 'delete');
    if (entity === 'site' && selectGroup(state, 'gauge', 'siteId', record.id).length > 0) {
      throw new AppError('conflict', 'This site still has gauges. Delete them first.');
    }
    return {
      add: [newEntry(account, { action: 'delete', entity, recordId: record.id, fields: {}, ...place })],
    };
  });
  account.requestSync();
}
