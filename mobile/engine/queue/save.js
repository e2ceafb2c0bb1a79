import { v5 as uuidFromName } from 'uuid';
import { MAX_PHOTOS_PER_READING } from '../../../domain/limits.js';
import { mayDelete } from '../../../domain/permissions.js';
import { toIso } from '../../../domain/time.js';
import { AppError, invalidError } from '../../api/errors.js';
import { photoFile } from '../../database/folder.js';
import { isGaugeDetail } from '../../database/records.js';
import { presumedTime } from '../clock.js';
import { loadGauges } from '../details.js';
import { selectActor, selectGroup } from '../../context/store/selectors/records.js';
import { checkWrite, forbiddenError, openLookup } from './checks.js';
import { isRefused, waitingAgain } from './entries.js';

function newEntry(account, entry) {
  const stamp = { moment: account.now(), anchor: account.anchor };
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
  for (const { id, uri, takenAt = toIso(account.now().wall) } of fresh) {
    await account.db.ownPhotos.copyIn(uri, photoFile(id));
    const place = lookup.placeOf('photo', { gaugeId: reading.gaugeId, readingId: reading.id });
    uploads.push(newEntry(account, { action: 'upload', entity: 'photo', recordId: id, fields: { takenAt }, ...place }));
  }
  return uploads;
}

/**
 * Checks and queues `[{entity, fields, id?, photos?}]`, and resolves with their ids once all are stored. Nothing is
 * stored unless all are valid.
 */
export async function saveMany(account, writes) {
  const named = writes.map((write) => ({ ...write, id: write.id ?? account.newId() }));
  const onGauges = named.filter(({ entity }) => isGaugeDetail(entity));
  await loadGauges(account, [...new Set(onGauges.map(({ fields }) => fields.gaugeId))]);

  await account.queue.update(async (queue) => {
    const lookup = openLookup(account.getState());
    const add = [];
    const put = [];
    for (const write of named) {
      const change = checkWrite(account, lookup, write);
      const corrected = change.action === 'edit' ? corrections(account, queue, change) : [];
      const last = queue.findLast(({ recordId }) => recordId === write.id);
      const folded = last?.action === 'create' && isRefused(last) && !last.replayed;
      put.push(...corrected);
      if (Object.keys(change.fields).length > 0 && !folded) add.push(newEntry(account, change));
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
