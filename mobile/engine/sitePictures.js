import { fileIdOf } from '../../domain/sync/entities.js';
import { toMs } from '../../domain/time.js';
import { selectLastPhoto } from '../context/store/selectors/readings.js';
import { selectGroup, selectRecords } from '../context/store/selectors/records.js';
import { copyName, fetchCopy } from './cache.js';

// Plans and location photos are needed where there is no signal, by someone who never opened them. So they come ahead.

/** What is fetched unasked, for all sites together. */
export const BYTES_AHEAD = 50 * 1024 * 1024;

/** The pictures by which a site's gauges are found, as `{record, thumb}`. Only `inFull` has photos to zoom into. */
function picturesOf(state, siteId, { inFull }) {
  const onServer = (entity) =>
    selectGroup(state, entity, 'siteId', siteId).flatMap(({ id }) => state.records.entities[entity]?.[id] ?? []);
  const photos = onServer('locationPhoto');
  return [
    ...onServer('plan').map((record) => ({ record })),
    ...photos.map((record) => ({ record, thumb: true })),
    ...(inFull ? photos.map((record) => ({ record })) : []),
  ];
}

/** Gives `have({record, thumb})`, which fetches a picture unless it is on this device, and tells the size of its copy. */
async function openCopies(account) {
  const sizes = new Map((await account.db.cachedPhotos.list()).map(({ name, size }) => [name, size]));
  return async function have({ record, thumb }) {
    const fetch = () => account.inTurn(`photo:${fileIdOf(record)}`, () => fetchCopy(account, record, thumb));
    // One that was deleted a moment ago, or lost, must not hold back the rest.
    const unlessGone = (error) => (error.status === 404 ? 0 : Promise.reject(error));
    return sizes.get(copyName(record, thumb)) ?? fetch().catch(unlessGone);
  };
}

/** The downloads that bring all of a site's plans and location photos, whatever their size. */
export async function pictureDownloads(account, siteId) {
  const have = await openCopies(account);
  return picturesOf(account.getState(), siteId, { inFull: true }).map((picture) => () => have(picture));
}

/** Fetches the small picture that each of these gauges last had taken. Their readings must be loaded. */
export async function fetchLastPhotos(account, gaugeIds) {
  const have = await openCopies(account);
  for (const gaugeId of gaugeIds) {
    const state = account.getState();
    const record = state.records.details[gaugeId]?.[selectLastPhoto(state, gaugeId)?.id];
    if (record) await have({ record, thumb: true });
  }
}

/** The open sites that are likeliest to be visited first: the user's own, then those last worked on. */
function likeliestFirst(state) {
  const lastWork = (site) =>
    selectGroup(state, 'gauge', 'siteId', site.id).reduce(
      (last, { latest, sensorId, createdAt }) => Math.max(last, toMs((!sensorId && latest?.takenAt) || createdAt)),
      toMs(site.createdAt),
    );
  return [...selectRecords(state, 'site').values()]
    .filter(({ status }) => status !== 'closed')
    .map((site) => ({ id: site.id, isMine: site.assigneeId === state.session.user?.id, at: lastWork(site) }))
    .sort((a, b) => b.isMine - a.isMine || b.at - a.at);
}

const picturesAhead = (state) => likeliestFirst(state).flatMap(({ id }) => picturesOf(state, id, { inFull: false }));

const fetchedFor = new WeakMap();

/** Fetches plans and small location photos until `mostBytes` are held. It costs nothing while none has changed. */
export const fetchPicturesAhead = (account, mostBytes = BYTES_AHEAD) =>
  account.inTurn('pictures ahead', async () => {
    const state = account.getState();
    const { site, plan, locationPhoto } = state.records.entities;
    const inputs = [site, plan, locationPhoto];
    if (!(plan || locationPhoto) || fetchedFor.get(account)?.every((known, index) => known === inputs[index])) return;

    const have = await openCopies(account);
    let held = 0;
    for (const picture of picturesAhead(state)) {
      // On a weak link, the user's own work goes first. The sync that sends it starts this again.
      if (account.getState().queue.some((entry) => entry.state === 'waiting' && !state.queue.includes(entry))) return;
      held += await have(picture);
      if (held >= mostBytes) break;
    }
    fetchedFor.set(account, inputs);
  });

/** The names of the copies that freeing space leaves, since a visit needs them. */
export const copiesAhead = (state) => new Set(picturesAhead(state).map(({ record, thumb }) => copyName(record, thumb)));
