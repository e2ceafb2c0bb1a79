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

function siteOfPhoto({ records }, photoId) {
  for (const byId of Object.values(records.details)) if (byId[photoId]) return byId[photoId].siteId;
  return NO_SITE;
}

const cachedName = (siteId, photoId, thumb) => `${siteId}/${thumb ? 'thumb-' : ''}${photoFile(photoId)}`;

/** A local address for a photo: this phone's own file, or a copy, which is downloaded if there is none. */
export async function photoUri(account, photoId, { thumb, siteId = siteOfPhoto(account.getState(), photoId) }) {
  const { ownPhotos, cachedPhotos } = account.db;
  const name = cachedName(siteId, photoId, thumb);
  const stored = (await ownPhotos.uriOf(photoFile(photoId))) ?? (await cachedPhotos.uriOf(name));
  if (stored) return stored;
  const params = thumb ? { size: 'thumb' } : undefined;
  await cachedPhotos.receive(name, await account.client().open(`/photos/${photoId}`, { params }));
  return cachedPhotos.uriOf(name);
}

export async function forgetCachedWhere({ db }, isUnwantedSite) {
  await db.cache.removeMany((await db.cache.keys()).filter((key) => isUnwantedSite(key.split(':')[0])));
  await db.cachedPhotos.removeWhere((name) => isUnwantedSite(name.split('/')[0]));
}

export const forgetCached = (account, siteIds) =>
  forgetCachedWhere(account, (id) => id === NO_SITE || siteIds.includes(id));
