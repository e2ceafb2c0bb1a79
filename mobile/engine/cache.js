import { ENTITIES, entitiesWhere, fileIdOf } from '../../domain/sync/entities.js';
import { photoFile } from '../database/folder.js';
import { selectRecord } from '../context/store/selectors/records.js';

// Copies of server replies and photos, for offline use. Each is filed under its site, and leaves the phone with it.

const NO_SITE = 'other';

// Android cannot read back a value much over 2 MB.
const MAX_CACHED_CHARACTERS = 600_000;

function siteOfPath(state, path) {
  const [, entity, id] = path.match(/^\/(site|gauge)s\/([^/?]+)/) ?? [];
  return (entity === 'site' ? id : selectRecord(state, 'gauge', id)?.siteId) ?? NO_SITE;
}

/** A place for one reply. A copy is only a convenience, so a failure to read or write it is logged and no more. */
export function cacheSlot(account, path, variant = '') {
  const key = `${siteOfPath(account.getState(), path)}:${path}:${variant}`;
  const fits = (data) => JSON.stringify(data).length <= MAX_CACHED_CHARACTERS;
  return {
    read: () => account.db.cache.read(key).catch((error) => account.report(error) ?? null),
    write: (data) => (fits(data) ? account.db.cache.write(key, data) : account.db.cache.removeMany([key])),
  };
}

const WITH_FILES = entitiesWhere(({ file }) => file);

/** The record that holds a file. A reading's photo may be wanted while its gauge is not in memory. */
function holderOf({ records }, fileId) {
  for (const byId of Object.values(records.details)) if (byId[fileId]) return byId[fileId];
  const others = WITH_FILES.flatMap((entity) => Object.values(records.entities[entity] ?? {}));
  return others.find((record) => fileIdOf(record) === fileId) ?? { entity: 'photo', id: fileId, siteId: NO_SITE };
}

export const copyName = (holder, thumb) => `${holder.siteId}/${thumb ? 'thumb-' : ''}${photoFile(fileIdOf(holder))}`;

/** Downloads a record's picture, and gives its size in bytes. */
export async function fetchCopy(account, holder, thumb) {
  const path = ENTITIES[holder.entity].file.download.replace(':id', holder.id);
  const { type, read } = await account.client().open(path, { params: thumb ? { size: 'thumb' } : undefined });
  let bytes = 0;
  const counting = (write) =>
    read((chunk) => {
      write(chunk);
      bytes += chunk.length;
    });
  await account.db.cachedPhotos.receive(copyName(holder, thumb), { type, read: counting });
  return bytes;
}

/**
 * A local address for the picture of any record, named by its `fileIdOf`: this phone's own file, or a copy, which is
 * downloaded if there is none. If that fails, its thumbnail will do.
 */
export async function photoUri(account, fileId, { thumb, siteId }) {
  const { ownPhotos, cachedPhotos } = account.db;
  const holder = { ...holderOf(account.getState(), fileId), ...(siteId && { siteId }) };
  const copy = (small) => cachedPhotos.uriOf(copyName(holder, small));
  // The own file of a plan with a `page` is the PDF.
  const stored = (holder.page ? null : await ownPhotos.uriOf(photoFile(fileId))) ?? (await copy(thumb));
  if (stored) return stored;
  return fetchCopy(account, holder, thumb).then(
    () => copy(thumb),
    async (error) => (await copy(true)) ?? Promise.reject(error),
  );
}

export async function forgetCachedWhere({ db }, isUnwantedSite, spared) {
  await db.cache.removeMany((await db.cache.keys()).filter((key) => isUnwantedSite(key.split(':')[0])));
  await db.cachedPhotos.removeWhere((name) => isUnwantedSite(name.split('/')[0]) && !spared?.has(name));
}

export const forgetCached = (account, siteIds) =>
  forgetCachedWhere(account, (id) => id === NO_SITE || siteIds.includes(id));
