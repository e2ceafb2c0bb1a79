import { HOUR, toIso, toMs } from '../../domain/time.js';
import { photoUri } from './cache.js';
import { fetchSeries, keepNewestLogged } from './loggedReadings.js';
import { setPreference } from './preferences.js';
import { pictureDownloads } from './sitePictures.js';
import { selectGroup, selectRecords } from '../context/store/selectors/records.js';

// A site's typed readings are always on the phone. Keeping it offline adds what is otherwise fetched when opened.

const REFRESH_AFTER = 6 * HOUR;

const preferenceOf = (siteId) => `keptOffline:${siteId}`;

export const selectKeptAt = (state, siteId) => state.preferences[preferenceOf(siteId)] ?? null;

export async function keepSiteOffline(account, siteId, onProgress) {
  const logged = selectGroup(account.getState(), 'gauge', 'siteId', siteId).filter(({ denseCount }) => denseCount > 0);
  const details = await account.db.records.readSiteDetails(siteId);
  const readingIds = new Set(details.filter(({ entity }) => entity === 'reading').map(({ id }) => id));
  const photos = details.filter(({ entity, readingId }) => entity === 'photo' && readingIds.has(readingId));
  const steps = [
    ...(await pictureDownloads(account, siteId)),
    ...logged.map(
      ({ id }) =>
        async () =>
          (await fetchSeries(account, id)).keep(),
    ),
    ...logged.map(
      ({ id }) =>
        () =>
          keepNewestLogged(account, id),
    ),
    ...photos.map(
      ({ id }) =>
        () =>
          photoUri(account, id, { thumb: true, siteId }),
    ),
  ];
  for (const [done, step] of steps.entries()) {
    onProgress?.({ done, total: steps.length });
    await step();
  }
  await setPreference(account, preferenceOf(siteId), toIso(account.now().wall));
}

export const releaseSite = (account, siteId) => setPreference(account, preferenceOf(siteId), null);

export async function refreshKeptSites(account) {
  for (const siteId of selectRecords(account.getState(), 'site').keys()) {
    const keptAt = selectKeptAt(account.getState(), siteId);
    if (keptAt && account.now().wall - toMs(keptAt) > REFRESH_AFTER) await keepSiteOffline(account, siteId);
  }
}
