import { ENTITIES } from '../../../domain/sync/entities.js';
import { MINUTE, toIso, toMs } from '../../../domain/time.js';
import { AppError, isRefusal, offlineError } from '../../api/errors.js';
import { photoFile } from '../../database/folder.js';
import { trueTime } from '../clock.js';
import { nextUpload, uploadedFileId } from '../queue/entries.js';
import { presentAnchor } from './exchange.js';

const MAX_ATTEMPTS = 3;
const TIMEOUT = 3 * MINUTE;

async function send(account, entry, trueAt) {
  const name = photoFile(uploadedFileId(entry));
  const uri = await account.db.ownPhotos.uriOf(name);
  if (!uri) throw new AppError('missing', 'The photo’s file is no longer on this device.', { status: 404 });
  const part = await account.files.formPart({ uri, name, type: 'image/jpeg' });

  const { file, ancestorFields } = ENTITIES[entry.entity];
  const [parentField] = ancestorFields;
  const fields = { ...entry.fields, id: entry.recordId, [parentField]: entry[parentField] };
  // The photo's time came from the same clock as its entry's, and is out by as much.
  if (fields.takenAt) fields.takenAt = toIso(Math.min(trueAt, toMs(fields.takenAt) + trueAt - entry.stamp.moment.wall));
  const path = file.upload.replace(':id', entry[parentField]);
  const reply = await account.client().upload(path, { fields, file: { part, name }, timeout: TIMEOUT });
  if (reply?.id !== entry.recordId) throw offlineError();
}

async function uploadNext(account) {
  const entry = nextUpload(await account.queue.read());
  if (!entry) return false;
  const now = presentAnchor(account);
  if (!now) return true;

  const trueAt = entry.trueAt ?? Math.round(trueTime(entry.stamp, now).at);
  const mark = (patch) =>
    account.queue.update((queue) => ({
      put: queue.filter(({ id }) => id === entry.id).map((current) => ({ ...current, ...patch })),
    }));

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

/** Uploads one photo whose reading the server has. Returns whether there was one. */
export const uploadNextPhoto = (account) => account.lock('sync', () => uploadNext(account));
