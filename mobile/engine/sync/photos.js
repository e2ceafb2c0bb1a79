import { ENTITIES } from '../../../domain/sync/entities.js';
import { toIso, toMs } from '../../../domain/time.js';
import { AppError, isRefusal, offlineError } from '../../api/errors.js';
import { photoFile } from '../../database/folder.js';
import { trueTime } from '../clock.js';
import { nextUpload, uploadedFileId } from '../queue/entries.js';
import { storedBookmark } from './bookmark.js';
import { sendChanges } from './exchange.js';
import { holdForProtocol, presentAnchor } from './outgoing.js';

const MAX_ATTEMPTS = 3;

async function send(account, entry, trueAt) {
  const name = photoFile(uploadedFileId(entry));
  const uri = await account.db.ownPhotos.uriOf(name);
  if (!uri) throw new AppError('missing', 'The photo’s file is no longer on this device.', { status: 404 });
  const part = await account.files.formPart({ uri, name, type: 'image/jpeg' });

  const { file, ancestorFields } = ENTITIES[entry.entity];
  const [parentField] = ancestorFields;
  const fields = { ...entry.fields, id: entry.recordId, [parentField]: entry[parentField] };
  // Unless it was read from the file, the photo's time came from the same clock as its entry's, and is out by as much.
  if (fields.takenAt && !entry.fromExif)
    fields.takenAt = toIso(Math.min(trueAt, toMs(fields.takenAt) + trueAt - entry.stamp.moment.wall));
  const path = file.upload.replace(':id', entry[parentField]);
  const reply = await account.client().upload(path, { fields, file: { part, name } });
  if (reply?.id !== entry.recordId) throw offlineError();
}

async function uploadNext(account) {
  const bookmark = await storedBookmark(account);
  const entry = nextUpload(await holdForProtocol(account, bookmark?.protocol));
  if (!entry) return false;
  const now = bookmark?.protocol && presentAnchor(account);
  if (!now) return sendChanges(account).then(() => true);

  const trueAt = entry.trueAt ?? Math.round(trueTime(entry.stamp, now).at);
  // Between two calls of the sync, so that the next reply holds the record. After a restore, the file goes again.
  const mark = (patch) =>
    account.lock('sync', async () => {
      if ((await storedBookmark(account))?.epoch !== bookmark.epoch) return;
      await account.queue.update((queue) => ({
        put: queue.filter(({ id }) => id === entry.id).map((current) => ({ ...current, ...patch })),
      }));
    });

  try {
    await send(account, entry, trueAt);
  } catch (error) {
    if (error.code === 'expired' || error.code === 'cancelled') throw error;
    const attempts = (entry.attempts ?? 0) + 1;
    const failed = isRefusal(error) || attempts >= MAX_ATTEMPTS;
    await mark(failed ? { state: 'refused', error: { code: error.code, message: error.message } } : { attempts });
    if (failed) return true;
    throw error;
  }
  await mark({ state: 'sent', trueAt });
  return true;
}

/** Uploads one file whose parent the server has, while changes go on syncing. Returns whether there was one. */
export const uploadNextFile = (account) => account.lock('uploads', () => uploadNext(account));
