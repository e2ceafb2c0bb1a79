import { isClosed } from '../../domain/sites.js';
import { HOUR, toIso, toMs } from '../../domain/time.js';
import { photoUri } from './cache.js';
import { fetchSeries, keepNewestLogged } from './loggedReadings.js';
import { setPreference } from './preferences.js';
import { pictureDownloads } from './sitePictures.js';
import { keepAnalysis } from './verdicts.js';
import { selectGroup, selectRecords } from '../context/store/selectors/records.js';
import { selectSiteIdsToVisit } from '../context/store/selectors/schedule.js';

// A site's typed readings are always on the phone. Keeping it offline adds what is otherwise fetched when opened.

const REFRESH_AFTER = 6 * HOUR;

const preferenceOf = (siteId) => `keptOffline:${siteId}`;

export const selectKeptAt = (state, siteId) => state.preferences[preferenceOf(siteId)] ?? null;

/** Notes the time of the download under `preference`. */
async function download(account, siteId, preference, onProgress) {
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
    ...logged.map((gauge) => () => keepAnalysis(account, gauge)),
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
  await setPreference(account, preference, toIso(account.now().wall));
}

export const keepSiteOffline = (account, siteId, onProgress) =>
  download(account, siteId, preferenceOf(siteId), onProgress);

export const releaseSite = (account, siteId) => setPreference(account, preferenceOf(siteId), null);

/** Keeps the sites that the user chose, and those that they are to visit this week for as long as that holds. */
export async function refreshKeptSites(account) {
  const [state, now] = [account.getState(), account.now().wall];
  const chosen = [...selectRecords(state, 'site').values()].filter(
    (site) => selectKeptAt(state, site.id) && !isClosed(site),
  );
  const preferences = new Map([
    ...selectSiteIdsToVisit(state, now).map((siteId) => [siteId, `keptForVisit:${siteId}`]),
    ...chosen.map(({ id }) => [id, preferenceOf(id)]),
  ]);
  for (const [siteId, preference] of preferences) {
    if (now - toMs(state.preferences[preference] ?? 0) > REFRESH_AFTER) await download(account, siteId, preference);
  }
}
